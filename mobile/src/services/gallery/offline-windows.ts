import type { QueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';

import { sliceWindow, type FeedWindow } from './feed-window';

const QUERY_KEY = ['galleryWindows'] as const;
/** Together these keep the persisted cache well below the size limit of a storage value. */
const CACHED_ITEM_COUNT = 60;
const CACHED_EVENT_COUNT = 6;

/** Keeps the newest items of recently opened albums in the persisted query cache. */
export function createOfflineWindows(queryClient: QueryClient) {
  queryClient.setQueryDefaults(QUERY_KEY, { meta: { isPersisted: true } });
  const queryCache = queryClient.getQueryCache();
  const getKey = (eventId: string) => [...QUERY_KEY, eventId];

  return {
    readWindow: (eventId: string) => queryClient.getQueryData<FeedWindow>(getKey(eventId)),
    writeWindow(eventId: string, window: FeedWindow) {
      queryClient.setQueryData(getKey(eventId), sliceWindow(window, 0, CACHED_ITEM_COUNT));
      const queries = queryCache.findAll({ queryKey: QUERY_KEY });
      const newestFirst = sortBy(queries, [(query) => -query.state.dataUpdatedAt]);
      for (const query of newestFirst.slice(CACHED_EVENT_COUNT)) queryCache.remove(query);
    },
    deleteWindow: (eventId: string) => queryClient.removeQueries({ queryKey: getKey(eventId) }),
    removeItems(mediaIds: Set<string>) {
      const entries = queryClient.getQueriesData<FeedWindow>({ queryKey: QUERY_KEY });
      for (const [queryKey, window] of entries) {
        if (!window?.items.some(({ id }) => mediaIds.has(id))) continue;
        const items = window.items.filter(({ id }) => !mediaIds.has(id));
        queryClient.setQueryData(queryKey, { ...window, items });
      }
    },
    deleteAllWindows: () => queryClient.removeQueries({ queryKey: QUERY_KEY }),
  };
}
