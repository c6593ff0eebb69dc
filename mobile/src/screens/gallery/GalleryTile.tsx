import type { GalleryItem } from '@everyroll/contract/gallery';
import { noop } from 'es-toolkit';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { MediaThumbnail } from '@/components/gallery/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useItemLabel } from '@/hooks/use-item-label';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { LONG_PRESS_DURATION_MS } from './grid-metrics';

interface GalleryTileProps {
  item: GalleryItem;
  size: number;
  timeZone: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (item: GalleryItem) => void;
}

function HeartBadge({ count }: { count: number }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.heartBadge}>
      <Icon name="heart" size={12} color="onMedia" />
      <AppText variant="caption" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

export const GalleryTile = memo(function GalleryTile({
  item,
  size,
  timeZone,
  isSelected,
  onPress,
}: GalleryTileProps) {
  const styles = useStyles();
  const label = useItemLabel(item, timeZone);
  // Images mount in a second, interruptible render, which keeps a screenful out of one long task.
  const isImageMounted = useDeferredValue(true, false);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress(item)}
      // The grid's drag gesture handles a long press; this only keeps it from counting as a tap.
      onLongPress={noop}
      delayLongPress={LONG_PRESS_DURATION_MS}
      style={[{ width: size, height: Math.round(size) }, isSelected && styles.selectedTile]}
    >
      {isImageMounted && (
        <MediaThumbnail
          item={item}
          style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}
        />
      )}
      {item.heartCount > 0 && !isSelected && <HeartBadge count={item.heartCount} />}
      {isSelected !== undefined && (
        <View style={[styles.checkmark, isSelected && styles.selectedCheckmark]}>
          {isSelected && <Icon name="check-bold" size={14} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  selectedTile: { padding: 8, backgroundColor: colors.accentTint },
  thumbnail: { flex: 1 },
  selectedThumbnail: { borderRadius: 12 },
  heartBadge: {
    position: 'absolute',
    left: 6,
    top: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.glass,
  },
  checkmark: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.scrim,
  },
  selectedCheckmark: { backgroundColor: colors.accent },
}));
