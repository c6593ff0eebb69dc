import type { Event } from '@everyroll/contract/events';
import type { LiveUpdate } from '@everyroll/contract/live';
import type { SubEvent } from '@everyroll/contract/sub-events';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';

import { updateCachedEvent } from '@/services/api/cache-sync';
import { queryKeys } from '@/services/api/query-keys';
import type { AccountScope, AccountService } from '@/services/session/account-scope';

import { findListedEvent } from './event-cache';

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

  function updateFeaturedPhoto({ eventId, removedIds }: AlbumChange) {
    const detailsKey = queryKeys.getResourceKey(eventId, 'details');
    const cachedEvents = [
      queryClient.getQueryData<Event>(detailsKey),
      findListedEvent(queryClient, eventId),
    ].filter((event) => event !== undefined);
    const isRemoved = cachedEvents.some(
      ({ featuredPhoto }) => featuredPhoto && removedIds.includes(featuredPhoto.id),
    );
    const isMissing = cachedEvents.some((event) => !event.coverUrl && !event.featuredPhoto);
    if (isRemoved) updateCachedEvent(queryClient, eventId, { featuredPhoto: null });
    if (isRemoved || isMissing) scheduleRefetch(detailsKey, queryKeys.eventList);
  }

  function updateSubEvents({ eventId, removedIds }: AlbumChange) {
    const subEventsKey = queryKeys.getResourceKey(eventId, 'subEvents');
    queryClient.setQueryData<SubEvent[]>(subEventsKey, (subEvents) =>
      subEvents?.map((subEvent) => ({
        ...subEvent,
        thumbnails: subEvent.thumbnails.filter(({ id }) => !removedIds.includes(id)),
      })),
    );
    scheduleRefetch(subEventsKey);
  }

  const unsubscribe = subscribeToLiveUpdates((update) => {
    if (update.type === 'album.changed') {
      updateFeaturedPhoto(update);
      updateSubEvents(update);
    }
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
