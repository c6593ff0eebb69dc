import { galleryEndpoints } from '@everyroll/contract/gallery';
import { difference, sortBy } from 'es-toolkit';

import { CACHED_EVENT_COUNT } from '@/services/api/query-cache';
import type { AccountScope } from '@/services/session/account-scope';

import { sliceWindow, type FeedWindow } from './feed-window';

const QUERY_KEY = ['galleryWindows'] as const;
/** At most `MAX_LOOKUP_ID_COUNT`, so that one request checks a whole window. */
const CACHED_ITEM_COUNT = 60;

/** Keeps the newest items of recently opened albums in the persisted query cache. */
export function createOfflineWindows({ api, queryClient }: AccountScope) {
  queryClient.setQueryDefaults(QUERY_KEY, { meta: { isPersisted: true } });
  const queryCache = queryClient.getQueryCache();
  const getKey = (eventId: string) => [...QUERY_KEY, eventId];
  const readWindow = (eventId: string) => queryClient.getQueryData<FeedWindow>(getKey(eventId));

  function removeItems(mediaIds: Set<string>) {
    const entries = queryClient.getQueriesData<FeedWindow>({ queryKey: QUERY_KEY });
    for (const [queryKey, window] of entries) {
      if (!window?.items.some(({ id }) => mediaIds.has(id))) continue;
      const items = window.items.filter(({ id }) => !mediaIds.has(id));
      queryClient.setQueryData(queryKey, { ...window, items });
    }
  }

  /** The server logs deletions only, not the items that a narrower window or a block hides. */
  async function removeHiddenItems(eventId: string, signal: AbortSignal) {
    const cachedIds = readWindow(eventId)?.items.map(({ id }) => id) ?? [];
    if (cachedIds.length === 0) return;
    const { items } = await api.callEndpoint(galleryEndpoints.listMedia, {
      params: { id: eventId },
      query: { ids: cachedIds.join(','), limit: cachedIds.length },
      signal,
    });
    const visibleIds = items.map(({ id }) => id);
    removeItems(new Set(difference(cachedIds, visibleIds)));
  }

  return {
    listEventIds: () =>
      queryCache.findAll({ queryKey: QUERY_KEY }).map(({ queryKey }) => String(queryKey.at(-1))),
    readWindow,
    writeWindow(eventId: string, window: FeedWindow) {
      queryClient.setQueryData(getKey(eventId), sliceWindow(window, 0, CACHED_ITEM_COUNT));
      const queries = queryCache.findAll({ queryKey: QUERY_KEY });
      const newestFirst = sortBy(queries, [(query) => -query.state.dataUpdatedAt]);
      for (const query of newestFirst.slice(CACHED_EVENT_COUNT)) queryCache.remove(query);
    },
    deleteWindow: (eventId: string) => queryClient.removeQueries({ queryKey: getKey(eventId) }),
    removeItems,
    removeHiddenItems,
    deleteAllWindows: () => queryClient.removeQueries({ queryKey: QUERY_KEY }),
  };
}
