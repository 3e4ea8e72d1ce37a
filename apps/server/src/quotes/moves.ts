import {
  allows,
  QUOTE_MOVES,
  RETRACTED_STATES,
  type QuoteMove,
} from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { recordQuoteEvent } from '../events/record';
import { found, Refusal } from '../refusal';
import { countQuotes } from '../requests/requests';
import type { Tx } from '../services';
import { quotes, type QuoteRow } from './tables';

type Changes = Partial<Omit<QuoteRow, 'status' | 'charged' | 'refunded'>>;

const updateQuote = builtOnce(
  (db, { id, ...changes }: Changes & Pick<QuoteRow, 'id' | 'status'>) =>
    db.update(quotes).set(changes).where(eq(quotes.id, id)).returning(),
);

export function requireMove(quote: QuoteRow, name: QuoteMove) {
  if (!allows(QUOTE_MOVES[name], quote.status))
    throw new Refusal(
      quote.status === 'expired' ? 'quote_expired' : 'wrong_state',
    );
}

/** The only function that changes a quote's status. The caller holds the request's lock. */
export async function moveQuote(
  tx: Tx,
  quote: QuoteRow,
  name: QuoteMove,
  changes: Changes = {},
) {
  requireMove(quote, name);
  const move = QUOTE_MOVES[name];
  const closing = move.closedReason && {
    closedReason: move.closedReason,
    closedAt: tx.now,
  };
  const moved = found(
    await updateQuote(tx.db, {
      ...changes,
      ...closing,
      status: move.to,
      id: quote.id,
    }),
  );
  if (RETRACTED_STATES.includes(move.to))
    await countQuotes(tx, quote.requestId, -1);
  await recordQuoteEvent(tx, moved, move);
  return moved;
}
