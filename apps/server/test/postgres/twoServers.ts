import { afterAll, beforeAll, expect } from 'vitest';
import { linesFor, REPAIR } from '../support/client';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Starts the calls together, a different one first in each round, and gives their statuses in order. */
export async function race(round, ...calls) {
  const answers = [];
  calls.forEach((_, offset) => {
    const index = (round + offset) % calls.length;
    answers[index] = calls[index]();
  });
  return (await Promise.all(answers)).map(answer => answer.status);
}

/** Two servers on one database for a whole file. At its end the books agree and nothing has deadlocked. */
export function shareTwoServers() {
  const servers = [];
  const either = index => servers[index % 2];

  async function send(
    provider,
    request,
    offer = { lines: linesFor(request, 10_000) },
  ) {
    const quote = await provider.post('/quotes', {
      requestId: request.id,
      ...offer,
    });
    return {
      provider,
      request,
      quote,
      read: () => provider.get(`/quotes/${quote.id}`),
    };
  }
  const funded = more => servers[0].signUp({ balanceDop: 5000, ...more });
  const sent = async provider =>
    send(provider ?? (await funded()), await servers[0].postRequest());

  beforeAll(async () => {
    const DATABASE_URL = await createTestDatabase();
    servers.push(...(await times(2, () => startTestServer({ DATABASE_URL }))));
  });
  afterAll(async () => {
    try {
      expect(await servers[0].ops.get('/ops/reconciliation')).toEqual({
        ok: true,
        problems: [],
      });
      const { rows } = await servers[0].services.db.execute(
        'select deadlocks::int from pg_stat_database where datname = current_database()',
      );
      expect(rows).toEqual([{ deadlocks: 0 }]);
    } finally {
      await times(2, index => servers[index].stop());
    }
  });

  return {
    either,
    funded,
    send,
    sent,
    accept: (index, { quote }) =>
      either(index).customer.attempt(
        'POST',
        `/customer/quotes/${quote.id}/accept`,
        { version: 1 },
      ),
    cancel: (index, { request }) =>
      either(index).customer.attempt(
        'POST',
        `/customer/requests/${request.id}/cancel`,
      ),
    asProvider: (index, { provider }) => either(index).as(provider.token),
    /** Both servers run their jobs at once. */
    async advanceClock(seconds) {
      await servers[0].services.clock.advance(seconds * 1000);
      await times(2, index => servers[index].advanceClock(0));
    },
    /** An accepted repair of DOP 2,000, which leaves 4,900, with a pending extra for each price. */
    async repairWithExtras(...prices) {
      const deal = await send(
        await funded(),
        await servers[0].postRequest({}, REPAIR),
        { labourDop: 2000 },
      );
      await servers[0].accept(deal.quote);
      const extras = await times(prices.length, index =>
        deal.provider.post(`/quotes/${deal.quote.id}/extras`, {
          title: 'Discos',
          labourDop: prices[index],
        }),
      );
      return { ...deal, extras };
    },
  };
}
