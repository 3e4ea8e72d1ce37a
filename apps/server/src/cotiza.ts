#!/usr/bin/env node
// The package's command. It runs as a bundle, from apps/server/dist/bin/.
import { fileURLToPath } from 'node:url';

const USAGE = `Usage:
  cotiza                 run the server; a demo unless APP_MODE=production
  cotiza ops <command>   operate a running server; see cotiza ops --help

Settings come from the environment. docs/deployment.md lists them.`;

const [command, ...args] = process.argv.slice(2);

if (command === undefined) {
  process.env.APP_DIR ||= fileURLToPath(
    new URL('../../../mobile/dist/web', import.meta.url),
  );
  await import('./serve');
} else if (command === 'ops') {
  const { runOps } = await import('./ops/cli/runOps');
  process.exitCode = await runOps(args);
} else if (['-h', '--help'].includes(command)) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
