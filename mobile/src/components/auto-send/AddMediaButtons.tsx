import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAreUploadsOpen } from '@/hooks/use-auto-send';
import { useFileDrops } from '@/hooks/use-file-drops';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { useDevice } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { droppedFilesStore } from '@/stores/dropped-files-store';
import { RADII, SIZES, SOFT_SHADOW } from '@/styles/metrics';

export function AddMediaButtons({ event }: { event: Event }) {
  const { t } = useTranslation('autoSend');
  const navigation = useRootNavigation();
  const { camera } = useDevice();
  const isTextLarge = useIsTextLarge();
  const isCompact = useIsWindowShort() || isTextLarge;
  const areUploadsOpen = useAreUploadsOpen(event);
  const [isReadingDrop, setIsReadingDrop] = useState(false);
  const openAddMedia = () => navigation.navigate('AddMedia', { eventId: event.id });

  useFileDrops({ timeZone: event.timeZone, onProgress: () => setIsReadingDrop(true) }, (drop) => {
    setIsReadingDrop(false);
    droppedFilesStore.setState({ drop });
    openAddMedia();
  });

  if (!areUploadsOpen) return null;
  return (
    <View style={styles.row}>
      <Button
        variant={camera ? 'inverse' : 'primary'}
        icon={isCompact ? undefined : 'plus'}
        isCompact={isCompact}
        label={t('addMedia')}
        isLoading={isReadingDrop}
        onPress={openAddMedia}
        style={styles.raised}
      />
      {camera && (
        <View style={styles.raised}>
          <IconButton
            variant="primary"
            icon="camera-outline"
            size={isCompact ? SIZES.touchTarget : SIZES.button}
            label={t('openCamera')}
            onPress={() => navigation.navigate('Camera', { eventId: event.id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  raised: { borderRadius: RADII.pill, boxShadow: SOFT_SHADOW },
});
