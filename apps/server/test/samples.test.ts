import { REQUEST_KINDS } from '@cotiza/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { linesFor } from './support/client';
import { DAY } from './support/scenes';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ DEMO_SEED: '1' });
});
afterAll(() => server.stop());

const feed = async (where = 'lat=18.471&lng=-69.938&radius=50') =>
  (await server.anyone.get(`/requests?${where}&limit=100`)).items;
const titles = requests => requests.map(({ title }) => title).sort();

test.each([
  ['Piantini', 'lat=18.471&lng=-69.938&radius=5'],
  ['Santiago', 'lat=19.45&lng=-70.69&radius=10'],
])('%s has samples of every kind', async (_place, where) => {
  const kinds = new Set((await feed(where)).map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(REQUEST_KINDS));
});

test('the samples have a short list with a rival, a long list and pictures', async () => {
  const requests = await feed();
  expect(requests[0]).toMatchObject({ items: { length: 3 }, quoteCount: 1 });
  expect(requests.some(({ items }) => items.length === 40)).toBe(true);
  const [photo] = requests.flatMap(({ photos }) => photos);
  const { headers } = await server.anyone.attempt('GET', photo);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('moving the clock renews the samples, never twice, and spares one that was quoted', async () => {
  const before = await feed();
  const quoted = before.find(r => r.items.length > 0 && !r.deadline);
  const shop = await server.signUp({ balanceDop: 1000 });
  await shop.post('/quotes', {
    requestId: quoted.id,
    lines: linesFor(quoted, ...quoted.items.map(() => 100)),
  });
  await Promise.all([server.advanceClock(0), server.advanceClock(0)]);
  expect((await feed()).map(r => r.id)).toEqual(before.map(r => r.id));

  await server.ops.patch('/ops/settings', { commissionPercent: 100 });
  await server.advanceClock(6 * DAY);
  const after = await feed();
  expect(titles(after)).toEqual(titles(before));
  expect(after.filter(r => before.some(old => old.id === r.id))).toMatchObject([
    { id: quoted.id },
  ]);
  expect(await server.ops.get('/ops/reconciliation')).toEqual({
    ok: true,
    problems: [],
  });
});
