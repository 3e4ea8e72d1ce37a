import {
  MINUTE_MS,
  priceKey,
  type RememberedPrice,
  type Vehicle,
} from '@cotiza/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { quotesApi } from '../services/api/quotesApi';
import { keys, queryClient } from '../services/queryCache';
import type { PriceLookup } from '../utils/drafts/checks';

/** Keeps the phone's copy under the 2 MB that Android can read back. */
const MOST_REMEMBERED = 5000;

/** Fetches newest first, and stops at the first page that reaches prices the phone already has. */
async function fetchPriceBook() {
  const known =
    queryClient.getQueryData<RememberedPrice[]>(keys.priceBook) ?? [];
  const newestKnown = known[0]?.pricedAt ?? '';
  const fresh: RememberedPrice[] = [];
  let cursor: string | undefined;
  do {
    const page = await quotesApi.priceBook(cursor, known.length > 0 && !cursor);
    fresh.push(...page.items);
    cursor = page.items.some(price => price.pricedAt < newestKnown)
      ? undefined
      : (page.nextCursor ?? undefined);
  } while (cursor && fresh.length < MOST_REMEMBERED);
  const repriced = new Set(fresh.map(price => price.key));
  return [...fresh, ...known.filter(price => !repriced.has(price.key))].slice(
    0,
    MOST_REMEMBERED,
  );
}

export const usePriceBook = () =>
  useQuery({
    queryKey: keys.priceBook,
    queryFn: fetchPriceBook,
    enabled: useSession().isSignedIn,
    staleTime: MINUTE_MS,
  }).data;

export function usePriceLookup(vehicle: Vehicle | null): PriceLookup {
  const book = usePriceBook();
  return useMemo(() => {
    const byKey = new Map(book?.map(price => [price.key, price]));
    const byItem = new WeakMap<object, RememberedPrice | undefined>();
    return item => {
      if (!byItem.has(item))
        byItem.set(
          item,
          byKey.size > 0 ? byKey.get(priceKey(item, vehicle)) : undefined,
        );
      return byItem.get(item);
    };
  }, [book, vehicle]);
}
