// Arguments go to vitest: `npm run test:postgres -- races` runs the files with that in their name.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './lib/postgres.mjs';
import { install, root } from './lib/steps.mjs';

install();

const postgres = await startPostgres({ fsync: 'off' });
// Ctrl-C ends vitest. This script stays to remove the cluster.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

console.log('\nThe server on PostgreSQL');
const { status } = spawnSync(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', ...process.argv.slice(2)],
  {
    cwd: root,
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    stdio: 'inherit',
  },
);
await postgres.remove();
process.exit(status ?? 1);
