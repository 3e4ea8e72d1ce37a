import type { PageQuery } from '@cotiza/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { cutPage, newestFirst } from '../db/paging';
import { events } from '../events/tables';
import { extras } from '../extras/tables';
import { providers } from '../providers/tables';
import { found } from '../refusal';
import { reports } from '../reports/tables';
import { requests } from '../requests/tables';
import { visits } from '../visits/tables';
import { quotes, reviews } from './tables';

/** A page of quotes, each with everything that either party is shown of it. */
export async function readQuoteRecords(
  db: Database,
  which: SQL | undefined,
  query: PageQuery,
) {
  const { after, order, take } = newestFirst(quotes.seq, query);
  const rows = await db
    .select({
      quote: quotes,
      request: requests,
      provider: providers,
      visit: visits,
      review: reviews,
    })
    .from(quotes)
    .innerJoin(requests, eq(requests.id, quotes.requestId))
    .innerJoin(providers, eq(providers.id, quotes.providerId))
    .leftJoin(visits, eq(visits.quoteId, quotes.id))
    .leftJoin(reviews, eq(reviews.quoteId, quotes.id))
    .where(and(which, after))
    .orderBy(order)
    .limit(take);
  const { items, nextCursor } = cutPage(rows, query, row => row.quote.seq);

  const ids = items.map(row => row.quote.id);
  const allEvents =
    ids.length > 0
      ? await db
          .select()
          .from(events)
          .where(inArray(events.quoteId, ids))
          .orderBy(events.seq)
      : [];
  // Every extra and report leaves an event, so most pages need neither query.
  const allExtras = allEvents.some(event => event.extraId)
    ? await db
        .select()
        .from(extras)
        .where(inArray(extras.quoteId, ids))
        .orderBy(extras.seq)
    : [];
  const allReports = allEvents.some(event => event.type === 'quote_disputed')
    ? await db
        .select()
        .from(reports)
        .where(inArray(reports.quoteId, ids))
        .orderBy(reports.seq)
    : [];

  const records = items.map(row => {
    const isItsOwn = ({ quoteId }: { quoteId: string | null }) =>
      quoteId === row.quote.id;
    return {
      ...row,
      events: allEvents.filter(isItsOwn),
      extras: allExtras.filter(isItsOwn),
      report: allReports.findLast(isItsOwn),
    };
  });
  return { items: records, nextCursor };
}
export type QuoteRecord = Awaited<
  ReturnType<typeof readQuoteRecords>
>['items'][number];

export async function readQuoteRecord(
  db: Database,
  quoteId: string,
  providerId?: string,
) {
  const which = and(
    eq(quotes.id, quoteId),
    providerId ? eq(quotes.providerId, providerId) : undefined,
  );
  return found((await readQuoteRecords(db, which, { limit: 1 })).items);
}
