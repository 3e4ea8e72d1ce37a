import {
  hasPassed,
  matchesFilter,
  type FeedFilter,
  type Page,
  type PostedRequest,
} from '@cotiza/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { requestsApi } from '../services/api/requestsApi';
import { keys, queryClient } from '../services/queryCache';
import { usePhoneState } from '../store';
import { usePages } from './usePages';

type FeedPages = InfiniteData<Page<PostedRequest>>;

const POLL_MS = 30_000;

async function restartFeed() {
  await queryClient.cancelQueries({ queryKey: keys.feed });
  queryClient.setQueryData<FeedPages>(
    keys.feed,
    feed =>
      feed && {
        pages: feed.pages.slice(0, 1),
        pageParams: feed.pageParams.slice(0, 1),
      },
  );
  await queryClient.refetchQueries({ queryKey: keys.feed });
}

/**
 * The phone keeps one feed, the last that it fetched, and filters it again itself. So a change of
 * filter shows at once, and still works with no signal.
 */
export function useFeed(filter: FeedFilter, now: Date) {
  const isFocused = useIsFocused();
  const feed = usePages({
    queryKey: keys.feed,
    fetchPage: (cursor, signal) => requestsApi.feed(filter, cursor, signal),
    pollMs: isFocused && POLL_MS,
  });

  const signature = JSON.stringify(filter);
  const askedFor = useRef(signature);
  const [answeredFor, setAnsweredFor] = useState(signature);
  useEffect(() => {
    if (askedFor.current !== signature)
      void restartFeed().then(() => setAnsweredFor(askedFor.current));
    askedFor.current = signature;
  }, [signature]);

  const items = useMemo(
    () =>
      feed.items?.filter(
        request =>
          matchesFilter(request, filter) && !hasPassed(request.closesOn, now),
      ),
    [feed.items, filter, now],
  );
  return { ...feed, items, isRestarting: answeredFor !== signature };
}

/** A request opens from the feed or from its draft without waiting for the network. */
export function useRequest(requestId: string, refetchInterval?: number) {
  const { data, error, refetch } = useQuery({
    queryKey: keys.request(requestId),
    queryFn: () => requestsApi.one(requestId),
    refetchInterval,
    staleTime: 0,
  });
  const inDraft = usePhoneState(state => state.draftRequests[requestId]);
  const inFeed = queryClient
    .getQueryData<FeedPages>(keys.feed)
    ?.pages.flatMap(page => page.items)
    .find(({ id }) => id === requestId);
  return { data: data ?? inFeed ?? inDraft, error, refetch };
}
