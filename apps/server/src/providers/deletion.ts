import {
  DAY_MS,
  later,
  POLICY,
  QUOTE_MOVES,
  toDop,
  type DeletionSummary,
} from '@cotiza/domain';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { endAllSessions } from '../auth/sessions';
import type { Database } from '../db/database';
import { withdrawPendingExtras } from '../extras/moves';
import { extras } from '../extras/tables';
import { eachDue } from '../jobs/eachDue';
import { lockDeal } from '../quotes/deals';
import { moveQuote } from '../quotes/moves';
import { quotes } from '../quotes/tables';
import { transact, type Services } from '../services';
import { findProvider, updateProvider } from './providers';
import { providers } from './tables';

export const isLeaving = and(
  isNotNull(providers.deletionRequestedAt),
  isNull(providers.purgedAt),
);

export const isLiveJob = inArray(quotes.status, [...QUOTE_MOVES.void.from]);

/** What a provider leaves behind: shown to them beforehand, and to operations afterwards. */
export async function summariseDeletion(
  db: Database,
  providerId: string,
  now: Date,
): Promise<DeletionSummary> {
  const provider = await findProvider(db, providerId);
  const theirs = eq(quotes.providerId, providerId);
  return {
    balanceDop: toDop(provider.balance),
    sentQuotes: await db.$count(quotes, and(theirs, eq(quotes.status, 'sent'))),
    liveJobs: await db.$count(quotes, and(theirs, isLiveJob)),
    purgeAt: later(
      provider.deletionRequestedAt ?? now,
      POLICY.purgeAfterDays * DAY_MS,
    ).toISOString(),
  };
}

/** Each offer has its own request to lock, so this follows the deletion, and a job repeats it after a crash. */
export function withdrawOffersOfLeavers(services: Services) {
  const withPendingExtra = services.db
    .select({ id: extras.quoteId })
    .from(extras)
    .where(eq(extras.status, 'pending'));
  const offers = services.db
    .select({ id: quotes.id })
    .from(quotes)
    .innerJoin(providers, eq(providers.id, quotes.providerId))
    .where(
      and(
        isLeaving,
        or(eq(quotes.status, 'sent'), inArray(quotes.id, withPendingExtra)),
      ),
    );
  return eachDue(services, offers, async (tx, id) => {
    const { quote } = await lockDeal(tx, id);
    if (quote.status === 'sent') await moveQuote(tx, quote, 'withdraw');
    else await withdrawPendingExtras(tx, quote);
  });
}

export async function requestDeletion(services: Services, providerId: string) {
  const summary = await transact(services, async tx => {
    await updateProvider(tx, providerId, { deletionRequestedAt: tx.now });
    await endAllSessions(tx, providerId);
    return summariseDeletion(tx.db, providerId, tx.now);
  });
  await withdrawOffersOfLeavers(services);
  return summary;
}
