import { allows, EXTRA_MOVES, type ExtraMove } from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { recordQuoteEvent } from '../events/record';
import type { QuoteRow } from '../quotes/tables';
import { found, Refusal } from '../refusal';
import type { Tx } from '../services';
import { extras, type ExtraRow } from './tables';

export const extrasOf = (tx: Tx, quote: QuoteRow) =>
  tx.db
    .select()
    .from(extras)
    .where(eq(extras.quoteId, quote.id))
    .orderBy(extras.seq);

/** The caller holds the quote's lock, which guards its extras too. */
export async function moveExtra(
  tx: Tx,
  quote: QuoteRow,
  extra: ExtraRow,
  name: ExtraMove,
  { isConsequence = false } = {},
) {
  const move = EXTRA_MOVES[name];
  if (!allows(move, extra.status)) throw new Refusal('wrong_state');
  const moved = found(
    await tx.db
      .update(extras)
      .set({ status: move.to, decidedAt: tx.now })
      .where(eq(extras.id, extra.id))
      .returning(),
  );
  await recordQuoteEvent(tx, quote, {
    ...move,
    extraId: extra.id,
    isConsequence,
  });
  return moved;
}

export async function withdrawPendingExtras(tx: Tx, quote: QuoteRow) {
  for (const extra of await extrasOf(tx, quote)) {
    if (extra.status === 'pending')
      await moveExtra(tx, quote, extra, 'withdraw', { isConsequence: true });
  }
}
