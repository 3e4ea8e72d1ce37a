import {
  COUNTRY_BOUNDS,
  FULFILMENTS,
  matchesFilter,
  publicPoint,
  SPECIALTIES,
} from '@cotiza/domain';
import { desc } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FeedGrid } from '../src/requests/feedGrid';
import { requests } from '../src/requests/tables';
import { isOpen, publicRequestView } from '../src/requests/views';
import { CONTACT, linesFor, PIANTINI } from './support/client';
import { startTestServer } from './support/server';

const { south, north, west, east } = COUNTRY_BOUNDS;
const between = (min, max) =>
  fc
    .noBias(fc.integer({ min: 0, max: 10_000 }))
    .map(step => min + ((max - min) * step) / 10_000);
const within = (minLat, maxLat, minLng, maxLng) =>
  fc.record({ lat: between(minLat, maxLat), lng: between(minLng, maxLng) });
const inTown = within(18.3, 18.7, -70.1, -69.7);
const inCountry = fc.oneof(
  inTown,
  within(south, north, west, east),
  within(north - 0.1, north, west, west + 0.6),
);
const someSpecialties = SPECIALTIES.slice(0, 4);
const wanted = {
  fulfilment: fc.subarray([...FULFILMENTS], { minLength: 1 }),
  specialty: fc.constantFrom(...someSpecialties),
};
const queriesAt = point =>
  fc
    .record({
      point,
      radius: between(1, 50),
      fulfilment: fc.subarray([...FULFILMENTS]),
      specialty: fc.subarray(someSpecialties),
      limit: fc.integer({ min: 1, max: 100 }),
    })
    .map(({ point, ...rest }) => ({ ...point, ...rest }));

test('the grid finds what a scan of every request finds', () => {
  const today = '2027-01-06';
  const posted = fc
    .sample(
      fc.record({
        ...wanted,
        point: inCountry.map(publicPoint),
        closesOn: fc.constantFrom('2027-01-05', today, '2027-02-01'),
        order: fc.nat(),
      }),
      { seed: 1, numRuns: 4000 },
    )
    .map(({ point, ...rest }, index) => ({
      ...rest,
      seq: index + 1,
      areaLat: point.lat,
      areaLng: point.lng,
    }));
  const grid = new FeedGrid();
  const isRemoved = entry => entry.seq % 7 === 0;
  const shuffled = posted.toSorted((a, b) => a.order - b.order);
  for (const entry of shuffled) grid.set(entry, { ...entry, stale: true });
  for (const entry of shuffled)
    grid.set(entry, isRemoved(entry) ? null : entry);
  const open = posted
    .filter(entry => !isRemoved(entry) && entry.closesOn >= today)
    .reverse();

  const anywhere = fc.oneof(
    { weight: 6, arbitrary: inCountry },
    { weight: 2, arbitrary: within(south - 1, north + 1, west - 1, east + 1) },
    { weight: 1, arbitrary: within(-90, 90, -180, 180) },
  );
  const cursors = fc.option(fc.nat(4100), { nil: undefined, freq: 2 });
  fc.assert(
    fc.property(queriesAt(anywhere), cursors, (query, cursor) => {
      const scanned = open.filter(
        entry =>
          entry.seq < (cursor ?? Infinity) && matchesFilter(entry, query),
      );
      const found = grid.newest({ ...query, cursor }, today, query.limit);
      expect(found.map(entry => !entry.stale && entry.seq)).toEqual(
        scanned.slice(0, query.limit).map(entry => entry.seq),
      );
    }),
    { seed: 2, numRuns: 800 },
  );
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function readAllPages(query) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await server.anyone.get(
      `/requests?${new URLSearchParams({ ...query, cursor })}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function plainFeed(query) {
  const { db, clock } = server.services;
  const rows = await db.select().from(requests).orderBy(desc(requests.seq));
  return rows
    .filter(row => isOpen(row, clock.now()) && matchesFilter(row, query))
    .map(row => publicRequestView(row, clock.now()));
}

test('every kind of write shows in the very next page', async () => {
  const provider = await server.signUp({ balanceDop: 20_000 });
  const quote = request =>
    provider.post('/quotes', {
      requestId: request.id,
      lines: linesFor(request, 100),
    });
  const fates = [
    async () => {},
    quote,
    async request => server.accept(await quote(request), request.choice),
    async request =>
      provider.post(`/quotes/${(await quote(request)).id}/withdraw`),
    request => server.customer.post(`/customer/requests/${request.id}/cancel`),
    () => server.advanceClock(16 * 24 * 3600),
  ];
  const steps = fc.sample(
    fc.record({ ...wanted, point: inTown, query: queriesAt(inTown) }),
    { seed: 3, numRuns: 18 },
  );
  const wholeTown = {
    ...PIANTINI,
    radius: 50,
    fulfilment: [],
    specialty: [],
    limit: 3,
  };

  for (const [index, { point, query, ...fields }] of steps.entries()) {
    const request = await server.postRequest({
      ...fields,
      description: 'Llámame al 809-555-0142',
      contact: { ...CONTACT, ...point },
    });
    expect((await readAllPages(wholeTown))[0]).toEqual(request);
    const choice = { fulfilment: request.fulfilment[0] };
    await fates[index % fates.length]({ ...request, choice });
    for (const asked of [wholeTown, query])
      expect(await readAllPages(asked)).toEqual(await plainFeed(asked));
  }
});
