import { eventEndpoints } from '@everyroll/contract/events';
import { inviteEndpoints } from '@everyroll/contract/invites';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { subEventEndpoints } from '@everyroll/contract/sub-events';
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/api-client';
import { queryKeys } from '@/services/api/query-keys';

export function createEventListQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.eventList,
    queryFn: async () => (await api.callEndpoint(eventEndpoints.listEvents)).items,
    meta: { isPersisted: true },
  });
}

export function createEventQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: queryKeys.getResourceKey(eventId, 'details'),
    queryFn: () => api.callEndpoint(eventEndpoints.getEvent, { params: { id: eventId } }),
    meta: { isPersisted: true },
  });
}

export function createMembersQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: queryKeys.getResourceKey(eventId, 'members'),
    queryFn: async () =>
      (await api.callEndpoint(membershipEndpoints.listMembers, { params: { id: eventId } })).items,
    meta: { isPersisted: true },
  });
}

export function createSubEventsQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: queryKeys.getResourceKey(eventId, 'subEvents'),
    queryFn: async () =>
      (await api.callEndpoint(subEventEndpoints.listSubEvents, { params: { id: eventId } })).items,
    meta: { isPersisted: true },
  });
}

export function createInvitePreviewQuery(publicApi: ApiClient, code: string) {
  return queryOptions({
    queryKey: ['invitePreview', code],
    queryFn: () => publicApi.callEndpoint(inviteEndpoints.getInvitePreview, { params: { code } }),
    // Non-members receive no live updates, so a cached preview could outlive its invite.
    gcTime: 0,
  });
}
