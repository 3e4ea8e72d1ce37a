import { dayOf, daysAfter } from '@cotiza/domain';
import { expect, test } from 'vitest';
import { HOUR, shareServer } from './support/scenes';

const server = shareServer();

const FINDINGS = { findings: 'Pastillas gastadas' };
const everyAction = async deal => [
  await deal.attempt('visit/schedule', server.windowIn(5)),
  await deal.attempt('visit/no-show'),
  await deal.attempt('visit/done', FINDINGS),
];
const ALL_REFUSED = Array(3).fill('409 wrong_state');

test('the window that the customer picks is scheduled', async () => {
  const windows = [1, 24, 48].map(server.windowIn);
  const deal = await server.diagnosis({ visit: { place: 'shop', windows } });
  await deal.tryAccept({ windowIndex: 1 });
  expect(await deal.read()).toMatchObject({
    basis: 'diagnosis',
    totalDop: 800,
    commissionDop: 50,
    visit: { status: 'scheduled', place: 'shop', ...windows[1] },
  });
  expect(
    (await deal.provider.get('/quotes?visit=scheduled')).items,
  ).toMatchObject([{ id: deal.quote.id }]);
});

test('with no window picked, or one that has passed, the shop sets the time', async () => {
  const late = await server.diagnosis({
    visit: { windows: [server.windowIn(1)] },
  });
  expect(await late.tryAccept({ windowIndex: 1 })).toBe(
    '422 windowIndex not_offered',
  );
  await server.skip(4 * HOUR);
  expect(await late.edit({ note: 'Llame antes' })).toBe('200');
  await late.tryAccept({ version: 2, windowIndex: 0 });
  for (const deal of [late, await server.wonDiagnosis()])
    expect((await deal.read()).visit).toMatchObject({
      status: 'proposed',
      place: 'customer',
      startsAt: null,
    });
});

test('windows are at most three, in the future, and end after they start', async () => {
  const deal = await server.diagnosis();
  const offer = windows => deal.edit({ visit: { windows } });
  expect(await offer([1, 2, 3, 4].map(server.windowIn))).toBe(
    '422 visit.windows too_big',
  );
  expect(await offer([server.windowIn(-1)])).toBe(
    '422 visit.windows.0.startsAt in_the_past',
  );
  await deal.tryAccept();
  expect(await deal.attempt('visit/schedule', server.windowIn(-1))).toBe(
    '422 startsAt in_the_past',
  );
  expect(
    await deal.attempt('visit/schedule', {
      ...server.windowIn(1),
      startsAt: server.windowIn(9).startsAt,
    }),
  ).toBe('422 endsAt ends_before_start');
});

test('a time given in Dominican time comes back in UTC', async () => {
  const day = daysAfter(dayOf(server.now()), 2);
  const { visit } = await (
    await server.wonDiagnosis()
  ).act('visit/schedule', {
    startsAt: `${day}T08:00:00-04:00`,
    endsAt: `${day}T10:00:00-04:00`,
  });
  expect(visit.startsAt).toBe(`${day}T12:00:00.000Z`);
});

test('a visit can be missed, rescheduled and done, while the quote stays accepted', async () => {
  const deal = await server.wonDiagnosis();
  const phone = await server.listen(deal.provider);
  expect(await deal.attempt('visit/no-show')).toBe('409 wrong_state');
  await deal.act('visit/schedule', server.windowIn(1));
  await deal.act('visit/no-show');
  await deal.act('visit/schedule', server.windowIn(24));
  const quote = await deal.act('visit/done', FINDINGS);
  expect(quote).toMatchObject({
    status: 'accepted',
    visit: { status: 'done', ...FINDINGS },
  });
  expect(quote.timeline.slice(2).map(entry => entry.type)).toEqual([
    'visit_scheduled',
    'visit_no_show',
    'visit_rescheduled',
    'visit_done',
  ]);
  expect(await everyAction(deal)).toEqual(ALL_REFUSED);
  await phone.hears({
    name: 'quote:status',
    event: 'visit_done',
    status: 'accepted',
  });
});

test('nothing can be done to the visit of a quote that is not accepted, or has none', async () => {
  const disputed = await server.wonDiagnosis();
  await disputed.report();
  for (const deal of [await server.diagnosis(), disputed, await server.won()])
    expect(await everyAction(deal)).toEqual(ALL_REFUSED);
});

test('the warranty runs from the day of completion', async () => {
  const deal = await server.wonRepair();
  expect(await deal.act('complete')).toMatchObject({
    warrantyDays: 30,
    warrantyUntil: daysAfter(dayOf(server.now()), 30),
  });
});

test('blank findings are missing, not too short', async () => {
  const deal = await server.wonDiagnosis();
  for (const findings of ['', ' \n', undefined])
    expect(await deal.attempt('visit/done', { findings })).toBe(
      '422 findings required',
    );
});
