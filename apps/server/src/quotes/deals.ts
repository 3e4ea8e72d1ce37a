import { isUnderWay } from '@cotiza/domain';
import { and, eq } from 'drizzle-orm';
import { found, Refusal } from '../refusal';
import { requests, type RequestRow } from '../requests/tables';
import type { Tx } from '../services';
import { quotes, type QuoteRow } from './tables';

/** A quote with its request, both locked. */
export interface Deal {
  request: RequestRow;
  quote: QuoteRow;
}

/** Locks the request before the quote; the other order deadlocks. Another provider's quote is not found. */
export async function lockDeal(
  tx: Tx,
  quoteId: string,
  providerId?: string,
): Promise<Deal> {
  const thisQuote = and(
    eq(quotes.id, quoteId),
    providerId ? eq(quotes.providerId, providerId) : undefined,
  );
  const itsRequest = tx.db
    .select({ id: quotes.requestId })
    .from(quotes)
    .where(thisQuote);
  const request = found(
    await tx.db
      .select()
      .from(requests)
      .where(eq(requests.id, itsRequest))
      .for('no key update'),
  );
  const quote = found(
    await tx.db.select().from(quotes).where(thisQuote).for('no key update'),
  );
  return { request, quote };
}

/** The caller holds the request's lock, which every change to its quotes takes first. */
export const quotesOn = (tx: Tx, requestId: string) =>
  tx.db
    .select()
    .from(quotes)
    .where(eq(quotes.requestId, requestId))
    .orderBy(quotes.seq);

export function requireUnderWay(quote: QuoteRow) {
  if (!isUnderWay(quote.status)) throw new Refusal('wrong_state');
}

export function requireVersion(quote: QuoteRow, seen: number) {
  if (quote.version !== seen)
    throw new Refusal('version_conflict', { version: quote.version });
}
