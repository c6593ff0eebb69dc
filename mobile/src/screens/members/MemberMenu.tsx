import type { Event } from '@everyroll/contract/events';
import type { Member } from '@everyroll/contract/memberships';
import { canManageMember } from '@everyroll/contract/rules/roles';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useBlocks } from '@/hooks/use-blocks';

import { useMemberActions } from './use-member-actions';

interface MemberMenuProps {
  event: Event;
  /** Null until a member is first selected. It stays set while the sheet closes. */
  member: Member | null;
  isVisible: boolean;
  onDismiss: () => void;
}

export function MemberMenu({ event, member, ...sheetProps }: MemberMenuProps) {
  const { t } = useTranslation('members');
  const { updateRole, confirmRemoval } = useMemberActions(event.id);
  const { isBlocked, blockUser, unblockUser } = useBlocks();
  if (!member) return null;
  const canManage = canManageMember(event.membership.role, member.role);
  return (
    <MenuSheet
      {...sheetProps}
      title={member.displayName}
      items={[
        canManage &&
          member.role === 'guest' && {
            icon: 'account-star-outline',
            title: t('promote'),
            description: t('promoteDescription'),
            onPress: () => updateRole({ member, role: 'cohost' }),
          },
        canManage &&
          member.role === 'cohost' && {
            icon: 'account-outline',
            title: t('demote'),
            description: t('demoteDescription'),
            onPress: () => updateRole({ member, role: 'guest' }),
          },
        isBlocked(member.id)
          ? {
              icon: 'eye-outline',
              title: t('unblock'),
              description: t('unblockDescription'),
              onPress: () => unblockUser(member.id),
            }
          : {
              icon: 'cancel',
              title: t('block'),
              description: t('blockDescription'),
              onPress: () => blockUser(member),
            },
        canManage && {
          icon: 'account-remove-outline',
          tone: 'danger',
          title: t('remove'),
          onPress: () => void confirmRemoval(member),
        },
      ]}
    />
  );
}
