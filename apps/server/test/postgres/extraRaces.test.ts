import { expect, test } from 'vitest';
import { race, shareTwoServers, times } from './twoServers';

const ROUNDS = [0, 1, 2, 3];
const { either, cancel, asProvider, repairWithExtras } = shareTwoServers();

const approve = (index, extra) =>
  either(index).customer.attempt(
    'POST',
    `/customer/extras/${extra.id}/approve`,
  );

const RIVALS = {
  withdraw: job =>
    asProvider(1, job).attempt('POST', `/extras/${job.extras[0].id}/withdraw`),
  complete: job =>
    asProvider(1, job).attempt('POST', `/quotes/${job.quote.id}/complete`),
  cancel: job => cancel(1, job),
};

// Each outcome is the two statuses, the extra's state and the balance.
test.each([
  ['withdraw', [200, 409, 'approved', 4400], [409, 200, 'withdrawn', 4900]],
  ['complete', [200, 200, 'approved', 4400], [409, 200, 'withdrawn', 4900]],
  ['cancel', [200, 200, 'approved', 5000], [409, 200, 'withdrawn', 5000]],
])(
  'approve against %s ends as one of the two orders would',
  async (rival, ...outcomes) => {
    for (const round of ROUNDS) {
      const job = await repairWithExtras(10_000);
      const statuses = await race(
        round,
        () => approve(0, job.extras[0]),
        () => RIVALS[rival](job),
      );
      const { extras } = await job.read();
      expect(outcomes).toContainEqual([
        ...statuses,
        extras[0].status,
        await job.provider.balance(),
      ]);
    }
  },
);

test('extras approved at once, each several times, add up to the commission on the whole job', async () => {
  const job = await repairWithExtras(1000.1, 2000.1, 3000.1);
  const answers = await times(12, index =>
    approve(index, job.extras[index % 3]),
  );
  expect(answers.map(answer => answer.status)).toEqual(Array(12).fill(200));
  expect(await job.read()).toMatchObject({
    jobTotalDop: 8000.3,
    commissionDop: 400.02,
  });
  expect(await job.provider.balance()).toBe(4599.98);
});

test('ten extras proposed at once leave five pending', async () => {
  const job = await repairWithExtras();
  const answers = await times(10, index =>
    asProvider(index, job).attempt('POST', `/quotes/${job.quote.id}/extras`, {
      title: 'Discos',
      labourDop: 100,
    }),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([
    ...Array(5).fill(201),
    ...Array(5).fill(409),
  ]);
});

test('a report resolved several times at once refunds once', async () => {
  const job = await repairWithExtras();
  const report = await job.provider.post('/reports', {
    quoteId: job.quote.id,
    reason: 'wrong_info',
  });
  const answers = await times(6, index =>
    either(index).ops.attempt('POST', `/ops/reports/${report.id}/resolve`, {
      outcome: 'resume',
      refundDop: 30,
      note: 'Revisado',
    }),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200,
    ...Array(5).fill(409),
  ]);
  expect(await job.provider.balance()).toBe(4930);
});
