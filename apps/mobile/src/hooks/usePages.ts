import type { Page } from '@cotiza/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

interface Paging<Fetched> {
  queryKey: readonly unknown[];
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Fetched>;
  enabled?: boolean;
  pollMs?: number | false;
}

/** A list that the server gives a page at a time. `firstPage` also holds the fields beside its items. */
export function usePages<Fetched extends Page<unknown>>({
  fetchPage,
  pollMs = false,
  ...options
}: Paging<Fetched>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // A poll fetches every page that was loaded, so a long list polls less often.
    refetchInterval: ({ state }) =>
      pollMs && pollMs * (state.data?.pages.length ?? 1),
  });
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } =
    query;
  const items = useMemo(
    () =>
      data?.pages.flatMap((page): Fetched['items'] => page.items) as
        Fetched['items'] | undefined,
    [data],
  );
  const loadMore = () => void (hasNextPage && !isFetching && fetchNextPage());
  return {
    items,
    firstPage: data?.pages[0],
    error,
    isFetching,
    hasMore: hasNextPage,
    refetch,
    loadMore,
  };
}
