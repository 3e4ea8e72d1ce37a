import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runDueJobs } from '../../src/jobs/jobs';
import {
  BUSINESS,
  CONTACT,
  linesFor,
  newPhone,
  PIANTINI,
} from '../support/client';
import { createTestDatabase } from '../support/database';
import { startMockGateway } from '../support/gateway';
import { PATIENTLY, spawnServer } from '../support/process';
import { startTestServer } from '../support/server';

async function startProduction(start = startTestServer, settings = {}) {
  const gateway = await startMockGateway();
  const server = await start({
    ...gateway.settings,
    DATABASE_URL: await createTestDatabase(),
    ...settings,
  });
  onTestFinished(() => server.stop?.());
  const phone = newPhone();
  await server.anyone.post('/auth/sms/request', { phone });
  const code = gateway.lastCode();
  const { token } = await server.anyone.post('/auth/sms/verify', {
    phone,
    code,
    business: BUSINESS,
  });
  const shop = server.as(token);
  const balance = async () => (await shop.get('/wallet')).balanceDop;
  async function startTopUp() {
    const { transaction } = await shop.post('/wallet/topups', {
      amountDop: 900,
    });
    return {
      transactionId: transaction.id,
      outcome: 'succeeded',
      amountDop: 900,
    };
  }
  return { gateway, server, shop, phone, code, balance, startTopUp };
}

const startImpatient = () =>
  startProduction(startTestServer, {
    GATEWAY_TIMEOUT_MS: '2000',
    LOG_LEVEL: 'silent',
  });

const FAILURES = {
  'an error': ({ response }) => response.writeHead(500).end(),
  'a dropped connection': ({ response }) => response.destroy(),
  'a redirect': ({ response }) =>
    response.writeHead(307, { location: '/sms' }).end(),
  'no answer': () => {},
  'half an answer': ({ response }) => response.write('{'),
};

test('production runs the main job with no demo, and logs JSON with no secret or contact', async () => {
  const { gateway, server, shop, phone, code, balance, startTopUp } =
    await startProduction(spawnServer, { DEMO_SEED: '1' });
  const feed = `/requests?lat=${PIANTINI.lat}&lng=${PIANTINI.lng}&radius=50`;
  expect((await server.anyone.get(feed)).items).toEqual([]);
  await gateway.callBack(server, await startTopUp());
  const request = await server.postRequest();
  await server.accept(
    await shop.post('/quotes', {
      requestId: request.id,
      lines: linesFor(request, 10_000),
    }),
  );
  expect(await balance()).toBe(400);

  const { paths } = await server.anyone.get('/openapi.json');
  expect(Object.keys(paths).filter(path => path.startsWith('/demo'))).toEqual(
    [],
  );
  for (const [method, path] of [
    ['GET', `/demo/sms/${phone}`],
    ['GET', '/demo/customer'],
    ['POST', '/demo/clock'],
    ['POST', `/demo/pay/${randomUUID()}`],
  ])
    expect((await server.anyone.attempt(method, path)).status).toBe(404);
  const { status, headers } = await server
    .as('demo-ops')
    .attempt('GET', '/ops/reconciliation');
  expect(status).toBe(401);

  expect(await server.end('SIGTERM')).toBe(0);
  const log = server.output();
  expect(
    log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({
      reqId: headers.get('x-request-id'),
      res: { statusCode: 401 },
    }),
  );
  const { CUSTOMER_API_KEY, PAYMENT_SECRET } = gateway.settings;
  const { name, address, lat } = CONTACT;
  for (const secret of [
    shop.token,
    phone,
    CUSTOMER_API_KEY,
    PAYMENT_SECRET,
    name,
    address,
    `${lat}&`,
    '5550142',
  ])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`[" ]${code}[".]`));
});

test('a database opens only in the mode that made it', async () => {
  const { settings } = await startMockGateway();
  for (const [first, second] of [
    [{}, settings],
    [settings, {}],
  ]) {
    const DATABASE_URL = await createTestDatabase();
    await (await startTestServer({ ...first, DATABASE_URL })).stop();
    await expect(startTestServer({ ...second, DATABASE_URL })).rejects.toThrow(
      /was made with APP_MODE/,
    );
  }
});

