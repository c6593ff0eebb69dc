import type { Event } from '@everyroll/contract/events';
import type { LiveUpdate } from '@everyroll/contract/live';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Applies `changes` to an event in both places where it is cached. */
export function updateCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  changes: Partial<Event>,
) {
  queryClient.setQueryData<Event>(
    queryKeys.getResourceKey(eventId, 'details'),
    (event) => event && { ...event, ...changes },
  );
  queryClient.setQueryData<Event[]>(queryKeys.eventList, (events) =>
    events?.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
  );
}

/** Keeps the shared query keys current. Features subscribe to live updates for their own keys. */
export function applyLiveUpdate(queryClient: QueryClient, update: LiveUpdate) {
  const invalidateKey = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });

  switch (update.type) {
    case 'ready':
      // Anything may have changed while the socket was closed.
      invalidateKey([]);
      break;
    case 'account.changed':
      invalidateKey(queryKeys.account);
      break;
    case 'alerts.changed':
      invalidateKey(queryKeys.alerts);
      break;
    case 'album.changed':
      updateCachedEvent(queryClient, update.eventId, {
        mediaCount: update.mediaCount,
        totalMediaCount: update.totalMediaCount,
      });
      break;
    case 'album.reset':
    case 'membership.started':
      invalidateKey(queryKeys.getEventKey(update.eventId));
      invalidateKey(queryKeys.eventList);
      break;
    case 'membership.ended':
      void queryClient.resetQueries({ queryKey: queryKeys.getEventKey(update.eventId) });
      invalidateKey(queryKeys.eventList);
      break;
    case 'resource.changed':
      invalidateKey(queryKeys.getResourceKey(update.eventId, update.resource));
      if (update.resource === 'details') invalidateKey(queryKeys.eventList);
      break;
  }
}
