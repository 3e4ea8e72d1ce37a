import { expect, test } from 'vitest';
import { CONTACT } from './support/client';
import { DAY, shareServer } from './support/scenes';

const server = shareServer();

test("the customer's feed gives every event in order, and always a cursor", async () => {
  const start = await server.customer.get('/customer/events');
  expect(start).toEqual({ items: [], nextCursor: '0' });
  const deal = await server.sent();
  await deal.edit({ note: 'Hoy' });
  await deal.tryAccept();
  await deal.tryAccept({ version: 2 });
  await deal.cancel();

  const pages = [];
  for (
    let cursor = start.nextCursor;
    pages.length < 4;
    cursor = pages.at(-1).nextCursor
  )
    pages.push(
      await server.customer.get(`/customer/events?limit=2&cursor=${cursor}`),
    );
  expect(pages.map(page => page.items.map(event => event.type))).toEqual([
    ['quote_sent', 'quote_edited'],
    ['quote_accepted', 'quote_cancelled'],
    ['request_cancelled'],
    [],
  ]);
  expect(pages[0].items[0]).toMatchObject({
    requestId: deal.request.id,
    quoteId: deal.quote.id,
  });
  expect(pages[3].nextCursor).toBe(pages[2].nextCursor);
});

test('a new request reaches the providers whose radius, specialties and wishes match', async () => {
  const shop = await server.signUp({ specialties: ['tools'] });
  const phone = await server.listen(shop);
  const far = {
    specialty: 'tools',
    contact: { ...CONTACT, lat: CONTACT.lat + 0.15 },
  };
  await server.postRequest({ specialty: 'lumber' });
  await server.postRequest(far);
  const near = await server.postRequest({ specialty: 'tools' });
  await shop.patch('/profile', { notifyNewRequests: false });
  await server.postRequest({ specialty: 'tools' });
  await shop.patch('/profile', { notifyNewRequests: true, notifyRadiusKm: 20 });
  const last = await server.postRequest(far);
  await phone.hears({ requestId: last.id });
  expect(phone.heard).toEqual(
    [near, last].map(({ id }) => ({
      name: 'request:new',
      requestId: id,
      status: 'open',
    })),
  );
});

test('notifications list what others did, and can be read by quote, up to a point, or all at once', async () => {
  const provider = await server.funded();
  const won = await server.won({ provider });
  await won.act('complete');
  await (await server.sent({ provider })).cancel();
  await server.sent({ provider });
  await server.advanceClock(4 * DAY);
  const { items, ...counts } = await provider.get('/notifications');
  expect(items.map(notice => notice.type)).toEqual([
    'quote_expired',
    'quote_cancelled',
    'quote_accepted',
  ]);
  expect(counts).toMatchObject({ unreadCount: 3, newRequestCount: 1 });

  const afterReading = async which => {
    await provider.post('/notifications/read', which);
    return provider.get('/notifications');
  };
  expect(await afterReading({ quoteId: won.quote.id })).toMatchObject({
    unreadCount: 2,
    newRequestCount: 1,
  });
  expect(await afterReading({ upToId: items[1].id })).toMatchObject({
    unreadCount: 1,
  });
  expect(await afterReading()).toMatchObject({
    unreadCount: 0,
    newRequestCount: 0,
  });
});
