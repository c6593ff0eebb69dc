import type { Event } from '@everyroll/contract/events';
import { inboxEndpoints, type Inbox } from '@everyroll/contract/inbox';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/services/api/query-keys';

import { useServices } from './use-runtime';

export function countInboxEntries({ reviews, mediaReports, messageReports }: Inbox): number {
  return reviews.length + mediaReports.length + messageReports.length;
}

export function useInbox(eventId: string, { enabled = true } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.getResourceKey(eventId, 'inbox'),
    queryFn: () => api.callEndpoint(inboxEndpoints.getInbox, { params: { id: eventId } }),
    // Deleting a reported item closes its report without an inbox update.
    staleTime: 0,
    enabled,
  });
}

/** The entries that wait for a decision; 0 for guests. */
export function useInboxCount(event: Event): number {
  const isHost = hasRole(event.membership.role, 'cohost');
  const { data: inbox } = useInbox(event.id, { enabled: isHost });
  return isHost && inbox ? countInboxEntries(inbox) : 0;
}
