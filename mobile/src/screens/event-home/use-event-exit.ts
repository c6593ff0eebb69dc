import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { removeListedEvent } from '@/services/events/event-cache';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

const ENDPOINTS = { leave: membershipEndpoints.leaveEvent, deletion: eventEndpoints.deleteEvent };

type ExitAction = keyof typeof ENDPOINTS;

/** Leaving and deleting both ask first, and return to the Events list. */
export function useEventExit(event: Event) {
  const { t } = useTranslation('events');
  const { api, queryClient, autoSend } = useServices();
  const navigation = useRootNavigation();
  const exit = useMutation({
    mutationFn: (action: ExitAction) =>
      api.callEndpoint(ENDPOINTS[action], { params: { id: event.id } }),
    onSuccess(_response, action) {
      autoSend.forgetEvent(event.id);
      removeListedEvent(queryClient, event.id);
      navigation.popTo('Tabs', { screen: 'Events' });
      showToast(t(`${action}.done`, { title: event.title }));
    },
  });

  async function confirmExit(action: ExitAction, message: string) {
    const isConfirmed = await confirmAction({
      title: t(`${action}.title`),
      message,
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) exit.mutate(action);
  }

  const leaveMessage = t(event.membership.role === 'host' ? 'leave.hostMessage' : 'leave.message');
  return {
    leaveEvent: () => void confirmExit('leave', leaveMessage),
    deleteEvent: () =>
      void confirmExit('deletion', t('deletion.message', { count: event.totalMediaCount })),
  };
}
