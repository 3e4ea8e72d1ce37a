import { DAY_MS, later, POLICY, type Confirmation } from '@cotiza/domain';
import { and, eq, lte } from 'drizzle-orm';
import { withdrawPendingExtras } from '../extras/moves';
import { eachDue } from '../jobs/eachDue';
import { addReview } from '../providers/reviews';
import type { Services, Tx } from '../services';
import { cancelUnfinishedVisit } from '../visits/moves';
import { lockDeal } from './deals';
import { moveQuote } from './moves';
import { quotes, type QuoteRow } from './tables';

/** A job that ends, however it does, leaves no extra or visit waiting. */
export async function endLooseWork(tx: Tx, quote: QuoteRow) {
  await withdrawPendingExtras(tx, quote);
  await cancelUnfinishedVisit(tx, quote);
}

export async function completeJob(tx: Tx, providerId: string, quoteId: string) {
  const { quote } = await lockDeal(tx, quoteId, providerId);
  const autoConfirmAt = later(tx.now, POLICY.autoConfirmDays * DAY_MS);
  await endLooseWork(
    tx,
    await moveQuote(tx, quote, 'complete', {
      completedAt: tx.now,
      autoConfirmAt,
    }),
  );
}

export async function confirmJob(
  tx: Tx,
  quoteId: string,
  confirmation: Confirmation,
) {
  const { request, quote } = await lockDeal(tx, quoteId);
  await moveQuote(tx, quote, 'confirm', { confirmedAt: tx.now });
  await addReview(tx, quote, request.contact?.phone, confirmation);
}

export function confirmOverdueJobs(services: Services) {
  const overdue = and(
    eq(quotes.status, 'completed'),
    lte(quotes.autoConfirmAt, services.clock.now()),
  );
  return eachDue(
    services,
    services.db.select({ id: quotes.id }).from(quotes).where(overdue),
    async (tx, id) => {
      const { quote } = await lockDeal(tx, id);
      const isStillDue =
        quote.status === 'completed' &&
        quote.autoConfirmAt !== null &&
        quote.autoConfirmAt <= tx.now;
      if (isStillDue)
        await moveQuote(tx, quote, 'autoConfirm', { confirmedAt: tx.now });
    },
  );
}
