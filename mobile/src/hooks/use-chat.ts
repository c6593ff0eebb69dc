import { chatEndpoints } from '@everyroll/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { queryKeys } from '@/services/api/query-keys';
import { createChatHistoryQuery, createUnreadCountQuery } from '@/services/chat/chat-queries';
import { buildTimeline } from '@/services/chat/chat-timeline';
import { confirmAction } from '@/stores/confirmation-store';

import { useServices } from './use-runtime';

export function useUnreadMessageCount(eventId: string): number {
  return useQuery(createUnreadCountQuery(useServices().api, eventId)).data?.unreadCount ?? 0;
}

function useReadPosition(eventId: string, sequence: number) {
  const { api, queryClient } = useServices();
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMutation({
    mutationFn: (body: { sequence: number }) =>
      api.callEndpoint(chatEndpoints.markMessagesRead, { params: { id: eventId }, body }),
    onSuccess: () => queryClient.invalidateQueries(createUnreadCountQuery(api, eventId)),
    // A failure only leaves the unread count as it was.
    meta: { showsOwnError: true },
  });
  useEffect(() => {
    if (isFocused && sequence > 0) markRead({ sequence });
  }, [isFocused, markRead, sequence]);
}

/** Connects to an event's chat while mounted, and marks what it returns as read. */
export function useChatTimeline(eventId: string) {
  const { api, chat, userId } = useServices();
  const historyQuery = useInfiniteQuery(createChatHistoryQuery(api, eventId));
  const historyPages = historyQuery.data?.pages;
  const receivedMessages = useStore(chat.receivedStore).messages;
  const pendingMessages = useStore(chat.outboxStore).messages;
  const entries = useMemo(
    () =>
      buildTimeline({
        eventId,
        userId,
        historyPages: historyPages ?? [],
        receivedMessages,
        pendingMessages,
      }),
    [eventId, userId, historyPages, receivedMessages, pendingMessages],
  );
  useEffect(() => chat.watchChat(eventId), [chat, eventId]);
  useReadPosition(
    eventId,
    entries.reduce((latest, { message }) => message?.sequence ?? latest, 0),
  );
  return { entries, historyQuery };
}

/** Asks first, then deletes a message for everyone. */
export function useMessageDeletion(eventId: string) {
  const { t } = useTranslation(['chat', 'common']);
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(messageId: string) {
      const isConfirmed = await confirmAction({
        title: t('deletion.title'),
        message: t('deletion.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.callEndpoint(chatEndpoints.deleteMessage, { params: { id: eventId, messageId } });
      await queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(eventId, 'chat') });
    },
  });
}
