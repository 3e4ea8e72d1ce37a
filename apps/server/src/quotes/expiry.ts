import { dayOf, hasPassed } from '@cotiza/domain';
import { and, eq, lt } from 'drizzle-orm';
import { eachDue } from '../jobs/eachDue';
import type { Services, Tx } from '../services';
import { lockDeal } from './deals';
import { moveQuote } from './moves';
import { quotes, type QuoteRow } from './tables';

/** Whoever acts on a sent quote calls this first, so that nothing waits for the job. */
export const expireIfOverdue = async (tx: Tx, quote: QuoteRow) =>
  quote.status === 'sent' && hasPassed(quote.validUntil, tx.now)
    ? moveQuote(tx, quote, 'expire')
    : quote;

export function expireOverdueQuotes(services: Services) {
  const overdue = and(
    eq(quotes.status, 'sent'),
    lt(quotes.validUntil, dayOf(services.clock.now())),
  );
  return eachDue(
    services,
    services.db.select({ id: quotes.id }).from(quotes).where(overdue),
    async (tx, id) => {
      await expireIfOverdue(tx, (await lockDeal(tx, id)).quote);
    },
  );
}
