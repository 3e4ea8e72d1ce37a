import { quoteOn } from './jobs';

export const listOf = count =>
  Array.from({ length: count }, (_, index) => ({
    name: `Artículo ${index + 1}`,
    quantity: (index % 7) + 1,
    unit: 'unidades',
  }));

export const pricesOf = count =>
  Array.from({ length: count }, (_, index) => 100 + index);

export const CEMENT_AND_SAND = [
  { name: 'Cemento gris', quantity: 40, unit: 'fundas' },
  { name: 'Arena lavada', quantity: 2.5, unit: 'metros' },
];

export const sentPrices = async (provider, request) =>
  (await quoteOn(provider, request)).lines.map(line => line.unitPriceDop);
