import type { Event } from '@everyroll/contract/events';
import type { QueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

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
