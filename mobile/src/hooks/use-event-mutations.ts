import { inviteEndpoints } from '@everyroll/contract/invites';
import { membershipEndpoints, type Membership } from '@everyroll/contract/memberships';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateCachedEvent } from '@/services/api/cache-sync';
import { cacheEvent } from '@/services/events/event-cache';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

import { useServices } from './use-runtime';

export function useMembershipUpdate(eventId: string) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body: Partial<Pick<Membership, 'muted' | 'excludedFromPublic'>>) =>
      api.callEndpoint(membershipEndpoints.updateMembership, { params: { id: eventId }, body }),
    onSuccess: (membership) => updateCachedEvent(queryClient, eventId, { membership }),
  });
}

/** Returns a function that asks `question` and, if confirmed, renews the invite. */
export function useInviteRenewal(eventId: string) {
  const { t } = useTranslation('events');
  const { api, queryClient } = useServices();
  const renewal = useMutation({
    mutationFn: () => api.callEndpoint(inviteEndpoints.renewInvite, { params: { id: eventId } }),
    onSuccess(event) {
      cacheEvent(queryClient, event);
      showToast(t('invite.renewed'));
    },
  });

  return async function offerRenewal(question: { title: string; message: string }) {
    const isConfirmed = await confirmAction({
      ...question,
      confirmLabel: t('invite.renewConfirm'),
      cancelLabel: t('invite.renewCancel'),
      isDestructive: true,
    });
    if (isConfirmed) renewal.mutate();
  };
}
