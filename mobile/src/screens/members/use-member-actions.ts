import { membershipEndpoints, type Member } from '@everyroll/contract/memberships';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useInviteRenewal } from '@/hooks/use-event-mutations';
import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

export function useMemberActions(eventId: string) {
  const { t } = useTranslation('members');
  const { api, queryClient } = useServices();
  const offerRenewal = useInviteRenewal(eventId);
  const getParams = (member: Member) => ({ id: eventId, userId: member.id });

  function invalidateMembers() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(eventId, 'members') });
  }

  const roleUpdate = useMutation({
    mutationFn: ({ member, role }: { member: Member; role: 'cohost' | 'guest' }) =>
      api.callEndpoint(membershipEndpoints.updateMemberRole, {
        params: getParams(member),
        body: { role },
      }),
    onSuccess: (_response, { member, role }) =>
      showToast(t(role === 'cohost' ? 'promoted' : 'demoted', { name: member.displayName })),
    onSettled: invalidateMembers,
  });

  const removal = useMutation({
    mutationFn: (member: Member) =>
      api.callEndpoint(membershipEndpoints.removeMember, { params: getParams(member) }),
    onSuccess: (_response, member) =>
      void offerRenewal({
        title: t('renewTitle', { name: member.displayName }),
        message: t('renewMessage'),
      }),
    onSettled: invalidateMembers,
  });

  async function confirmRemoval(member: Member) {
    const isConfirmed = await confirmAction({
      title: t('removeTitle', { name: member.displayName }),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(member);
  }

  return { updateRole: roleUpdate.mutate, confirmRemoval };
}
