import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface SkeletonProps {
  blockCount?: number;
  blockStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

/** Pulsing blocks in the shape of the content that is loading; list rows by default. */
export function Skeleton({ blockCount = 4, blockStyle, style }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, style, pulseStyle]}
    >
      {range(blockCount).map((index) => (
        <View key={index} style={[styles.block, blockStyle]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 12 },
  block: { height: SIZES.row, borderRadius: RADII.banner, backgroundColor: colors.placeholder },
}));
