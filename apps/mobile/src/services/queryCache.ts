import { DAY_MS } from '@cotiza/domain';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import {
  hashKey,
  QueryClient,
  type QueryPersister,
} from '@tanstack/react-query';
import { isUnanswered } from '../utils/failures';
import { storageArea } from './deviceStorage';

const ACCOUNT = 'account';

/** Keys under `account` belong to whoever is signed in, and are dropped at sign-out. */
export const keys = {
  settings: ['settings'],
  feed: ['feed'],
  request: (id: string) => ['request', id],
  account: [ACCOUNT],
  profile: [ACCOUNT, 'profile'],
  notices: [ACCOUNT, 'notices'],
  wallet: [ACCOUNT, 'wallet'],
  priceBook: [ACCOUNT, 'priceBook'],
  invitation: [ACCOUNT, 'invitation'],
  // Under `quotes` and `wallet`, so that the events which change these refetch them too.
  reports: [ACCOUNT, 'quotes', 'reports'],
  reviews: [ACCOUNT, 'quotes', 'reviews'],
  referrals: [ACCOUNT, 'wallet', 'referrals'],
  deletion: [ACCOUNT, 'wallet', 'deletion'],
  quotes: [ACCOUNT, 'quotes'],
  quoteList: (search: object) => [ACCOUNT, 'quotes', 'list', search],
  quote: (id: string) => [ACCOUNT, 'quotes', id],
} as const;

const publicArea = storageArea('cotiza/cache/public/');
const accountArea = storageArea('cotiza/cache/account/');

function persisterOn(area: typeof publicArea) {
  // A full disk costs only the offline copy.
  const storage = {
    ...area,
    setItem: (key: string, value: string) =>
      area.setItem(key, value).catch(() => {}),
  };
  return experimental_createQueryPersister({
    storage,
    maxAge: 30 * DAY_MS,
    prefix: 'q',
    refetchOnRestore: false,
  });
}

const publicPersister = persisterOn(publicArea);
const accountPersister = persisterOn(accountArea);

/** Answers from the phone's copy when there is nothing in memory, and then asks the server. */
const copyFirst =
  ({ persisterFn }: typeof publicPersister): QueryPersister =>
  async (queryFn, context, query) => {
    let askedServer = false;
    const data = await persisterFn(
      asked => {
        askedServer = true;
        return queryFn(asked);
      },
      context,
      query,
    );
    if (!askedServer)
      setTimeout(
        () =>
          void queryClient.refetchQueries({
            queryKey: query.queryKey,
            exact: true,
          }),
      );
    return data;
  };

// `networkMode: 'always'` keeps React Query from holding a send while offline and replaying it later.
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 15_000,
      retry: (failures, error) => failures < 1 && isUnanswered(error),
      retryDelay: 500,
      persister: copyFirst(publicPersister),
    },
    mutations: { networkMode: 'always', retry: false },
  },
});
queryClient.setQueryDefaults(keys.account, {
  persister: copyFirst(accountPersister),
});

/** Has a copy in memory, and stale, before its screen is first drawn. */
export async function preloadCopy(queryKey: readonly unknown[]) {
  const copy = await publicPersister.retrieveQuery(hashKey(queryKey));
  queryClient.setQueryData(queryKey, copy, { updatedAt: 0 });
}

/** A fetch under way may have left before the change, but on a poor signal cancelling it would show nothing ever. */
async function fetchAfresh(queryKey: readonly unknown[]) {
  const joining = { cancelRefetch: false };
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    joining,
  );
  await queryClient.invalidateQueries({ queryKey }, joining);
}

export function refresh(...queryKeys: (readonly unknown[])[]) {
  for (const queryKey of queryKeys) void fetchAfresh(queryKey);
}

export async function forgetAccountData() {
  await queryClient.cancelQueries({ queryKey: keys.account });
  queryClient.removeQueries({ queryKey: keys.account });
  await accountArea.clear();
}

export const dropAllCopies = () =>
  Promise.all([publicArea.clear(), accountArea.clear()]);

export const dropOldCopies = () =>
  Promise.all([publicPersister.persisterGc(), accountPersister.persisterGc()]);
