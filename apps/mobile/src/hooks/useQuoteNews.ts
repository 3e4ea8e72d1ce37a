import {
  QUOTE_MOVES,
  type EventType,
  type QuoteState,
  type QuoteTab,
} from '@cotiza/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { quotesApi } from '../services/api/quotesApi';
import { keys } from '../services/queryCache';
import { tabOf } from '../utils/jobs/standing';
import { useNotices } from './useAccount';

/** Undefined where an event can leave a quote in either of two states. */
function stateAfter(event: EventType): QuoteState | undefined {
  const [move, another] = Object.values(QUOTE_MOVES).filter(
    other => other.event === event,
  );
  // Any other event is a visit's or an extra's.
  return another ? undefined : (move?.to ?? 'accepted');
}

/** Which quotes have unread news, and under which tab the latest of it has left each. */
export function useQuoteNews() {
  const { items = [], firstPage, error, loadMore } = useNotices();
  const unread = items.filter(notice => !notice.read);
  const lacksSome = !error && unread.length < (firstPage?.unreadCount ?? 0);
  useEffect(() => {
    if (lacksSome) loadMore();
  });

  const quoteIds = new Set(unread.map(notice => notice.quoteId));
  const states = new Map(
    [...items]
      .reverse()
      .map(({ quoteId, type }) => [quoteId, stateAfter(type)]),
  );
  const lookedUp = useQueries({
    queries: [...quoteIds]
      .filter(id => !states.get(id))
      .map(id => ({
        queryKey: keys.quote(id),
        queryFn: () => quotesApi.one(id),
      })),
  });
  for (const { data } of lookedUp) if (data) states.set(data.id, data.status);

  return {
    quoteIds,
    countUnder: (tab: QuoteTab) =>
      unread.filter(
        ({ quoteId }) => tabOf(states.get(quoteId) ?? 'accepted') === tab,
      ).length,
  };
}
