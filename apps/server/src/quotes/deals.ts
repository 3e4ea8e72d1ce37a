import { isUnderWay } from '@cotiza/domain';
import { and, eq, sql } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { found, Refusal } from '../refusal';
import { requests, type RequestRow } from '../requests/tables';
import type { Tx } from '../services';
import { quotes, type QuoteRow } from './tables';

/** A quote with its request, both locked. */
export interface Deal {
  request: RequestRow;
  quote: QuoteRow;
}

/** The quote `quoteId`, if it is `providerId`'s or that is null. */
export const thisQuote = and(
  eq(quotes.id, sql.placeholder('quoteId')),
  eq(
    quotes.providerId,
    sql`coalesce(${sql.placeholder('providerId')}, ${quotes.providerId})`,
  ),
);

const lockItsRequest = builtOnce(db =>
  db
    .select()
    .from(requests)
    .where(
      eq(
        requests.id,
        db.select({ id: quotes.requestId }).from(quotes).where(thisQuote),
      ),
    )
    .for('no key update'),
);

const lockQuote = builtOnce(db =>
  db.select().from(quotes).where(thisQuote).for('no key update'),
);

/** Locks the request before the quote; the other order deadlocks. Another provider's quote is not found. */
export async function lockDeal(
  { db }: Tx,
  quoteId: string,
  providerId: string | null = null,
): Promise<Deal> {
  const request = found(
    await lockItsRequest(db).execute({ quoteId, providerId }),
  );
  const quote = found(await lockQuote(db).execute({ quoteId, providerId }));
  return { request, quote };
}

const selectQuotesOn = builtOnce(db =>
  db
    .select()
    .from(quotes)
    .where(eq(quotes.requestId, sql.placeholder('requestId')))
    .orderBy(quotes.seq),
);

/** The caller holds the request's lock, which every change to its quotes takes first. */
export const quotesOn = (tx: Tx, requestId: string) =>
  selectQuotesOn(tx.db).execute({ requestId });

export function requireUnderWay(quote: QuoteRow) {
  if (!isUnderWay(quote.status)) throw new Refusal('wrong_state');
}

export function requireVersion(quote: QuoteRow, seen: number) {
  if (quote.version !== seen)
    throw new Refusal('version_conflict', { version: quote.version });
}
