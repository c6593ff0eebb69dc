import { chatEndpoints } from '@everyroll/contract/chat';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/api-client';
import { queryKeys } from '@/services/api/query-keys';

export function createChatHistoryQuery(api: ApiClient, eventId: string) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.getResourceKey(eventId, 'chat'), 'history'],
    queryFn: ({ pageParam }) =>
      api.callEndpoint(chatEndpoints.listMessages, {
        params: { id: eventId },
        query: { before: pageParam ?? undefined },
      }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextBefore,
    meta: { isPersisted: true },
  });
}

export function createUnreadCountQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: [...queryKeys.getResourceKey(eventId, 'chat'), 'unreadCount'],
    queryFn: () => api.callEndpoint(chatEndpoints.getUnreadCount, { params: { id: eventId } }),
  });
}
