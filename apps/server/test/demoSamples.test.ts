import { expect, onTestFinished, test } from 'vitest';
import { PIANTINI } from './support/client';
import { startTestServer } from './support/server';

const SANTIAGO = { lat: 19.45, lng: -70.69 };
const KINDS = ['materials', 'parts', 'repair', 'service'];
const DAY = 24 * 3600;

async function start(DEMO_SEED) {
  const server = await startTestServer({ DEMO_SEED });
  onTestFinished(() => server.stop());
  const feed = async ({ lat, lng }, radius = 20) =>
    (
      await server.anyone.get(
        `/requests?lat=${lat}&lng=${lng}&radius=${radius}`,
      )
    ).items;
  return { server, feed };
}
const kindsOf = requests =>
  [...new Set(requests.map(({ kind }) => kind))].sort();
const summary = requests =>
  requests.map(({ title, quoteCount }) => `${title}: ${quoteCount}`).sort();

test('the samples cover every kind in both cities, with pictures and rival quotes', async () => {
  const { server, feed } = await start('1');
  const near = await feed(PIANTINI, 5);
  expect(kindsOf(near)).toEqual(KINDS);
  expect(kindsOf(await feed(SANTIAGO))).toEqual(KINDS);
  expect(near.map(({ items }) => items.length)).toContain(40);
  expect(near.filter(({ quoteCount }) => quoteCount > 0)).toHaveLength(5);
  const times = near.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...new Set(times)].sort().reverse());

  const wall = near.find(({ items }) => items.length === 3);
  expect(wall.quoteCount).toBe(1);
  const photo = await server.anyone.attempt('GET', wall.photos[0]);
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect(await server.ops.get('/ops/reconciliation')).toEqual({
    ok: true,
    problems: [],
  });
});

test('moving the clock replaces what closed or was awarded, and repeats nothing', async () => {
  const { server, feed } = await start('1');
  const first = await feed(PIANTINI);
  await server.advanceClock(60);
  expect(await feed(PIANTINI)).toEqual(first);

  const { id } = first.find(({ quoteCount }) => quoteCount > 0);
  const [quote] = (await server.customer.get(`/customer/requests/${id}/quotes`))
    .items;
  await server.accept(quote, { fulfilment: quote.fulfilment[0] });
  for (const days of [0, 4, 90]) {
    await Promise.all([
      server.advanceClock(days * DAY),
      server.advanceClock(0),
    ]);
    expect(summary(await feed(PIANTINI))).toEqual(summary(first));
  }
  expect((await server.ops.get('/ops/reconciliation')).ok).toBe(true);
});

test('DEMO_SEED=0 posts none', async () => {
  const { server, feed } = await start('0');
  await server.advanceClock(DAY);
  expect(await feed(PIANTINI)).toEqual([]);
});
