import type { LiveUpdate } from '@everyroll/contract/live';
import type { Query, QueryKey } from '@tanstack/react-query';
import { orderBy, throttle, uniq } from 'es-toolkit';

import { CACHED_EVENT_COUNT, isPersistedQuery } from '@/services/api/query-cache';
import { queryKeys } from '@/services/api/query-keys';
import { createChatHistoryQuery } from '@/services/chat/chat-queries';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';
import type { AccountScope, AccountService } from '@/services/session/account-scope';

import { findListedEvent } from './event-cache';
import { createEventQuery, createMembersQuery, createSubEventsQuery } from './event-queries';

/** Joins and folder edits come in bursts, and every member's device hears of each one. */
const REFRESH_INTERVAL_MS = 3000;

function getEventId({ queryKey }: Query): string {
  return String(queryKey[1]);
}

/**
 * Returns null for a resource that is not worth refetching. A query that was restored from storage
 * has no `queryFn`, so its options are created again.
 */
function refetchQuery({ api, queryClient }: AccountScope, query: Query): Promise<void> | null {
  const eventId = getEventId(query);
  switch (query.queryKey[2]) {
    case 'details':
      return queryClient.prefetchQuery(createEventQuery(api, eventId));
    case 'members':
      return queryClient.prefetchQuery(createMembersQuery(api, eventId));
    case 'subEvents':
      return queryClient.prefetchQuery(createSubEventsQuery(api, eventId));
    case 'folders':
      return queryClient.prefetchQuery(createFoldersQuery(api, eventId));
    case 'chat':
      return queryClient.prefetchInfiniteQuery({
        ...createChatHistoryQuery(api, eventId),
        pages: 1,
      });
    default:
      return null;
  }
}

/**
 * Invalidation refetches only what is on screen, so a closed screen would still show a deleted
 * message, folder or member offline. This refetches the stored data of the latest events, and drops
 * the rest.
 */
export function startOfflineEventSync(scope: AccountScope): AccountService {
  const { queryClient } = scope;
  const queryCache = queryClient.getQueryCache();
  const outdatedQueries = new Set<Query>();

  function listRetainedEventIds(): string[] {
    const queries = queryCache.findAll({ queryKey: queryKeys.events, predicate: isPersistedQuery });
    const getStartTime = (eventId: string) => findListedEvent(queryClient, eventId)?.startAt ?? '';
    const latestFirst = orderBy(queries, [(query) => getStartTime(getEventId(query))], ['desc']);
    return uniq(latestFirst.map(getEventId)).slice(0, CACHED_EVENT_COUNT);
  }

  function refreshQuery(query: Query, isRetained: boolean) {
    void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    if (query.isActive()) return;
    // A request that began before the change could return the deleted data.
    void query.cancel({ silent: true });
    const request = isRetained && isPersistedQuery(query) ? refetchQuery(scope, query) : null;
    if (request === null) queryCache.remove(query);
  }

  function refreshOutdatedQueries() {
    const retainedEventIds = listRetainedEventIds();
    for (const query of outdatedQueries) {
      refreshQuery(query, retainedEventIds.includes(getEventId(query)));
    }
    outdatedQueries.clear();
  }
  const scheduleRefresh = throttle(refreshOutdatedQueries, REFRESH_INTERVAL_MS);

  function markOutdated(queryKey: QueryKey) {
    const queries = queryCache.findAll({
      queryKey,
      type: 'inactive',
      predicate: ({ state }) => state.data !== undefined,
    });
    for (const query of queries) outdatedQueries.add(query);
    if (queries.length > 0) scheduleRefresh();
  }

  function handleLiveUpdate(update: LiveUpdate) {
    if (update.type === 'ready') markOutdated(queryKeys.events);
    if (update.type === 'album.reset') markOutdated(queryKeys.getEventKey(update.eventId));
    if (update.type === 'resource.changed') {
      markOutdated(queryKeys.getResourceKey(update.eventId, update.resource));
    }
  }

  const unsubscribe = scope.subscribeToLiveUpdates(handleLiveUpdate);
  return {
    stop() {
      unsubscribe();
      scheduleRefresh.cancel();
      return Promise.resolve();
    },
  };
}
