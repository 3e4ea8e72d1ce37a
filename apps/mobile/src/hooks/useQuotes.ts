import {
  LIMITS,
  QUOTE_STATES,
  RETRACTED_STATES,
  type Page,
  type ProviderQuote,
} from '@cotiza/domain';
import {
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { quotesApi, type QuoteSearch } from '../services/api/quotesApi';
import { keys, queryClient, refresh } from '../services/queryCache';
import { usePages } from './usePages';

export const ACTIVE_STATES = QUOTE_STATES.filter(
  state => !RETRACTED_STATES.includes(state),
);

export function useQuoteList(search: QuoteSearch, wanted = true) {
  const enabled = useSession().isSignedIn && wanted;
  return usePages({
    queryKey: keys.quoteList(search),
    fetchPage: cursor => quotesApi.list(search, cursor),
    enabled,
  });
}

const findInLists = (quoteId: string | undefined) =>
  queryClient
    .getQueriesData<InfiniteData<Page<ProviderQuote>>>({
      queryKey: keys.quoteList({}),
    })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .find(({ id }) => id === quoteId);

/** A quote opens from the list that showed it without waiting for the network. */
export function useQuote(quoteId: string | undefined) {
  const { isSignedIn } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: keys.quote(quoteId ?? ''),
    queryFn: () => quotesApi.one(quoteId ?? ''),
    enabled: isSignedIn && quoteId !== undefined,
    staleTime: 0,
  });
  return { data: data ?? findInLists(quoteId), error, refetch };
}

/** An action that answers with the changed quote. After a failure the refetch shows where things stand. */
export function useQuoteAction<Input = void>(
  act: (input: Input) => Promise<ProviderQuote>,
) {
  return useMutation({
    mutationFn: act,
    onSuccess: quote => queryClient.setQueryData(keys.quote(quote.id), quote),
    onSettled: () => refresh(keys.quotes, keys.wallet),
  });
}

/** Jobs whose visit has a time and is still to be recorded, soonest first. */
export function useScheduledVisits(wanted = true) {
  const { items } = useQuoteList(
    { status: ['accepted'], visit: 'scheduled', limit: LIMITS.pageSize },
    wanted,
  );
  return useMemo(
    () =>
      (items ?? [])
        .flatMap(quote =>
          quote.visit?.startsAt && quote.visit.endsAt
            ? [
                {
                  quote,
                  title: quote.request.title,
                  startsAt: quote.visit.startsAt,
                  endsAt: quote.visit.endsAt,
                },
              ]
            : [],
        )
        .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
    [items],
  );
}
