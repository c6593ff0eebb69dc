import type { Event } from '@everyroll/contract/events';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/services/api/query-keys';
import {
  createEventListQuery,
  createEventQuery,
  createMembersQuery,
} from '@/services/events/event-queries';

import { useServices } from './use-runtime';

export function useEventList() {
  return useQuery(createEventListQuery(useServices().api));
}

export function useEvent(eventId: string) {
  const { api, queryClient } = useServices();
  return useQuery({
    ...createEventQuery(api, eventId),
    initialData: () =>
      queryClient.getQueryData<Event[]>(queryKeys.eventList)?.find(({ id }) => id === eventId),
    initialDataUpdatedAt: 0,
  });
}

export function useMembers(eventId: string) {
  return useQuery(createMembersQuery(useServices().api, eventId));
}
