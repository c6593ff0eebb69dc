import type { Member } from '@everyroll/contract/memberships';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useBlocks } from '@/hooks/use-blocks';
import { useServices } from '@/hooks/use-runtime';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation('members');
  const { userId } = useServices();
  const { isBlocked } = useBlocks();
  const role = t(`roles.${member.role}`);
  const avatar = <Avatar user={member} size={48} />;
  if (member.id === userId) {
    return (
      <ListRow
        leading={avatar}
        title={t('ownName', { name: member.displayName })}
        description={role}
      />
    );
  }
  return (
    <ListRow
      leading={avatar}
      title={member.displayName}
      description={isBlocked(member.id) ? t('blockedRole', { role }) : role}
      trailing={<Icon name="dots-horizontal" color="textCaption" />}
      onPress={onPress}
    />
  );
}
