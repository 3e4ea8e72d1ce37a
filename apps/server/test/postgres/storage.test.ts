import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findPrograms } from '../../../../scripts/lib/postgres.mjs';
import { createTestDatabase } from '../support/database';
import { furnishShop } from '../support/everyRoute';
import { spawnServer, tempFolder } from '../support/process';
import { startTestServer } from '../support/server';

async function fill(server) {
  const world = await furnishShop(server);
  const paths = [
    '/profile',
    '/wallet',
    '/quotes',
    '/reports',
    '/price-book',
    world.urlOf({ path: '/photos/{id}' }),
  ];
  const readFrom = ({ as }) =>
    Promise.all(paths.map(path => as(world.shop.token).get(path)));
  const before = await readFrom(server);
  return async function expectWhole(restored) {
    expect(await readFrom(restored)).toEqual(before);
    // The customer app's cursor must go on from where it was.
    const { nextCursor } = await restored.customer.get(
      '/customer/events?limit=100',
    );
    await furnishShop(restored);
    const { items } = await restored.customer.get(
      `/customer/events?cursor=${nextCursor}`,
    );
    expect(items).not.toEqual([]);
    expect((await restored.ops.get('/ops/reconciliation')).problems).toEqual(
      [],
    );
  };
}

async function start(settings) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.stop());
  return server;
}

test('pg_dump of a running database restores whole', async () => {
  const source = await createTestDatabase();
  const target = await createTestDatabase();
  const expectWhole = await fill(await start({ DATABASE_URL: source }));
  const dump = join(await tempFolder(), 'cotiza.dump');
  const run = (program, ...args) =>
    execFileSync(join(findPrograms(), program), args);
  run('pg_dump', '--format=custom', `--file=${dump}`, source);
  run(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${target}`,
    dump,
  );
  await expectWhole(await start({ DATABASE_URL: target }));
});

test("a copy of a stopped server's folder restores whole", async () => {
  const [source, target] = [await tempFolder(), await tempFolder()];
  const server = await start({ DATA_DIR: source });
  const expectWhole = await fill(server);
  await server.stop();
  await cp(source, target, { recursive: true });
  await expectWhole(await start({ DATA_DIR: target }));
});

test('a second process is refused the embedded folder, even while the first is paused', async () => {
  const settings = { DATA_DIR: await tempFolder() };
  const first = await spawnServer(settings);
  const shop = await first.signUp({ balanceDop: 1000 });
  first.child.kill('SIGSTOP');
  await expect(spawnServer(settings)).rejects.toThrow(
    /Exit 1: Another server is using/,
  );
  first.child.kill('SIGCONT');
  expect(await shop.balance()).toBe(1000);
  expect(await first.end('SIGTERM')).toBe(0);
});
