import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/services/api/query-keys';
import { findListedEvent } from '@/services/events/event-cache';
import {
  createEventListQuery,
  createEventQuery,
  createInvitePreviewQuery,
  createMembersQuery,
  createSubEventsQuery,
} from '@/services/events/event-queries';

import { usePullToRefresh } from './use-pull-to-refresh';
import { useRuntime, useServices } from './use-runtime';

export function useEventList() {
  return useQuery(createEventListQuery(useServices().api));
}

export function useEvent(eventId: string) {
  const { api, queryClient } = useServices();
  return useQuery({
    ...createEventQuery(api, eventId),
    initialData: () => findListedEvent(queryClient, eventId),
    initialDataUpdatedAt: 0,
  });
}

export function useMembers(eventId: string) {
  return useQuery(createMembersQuery(useServices().api, eventId));
}

export function useSubEvents(eventId: string) {
  return useQuery(createSubEventsQuery(useServices().api, eventId));
}

/** Needs no session. */
export function useInvitePreview(code: string) {
  return useQuery(createInvitePreviewQuery(useRuntime().publicApi, code));
}

/** Pull to refresh for a screen that shows several of an event's queries. */
export function useEventRefresh(eventId: string) {
  const { queryClient } = useServices();
  return usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.getEventKey(eventId) }),
  );
}
