// Each release adds a dump and the answers that it gave, and none is ever regenerated.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dependencies } from '../package.json';
import { createTestDatabase } from './support/database';
import { tempFolder } from './support/process';
import { startTestServer } from './support/server';

const read = name =>
  readFile(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

async function loadOnPostgres(dump) {
  const DATABASE_URL = await createTestDatabase();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(dump);
  await client.end();
  return { DATABASE_URL };
}

async function loadEmbedded(dump, { pgliteVersion }) {
  const DATA_DIR = await tempFolder();
  const folder = join(DATA_DIR, 'database');
  const pglite = await PGlite.create(folder);
  await pglite.exec(dump);
  await pglite.close();
  // PGlite's releases cannot open each other's folders, so moving its pin takes a conversion.
  expect(dependencies['@electric-sql/pglite']).toBe(pgliteVersion);
  return { DATA_DIR };
}

test.for(['1.0.0'])('the data of release %s opens whole', async release => {
  const stored = JSON.parse(await read(`${release}.json`));
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(stored.madeAt) });
  onTestFinished(() => vi.useRealTimers());
  const load = process.env.TEST_DATABASE_URL ? loadOnPostgres : loadEmbedded;
  const server = await startTestServer(
    await load(await read(`${release}.sql`), stored),
  );
  onTestFinished(() => server.stop());

  const shop = server.as(stored.token);
  for (const [path, answer] of Object.entries(stored.answers))
    expect(await shop.get(path), path).toMatchObject(answer);
  expect((await shop.get(stored.photoUrl)).toString('base64')).toBe(
    stored.photo,
  );

  const [sent] = (await shop.get('/quotes?status=sent')).items;
  await server.accept(sent);
  expect((await shop.get('/wallet')).balanceDop).toBe(
    stored.balanceAfterAcceptance,
  );
  expect((await server.ops.get('/ops/reconciliation')).problems).toEqual([]);
});
