import type { Member } from '@everyroll/contract/memberships';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/use-runtime';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation('members');
  const { userId } = useServices();
  // TODO(social): describe a blocked member with t('blockedRole', { role }).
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
      description={role}
      trailing={<Icon name="dots-horizontal" color="textCaption" />}
      onPress={onPress}
    />
  );
}
