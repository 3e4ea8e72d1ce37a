import { expect, test } from 'vitest';
import { DAY, HOUR, shareServer, tryPost } from './support/scenes';

const server = shareServer();

const work = labourDop => ({ title: 'Discos', labourDop });
const commissionsOf = async ({ provider }) =>
  (await provider.get('/wallet')).items
    .filter(row => row.type === 'commission')
    .map(row => -row.amountDop);

test.each([
  [false, 12_800, 590],
  [true, 12_500, 575],
])(
  'with feeCredited %s, an extra of 12,000 makes the job %i and costs a further %i',
  async (feeCredited, jobTotalDop, further) => {
    const deal = await server.wonDiagnosis({ visit: { feeCredited } });
    expect(await deal.attempt('extras', work(12_000))).toBe(
      '409 visit_not_done',
    );
    await deal.act('visit/done', { findings: 'Discos rayados' });
    const extra = await deal.act('extras', work(12_000));
    expect(await commissionsOf(deal)).toEqual([50]);
    expect([
      await server.decide(extra, 'approve'),
      await server.decide(extra, 'approve'),
    ]).toEqual(['200', '200']);
    expect(await deal.read()).toMatchObject({
      totalDop: 800,
      jobTotalDop,
      commissionDop: 50 + further,
    });
    expect(await commissionsOf(deal)).toEqual([further, 50]);
    await deal.cancel();
    expect(await deal.provider.balance()).toBe(1000);
  },
);

test('an extra is totalled as a quote is, and one that adds no commission posts nothing', async () => {
  const deal = await server.wonRepair({ visit: { feeCredited: true } });
  const extra = await deal.act('extras', {
    title: 'Líquido',
    addedItems: ['fluid', 'hose'].map(id => ({
      id,
      name: id,
      quantity: 1.5,
      unit: 'litro',
    })),
    lines: [
      { itemId: 'fluid', inStock: true, unitPriceDop: 100.35 },
      { itemId: 'hose', inStock: false },
    ],
    labourTasks: [{ name: 'Purga', amountDop: 100 }],
  });
  expect(extra).toMatchObject({
    status: 'pending',
    totalDop: 250.53,
    partial: true,
  });
  await server.decide(extra, 'approve');
  expect((await deal.read()).jobTotalDop).toBe(800);
  expect(await commissionsOf(deal)).toEqual([50]);
  expect(await deal.attempt('extras', { title: 'Nada' })).toBe(
    '422 labourDop nothing_priced',
  );
});

test('each extra is decided on its own and for good, with at most five pending', async () => {
  const deal = await server.wonRepair();
  const extras = [];
  for (let count = 0; count < 5; count++)
    extras.push(await deal.act('extras', work(1000)));
  expect(await deal.attempt('extras', work(1000))).toBe('409 too_many_extras');
  const [approved, declined, withdrawn] = extras;
  await server.decide(approved, 'approve');
  expect([
    await server.decide(declined, 'decline'),
    await server.decide(declined, 'decline'),
  ]).toEqual(['200', '200']);
  await deal.provider.post(`/extras/${withdrawn.id}/withdraw`);
  expect([
    await server.decide(approved, 'decline'),
    await server.decide(declined, 'approve'),
    await server.decide(withdrawn, 'approve'),
    await tryPost(deal.provider, `/extras/${approved.id}/withdraw`),
  ]).toEqual(Array(4).fill('409 wrong_state'));
  expect((await deal.read()).jobTotalDop).toBe(1800);
  expect(await deal.attempt('extras', work(1000))).toBe('201');
});

test('proposing is checked against the balance for the difference', async () => {
  const deal = await server.wonRepair();
  const { body } = await deal.provider.attempt(
    'POST',
    `${deal.path}/extras`,
    work(20_000),
  );
  expect(body.error).toMatchObject({
    code: 'insufficient_balance',
    commissionDop: 990,
    balanceDop: 950,
    shortfallDop: 40,
  });
  expect(await deal.attempt('extras', work(19_200))).toBe('201');
});

test('an extra expires after 3 days, without waiting for a job', async () => {
  const deal = await server.wonRepair();
  const [inTime, late] = [
    await deal.act('extras', work(1000)),
    await deal.act('extras', work(1000)),
  ];
  await server.advanceClock(3 * DAY - HOUR);
  expect(await server.decide(inTime, 'approve')).toBe('200');
  await server.skip(HOUR);
  expect(await server.decide(late, 'approve')).toBe('409 wrong_state');
  await server.advanceClock(0);
  expect((await deal.read()).extras).toMatchObject([
    { status: 'approved' },
    { status: 'expired' },
  ]);
});

test('a dispute holds extras back, and its refund is not charged again', async () => {
  const deal = await server.wonRepair();
  const extra = await deal.act('extras', work(12_000));
  const report = await deal.report();
  expect([
    await server.decide(extra, 'approve'),
    await deal.attempt('extras', work(5)),
  ]).toEqual(Array(2).fill('409 wrong_state'));
  await server.ops.post(`/ops/reports/${report.id}/resolve`, {
    outcome: 'resume',
    refundDop: 50,
    note: 'Cortesía',
  });
  await server.decide(extra, 'approve');
  expect(await commissionsOf(deal)).toEqual([590, 50]);
});

test.each([
  ['completing', deal => deal.act('complete')],
  ['cancelling', deal => deal.cancel()],
  [
    'voiding',
    deal => server.ops.post(`/ops${deal.path}/void`, { note: 'Duplicado' }),
  ],
])(
  '%s withdraws pending extras and cancels an unfinished visit',
  async (_, end) => {
    const deal = await server.wonRepair();
    const extra = await deal.act('extras', work(1000));
    await end(deal);
    expect(await deal.read()).toMatchObject({
      extras: [{ status: 'withdrawn' }],
      visit: { status: 'cancelled' },
    });
    expect(await server.decide(extra, 'approve')).toBe('409 wrong_state');
  },
);
