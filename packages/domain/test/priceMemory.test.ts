import fc from 'fast-check';
import { expect, test } from 'vitest';
import { looksSlipped, maskContacts, priceKey, searchFor } from '../src';
import { forAll } from './property';

const key = (name, unit = 'unidad', vehicle = null) =>
  priceKey({ name, unit }, vehicle);

test.each([
  ['funda', 'Fundas'],
  ['quintal', 'quintales'],
  ['galón', 'GALONES'],
  ['paquete', 'paquetes'],
  ['pie', 'pies'],
  ['lb', 'lbs.'],
  ['metro cúbico', 'metros cubicos'],
  ['mes', 'meses'],
])('%s and %s are one unit', (one, many) => {
  expect(key('Arena', one)).toBe(key('Arena', many));
});

test('other sizes, units and vehicles have prices of their own', () => {
  const car = {
    type: 'car',
    make: 'Toyota',
    model: 'Corolla',
    year: 2015,
    engine: null,
  };
  const keys = [
    ...['3/8', '1/2', '1 1/2', '11/2', '1.5', '15'].map(size =>
      key(`varilla ${size}`),
    ),
    ...['m', 'mes', 'm2', 'm3'].map(unit => key('Andamio', unit)),
    ...[null, car, { ...car, year: 2016 }, { ...car, model: 'Yaris' }].map(
      vehicle => key('Filtro', 'unidad', vehicle),
    ),
  ];
  expect(new Set(keys).size).toBe(keys.length);
});

test('case, accents and spacing do not matter', () => {
  const words = fc.array(
    fc.constantFrom(
      ['tubería', 'TUBERIA'],
      ['pvc', 'PVC'],
      ['presión', 'Presion'],
      ['de 3/4', 'DE 3 / 4'],
      ['x 1 1/2', 'X 1½'],
    ),
    { minLength: 1 },
  );
  forAll(words, fc.constantFrom(' ', '  ', '\u00a0'), (pairs, space) => {
    expect(key(space + pairs.map(pair => pair[1]).join(space))).toBe(
      key(pairs.map(pair => pair[0]).join(' ')),
    );
  });
});

test('the phone, which sees a masked name, finds the same key as the server', () => {
  const name = 'Cemento 809-555-0142';
  expect(key(maskContacts(name))).toBe(key(name));
});

test('five times or a fifth of the remembered price looks like a slip', () => {
  expect([100, 101, 2499, 2500].map(price => looksSlipped(price, 500))).toEqual(
    [true, false, false, true],
  );
});

test('a search takes its words in any order, without accents', () => {
  expect(
    ['Tubería PVC 1/2', 'Codo PVC'].map(searchFor('pvc  tuberia')),
  ).toEqual([true, false]);
});
