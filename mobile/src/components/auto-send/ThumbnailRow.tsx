import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/use-formatters';
import { getItemKey, type UploadItem } from '@/services/auto-send/storage/upload-item';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { ItemThumbnail } from './ItemThumbnail';

const MAX_TILE_COUNT = 4;

/** A decorative preview of the first few items; the last tile counts the rest. */
export function ThumbnailRow({ items }: { items: UploadItem[] }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const shownItems = items.length > MAX_TILE_COUNT ? items.slice(0, MAX_TILE_COUNT - 1) : items;
  const remainingCount = items.length - shownItems.length;
  return (
    <View aria-hidden style={styles.row}>
      {shownItems.map((item) => (
        <ItemThumbnail key={getItemKey(item)} item={item} style={styles.tile} />
      ))}
      {remainingCount > 0 && (
        <View style={[styles.tile, styles.remainder]}>
          <AppText
            variant="label"
            color="accentText"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            +{formatNumber(remainingCount)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, maxWidth: 88, aspectRatio: 1, borderRadius: RADII.field },
  remainder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
}));
