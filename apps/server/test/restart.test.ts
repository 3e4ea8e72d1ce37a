import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './support/database';
import { tempFolder } from './support/process';
import { DAY, withScenes } from './support/scenes';
import { uploadPhoto } from './support/uploads';
import { startTestServer } from './support/server';

test('sessions, money, photos, keys and the clock survive a restart, and work that fell due is done', async () => {
  const storage = process.env.TEST_DATABASE_URL
    ? { DATABASE_URL: await createTestDatabase() }
    : { DATA_DIR: await tempFolder() };
  const topUp = [
    '/wallet/topups',
    { amountDop: 300 },
    { 'idempotency-key': 'kept' },
  ];

  const before = withScenes(await startTestServer(storage));
  const { provider, path, read } = await before.won();
  const unanswered = await before.sent({ provider });
  const [job, photo, started] = [
    await read(),
    await uploadPhoto(provider),
    await provider.post(...topUp),
  ];
  await before.skip(5 * DAY);
  await before.stop();

  const after = withScenes(await startTestServer(storage));
  onTestFinished(after.stop);
  const shop = after.as(provider.token);
  expect(await shop.get(path)).toEqual(job);
  expect(await shop.get(photo)).toBeInstanceOf(Buffer);
  expect(await shop.post(...topUp)).toEqual(started);
  await after.callBack(started.transaction, 'succeeded');
  expect((await shop.get('/wallet')).balanceDop).toBe(800);
  await expect
    .poll(() => shop.get(unanswered.path), { timeout: 20_000 })
    .toMatchObject({ status: 'expired' });
  await after.expectBooksToAgree();
}, 180_000);
