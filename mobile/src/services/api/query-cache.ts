import { DAY_MS } from '@everyroll/contract/limits';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/device/storage';
import { showErrorToast } from '@/stores/toast-store';

import { isClientError } from './api-error';

/** Keeps the persisted cache below the size limit of a storage value. */
export const CACHED_EVENT_COUNT = 6;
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

export function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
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
        retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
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
  async function writeItem(key: string, value: string) {
    // A throttled write can still be pending when the cache closes.
    if (!isClosed) await storage.setItem(key, value);
  }
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: { ...storage, setItem: writeItem },
  });
  const options = {
    queryClient,
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { serializeData: trimPages, shouldDehydrateQuery: isPersistedQuery },
  };

  /** `persister` throttles its writes, and can resolve before the data is stored. */
  function saveQueryCache(): Promise<void> {
    const persistClient = (client: PersistedClient) =>
      writeItem(STORAGE_KEY, JSON.stringify(client));
    return persistQueryClientSave({ ...options, persister: { ...persister, persistClient } });
  }

  const [stopPersisting, restoration] = persistQueryClient({ ...options, persister });
  // The library discards a cache that it cannot read, and the data is then fetched again.
  await restoration.catch((error: unknown) => console.warn('Discarded the query cache', error));

  return {
    queryClient,
    saveQueryCache,
    close() {
      isClosed = true;
      stopPersisting();
      queryClient.clear();
    },
    deletePersistedData: () => storage.removeItem(STORAGE_KEY),
  };
}
