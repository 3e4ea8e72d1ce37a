import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { describeError } from '../src/http/logging';
import { newPhone } from './support/client';
import { furnishShop, listRoutes } from './support/everyRoute';
import { startTestServer } from './support/server';

let server, routes, world;
beforeAll(async () => {
  server = await startTestServer();
  ({ routes } = await listRoutes(server));
  world = await furnishShop(server);
});
afterAll(() => server.stop());

const call = (caller, route) =>
  caller.attempt(route.method, world.urlOf(route), world.bodyOf(route));

test('only these routes are open to anyone', () => {
  const open = routes.filter(
    ({ role, path }) => role === 'anyone' && !path.startsWith('/demo/'),
  );
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /health',
    'GET /photos/{id}',
    'GET /ready',
    'GET /requests',
    'GET /requests/{id}',
    'GET /settings',
    'POST /auth/sms/request',
    'POST /auth/sms/verify',
    'POST /payments/callback',
  ]);
});

test('every other route refuses no token, a false one and the key of another role', async () => {
  const callers = {
    nobody: server.anyone,
    forger: server.as('not-a-token'),
    provider: world.shop,
    customer: server.customer,
    operations: server.ops,
  };
  for (const route of routes.filter(({ role }) => role !== 'anyone'))
    for (const [role, caller] of Object.entries(callers))
      if (role !== route.role)
        expect(
          (await call(caller, route)).status,
          `${route.name} as ${role}`,
        ).toBe(401);
});

test("a provider can neither see nor touch another's things", async () => {
  const stranger = await server.signUp({ balanceDop: 1000 });
  const before = await world.shop.get('/quotes');
  const reachable = routes.filter(
    ({ role, path }) => role === 'provider' || path === '/photos/{id}',
  );
  for (const route of reachable) {
    if (route.path.includes('{id}') || route.name === 'POST /reports') {
      expect((await call(stranger, route)).status, route.name).toBe(404);
    } else if (route.method === 'GET') {
      const seen = JSON.stringify(await stranger.get(route.path));
      for (const id of world.privateIds)
        expect(seen, route.name).not.toContain(id);
    }
  }
  expect(await world.shop.get('/quotes')).toEqual(before);
});

test('answers carry security headers and let no other origin read them', async () => {
  const foreign = {
    origin: 'https://elsewhere.example',
    'access-control-request-method': 'GET',
  };
  for (const method of ['GET', 'OPTIONS']) {
    const { headers } = await server.anyone.attempt(
      method,
      '/settings',
      undefined,
      foreign,
    );
    expect(headers.get('access-control-allow-origin')).toBeNull();
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-security-policy')).toContain(
      "frame-ancestors 'self'",
    );
  }
});

test("a failed query's values stay out of the log", async () => {
  const secret = 'Calle Secreta\n    at 8095550142';
  for (const query of [
    sql`select ${secret}::uuid`,
    sql`insert into sessions (token_hash) values (${secret})`,
  ]) {
    const error = await server.services.db.execute(query).catch(error => error);
    const logged = JSON.stringify(describeError(new AggregateError([error])));
    expect(logged).toContain(error.cause.code);
    expect(logged).not.toMatch(/Secreta|8095550142/);
  }
});

test.for([
  ['ignores X-Forwarded-For by default', '', [200, 200, 429, 429, 429]],
  [
    'believes only the hop that a trusted proxy added',
    '127.0.0.1',
    [200, 200, 200, 200, 429],
  ],
])('the rate limit %s', async ([, TRUST_PROXY, expected]) => {
  const limited = await startTestServer({
    RATE_LIMIT_PER_HOUR: '2',
    TRUST_PROXY,
  });
  onTestFinished(() => limited.stop());
  const askFrom = address =>
    limited.anyone.attempt(
      'POST',
      '/auth/sms/request',
      { phone: newPhone() },
      { 'x-forwarded-for': address },
    );
  const answers = [];
  for (const address of [
    '192.0.2.1',
    '2001:db8::1',
    '2001:db8::2',
    '192.0.2.1',
    '192.0.2.9, 2001:db8::3',
  ])
    answers.push(await askFrom(address));
  expect(answers.map(({ status }) => status)).toEqual(expected);
  expect(answers[4].body.error.code).toBe('rate_limited');

  await limited.advanceClock(Number(answers[4].headers.get('retry-after')));
  expect((await askFrom('2001:db8::1')).status).toBe(200);
});
