import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  commissionOn,
  DEFAULTS,
  lineTotal,
  shortfallOf,
  sumOf,
  topUpFor,
  totalsOf,
  withExtra,
} from '../src';
import { centavos, dropDigits, forAll } from './property';

/** Each row is a quantity, a price or null for not in stock, and a short quantity if any. */
function listOf(...rows) {
  return {
    items: rows.map(([quantity], index) => ({ id: String(index), quantity })),
    lines: rows.map(([, unitPriceDop, offeredQuantity = null], index) => ({
      itemId: String(index),
      inStock: unitPriceDop !== null,
      unitPriceDop,
      offeredQuantity,
    })),
  };
}
function totalsFor(...rows) {
  const { items, lines } = listOf(...rows);
  return totalsOf(items, { lines });
}

test('1.5 × 100.35 rounds up, where floats round down', () => {
  expect(totalsFor([1.5, 100.35]).total).toBe(15_053);
});

test('a total is rounded once, and says how far the rounded lines are from it', () => {
  expect(totalsFor([0.5, 100.01], [0.5, 100.01])).toMatchObject({
    total: 10_001,
    rounding: -1,
  });
});

test('an unstocked or short line makes a quote partial', () => {
  expect(totalsFor([10, 450], [1, null])).toMatchObject({
    total: 450_000,
    partial: true,
    coverage: { priced: 1, short: 0, total: 2 },
  });
  expect(totalsFor([40, 450, 20])).toMatchObject({
    total: 900_000,
    partial: true,
    coverage: { priced: 1, short: 1, total: 1 },
  });
  expect(totalsFor([40, 450, 40]).partial).toBe(false);
});

test('totals agree with exact arithmetic, and with the lines that a screen shows', () => {
  const row = fc.tuple(
    fc.integer({ min: 1, max: 5_000_000 }),
    fc.option(centavos),
  );
  forAll(
    fc.array(row, { maxLength: 30 }),
    centavos,
    centavos,
    centavos,
    (rows, labour, visit, delivery) => {
      const { items, lines } = listOf(
        ...rows.map(([quantity, price]) => [
          quantity / 1000,
          price && price / 100,
        ]),
      );
      const exact = rows.reduce(
        (sum, [quantity, price]) => sum + BigInt(quantity) * BigInt(price ?? 0),
        0n,
      );
      const totals = totalsOf(items, {
        lines: lines.toReversed(),
        labourDop: labour / 100,
        visitFeeDop: visit / 100,
        deliveryFeeDop: delivery / 100,
      });
      expect(totals.total).toBe(
        dropDigits(exact, 3) + labour + visit + delivery,
      );
      expect(totals.partial).toBe(rows.some(([, price]) => price === null));
      expect(
        sumOf(items.map((item, at) => lineTotal(item, lines[at]))) +
          totals.rounding,
      ).toBe(totals.goods);
    },
  );
});

test.each([
  [1_000_000, 50_000],
  [99_999, 5000],
  [100_010, 5001],
  [80_000, 5000],
])('the commission on %i centavos is %i', (total, commission) => {
  expect(commissionOn(total, DEFAULTS)).toBe(commission);
});

test('commission is the rate, rounded half-up, then raised to the minimum', () => {
  forAll(
    centavos,
    fc.nat(10_000),
    fc.nat(20_000),
    (total, basisPoints, minimum) => {
      const terms = {
        commissionPercent: basisPoints / 100,
        minCommissionDop: minimum / 100,
      };
      expect(commissionOn(total, terms)).toBe(
        Math.max(minimum, dropDigits(BigInt(total) * BigInt(basisPoints), 4)),
      );
    },
  );
});

test.each([
  [0, 1_280_000, 59_000],
  [30_000, 1_250_000, 57_500],
])(
  'an extra of 12,000 on a diagnosis of 800, with %i centavos credited',
  (creditableFee, total, commission) => {
    const job = { quoteTotal: 80_000, approvedExtras: 0, creditableFee };
    expect(withExtra(job, 1_200_000, 5000, DEFAULTS)).toEqual({
      total,
      commission,
    });
  },
);

test('a job costs the same commission however it is split into extras', () => {
  forAll(centavos, centavos, fc.array(centavos), (labour, fee, extras) => {
    const job = {
      quoteTotal: labour + fee,
      approvedExtras: 0,
      creditableFee: fee,
    };
    let charged = commissionOn(job.quoteTotal, DEFAULTS);
    for (const extra of extras) {
      charged += withExtra(job, extra, charged, DEFAULTS).commission;
      job.approvedExtras += extra;
    }
    expect(charged).toBe(
      commissionOn(labour + Math.max(fee, sumOf(extras)), DEFAULTS),
    );
  });
});

test('a shortfall includes debt, and its top-up stays within the limits', () => {
  expect([shortfallOf(500, -200), shortfallOf(500, 500)]).toEqual([700, 0]);
  expect([50, 700.01, 90_000].map(topUpFor)).toEqual([200, 701, 20_000]);
});
