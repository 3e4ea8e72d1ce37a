import { priceKey } from '@cotiza/domain';
import { expect, test } from 'vitest';
import { linesFor, REPAIR } from './support/client';
import { everyPage, shareServer } from './support/scenes';

const server = shareServer();

const bookOf = provider => everyPage(provider, '/price-book?limit=2');
const listOf = (...items) =>
  server.postRequest({
    items: items.map(([name, unit = 'unidad']) => ({
      name,
      unit,
      quantity: 10,
    })),
  });

test('the last sent price is remembered with its brand, for the same item alone', async () => {
  const provider = await server.funded();
  const first = await listOf(
    ['Cemento gris', 'funda'],
    ['Varilla 3/8'],
    ['Varilla 1/2'],
    ['Arena'],
  );
  await server.sent({
    provider,
    request: first,
    lines: linesFor(first, 450, 200, 300, null),
  });
  const request = await listOf(['CEMENTO  Gris', 'fundas'], ['Varilla 3/8']);
  const [cement, rod] = linesFor(request, 475, null);
  await server.sent({
    provider,
    request,
    lines: [
      { ...cement, brand: 'Otra', substitute: true, offeredQuantity: 5 },
      rod,
    ],
  });
  expect(await bookOf(provider)).toMatchObject([
    {
      key: priceKey(first.items[0], null),
      unitPriceDop: 475,
      brand: 'Otra',
      substitute: true,
    },
    { name: 'Varilla 1/2', unitPriceDop: 300 },
    { name: 'Varilla 3/8', unitPriceDop: 200 },
  ]);
  expect(await bookOf(await server.signUp())).toEqual([]);
});

test('an edit is remembered, and a refused one is not', async () => {
  const deal = await server.sent();
  await deal.edit({ lines: linesFor(deal.request, 9000) });
  expect(
    await deal.edit({ version: 2, lines: linesFor(deal.request, 90_000) }),
  ).toBe('402 insufficient_balance');
  expect(
    (await deal.provider.get('/price-book?limit=1000')).items,
  ).toMatchObject([{ unitPriceDop: 9000 }]);
});

test('a list that names an item twice is remembered once', async () => {
  const request = await listOf(['Codo'], ['codo']);
  const { provider } = await server.sent({
    request,
    lines: linesFor(request, 20, 25),
  });
  expect(await bookOf(provider)).toMatchObject([{ unitPriceDop: 25 }]);
});

test('parts that a shop adds, in a quote or an extra, are remembered for the vehicle', async () => {
  const part = (name, unitPriceDop) => ({
    addedItems: [{ id: 'part', name, quantity: 1, unit: 'juego' }],
    lines: [{ itemId: 'part', inStock: true, unitPriceDop, condition: 'used' }],
  });
  const deal = await server.wonRepair(part('Pastillas', 1800));
  await deal.act('extras', { title: 'Discos', ...part('Discos', 4000) });
  const details = { vehicle: REPAIR.vehicle, condition: 'used' };
  expect(await bookOf(deal.provider)).toMatchObject([
    { name: 'Discos', ...details },
    { name: 'Pastillas', ...details },
  ]);
});
