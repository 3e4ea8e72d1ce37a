import type { PageQuery } from '@cotiza/domain';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import type { Database } from '../db/database';
import { readPage } from '../db/paging';
import { events, type EventRow } from '../events/tables';
import { extras } from '../extras/tables';
import { providers } from '../providers/tables';
import { found } from '../refusal';
import { reports } from '../reports/tables';
import { requests } from '../requests/tables';
import { visits } from '../visits/tables';
import { isQuote, type WhichQuote } from './deals';
import { quotes, reviews } from './tables';

type TimelineEntry = Pick<EventRow, 'type' | 'actor' | 'extraId'> & {
  createdAt: string;
};

const timeline = sql<TimelineEntry[]>`to_json(array(
  select json_build_object(
    'type', ${events.type}, 'actor', ${events.actor},
    'extraId', ${events.extraId}, 'createdAt', ${events.createdAt}
  )
  from ${events} where ${events.quoteId} = ${quotes.id} order by ${events.seq}
))`;

const selectQuotes = (db: Database) =>
  db
    .select({
      quote: quotes,
      request: requests,
      provider: providers,
      visit: visits,
      review: reviews,
      timeline,
    })
    .from(quotes)
    .innerJoin(requests, eq(requests.id, quotes.requestId))
    .innerJoin(providers, eq(providers.id, quotes.providerId))
    .leftJoin(visits, eq(visits.quoteId, quotes.id))
    .leftJoin(reviews, eq(reviews.quoteId, quotes.id));

const selectQuote = builtOnce((db, which: WhichQuote) =>
  selectQuotes(db).where(isQuote(which)),
);

/** Completes each quote with everything that either party is shown of it. */
async function withHistories(
  db: Database,
  rows: Awaited<ReturnType<typeof selectQuotes>>,
) {
  const ids = rows.map(row => row.quote.id);
  const allEvents = rows.flatMap(row => row.timeline);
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
    const isItsOwn = ({ quoteId }: { quoteId: string }) =>
      quoteId === row.quote.id;
    return {
      ...row,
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
