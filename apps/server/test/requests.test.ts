import { dayOf, daysAfter, distanceKm, instantOn } from '@cotiza/domain';
import { expect, test } from 'vitest';
import { CONTACT, linesFor, MATERIALS, REPAIR } from './support/client';
import { DAY, everyPage, shareServer, tryGet, tryPost } from './support/scenes';

const server = shareServer();

const postAt = (point, changes) =>
  server.postRequest({ contact: { ...CONTACT, ...point }, ...changes });
const feedAt = ({ lat, lng }, query = '') =>
  `/requests?lat=${lat}&lng=${lng}&${query}`;
const titlesIn = async path =>
  (await everyPage(server.anyone, path)).map(request => request.title);

test('the feed filters by fulfilment, specialty and radius, newest first', async () => {
  const here = { lat: 19.45, lng: -70.7 };
  await postAt(here, { title: 'pickup' });
  await postAt(here, {
    title: 'both',
    fulfilment: ['delivery', 'pickup'],
    specialty: 'tools',
  });
  await postAt(here, {
    ...REPAIR,
    contact: { ...CONTACT, ...here },
    title: 'onsite',
  });
  await postAt({ ...here, lat: 19.523 }, { title: 'far' });
  const edge = distanceKm(here, { ...here, lat: 19.52 });
  for (const [query, titles] of [
    ['fulfilment=&specialty=', ['far', 'onsite', 'both', 'pickup']],
    ['radius=5&fulfilment=pickup', ['both', 'pickup']],
    ['fulfilment=delivery,onsite', ['onsite', 'both']],
    ['specialty=tools,brakes_suspension&fulfilment=pickup', ['both']],
    [`specialty=construction&radius=${edge}`, ['far', 'pickup']],
    [`specialty=construction&radius=${edge - 0.001}`, ['pickup']],
  ])
    expect(await titlesIn(feedAt(here, query)), query).toEqual(titles);
});

test('a page holds 25, and a request posted meanwhile shifts nothing', async () => {
  const here = { lat: 19.79, lng: -70.69 };
  for (let number = 1; number <= 27; number++)
    await postAt(here, { title: String(number) });
  const first = await server.anyone.get(feedAt(here));
  expect(first.items).toHaveLength(25);
  await postAt(here);
  expect(
    await server.anyone.get(feedAt(here, `cursor=${first.nextCursor}`)),
  ).toMatchObject({
    items: [{ title: '2' }, { title: '1' }],
    nextCursor: null,
  });
  expect(await tryGet(server.anyone, feedAt(here, 'limit=101'))).toBe(
    '422 limit too_big',
  );
});

test('awarded and cancelled requests leave the feed', async () => {
  const here = { lat: 18.21, lng: -71.1 };
  await postAt(here, { title: 'open' });
  await server.won({ request: await postAt(here) });
  await (await server.sent({ request: await postAt(here) })).cancel();
  expect(await titlesIn(feedAt(here))).toEqual(['open']);
});

test('a request is open through its deadline, and closes without waiting for a job', async () => {
  const here = { lat: 18.62, lng: -68.71 };
  const deadline = daysAfter(dayOf(server.now()), 1);
  const request = await postAt(here, { deadline });
  const deal = await server.sent({ request, validityDays: 14 });
  expect(deal.quote.validUntil).toBe(deadline);
  const latecomer = await server.funded();
  await server.advanceTo(instantOn(deadline, 23.9));
  expect(await titlesIn(feedAt(here))).toHaveLength(1);

  await server.skip(DAY / 3);
  expect(await titlesIn(feedAt(here))).toEqual([]);
  expect(await server.anyone.get(`/requests/${request.id}`)).toMatchObject({
    status: 'closed',
  });
  expect(
    await tryPost(latecomer, '/quotes', {
      requestId: request.id,
      lines: linesFor(request, 5),
    }),
  ).toBe('409 request_not_open');
  expect(await deal.tryAccept()).toBe('409 quote_expired');
  expect(await deal.cancel()).toBe('409 request_not_open');
  expect(
    await tryPost(server.customer, '/customer/requests', {
      ...MATERIALS,
      deadline,
    }),
  ).toBe('422 deadline in_the_past');
});

test('with no deadline it closes 30 days after posting', async () => {
  const path = `/requests/${(await server.postRequest()).id}`;
  await server.advanceClock(30 * DAY);
  expect((await server.anyone.get(path)).status).toBe('open');
  await server.advanceClock(DAY);
  expect((await server.anyone.get(path)).status).toBe('closed');
});

test('a list of 500 items can be posted and quoted, and one of 501 cannot', async () => {
  const items = Array.from({ length: 501 }, (_, at) => ({
    name: `Artículo ${at}`,
    quantity: 0.5,
    unit: 'lb',
  }));
  expect(
    await tryPost(server.customer, '/customer/requests', {
      ...MATERIALS,
      items,
    }),
  ).toBe('422 items too_big');
  const request = await server.postRequest({ items: items.slice(1) });
  const { quote } = await server.sent({
    request,
    lines: linesFor(request, ...items.map(() => 10.01)),
  });
  expect(quote.totalDop).toBe(2502.5);
});

test('a page is gzipped only for a caller who takes it, and reads the same', async () => {
  await postAt(CONTACT, { description: 'Una verja larga. '.repeat(100) });
  const read = async encodings => {
    const answer = await fetch(server.url + feedAt(CONTACT), {
      headers: { 'accept-encoding': encodings },
    });
    return [answer.headers.get('content-encoding'), await answer.json()];
  };
  const [plain, page] = await read('identity');
  expect(plain).toBeNull();
  expect(await read('br, gzip')).toEqual(['gzip', page]);
  expect(await read('gzip;q=0')).toEqual([null, page]);
});
