import { isUnderWay } from '@cotiza/domain';
import { and, eq } from 'drizzle-orm';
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

export interface WhichQuote {
  quoteId: string;
  /** Null for anyone's. */
  providerId: string | null;
}

export const isQuote = ({ quoteId, providerId }: WhichQuote) =>
  and(
    eq(quotes.id, quoteId),
    providerId ? eq(quotes.providerId, providerId) : undefined,
  );

const lockBoth = builtOnce((db, which: WhichQuote) => {
  const itsRequestId = db
    .select({ id: quotes.requestId })
    .from(quotes)
    .where(isQuote(which));
  // The subquery locks its row before the join has a quote to lock.
  const request = db
    .select()
    .from(requests)
    .where(eq(requests.id, itsRequestId))
    .for('no key update')
    .as('request');
  return db
    .select()
    .from(request)
    .innerJoin(quotes, isQuote(which))
    .for('no key update', { of: quotes });
});

/** Locks the request before the quote; the other order deadlocks. Another provider's quote is not found. */
export async function lockDeal(
  { db }: Tx,
  quoteId: string,
  providerId: string | null = null,
): Promise<Deal> {
  const locked = found(await lockBoth(db, { quoteId, providerId }));
  return { request: locked.request, quote: locked.quotes };
}

const selectQuotesOn = builtOnce((db, { requestId }: { requestId: string }) =>
  db
    .select()
    .from(quotes)
    .where(eq(quotes.requestId, requestId))
    .orderBy(quotes.seq),
);

/** The caller holds the request's lock, which every change to its quotes takes first. */
export const quotesOn = (tx: Tx, requestId: string) =>
  selectQuotesOn(tx.db, { requestId });

export function requireUnderWay(quote: QuoteRow) {
  if (!isUnderWay(quote.status)) throw new Refusal('wrong_state');
}

export function requireVersion(quote: QuoteRow, seen: number) {
  if (quote.version !== seen)
    throw new Refusal('version_conflict', { version: quote.version });
}
