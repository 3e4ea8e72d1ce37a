import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { startTranslations } from '../../mobile/src/i18n';
import {
  writeJobRecord,
  writePickingList,
} from '../../mobile/src/utils/jobs/sharedText';
import { REPAIR } from './support/client';
import { shareServer } from './support/scenes';

const server = shareServer();
let shop;
beforeAll(async () => {
  shop = await server.signUp({ balanceDop: 20_000 });
});

// Amounts are in centavos and quantities in thousandths. Halves make the roundings differ.
const amount = fc.integer({ min: 1, max: 200_000 });
const quantity = fc.oneof(
  fc.constantFrom(500, 1500, 2500),
  fc.integer({ min: 2, max: 9000 }),
);
const work = fc.record({
  labour: amount,
  parts: fc.array(
    fc.record({
      quantity,
      price: amount,
      stock: fc.constantFrom('all', 'all', 'short', 'none'),
    }),
    { maxLength: 8 },
  ),
});
const jobs = fc.record({
  language: fc.constantFrom('es', 'en'),
  quoted: work,
  fee: amount,
  feeCredited: fc.boolean(),
  extras: fc.array(
    fc.record({
      work,
      decision: fc.constantFrom('approve', 'approve', 'decline', null),
    }),
    { maxLength: 3 },
  ),
});

const supplied = part =>
  ({ all: part.quantity, short: Math.floor(part.quantity / 2), none: 0 })[
    part.stock
  ];

const exactTotal = ({ labour, parts }) =>
  BigInt(labour) +
  (parts.reduce(
    (sum, part) => sum + BigInt(supplied(part)) * BigInt(part.price),
    0n,
  ) +
    500n) /
    1000n;

const bodyOf = ({ labour, parts }) => ({
  labourDop: labour / 100,
  addedItems: parts.map((part, index) => ({
    id: `p${index}`,
    name: `Pieza ${index}`,
    quantity: part.quantity / 1000,
    unit: 'u',
  })),
  lines: parts.map((part, index) => ({
    itemId: `p${index}`,
    inStock: part.stock !== 'none',
    unitPriceDop: part.stock === 'none' ? null : part.price / 100,
    offeredQuantity: part.stock === 'short' ? supplied(part) / 1000 : null,
  })),
});

async function playOut({ quoted, fee, feeCredited, extras }) {
  const request = await server.postRequest({}, REPAIR);
  await server.topUp(shop, 20_000);
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    ...bodyOf(quoted),
    visitFeeDop: fee / 100,
    visit: { feeCredited },
  });
  await server.accept(quote);
  for (const { work, decision } of extras) {
    const extra = await shop.post(`/quotes/${quote.id}/extras`, {
      title: 'Adicional',
      ...bodyOf(work),
    });
    if (decision)
      await server.customer.post(`/customer/extras/${extra.id}/${decision}`);
  }
  return shop.get(`/quotes/${quote.id}`);
}

const amountsOn = (text, start) =>
  text
    .split('\n')
    .filter(line => line.startsWith(start))
    .map(line =>
      BigInt(
        line
          .split(': ')
          .at(-1)
          .replace('−', '-')
          .replace(/RD\$|[,.]/g, ''),
      ),
    );

test("the app's shared texts state the exact total, and the record's lines add up to it", () =>
  fc.assert(
    fc.asyncProperty(jobs, async job => {
      await startTranslations(job.language);
      const fee = BigInt(job.fee);
      const approved = job.extras
        .filter(({ decision }) => decision === 'approve')
        .reduce((sum, extra) => sum + exactTotal(extra.work), 0n);
      const credit = job.feeCredited ? (approved < fee ? approved : fee) : 0n;
      const total = exactTotal(job.quoted) + fee + approved - credit;

      const quote = await playOut(job);
      const record = writeJobRecord(quote, 'Taller');
      expect(amountsOn(record, 'Total')).toEqual([total]);
      expect(amountsOn(record, '•').reduce((sum, line) => sum + line)).toBe(
        total,
      );
      expect(amountsOn(writePickingList(quote, new Set()), 'Total')).toEqual([
        total,
      ]);
    }),
    { seed: 5, numRuns: 25 },
  ));
