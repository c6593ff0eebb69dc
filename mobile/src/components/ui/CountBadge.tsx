import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { FONT_FAMILIES, MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontFamily: FONT_FAMILIES.extraBold },
}));
