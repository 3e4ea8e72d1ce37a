import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatCentavos,
  formatDop,
  formatQuantity,
  parseAmount,
  parseQuantity,
  toCentavos,
} from '../src';
import { dopField } from '../src/schemas';
import { centavos, forAll, thousandths } from './property';

test.each([
  ['1024.35', 102_435],
  ['1,200', 120_000],
  ['RD$ 1,200.00', 120_000],
  ['$1200', 120_000],
  ['1 200', 120_000],
  ['1.200,00', 120_000],
  ['450,50', 45_050],
  ['450.5', 45_050],
  ['450.', 45_000],
  ['.5', 50],
  ['007', 700],
  ['1.500.000', 150_000_000],
  ['１２００', 120_000],
  ['50,000,000', 5_000_000_000],
])('the amount %s is %i centavos', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each([
  ['1,2,5', 'bad_separators'],
  ['12,34.50', 'bad_separators'],
  ['1 2', 'bad_separators'],
  ['-5', 'negative'],
  ['RD$ −5', 'negative'],
  ['0', 'zero'],
  ['0.00', 'zero'],
  ['1e3', 'not_a_number'],
  ['RD$450⁵⁰', 'not_a_number'],
  ['abc', 'not_a_number'],
  ['.', 'not_a_number'],
  [' ', 'empty'],
  ['1024.355', 'too_many_decimals'],
  ['50,000,000.01', 'too_large'],
  ['9'.repeat(400), 'too_large'],
])('the amount %s is refused as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({ ok: false, problem });
});

test('1.500 as a price offers both readings', () => {
  expect(parseAmount('1.500')).toEqual({
    ok: false,
    problem: 'ambiguous',
    readings: [150_000, 150],
  });
});

test.each([
  ['0,5', 500],
  ['.5', 500],
  ['1/2', 500],
  ['½', 500],
  ['1¹/₂', 1500],
  ['1 1/2', 1500],
  ['1-1/2', 1500],
  ['1½', 1500],
  ['3 / 8', 375],
  ['0.001', 1],
  ['1,200', 1_200_000],
])('the quantity %s is %i thousandths', (text, value) => {
  expect(parseQuantity(text)).toEqual({ ok: true, value });
});

test.each([
  ['1/0', 'not_a_number'],
  ['1/3', 'too_many_decimals'],
  ['0/2', 'zero'],
  ['-1/2', 'negative'],
  ['0.0001', 'too_many_decimals'],
  ['1000001', 'too_large'],
])('the quantity %s is refused as %s', (text, problem) => {
  expect(parseQuantity(text)).toEqual({ ok: false, problem });
});

test('an amount reads the same however it is typed or pasted', () => {
  const marks = fc.constantFrom(
    ['', '.'],
    ['', ','],
    [',', '.'],
    ['.', ','],
    [' ', '.'],
    ['\u00a0', ','],
    ['\u202f', ','],
  );
  const before = fc.constantFrom(
    '',
    ' ',
    '$',
    'RD$',
    'rd$ ',
    'RD $ ',
    'DOP ',
    '\u202a',
  );
  const after = fc.constantFrom('', '\n', ' pesos', ' DOP', '\u202c');
  forAll(
    centavos,
    marks,
    before,
    after,
    fc.boolean(),
    (value, [group, mark], prefix, suffix, isTerse) => {
      const whole = Math.floor(value / 100)
        .toLocaleString('en-US')
        .replaceAll(',', group);
      const cents = String(value % 100).padStart(2, '0');
      const decimals = isTerse ? cents.replace(/0$/, '') : cents;
      expect(parseAmount(prefix + whole + mark + decimals + suffix)).toEqual({
        ok: true,
        value,
      });
    },
  );
});

test('what the app shows reads back as the same number', () => {
  forAll(centavos, thousandths, (amount, quantity) => {
    expect(parseAmount(formatCentavos(amount)).value).toBe(amount);
    expect(parseQuantity(formatQuantity(quantity / 1000)).value).toBe(quantity);
  });
});

test('any text gives a whole number above zero, or a cause', () => {
  const keys = fc.constantFrom(..."0123456789.,/ -$'e½");
  forAll(
    fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })),
    text => {
      for (const { ok, value, problem } of [
        parseAmount(text),
        parseQuantity(text),
      ])
        expect(
          ok ? Number.isSafeInteger(value) && value > 0 : problem,
        ).toBeTruthy();
    },
  );
});

test('every amount survives JSON, and a third decimal is refused', () => {
  forAll(centavos, value => {
    const text = String(value).padStart(3, '0').replace(/..$/, '.$&');
    expect(toCentavos(dopField().parse(JSON.parse(text)))).toBe(value);
    expect(dopField().safeParse(JSON.parse(`${text}1`)).success).toBe(false);
  });
});

test('money is shown in one form', () => {
  expect([12_345.5, 0, -500].map(formatDop)).toEqual([
    'RD$12,345.50',
    'RD$0.00',
    '−RD$500.00',
  ]);
});
