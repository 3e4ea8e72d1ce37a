import type { Actor, EventType } from '@cotiza/domain';
import { builtOnce } from '../db/builtOnce';
import type { QuoteRow } from '../quotes/tables';
import type { Tx } from '../services';
import { events } from './tables';

interface Happening {
  event: EventType;
  actor: Actor;
  extraId?: string;
  /** It followed from another event, which is the one that the provider is told of. */
  isConsequence?: boolean;
}

const insertEvent = builtOnce((db, event: typeof events.$inferInsert) =>
  db.insert(events).values(event),
);

/** Logs what happened to a quote, its visit or an extra, and tells the provider's phones. */
export async function recordQuoteEvent(
  tx: Tx,
  quote: QuoteRow,
  { event, extraId, isConsequence, ...usual }: Happening,
) {
  const { id: quoteId, requestId, providerId, status } = quote;
  const actor = isConsequence ? 'system' : usual.actor;
  const notable = !isConsequence && actor !== 'provider';
  await insertEvent(tx.db, {
    type: event,
    actor,
    requestId,
    quoteId,
    extraId,
    notifyId: notable ? providerId : null,
    createdAt: tx.now,
  });
  tx.announce({
    kind: 'quoteChanged',
    providerId,
    hint: { requestId, quoteId, status, event, notable },
  });
}

export async function recordRequestEvent(
  tx: Tx,
  requestId: string,
  type: EventType,
  actor: Actor,
) {
  await insertEvent(tx.db, { type, actor, requestId, createdAt: tx.now });
}
