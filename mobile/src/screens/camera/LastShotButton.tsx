import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/auto-send/ItemThumbnail';
import { useOpenUploads } from '@/components/auto-send/use-open-uploads';
import { Touchable } from '@/components/ui/Touchable';
import { useQueueEntries } from '@/hooks/use-auto-send';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';

/** Opens the latest shot in the viewer, or in the receipt while it is not in the album. */
export function LastShotButton({ eventId, isDisabled }: { eventId: string; isDisabled: boolean }) {
  const { t } = useTranslation('camera');
  const navigation = useRootNavigation();
  const openUploads = useOpenUploads();
  const entry = useQueueEntries(eventId).find(({ item }) => item.source === 'camera');
  if (!entry) return <View style={styles.thumbnail} />;

  const mediaId = entry.status === 'visible' ? entry.item.mediaId : null;
  const openShot = () =>
    mediaId ? navigation.navigate('MediaViewer', { eventId, mediaId }) : openUploads();
  return (
    <Touchable aria-label={t('lastShot')} disabled={isDisabled} onPress={openShot}>
      <ItemThumbnail item={entry.item} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.button, height: SIZES.button, borderRadius: RADII.field },
});
