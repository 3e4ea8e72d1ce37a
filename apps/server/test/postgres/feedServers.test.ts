import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { countQuotes } from '../../src/requests/requests';
import { transact } from '../../src/services';
import { linesFor, PIANTINI } from '../support/client';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';

let writer, reader, admin;
beforeEach(async () => {
  const DATABASE_URL = await createTestDatabase();
  writer = await startTestServer({ DATABASE_URL });
  reader = await startTestServer({ DATABASE_URL, LOG_LEVEL: 'silent' });
  admin = new pg.Client(DATABASE_URL);
  await admin.connect();
});
afterEach(() => Promise.all([writer.stop(), reader.stop(), admin.end()]));

const FEED = `/requests?${new URLSearchParams(PIANTINI)}`;

/** The reader checks the age of its copy when asked, so a slow machine cannot make this fail. */
async function feedASecondLater() {
  await sleep(1000);
  const { items } = await reader.anyone.get(FEED);
  return items.map(({ id, quoteCount }) => [id, quoteCount]);
}

test("another server's posts, quotes and closings show within a second", async () => {
  const provider = await writer.signUp({ balanceDop: 1000 });
  expect((await reader.anyone.get(FEED)).items).toEqual([]);
  const [first, second] = [
    await writer.postRequest(),
    await writer.postRequest(),
  ];
  expect(await feedASecondLater()).toEqual([
    [second.id, 0],
    [first.id, 0],
  ]);

  const quote = await provider.post('/quotes', {
    requestId: first.id,
    lines: linesFor(first, 100),
  });
  await writer.customer.post(`/customer/requests/${second.id}/cancel`);
  expect(await feedASecondLater()).toEqual([[first.id, 1]]);

  await writer.accept(quote);
  expect(await feedASecondLater()).toEqual([]);
});

test('a write that commits after later ones is not passed over', async () => {
  const slow = await writer.postRequest();
  const quick = await transact(writer.services, async tx => {
    await countQuotes(tx, slow.id, 1);
    const posted = await writer.postRequest();
    expect(await feedASecondLater()).toEqual([
      [posted.id, 0],
      [slow.id, 0],
    ]);
    return posted;
  });
  expect(await feedASecondLater()).toEqual([
    [quick.id, 0],
    [slow.id, 1],
  ]);
});

test('a lost connection gives an error, never a stale page, and then everything is read again', async () => {
  const [kept, lost] = [await writer.postRequest(), await writer.postRequest()];
  expect(await feedASecondLater()).toHaveLength(2);

  await admin.query('begin; lock table requests');
  await writer.services.db.execute(sql`select pg_current_xact_id()`);
  await sleep(1000);
  const blocked = reader.anyone.attempt('GET', FEED);
  const dropBlocked = async () =>
    (
      await admin.query(
        "select pg_terminate_backend(pid) from pg_locks where relation = 'requests'::regclass and not granted",
      )
    ).rowCount;
  await expect.poll(dropBlocked, { timeout: 20_000 }).toBeGreaterThan(0);
  expect((await blocked).status).toBeGreaterThanOrEqual(500);

  // As a standby that had not yet received the row: no change is left to find.
  await admin.query('delete from requests where id = $1', [lost.id]);
  await admin.query('commit');
  expect(await feedASecondLater()).toEqual([[kept.id, 0]]);
});
