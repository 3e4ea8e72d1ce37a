import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PIANTINI } from './support/client';
import { furnishShop, listRoutes } from './support/everyRoute';
import { startTestServer } from './support/server';

const SEED = 7;
const HOLE = '<hole>';

// As JSON text, since some of these cannot be made by JSON.stringify.
const BAD_JSON = [
  ...['null', 'true', '[null]', '{}', '-1', '0.0001', '2147483648', '1e999'],
  ...['""', '"a\\u0000"', '"\\ud800"', `"'; -- %_\\\\ <b>"`, '"constructor"'],
  ...['"0000-01-01"', '"9999-12-31"', '"9999-12-31T23:59:59-23:59"'],
  `"${'x'.repeat(5000)}"`,
  '['.repeat(20_000) + ']'.repeat(20_000),
];
const BAD_URL_PARTS = [
  ...[
    '',
    '%00',
    '%E0%A4%A',
    '%ED%A0%80',
    '-1',
    '1.5',
    '1e999',
    'NaN',
    ',',
    "'",
  ],
  ...[
    '2147483648',
    '9'.repeat(15),
    '9'.repeat(30),
    '1-1',
    '__proto__',
    'x'.repeat(3000),
  ],
];

let server, routes, schemas;
beforeAll(async () => {
  server = await startTestServer();
  ({ routes, schemas } = await listRoutes(server));
});
afterAll(() => server.stop());

/** `good` with a hole at each place that the schema knows, one place at a time. */
function* withHoles(schema, good) {
  yield HOLE;
  const named = schemas[schema.$ref?.split('/').at(-1)] ?? schema;
  const { properties = {}, items } = named.anyOf?.[0] ?? named;
  for (const [name, field] of Object.entries(properties))
    for (const value of withHoles(field, good?.[name]))
      yield { ...good, [name]: value };
  if (items) for (const value of withHoles(items, good?.[0])) yield [value];
}

function* badCalls(route, world) {
  const good = world.bodyOf(route);
  const body = JSON.stringify(good);
  const url = world.urlOf(route);
  for (const { in: place, name } of route.parameters ?? [])
    for (const part of BAD_URL_PARTS) {
      if (place === 'path')
        yield { url: world.urlOf(route, { [name]: part }), body };
      if (place === 'header') yield { url, body, headers: { [name]: part } };
      if (place !== 'query') continue;
      const query = Object.entries({ ...PIANTINI, radius: 5, [name]: part });
      yield {
        url: `${url}?${query.map(pair => pair.join('=')).join('&')}`,
        body,
      };
    }
  if (!body) return;

  for (const text of ['{', '{"__proto__":{"a":1}}']) yield { url, body: text };
  for (const type of [
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    ';',
  ])
    for (const text of [
      body,
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ])
      yield { url, body: text, headers: { 'content-type': type } };

  const schema = route.requestBody?.content['application/json']?.schema ?? {};
  let seed = SEED;
  for (const holed of withHoles(schema, good)) {
    const random = fc.sample(fc.json({ stringUnit: 'binary' }), {
      seed: seed++,
      numRuns: 2,
    });
    for (const value of [...BAD_JSON, ...random])
      yield {
        url,
        body: JSON.stringify(holed).replace(`"${HOLE}"`, () => value),
      };
  }
}

test(
  'no malformed call to any route gets a 500',
  { timeout: 300_000 },
  async () => {
    const failures = [];
    let calls = 0;
    let world = await furnishShop(server);
    for (const route of routes) {
      const { method, role, name } = route;
      const { shop: provider } = world;
      const { token } =
        { provider, customer: server.customer, operations: server.ops }[role] ??
        {};
      let changedSomething = false;
      for (const { url, body, headers } of badCalls(route, world)) {
        const response = await fetch(server.url + url, {
          method,
          body,
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            ...headers,
          },
        });
        const answer = await response.text();
        calls++;
        changedSomething ||= response.ok && method !== 'GET';
        if (
          response.status >= 500 ||
          !(response.ok || answer.startsWith('{"error":{"code"'))
        )
          failures.push(
            `${name} ${response.status}: ${url.slice(0, 80)} ${body?.slice(0, 200)}`,
          );
      }
      if (changedSomething) world = await furnishShop(server);
    }
    expect(failures).toEqual([]);
    expect(calls).toBeGreaterThan(3000);
    expect((await server.ops.get('/ops/reconciliation')).problems).toEqual([]);
  },
);
