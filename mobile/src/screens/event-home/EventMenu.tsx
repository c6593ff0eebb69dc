import type { Event } from '@everyroll/contract/events';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/ui/CountBadge';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useMembershipUpdate } from '@/hooks/use-event-mutations';
import { useRootNavigation } from '@/navigation/root-stack';
import { showToast } from '@/stores/toast-store';

import { useEventExit } from './use-event-exit';

interface EventMenuProps {
  event: Event;
  inboxCount: number;
  isVisible: boolean;
  onDismiss: () => void;
}

export function EventMenu({ event, inboxCount, ...sheetProps }: EventMenuProps) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const membershipUpdate = useMembershipUpdate(event.id);
  const { leaveEvent, deleteEvent } = useEventExit(event);
  const { role, muted } = event.membership;
  const canManage = hasRole(role, 'cohost');
  const params = { eventId: event.id };

  function toggleMute() {
    membershipUpdate.mutate(
      { muted: !muted },
      { onSuccess: () => showToast(t(muted ? 'menu.unmuted' : 'menu.muted')) },
    );
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={event.title}
      items={[
        canManage && {
          icon: 'pencil-outline',
          title: t('menu.edit'),
          onPress: () => navigation.navigate('EventForm', params),
        },
        canManage && {
          icon: 'inbox-outline',
          title: t('menu.inbox'),
          trailing: <CountBadge count={inboxCount} />,
          onPress: () => navigation.navigate('Inbox', params),
        },
        {
          icon: 'account-group-outline',
          title: t('menu.members'),
          onPress: () => navigation.navigate('Members', params),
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
        (canManage || event.isPublic) && {
          icon: 'share-variant-outline',
          title: t('menu.share'),
          onPress: () => navigation.navigate('ShareAlbum', params),
        },
        {
          icon: 'tray-arrow-down',
          title: t('menu.download'),
          onPress: () => navigation.navigate('DownloadAlbum', params),
        },
        {
          icon: muted ? 'bell-outline' : 'bell-off-outline',
          title: t(muted ? 'menu.unmute' : 'menu.mute'),
          onPress: toggleMute,
        },
        event.memberCount > 1 && {
          icon: 'exit-to-app',
          tone: 'danger',
          title: t('menu.leave'),
          onPress: leaveEvent,
        },
        role === 'host' && {
          icon: 'trash-can-outline',
          tone: 'danger',
          title: t('menu.delete'),
          onPress: deleteEvent,
        },
      ]}
    />
  );
}
