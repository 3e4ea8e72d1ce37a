import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { CONTACT } from '../support/client';
import { commissionOf, jobTotalOf, totalOf, WON } from './world';

const sharedFacts = quote => ({
  id: quote.id,
  status: quote.status,
  version: quote.version,
  totalDop: totalOf(quote) / 100,
  jobTotalDop: jobTotalOf(quote) / 100,
  visit: quote.visit && {
    status:
      quote.status === 'sent' || quote.wasAccepted ? quote.visit : 'cancelled',
  },
  extras: quote.extras.map(({ id, status }) => ({ id, status })),
});

async function checkProvider(world, provider) {
  const theirs = world.quotes
    .filter(quote => quote.provider === provider)
    .reverse();
  const exposure = theirs
    .filter(quote => quote.status === 'sent')
    .reduce((sum, quote) => sum + commissionOf(quote.terms, totalOf(quote)), 0);
  expect(await provider.get('/wallet?limit=1')).toMatchObject({
    balanceDop: provider.balance / 100,
    exposureDop: exposure / 100,
  });

  const { items } = await provider.get('/quotes?limit=100');
  expect(items).toMatchObject(
    theirs.map(quote => ({
      ...sharedFacts(quote),
      commissionDop: quote.wasAccepted ? quote.charged / 100 : null,
      refundedDop: quote.refunded / 100,
      request: { status: quote.request.status },
    })),
  );
  theirs.forEach((quote, index) => {
    const shown = JSON.stringify(items[index]);
    for (const secret of [CONTACT.name, CONTACT.address, quote.request.phone])
      expect(
        shown.includes(secret),
        `${secret} on a ${quote.status} quote`,
      ).toBe(WON.includes(quote.status));
  });
}

async function checkCustomer({ server }, request) {
  const { items } = await server.customer.get(
    `/customer/requests/${request.id}/quotes?limit=100`,
  );
  const quotes = request.quotes.toReversed();
  expect(items).toMatchObject(quotes.map(sharedFacts));
  quotes.forEach((quote, index) => {
    if (!WON.includes(quote.status))
      expect(JSON.stringify(items[index])).not.toContain(quote.provider.phone);
  });
}

/** Read from the tables, since a deleted account can no longer ask. */
async function checkLedger({ server, providers }) {
  const { rows } = await server.services.db.execute(sql`
    select provider_id, sum(amount)::text as sum from ledger where status = 'succeeded' group by provider_id`);
  const sums = new Map(rows.map(row => [row.provider_id, Number(row.sum)]));
  expect(providers.map(({ profile }) => sums.get(profile.id) ?? 0)).toEqual(
    providers.map(({ balance }) => balance),
  );
}

/** The ledger and both parties' views match the model, and the books agree. */
export async function checkInvariants(world) {
  await checkLedger(world);
  for (const provider of world.providers)
    if (!provider.deleted) await checkProvider(world, provider);
  for (const request of world.requests) {
    // A request is read again when the model says that it changed, and all of them at the end.
    const expected = JSON.stringify(request.quotes.map(sharedFacts));
    if (world.finished || expected !== request.lastChecked)
      await checkCustomer(world, request);
    request.lastChecked = expected;
  }
  expect(await world.server.ops.get('/ops/reconciliation')).toEqual({
    ok: true,
    problems: [],
  });
}
