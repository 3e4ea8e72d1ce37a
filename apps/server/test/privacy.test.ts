import { expect, test } from 'vitest';
import { CONTACT, PIANTINI, REPAIR } from './support/client';
import { shareServer, tryGet } from './support/scenes';

const server = shareServer();

const CUSTOMER_SECRETS =
  /Cliente de ejemplo|Calle Ejemplo|555-0142|8095550142|18\.4712|69\.9384|cliente@/;
const TYPED = 'Vea 809-555-0142 cliente@example.com';

const textOf = async (who, ...paths) =>
  JSON.stringify(await Promise.all(paths.map(path => who.get(path))));
const allSeenBy = provider =>
  textOf(
    provider,
    '/quotes',
    '/wallet',
    '/notifications',
    '/price-book',
    '/reports',
  );

test('the customer shows to the winner alone, and only while the job stands', async () => {
  const request = await server.postRequest({
    title: TYPED,
    description: `${TYPED} pieza 82921-60010`,
    items: [{ name: TYPED, quantity: 1, unit: '809-555-0142' }],
    vehicle: { ...REPAIR.vehicle, make: TYPED, model: TYPED, engine: TYPED },
  });
  expect(request).toMatchObject({
    areaLat: 18.47,
    areaLng: -69.94,
    description: 'Vea ••• ••• pieza 82921-60010',
  });
  const [winner, loser] = [
    await server.sent({ request }),
    await server.sent({ request }),
  ];
  const phone = await server.listen(winner.provider);
  expect(
    await textOf(
      server.anyone,
      `/requests/${request.id}`,
      `/requests?lat=${PIANTINI.lat}&lng=${PIANTINI.lng}`,
    ),
  ).not.toMatch(CUSTOMER_SECRETS);
  expect(await allSeenBy(winner.provider)).not.toMatch(CUSTOMER_SECRETS);

  await winner.tryAccept();
  expect(await winner.read()).toMatchObject({
    customerContact: { address: CONTACT.address },
    request: { title: TYPED },
  });
  expect(await allSeenBy(loser.provider)).not.toMatch(CUSTOMER_SECRETS);
  expect(await textOf(server.anyone, `/requests/${request.id}`)).not.toMatch(
    CUSTOMER_SECRETS,
  );

  await server.ops.post(`/ops/reports/${(await winner.report()).id}/resolve`, {
    outcome: 'void',
    note: 'Anulado',
  });
  await phone.hears({ status: 'lost' });
  expect(
    (await allSeenBy(winner.provider)) + JSON.stringify(phone.heard),
  ).not.toMatch(CUSTOMER_SECRETS);
});

test("the provider's phone, pin and typed contacts show to the customer only after acceptance", async () => {
  const typed = 'Llame 849.555.0199';
  const provider = await server.signUp({
    balanceDop: 1000,
    businessName: typed,
    lat: 18.4567,
  });
  const deal = await server.diagnosis({
    provider,
    note: typed,
    labourDop: undefined,
    labourTasks: [{ name: typed, amountDop: 500 }],
    addedItems: [{ id: 'part', name: typed, quantity: 1, unit: typed }],
    lines: [{ itemId: 'part', inStock: true, unitPriceDop: 100, brand: typed }],
  });
  const comparison = () =>
    textOf(server.customer, `/customer/requests/${deal.request.id}/quotes`);
  const secrets = [typed, provider.phone, '18.4567'];
  const shown = text => secrets.filter(secret => text.includes(secret));
  expect(deal.quote.note).toBe(typed);
  expect(shown(await comparison())).toEqual([]);
  await deal.tryAccept();
  expect(shown(await comparison())).toEqual(secrets);
  expect(await comparison()).not.toMatch(/commission|balance|refund/i);
  await deal.cancel();
  expect(shown(await comparison())).toEqual([]);
});

test('quotes are sealed: a rival learns their count and its own rank, never who won or at what price', async () => {
  const winner = await server.sent({
    price: 7654.32,
    provider: await server.signUp({
      balanceDop: 1000,
      businessName: 'La Ganadora',
    }),
  });
  const rival = await server.sent({ request: winner.request });
  expect(rival.quote.request.quoteCount).toBe(2);
  await winner.tryAccept();
  expect(await tryGet(rival.provider, winner.path)).toBe('404 not_found');
  const seen =
    (await allSeenBy(rival.provider)) +
    (await textOf(rival.provider, `/quotes?requestId=${winner.request.id}`));
  for (const secret of [
    '7654.32',
    'La Ganadora',
    winner.quote.id,
    winner.quote.providerId,
  ])
    expect(seen).not.toContain(secret);
});
