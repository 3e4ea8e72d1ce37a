import { install } from './lib/steps.mjs';

install();
const { tsImport } = await import('tsx/esm/api');
const { runOps } = await tsImport(
  '../apps/server/src/ops/cli/runOps.ts',
  import.meta.url,
);
process.exitCode = await runOps(process.argv.slice(2));
