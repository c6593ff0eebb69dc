import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '@/components/events/InviteSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useInboxCount } from '@/hooks/use-inbox';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { EventMenu } from './EventMenu';

/** The toolbar's Invite and More buttons, with their sheets. */
export function EventActions({ event, isCompact }: { event: Event; isCompact: boolean }) {
  const { t } = useTranslation(['events', 'common']);
  const [openSheet, setOpenSheet] = useState<'invite' | 'menu' | null>(null);
  const isTextLarge = useIsTextLarge();
  const inboxCount = useInboxCount(event);
  const closeSheet = () => setOpenSheet(null);
  const inviteProps = {
    variant: 'primary',
    icon: 'account-plus-outline',
    label: t('home.invite'),
    onPress: () => setOpenSheet('invite'),
  } as const;
  return (
    <>
      {isCompact || isTextLarge ? (
        <IconButton {...inviteProps} />
      ) : (
        <Button isCompact {...inviteProps} />
      )}
      <IconButton
        variant="glass"
        icon="dots-horizontal"
        label={t('common:actions.more')}
        badgeCount={inboxCount}
        onPress={() => setOpenSheet('menu')}
      />
      <InviteSheet event={event} isVisible={openSheet === 'invite'} onDismiss={closeSheet} />
      <EventMenu
        event={event}
        inboxCount={inboxCount}
        isVisible={openSheet === 'menu'}
        onDismiss={closeSheet}
      />
    </>
  );
}
