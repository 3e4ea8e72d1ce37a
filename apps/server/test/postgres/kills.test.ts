import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { spawnServer, tempFolder } from '../support/process';
import { startTraffic } from '../support/traffic';

const KILLS = 20;

test.for([
  ['PostgreSQL', async () => ({ DATABASE_URL: await createTestDatabase() })],
  ['the embedded database', async () => ({ DATA_DIR: await tempFolder() })],
])(
  'kill -9 during acceptances and top-ups loses nothing and posts nothing twice on %s',
  { timeout: 600_000 },
  async ([, storage]) => {
    const settings = await storage();
    let server = await spawnServer(settings);
    const traffic = await startTraffic(() => server);
    for (let kill = 0; kill < KILLS; kill++) {
      await traffic.next(kill % 2 ? '/accept' : '/demo/pay');
      // Each kill lands at another point of the call.
      await pause(kill * 4);
      await server.end('SIGKILL');
      server = await spawnServer(settings);
    }
    await traffic.stopAndCheckBooks();
    expect(traffic.failures.length).toBeGreaterThanOrEqual(KILLS);
  },
);
