import type { Media } from '@everyroll/contract/media';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { formatPlaybackTime } from '@/i18n/formatters';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

interface MediaThumbnailProps {
  item: Pick<Media, 'thumbUrl'> & Partial<Pick<Media, 'thumbhash' | 'kind' | 'durationSec'>>;
  /** Sets the size and corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the surrounding control carries the accessible name. */
export function MediaThumbnail({ item, style }: MediaThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <RemoteImage
        path={item.thumbUrl}
        thumbhash={item.thumbhash}
        style={StyleSheet.absoluteFill}
      />
      {item.kind === 'video' && (
        <View style={styles.videoBadge}>
          <Icon name="play" size={14} color="onMedia" />
          <AppText variant="caption" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {formatPlaybackTime(item.durationSec ?? 0)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.placeholder, pointerEvents: 'none' },
  videoBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.glass,
  },
}));
