import type { Event } from '@everyroll/contract/events';
import type { SubEvent } from '@everyroll/contract/sub-events';
import type { QueryClient } from '@tanstack/react-query';
import { isEqual, orderBy } from 'es-toolkit';

import { queryKeys } from '@/services/api/query-keys';

export function findListedEvent(queryClient: QueryClient, eventId: string): Event | undefined {
  return queryClient.getQueryData<Event[]>(queryKeys.eventList)?.find(({ id }) => id === eventId);
}

/** Adds or replaces an event, so that a save shows at once even if the live socket is closed. */
export function cacheEvent(queryClient: QueryClient, event: Event) {
  queryClient.setQueryData(queryKeys.getResourceKey(event.id, 'details'), event);
  queryClient.setQueryData<Event[]>(
    queryKeys.eventList,
    (events) =>
      events &&
      orderBy([event, ...events.filter(({ id }) => id !== event.id)], ['startAt'], ['desc']),
  );
}

export function removeListedEvent(queryClient: QueryClient, eventId: string) {
  queryClient.setQueryData<Event[]>(queryKeys.eventList, (events) =>
    events?.filter(({ id }) => id !== eventId),
  );
}

/** Leaves unchanged queries untouched, and marks changed ones stale so that the gap is refilled. */
function rewriteQueries<Data>(
  queryClient: QueryClient,
  lastKeyPart: string,
  rewriteData: (data: Data) => Data,
) {
  const entries = queryClient.getQueriesData<Data>({
    predicate: ({ queryKey }) => queryKey.at(-1) === lastKeyPart,
  });
  for (const [queryKey, data] of entries) {
    const nextData = data && rewriteData(data);
    if (isEqual(nextData, data)) continue;
    queryClient.setQueryData(queryKey, nextData, { updatedAt: 0 });
  }
}

/** Removes `mediaIds` from the cached featured photos and sub-event thumbnails of all events. */
export function removeEventThumbnails(queryClient: QueryClient, mediaIds: Set<string>) {
  const rewriteEvent = (event: Event) =>
    event.featuredPhoto && mediaIds.has(event.featuredPhoto.id)
      ? { ...event, featuredPhoto: null }
      : event;
  rewriteQueries<Event>(queryClient, 'details', rewriteEvent);
  rewriteQueries<Event[]>(queryClient, 'eventList', (events) => events.map(rewriteEvent));
  rewriteQueries<SubEvent[]>(queryClient, 'subEvents', (subEvents) =>
    subEvents.map((subEvent) => ({
      ...subEvent,
      thumbnails: subEvent.thumbnails.filter(({ id }) => !mediaIds.has(id)),
    })),
  );
}