test('a failing SMS gateway gives 503, is not called twice, and a code that arrives late works', async () => {
  const { gateway, server } = await startImpatient();
  for (const [name, fail] of Object.entries(FAILURES)) {
    const phone = newPhone();
    gateway.next(fail);
    const { body } = await server.anyone.attempt('POST', '/auth/sms/request', {
      phone,
    });
    expect(body.error.code, name).toBe('sms_unavailable');
    expect(gateway.received.filter(call => call.to === phone)).toHaveLength(1);
    const { provider } = await server.anyone.post('/auth/sms/verify', {
      phone,
      code: gateway.lastCode(),
      business: BUSINESS,
    });
    expect(provider.phone).toBe(phone);
  }
});

test('a top-up that the card gateway failed resumes as the same payment', async () => {
  const { gateway, shop } = await startImpatient();
  const topUp = () =>
    shop.attempt(
      'POST',
      '/wallet/topups',
      { amountDop: 900 },
      { 'idempotency-key': 'one' },
    );
  for (const fail of [
    ...Object.values(FAILURES),
    ({ response }) => response.end('<html>'),
    ({ answer }) => answer({ paymentUrl: 'javascript:alert(1)' }),
  ]) {
    gateway.next(fail);
    expect((await topUp()).body.error.code).toBe('payment_unavailable');
  }
  const { transaction, paymentUrl } = (await topUp()).body;
  expect(paymentUrl).toBe(`https://cards.example/${transaction.id}`);
  for (const call of gateway.received.slice(1))
    expect(call).toEqual({
      path: '/cards/start',
      transactionId: transaction.id,
      amountDop: 900,
      callbackUrl: 'https://cotiza.example/payments/callback',
    });
  expect(await shop.get('/wallet')).toMatchObject({
    balanceDop: 0,
    items: [{ status: 'pending' }],
  });
});

test('only a fresh, signed callback for the right amount credits, and only once', async () => {
  const { gateway, server, balance, startTopUp } = await startProduction();
  const paid = await startTopUp();
  const send = async (...args) =>
    (await gateway.callBack(server, ...args)).status;
  expect(await send(paid, { secret: gateway.settings.SMS_SECRET })).toBe(401);
  expect(await send(paid, { ageSeconds: 600 })).toBe(401);
  expect(await send({ ...paid, amountDop: 9000 })).toBe(422);
  expect(await send({ ...paid, transactionId: randomUUID() })).toBe(404);
  expect(await balance()).toBe(0);

  const repeat = report => Promise.all([1, 2, 3].map(() => send(report)));
  expect(await repeat(paid)).toEqual([200, 200, 200]);
  await send({ ...paid, outcome: 'failed' });
  expect(await balance()).toBe(900);

  const late = await startTopUp();
  await send({ ...late, outcome: 'failed' });
  await repeat(late);
  expect(await balance()).toBe(1800);
});

test('a payment whose callback never comes is settled by asking the gateway', async () => {
  const { gateway, server, balance, startTopUp } = await startImpatient();
  const paid = await startTopUp();
  async function askWith(handle) {
    gateway.next(handle);
    await server.services.db.execute(
      sql`update ledger set ask_gateway_at = now() - interval '1 minute' where status = 'pending'`,
    );
    await runDueJobs(server.services);
  }
  for (const fail of [
    FAILURES['no answer'],
    ({ answer }) => answer({ ...paid, amountDop: 1 }),
    ({ answer }) => answer({ ...paid, transactionId: randomUUID() }),
  ])
    await expect(askWith(fail)).rejects.toThrow('failed');
  await askWith(({ answer }) => answer());
  expect(await balance()).toBe(0);
  await askWith(({ answer }) => answer(paid));
  expect(await balance()).toBe(900);
  await gateway.callBack(server, paid);
  expect(await balance()).toBe(900);
});

test('SIGTERM takes no new call and finishes the one under way', async () => {
  const { gateway, server, startTopUp } = await startProduction(spawnServer, {
    GATEWAY_TIMEOUT_MS: '60000',
  });
  const reachedGateway = new Promise(gateway.next);
  const underWay = startTopUp();
  const { answer } = await reachedGateway;
  const exitCode = server.end('SIGTERM');
  await vi.waitFor(
    () => expect(server.anyone.get('/health')).rejects.toThrow(),
    PATIENTLY,
  );
  answer();
  expect(await underWay).toHaveProperty('transactionId');
  expect(await exitCode).toBe(0);
});
