import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingUploadsNote } from '@/components/auto-send/PendingUploadsNote';
import { CoverModerationBanner } from '@/components/events/CoverModerationBanner';
import { Banner } from '@/components/ui/Banner';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { useRootNavigation } from '@/navigation/root-stack';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { getExposure } from './exposure';
import { PublicAlbumSheet } from './PublicAlbumSheet';
import { usePublicNotice } from './use-public-notice';

export function EventNotices({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const isWindowShort = useIsWindowShort();
  const publicNotice = usePublicNotice(event);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, textKey } = getExposure(event);
  const hasBanner = publicNotice.isUnread || event.coverModeration !== null;

  function closeSheet() {
    setIsSheetVisible(false);
    publicNotice.markAsRead();
  }

  return (
    <View style={[styles.notices, hasBanner && styles.padded]}>
      {publicNotice.isUnread && (
        <Banner
          tone="accent"
          icon={icon}
          title={t(`${textKey}.title`)}
          message={isWindowShort ? undefined : t(`${textKey}.prompt`)}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {event.coverModeration !== null && (
        <CoverModerationBanner
          moderation={event.coverModeration}
          onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
        />
      )}
      <PendingUploadsNote event={event} />
      <PublicAlbumSheet event={event} isVisible={isSheetVisible} onDismiss={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, gap: 8 },
  padded: { paddingVertical: 4 },
});
