import { expect, test } from 'vitest';
import { linesFor } from '../support/client';
import { DAY } from '../support/scenes';
import { race, shareTwoServers, times } from './twoServers';

const ROUNDS = [0, 1, 2, 3, 4, 5];
const { either, funded, send, sent, accept, cancel, asProvider, advanceClock } =
  shareTwoServers();

const outcomeOf = async deal => {
  const { status, totalDop } = await deal.read();
  return [status, totalDop, await deal.provider.balance()];
};

async function statusesOn({ request }) {
  const { items } = await either(0).customer.get(
    `/customer/requests/${request.id}/quotes`,
  );
  return items.map(quote => quote.status);
}

test('of 50 quotes accepted at once on one request, one wins and pays', async () => {
  const request = await either(0).postRequest();
  const deals = await times(50, async () => send(await funded(), request));
  const answers = await times(50, index => accept(index, deals[index]));
  expect(answers.map(answer => answer.status).sort()).toEqual([
    200,
    ...Array(49).fill(409),
  ]);
  expect(await times(50, index => outcomeOf(deals[index]))).toEqual(
    answers.map(({ status }) =>
      status === 200 ? ['accepted', 10_000, 4500] : ['lost', 10_000, 5000],
    ),
  );
});

test('one quote accepted 50 times at once is charged once', async () => {
  const deal = await sent();
  const answers = await times(50, index => accept(index, deal));
  expect(answers.map(answer => answer.status)).toEqual(Array(50).fill(200));
  expect(await outcomeOf(deal)).toEqual(['accepted', 10_000, 4500]);
});

/** Races an acceptance against a rival call, once a round, and checks that each ends as one of the two orders would. */
async function expectEitherOrder(rival, observe, ...outcomes) {
  for (const round of ROUNDS) {
    const [made, newcomer] = await Promise.all([sent(), funded()]);
    const deal = { ...made, newcomer };
    const statuses = await race(
      round,
      () => accept(0, deal),
      () => rival(deal),
    );
    expect(outcomes).toContainEqual([...statuses, ...(await observe(deal))]);
  }
}

test('accept against edit never sells at the unseen price', () =>
  expectEitherOrder(
    deal =>
      asProvider(1, deal).attempt('PATCH', `/quotes/${deal.quote.id}`, {
        version: 1,
        lines: linesFor(deal.request, 12_000),
      }),
    outcomeOf,
    [200, 409, 'accepted', 10_000, 4500],
    [409, 200, 'sent', 12_000, 5000],
  ));

test('accept against withdraw has one winner', () =>
  expectEitherOrder(
    deal =>
      asProvider(1, deal).attempt('POST', `/quotes/${deal.quote.id}/withdraw`),
    outcomeOf,
    [200, 409, 'accepted', 10_000, 4500],
    [409, 200, 'withdrawn', 10_000, 5000],
  ));

test('accept against cancel costs nothing in either order', () =>
  expectEitherOrder(
    deal => cancel(1, deal),
    outcomeOf,
    [200, 200, 'lost', 10_000, 5000],
    [409, 200, 'lost', 10_000, 5000],
  ));

test('accept against a new quote leaves none sent on an awarded request', () =>
  expectEitherOrder(
    ({ request, newcomer }) =>
      asProvider(1, { provider: newcomer }).attempt('POST', '/quotes', {
        requestId: request.id,
        lines: linesFor(request, 9000),
      }),
    statusesOn,
    [200, 201, 'lost', 'accepted'],
    [200, 409, 'accepted'],
  ));

test('accept against deletion charges only for a job that was won', () =>
  expectEitherOrder(
    deal => asProvider(1, deal).attempt('POST', '/account/deletion'),
    statusesOn,
    [200, 200, 'accepted'],
    [409, 200, 'withdrawn'],
  ));

test('accept against expiry, on a server whose clock is ahead, has one winner', async () => {
  const deals = await times(12, () => sent());
  await either(1).services.clock.advance(5 * DAY * 1000);
  const [, ...answers] = await Promise.all([
    either(1).advanceClock(0),
    ...deals.map(deal => accept(0, deal)),
  ]);
  await advanceClock(0);
  for (const [index, deal] of deals.entries())
    expect([
      [200, 'accepted', 10_000, 4500],
      [409, 'expired', 10_000, 5000],
    ]).toContainEqual([answers[index].status, ...(await outcomeOf(deal))]);
});

test('acceptances at once for one provider are all charged, and earn the referrer one credit', async () => {
  const referrer = await funded();
  const invitee = await funded({ referralCode: referrer.profile.referralCode });
  const deals = await times(12, index => sent(index % 3 ? invitee : referrer));
  const answers = await times(12, index => accept(index, deals[index]));
  expect(answers.map(answer => answer.status)).toEqual(Array(12).fill(200));
  expect(await invitee.balance()).toBe(5000 - 8 * 500);
  expect(await referrer.balance()).toBe(5000 - 4 * 500 + 200);

  await times(12, index => cancel(index, deals[index]));
  expect([await invitee.balance(), await referrer.balance()]).toEqual([
    5000, 5000,
  ]);
});

test('one top-up confirmed 20 times at once is credited once', async () => {
  const provider = await funded();
  const { transaction } = await provider.post('/wallet/topups', {
    amountDop: 1000,
  });
  const answers = await times(20, index =>
    either(index).anyone.post(`/demo/pay/${transaction.id}`, {
      outcome: 'succeeded',
    }),
  );
  expect(answers).toEqual(Array(20).fill({ status: 'succeeded' }));
  expect(await provider.balance()).toBe(6000);
});

test.each([
  ['one key', () => 'same', Array(10).fill(201)],
  ['ten keys', String, [201, ...Array(9).fill(409)]],
])('ten sends at once with %s make one quote', async (_, keyOf, statuses) => {
  const [provider, request] = await Promise.all([
    funded(),
    either(0).postRequest(),
  ]);
  const answers = await times(10, index =>
    asProvider(index, { provider }).attempt(
      'POST',
      '/quotes',
      { requestId: request.id, lines: linesFor(request, 900) },
      { 'idempotency-key': keyOf(index) },
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual(statuses);
  expect((await provider.get('/quotes')).items).toHaveLength(1);
});
