import type { GalleryItem } from '@everyroll/contract/gallery';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { useItemLabel } from '@/hooks/use-item-label';

import { ViewerVideo } from './ViewerVideo';

interface ViewerSlideProps {
  item: GalleryItem;
  timeZone: string;
  isCurrent: boolean;
  /** Called by the actions that replace swiping for a screen reader. */
  onMove: (step: number) => void;
}

export function ViewerSlide({ item, timeZone, isCurrent, onMove }: ViewerSlideProps) {
  const { t } = useTranslation('gallery');
  const label = useItemLabel(item, timeZone);
  const imageProps = { contentFit: 'contain', style: StyleSheet.absoluteFill } as const;
  return (
    <View aria-hidden={!isCurrent} style={styles.slide}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[
          { name: 'next', label: t('viewer.next') },
          { name: 'previous', label: t('viewer.previous') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        style={styles.picture}
      >
        {/* The grid has cached the thumbnail, so it shows at once and also offline. */}
        <RemoteImage {...imageProps} path={item.thumbUrl} thumbhash={item.thumbhash} />
        <RemoteImage {...imageProps} path={item.previewUrl} allowDownscaling={false} />
      </View>
      {isCurrent && item.videoUrl !== null && <ViewerVideo videoPath={item.videoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
});
