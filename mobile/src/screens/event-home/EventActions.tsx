import type { Event } from '@everyroll/contract/events';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useRootNavigation } from '@/navigation/root-stack';

export function EventActions({ event }: { event: Event; isCompact: boolean }) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useRootNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const params = { eventId: event.id };
  return (
    <>
      <IconButton
        variant="glass"
        icon="dots-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
        title={event.title}
        items={[
          hasRole(event.membership.role, 'cohost') && {
            icon: 'inbox-outline',
            title: t('menu.inbox'),
            onPress: () => navigation.navigate('Inbox', params),
          },
          {
            icon: 'folder-outline',
            title: t('menu.folders'),
            onPress: () => navigation.navigate('Folders', params),
          },
          {
            icon: 'account-box-outline',
            title: t('menu.ownItems'),
            onPress: () => navigation.navigate('OwnMedia', params),
          },
        ]}
      />
    </>
  );
}
