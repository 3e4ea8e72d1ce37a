import { expect, test } from 'vitest';
import { applyChanges, resolveOffer } from '../src';
import { offerSchema } from '../src/schemas';

const NOW = '2027-03-10T12:00:00.000Z';
const item = (id, quantity = 1) => ({ id, name: id, quantity, unit: 'ud' });
const GOODS = {
  kind: 'materials',
  items: [item('a', 10), item('b')],
  fulfilment: ['delivery', 'pickup'],
  siteVisit: false,
};
const REPAIR = {
  kind: 'repair',
  items: [],
  fulfilment: ['onsite'],
  siteVisit: true,
};
const priced = (itemId, more = {}) => ({
  itemId,
  inStock: true,
  unitPriceDop: 450,
  ...more,
});
const unstocked = itemId => ({ itemId, inStock: false });
const lines = [priced('a'), unstocked('b')];
const PAST = {
  startsAt: '2027-03-09T12:00:00.000Z',
  endsAt: '2027-03-09T14:00:00.000Z',
};

const resolve = (request, input) =>
  resolveOffer(request, offerSchema.partial().parse(input), NOW);

test.each([
  ['missing_line', GOODS, { lines: [priced('a')] }],
  [
    'price_required',
    GOODS,
    { lines: [priced('a'), priced('b', { unitPriceDop: null })] },
  ],
  [
    'priced_but_out_of_stock',
    GOODS,
    { lines: [priced('a'), priced('b', { inStock: false })] },
  ],
  ['duplicate', GOODS, { lines: [...lines, priced('a')] }],
  ['unknown_item', GOODS, { lines: [...lines, priced('c')] }],
  [
    'more_than_asked',
    GOODS,
    { lines: [priced('a', { offeredQuantity: 11 }), priced('b')] },
  ],
  [
    'nothing_priced',
    GOODS,
    { lines: ['a', 'b'].map(unstocked), deliveryFeeDop: 300 },
  ],
  [
    'total_too_large',
    GOODS,
    { lines: [priced('a', { unitPriceDop: 5_000_000 }), priced('b')] },
  ],
  ['not_offered', GOODS, { lines, fulfilment: ['onsite'] }],
  [
    'fee_without_delivery',
    GOODS,
    { lines, fulfilment: ['pickup'], deliveryFeeDop: 300 },
  ],
  ['work_only', GOODS, { lines, visitFeeDop: 300 }],
  ['nothing_priced', REPAIR, { basis: 'firm', visitFeeDop: 300 }],
  [
    'diagnosis_needs_labour',
    REPAIR,
    { addedItems: [item('a')], lines: [priced('a')] },
  ],
  [
    'labour_mismatch',
    REPAIR,
    { labourDop: 5, labourTasks: [{ name: 'Revisión', amountDop: 6 }] },
  ],
  ['in_the_past', REPAIR, { labourDop: 500, visit: { windows: [PAST] } }],
])('an offer is refused for %s alone', (code, request, input) => {
  expect(resolve(request, input).problems.map(problem => problem.code)).toEqual(
    [code],
  );
});

test('a substitute is in stock, and an unstocked line keeps no details', () => {
  const substitute = { brand: 'Otra', substitute: true };
  expect(
    resolve(GOODS, { lines: [priced('a', substitute), priced('b')] }).totals
      .partial,
  ).toBe(false);
  const { value } = resolve(GOODS, {
    lines: [priced('a'), { ...unstocked('b'), ...substitute }],
  });
  expect(value.lines[1]).toMatchObject({ brand: null, substitute: false });
});

test('a requested visit makes the quote a diagnosis at the customer’s', () => {
  const visit = { place: 'customer', windows: [], feeCredited: false };
  expect(resolve(REPAIR, { labourDop: 500 }).value).toMatchObject({
    basis: 'diagnosis',
    warrantyDays: 30,
    visit,
  });
  const unasked = { ...REPAIR, siteVisit: false };
  expect(resolve(unasked, { labourDop: 500 }).value).toMatchObject({
    basis: 'firm',
    visit: null,
  });
  expect(
    resolve(unasked, { labourDop: 500, visitFeeDop: 300 }).value.visit,
  ).toEqual(visit);
});

test('an edit replaces labour by either of its fields, and may keep a window that has passed', () => {
  const labourTasks = [0.1, 0.2].map(amountDop => ({
    name: 'Ajuste',
    amountDop,
  }));
  const { value } = resolve(REPAIR, {
    labourTasks,
    visit: { windows: [PAST] },
  });
  expect(value.labourDop).toBe(0.3);
  expect(
    resolveOffer(REPAIR, applyChanges(value, { labourDop: 900 }), NOW, [PAST]),
  ).toMatchObject({ value: { labourDop: 900, labourTasks: [] }, problems: [] });
});
