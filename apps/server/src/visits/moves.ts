import {
  allows,
  VISIT_MOVES,
  type VisitMove,
  type VisitWindow,
} from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { recordQuoteEvent } from '../events/record';
import type { QuoteRow } from '../quotes/tables';
import { Refusal } from '../refusal';
import type { Tx } from '../services';
import { visits, type VisitRow } from './tables';

export const findVisit = async (tx: Tx, quote: QuoteRow) =>
  (await tx.db.select().from(visits).where(eq(visits.quoteId, quote.id))).at(0);

export const timesOf = (window: VisitWindow) => ({
  startsAt: new Date(window.startsAt),
  endsAt: new Date(window.endsAt),
});

export async function moveVisit(
  tx: Tx,
  quote: QuoteRow,
  visit: VisitRow,
  name: VisitMove,
  {
    isConsequence,
    ...changes
  }: Partial<VisitRow> & { isConsequence?: true } = {},
) {
  const move = VISIT_MOVES[name];
  if (!allows(move, visit.status)) throw new Refusal('wrong_state');
  await tx.db
    .update(visits)
    .set({ ...changes, status: move.to })
    .where(eq(visits.quoteId, quote.id));
  await recordQuoteEvent(tx, quote, { ...move, isConsequence });
}

/** With no window picked, or one that has begun, the shop sets the time after calling. */
export async function openVisit(
  tx: Tx,
  quote: QuoteRow,
  window: VisitWindow | null,
) {
  const times = window && timesOf(window);
  const opened = await tx.db
    .insert(visits)
    .values({ quoteId: quote.id, status: 'proposed' })
    .returning();
  if (opened[0] && times && times.startsAt > tx.now)
    await moveVisit(tx, quote, opened[0], 'schedule', {
      ...times,
      isConsequence: true,
    });
}

export async function cancelUnfinishedVisit(tx: Tx, quote: QuoteRow) {
  const visit = await findVisit(tx, quote);
  if (visit && allows(VISIT_MOVES.cancel, visit.status))
    await moveVisit(tx, quote, visit, 'cancel', { isConsequence: true });
}
