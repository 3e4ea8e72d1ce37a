import {
  LIMITS,
  QUOTE_STATES,
  QUOTE_TABS,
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
import { failedWith, Failure, isUnanswered } from '../utils/failures';
import { timeOf } from '../utils/jobs/standing';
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

/** On a poor signal the list is refetched late or not at all, and a quote missing from it would look lost. */
export async function listAsSent(quote: ProviderQuote) {
  queryClient.setQueryData(keys.quote(quote.id), quote);
  if (quote.status !== 'sent') return;
  const queryKey = keys.quoteList({ status: QUOTE_TABS.sent });
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<InfiniteData<Page<ProviderQuote>>>(
    queryKey,
    (
      { pages, pageParams } = {
        pages: [{ items: [], nextCursor: null }],
        pageParams: [undefined],
      },
    ) => ({
      pageParams,
      pages: pages.map((page, index) => ({
        ...page,
        items: [
          ...(index === 0 ? [quote] : []),
          ...page.items.filter(({ id }) => id !== quote.id),
        ],
      })),
    }),
  );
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
  if (!isSignedIn)
    return { data: undefined, error: new Failure('unauthorized'), refetch };
  return { data: data ?? findInLists(quoteId), error, refetch };
}

interface QuoteAction<Input> {
  /** Gives the quote as the action leaves it. */
  act: (input: Input) => Promise<ProviderQuote>;
  /** Whether a quote shows that the action happened, for when its reply was lost. */
  hasLanded: (quote: ProviderQuote, input: Input) => boolean;
  onDone: () => void;
}

/** An unanswered action is looked up and never sent again by itself. */
export function useQuoteAction<Input = void>(
  quoteId: string,
  { act, hasLanded, onDone }: QuoteAction<Input>,
) {
  async function actOrLookUp(input: Input) {
    try {
      return await act(input);
    } catch (error) {
      // A retry of what did get through is refused for the quote's new state.
      if (!isUnanswered(error) && !failedWith(error, 'wrong_state'))
        throw error;
      const quote = await quotesApi.one(quoteId).catch(() => undefined);
      if (quote && hasLanded(quote, input)) return quote;
      throw error;
    }
  }
  return useMutation({
    mutationFn: actOrLookUp,
    onSuccess: quote => {
      queryClient.setQueryData(keys.quote(quoteId), quote);
      onDone();
    },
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
        .flatMap(quote => {
          const time = timeOf(quote.visit);
          return time ? [{ quote, title: quote.request.title, ...time }] : [];
        })
        .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
    [items],
  );
}
