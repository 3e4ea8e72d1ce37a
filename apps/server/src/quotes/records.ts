import type { PageQuery } from '@cotiza/domain';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { builtOnce, isAmong } from '../db/builtOnce';
import type { Database } from '../db/database';
import { readPage } from '../db/paging';
import { events } from '../events/tables';
import { extras } from '../extras/tables';
import { providers } from '../providers/tables';
import { found } from '../refusal';
import { reports } from '../reports/tables';
import { requests } from '../requests/tables';
import { visits } from '../visits/tables';
import { isQuote, type WhichQuote } from './deals';
import { quotes, reviews } from './tables';

const selectQuotes = (db: Database) =>
  db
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
    .leftJoin(reviews, eq(reviews.quoteId, quotes.id));

const selectQuote = builtOnce((db, which: WhichQuote) =>
  selectQuotes(db).where(isQuote(which)),
);

const selectEvents = builtOnce((db, { ids }: { ids: string[] }) =>
  db
    .select()
    .from(events)
    .where(isAmong(events.quoteId, ids))
    .orderBy(events.seq),
);

/** Completes each quote with everything that either party is shown of it. */
async function withHistories(
  db: Database,
  rows: Awaited<ReturnType<typeof selectQuotes>>,
) {
  const ids = rows.map(row => row.quote.id);
  const allEvents = ids.length > 0 ? await selectEvents(db, { ids }) : [];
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

  return rows.map(row => {
    const isItsOwn = ({ quoteId }: { quoteId: string | null }) =>
      quoteId === row.quote.id;
    return {
      ...row,
      events: allEvents.filter(isItsOwn),
      extras: allExtras.filter(isItsOwn),
      report: allReports.findLast(isItsOwn),
    };
  });
}
export type QuoteRecord = Awaited<ReturnType<typeof withHistories>>[number];

export async function readQuoteRecords(
  db: Database,
  which: SQL | undefined,
  query: PageQuery,
) {
  const { items, nextCursor } = await readPage(
    selectQuotes(db),
    { where: which, seq: quotes.seq, seqOf: row => row.quote.seq },
    query,
  );
  return { items: await withHistories(db, items), nextCursor };
}

export async function readQuoteRecord(
  db: Database,
  quoteId: string,
  providerId: string | null = null,
) {
  const rows = await selectQuote(db, { quoteId, providerId });
  return found(await withHistories(db, rows));
}
