import { DAY_MS } from '@everyroll/contract/limits';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/device/storage';
import { showErrorToast } from '@/stores/toast-store';

import { ApiError } from './api-error';

const STORAGE_KEY = 'query-cache';
/** Change this when the shape of a persisted query changes; the cache is then refetched. */
const CACHE_VERSION = '1';
const PERSISTED_PAGE_COUNT = 2;
const STALE_TIME_MS = 30_000;
/** Below the 24.8 days at which a timer overflows. */
const CACHE_LIFETIME_MS = 21 * DAY_MS;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function trimPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < 1;
}

/** Creates one account's query client and restores its persisted queries from `storage`. */
export async function openQueryCache(storage: KeyValueStorage) {
  const queryClient = new QueryClient({
    // With networkMode 'always', an offline request fails at once instead of waiting silently.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: shouldRetryQuery,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) showErrorToast(error);
      },
    }),
  });

  let isClosed = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      ...storage,
      // A throttled write can still be pending when the cache closes.
      setItem: (key, value) => (isClosed ? undefined : storage.setItem(key, value)),
    },
  });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      serializeData: trimPages,
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  // The library discards a cache that it cannot read, and the data is then fetched again.
  await restoration.catch((error: unknown) => console.warn('Discarded the query cache', error));

  return {
    queryClient,
    close() {
      isClosed = true;
      stopPersisting();
      queryClient.clear();
    },
    deletePersistedData: () => storage.removeItem(STORAGE_KEY),
  };
}
