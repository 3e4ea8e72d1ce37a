import { expect, test } from 'vitest';
import { DAY, HOUR, shareServer, tryPost } from './support/scenes';

const server = shareServer();

const resolve = (report, outcome, refundDop) =>
  tryPost(server.ops, `/ops/reports/${report.id}/resolve`, {
    outcome,
    refundDop,
    note: 'Revisado',
  });
const voidJob = deal =>
  tryPost(server.ops, `/ops${deal.path}/void`, { note: 'Duplicado' });
const VOIDED = {
  status: 'lost',
  closedReason: 'voided',
  customerContact: null,
  refundedDop: 500,
  request: { status: 'closed' },
};

test('a report disputes an accepted job, one at a time, and operations take it up', async () => {
  const deal = await server.sent();
  await expect(deal.report()).rejects.toThrow('409');
  await deal.tryAccept();
  const report = await deal.report({ text: 'La dirección no existe' });
  await expect(deal.report()).rejects.toThrow('409');
  expect(await deal.attempt('complete')).toBe('409 wrong_state');
  expect((await deal.read()).status).toBe('disputed');
  expect((await deal.provider.get('/reports')).items).toEqual([
    { ...report, status: 'open' },
  ]);
  await server.ops.post(`/ops/reports/${report.id}/review`);
  expect(
    (await server.ops.get('/ops/reports?status=reviewing')).items,
  ).toMatchObject([{ id: report.id }]);
});

test('resuming may refund a part, and refunds never pass what was charged', async () => {
  const deal = await server.won();
  const first = await deal.report();
  expect(await resolve(first, 'resume', 200.25)).toBe('200');
  expect(await resolve(first, 'resume', 200.25)).toBe('409 wrong_state');
  expect(await deal.read()).toMatchObject({
    status: 'accepted',
    commissionDop: 500,
    refundedDop: 200.25,
    report: { status: 'resolved', note: 'Revisado' },
  });
  const second = await deal.report();
  expect(await resolve(second, 'resume', 299.76)).toBe(
    '422 refundDop above_charged',
  );
  await resolve(second, 'resume');
  await deal.cancel();
  expect(await deal.provider.balance()).toBe(1000);
});

test('a report is resolved by voiding the job, which closes the request for good', async () => {
  const deal = await server.won();
  const report = await deal.report();
  expect(await voidJob(deal)).toBe('409 wrong_state');
  await resolve(report, 'void');
  expect(await deal.cancel()).toBe('409 request_not_open');
  expect(await deal.read()).toMatchObject({
    ...VOIDED,
    report: { outcome: 'void', refundDop: 500 },
  });
  expect(await deal.provider.balance()).toBe(1000);
});

test('operations can void a completed job with no report, once, and the audit log says why', async () => {
  const deal = await server.won();
  await deal.act('complete');
  expect([
    await voidJob(deal),
    await voidJob(deal),
    await voidJob(await server.sent()),
  ]).toEqual(['200', '409 wrong_state', '409 wrong_state']);
  expect(await deal.read()).toMatchObject(VOIDED);
  expect(
    await server.query(
      `select details from audit_log where details ->> 'id' = '${deal.quote.id}'`,
    ),
  ).toEqual([{ details: { id: deal.quote.id, note: 'Duplicado' } }]);
});

test('a completed job confirms itself after 7 days, not counting those under a report', async () => {
  const deal = await server.won();
  const after = async seconds => {
    await server.advanceClock(seconds);
    return (await deal.read()).status;
  };
  await deal.act('complete');
  expect(await after(5 * DAY)).toBe('completed');
  const report = await deal.report();
  expect(await after(10 * DAY)).toBe('disputed');
  await resolve(report, 'resume');
  expect(await after(2 * DAY - HOUR)).toBe('completed');
  expect(await after(HOUR)).toBe('confirmed');
  expect((await deal.provider.get('/profile')).ratingCount).toBe(0);
  expect(await voidJob(deal)).toBe('409 wrong_state');
});
