import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres } from '../../../../scripts/lib/postgres.mjs';
import { linesFor, newPhone } from '../support/client';
import { createTestDatabase } from '../support/database';
import { PATIENTLY, spawnServer } from '../support/process';
import { startTraffic } from '../support/traffic';

const eventually = check => vi.waitFor(check, PATIENTLY);
const startPair = settings =>
  Promise.all([spawnServer(settings), spawnServer(settings)]);

async function listen(server, { token }) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'] });
  onTestFinished(() => socket.close());
  const heard = [];
  socket.onAny((event, hint) => heard.push({ ...hint, event }));
  socket.on('connect', () => heard.push({ event: 'connect' }));
  await eventually(() => expect(socket.connected).toBe(true));
  return { socket, of: name => heard.filter(({ event }) => event === name) };
}

test('two servers start together on an empty database and act as one', async () => {
  const [one, other] = await startPair({
    DATABASE_URL: await createTestDatabase(),
  });
  const shop = await one.signUp({ balanceDop: 1000 });
  await shop.patch('/profile', { notifyNewRequests: true });
  const phones = [await listen(one, shop), await listen(other, shop)];

  // Too large for one NOTIFY.
  const items = Array.from({ length: 200 }, (_, index) => ({
    name: `Tornillo ${index}`,
    quantity: 1,
    unit: 'caja',
  }));
  const request = await one.postRequest({ items });
  const quote = await other.as(shop.token).post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, ...items.map(() => 10)),
  });
  await one.accept(quote);
  for (const phone of phones)
    await eventually(() => {
      expect(phone.of('request:new')).toMatchObject([
        { requestId: request.id },
      ]);
      expect(phone.of('quote:accepted')).toMatchObject([{ quoteId: quote.id }]);
    });

  await shop.post('/auth/sign-out');
  for (const phone of phones)
    await eventually(() => expect(phone.socket.connected).toBe(false));
  expect((await other.as(shop.token).attempt('GET', '/wallet')).status).toBe(
    401,
  );
  expect([await one.end('SIGTERM'), await other.end('SIGTERM')]).toEqual([
    0, 0,
  ]);
});

test('a rate limit counts the calls to every server', async () => {
  const [one, other] = await startPair({
    DATABASE_URL: await createTestDatabase(),
    RATE_LIMIT_PER_HOUR: '2',
  });
  const statuses = [];
  for (const { anyone } of [one, other, one, other]) {
    const body = { phone: newPhone() };
    statuses.push(
      (await anyone.attempt('POST', '/auth/sms/request', body)).status,
    );
  }
  expect(statuses).toEqual([200, 200, 429, 429]);
});

test(
  'servers outlive restarts and crashes of PostgreSQL under load',
  { timeout: 240_000 },
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    // So small that one connection lost to each outage would use it up.
    const settings = { DATABASE_URL: postgres.url, DATABASE_POOL_SIZE: '3' };
    const [one, other] = await startPair(settings);
    const shop = await one.signUp();
    const phone = await listen(other, shop);
    const traffic = await startTraffic(() => one);

    for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
      await traffic.next('/accept');
      const connects = phone.of('connect').length;
      await postgres.stop(mode);
      expect(await one.anyone.attempt('GET', '/ready')).toMatchObject({
        status: 503,
        body: { error: { code: 'unavailable' } },
      });
      expect((await shop.attempt('GET', '/wallet')).status).toBe(503);
      expect(await one.anyone.get('/health')).toEqual({ ok: true });
      await postgres.start();
      // Reconnecting is what makes a phone refetch what it missed.
      await eventually(() =>
        expect(phone.of('connect').length).toBeGreaterThan(connects),
      );
    }
    await traffic.stopAndCheckBooks();
    expect(new Set(traffic.failures)).toEqual(new Set([503]));

    const { id } = await one.topUp(shop, 500);
    await eventually(() =>
      expect(phone.of('wallet:updated')).toContainEqual({
        event: 'wallet:updated',
        transactionId: id,
        status: 'succeeded',
      }),
    );

    await postgres.stop();
    await expect(spawnServer(settings)).rejects.toThrow(
      /Exit 1: Cannot reach PostgreSQL/,
    );
  },
);
