import type { Event } from '@everyroll/contract/events';
import type { LiveUpdate } from '@everyroll/contract/live';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';

import { queryKeys } from '@/services/api/query-keys';
import type { AccountScope, AccountService } from '@/services/session/account-scope';

import { findListedEvent, removeEventThumbnails } from './event-cache';

/** Uploads and joins come in bursts, and every member's phone hears of each one. */
const REFETCH_INTERVAL_MS = 3000;

type AlbumChange = Extract<LiveUpdate, { type: 'album.changed' }>;

/** Keeps the cached featured photos, sub-event summaries and member counts current. */
export function startEventService({
  queryClient,
  subscribeToLiveUpdates,
}: Pick<AccountScope, 'queryClient' | 'subscribeToLiveUpdates'>): AccountService {
  const staleKeys = new Map<string, QueryKey>();
  const invalidateStaleKeys = throttle(() => {
    for (const queryKey of staleKeys.values()) void queryClient.invalidateQueries({ queryKey });
    staleKeys.clear();
  }, REFETCH_INTERVAL_MS);

  function scheduleRefetch(...keys: QueryKey[]) {
    for (const key of keys) staleKeys.set(hashKey(key), key);
    invalidateStaleKeys();
  }

  function applyAlbumChange({ eventId, removedIds }: AlbumChange) {
    if (removedIds.length > 0) removeEventThumbnails(queryClient, new Set(removedIds));
    const detailsKey = queryKeys.getResourceKey(eventId, 'details');
    const lacksPicture = [
      queryClient.getQueryData<Event>(detailsKey),
      findListedEvent(queryClient, eventId),
    ].some((event) => event && !event.coverUrl && !event.featuredPhoto);
    if (lacksPicture) scheduleRefetch(detailsKey, queryKeys.eventList);
    scheduleRefetch(queryKeys.getResourceKey(eventId, 'subEvents'));
  }

  const unsubscribe = subscribeToLiveUpdates((update) => {
    if (update.type === 'album.changed') applyAlbumChange(update);
    if (update.type === 'resource.changed' && update.resource === 'members') {
      scheduleRefetch(queryKeys.getResourceKey(update.eventId, 'details'), queryKeys.eventList);
    }
  });

  return {
    stop() {
      unsubscribe();
      invalidateStaleKeys.cancel();
      return Promise.resolve();
    },
  };
}
