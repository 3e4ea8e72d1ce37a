import { expect, test } from 'vitest';
import { recordRequestEvent } from '../../src/events/record';
import { transact } from '../../src/services';
import { DAY } from '../support/scenes';
import { shareTwoServers, times } from './twoServers';

const { either, funded, sent, accept, cancel, advanceClock, repairWithExtras } =
  shareTwoServers();

/** Follows the customer's event feed as its backend would, through either server. */
function follow(limit) {
  const seen = [];
  let cursor = '';
  return async function catchUp() {
    for (;;) {
      const page = await either(seen.length).customer.get(
        `/customer/events?limit=${limit}&cursor=${cursor}`,
      );
      if (page.items.length === 0) return seen;
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
  };
}

const historyOf = (events, { request }) =>
  events
    .filter(event => event.requestId === request.id)
    .map(event => event.type);

test('two servers that run the jobs at once do each thing once', async () => {
  const unanswered = await times(10, () => sent());
  const withExtra = await times(5, () => repairWithExtras(1000));
  const unconfirmed = await times(5, () => repairWithExtras());
  for (const { provider, quote } of unconfirmed)
    await provider.post(`/quotes/${quote.id}/complete`);
  const leaver = await funded();
  await leaver.post('/account/deletion');

  await advanceClock(32 * DAY);

  const events = await follow(100)();
  for (const [deals, history] of [
    [unanswered, ['quote_sent', 'quote_expired', 'request_closed']],
    [
      withExtra,
      ['quote_sent', 'quote_accepted', 'extra_proposed', 'extra_expired'],
    ],
    [
      unconfirmed,
      [
        'quote_sent',
        'quote_accepted',
        'quote_completed',
        'quote_auto_confirmed',
      ],
    ],
  ])
    for (const deal of deals) expect(historyOf(events, deal)).toEqual(history);
  expect((await unanswered[0].read()).request.quoteCount).toBe(0);
  expect((await funded({ phone: leaver.phone })).profile.id).not.toBe(
    leaver.profile.id,
  );
});

test('the event feed skips and repeats nothing while many write and three read', async () => {
  const readers = [3, 7, 100].map(follow);
  let writing = true;
  const written = times(20, async index => {
    const deal = await sent();
    await accept(index, deal);
    await cancel(index + 1, deal);
    return deal;
  }).finally(() => (writing = false));
  const read = times(3, async index => {
    while (writing) await readers[index]();
    return readers[index]();
  });

  const [deals, [first, ...others]] = await Promise.all([written, read]);
  expect(others).toEqual([first, first]);
  for (const deal of deals)
    expect(historyOf(first, deal)).toEqual([
      'quote_sent',
      'quote_accepted',
      'quote_cancelled',
      'request_cancelled',
    ]);
});

test('an event that commits after a later one was read still arrives', async () => {
  const catchUp = follow(100);
  const request = await either(0).postRequest();
  await transact(either(0).services, async tx => {
    await recordRequestEvent(tx, request.id, 'request_closed', 'system');
    const overtaker = await sent();
    expect(historyOf(await catchUp(), overtaker)).toEqual(['quote_sent']);
  });
  expect(historyOf(await catchUp(), { request })).toEqual(['request_closed']);
});
