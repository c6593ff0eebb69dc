import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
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
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its SkeletonBlocks, which have the shape of the content that is loading. */
export function Skeleton({ style, children }: SkeletonProps) {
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
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().block, style]} />;
}

export function CardSkeleton({ height, cardCount = 1 }: { height: number; cardCount?: number }) {
  return (
    <Skeleton>
      {range(cardCount).map((index) => (
        <SkeletonBlock key={index} style={{ height }} />
      ))}
    </Skeleton>
  );
}

/** A title, a card and a button. */
export function ScreenSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.screen}>
      <SkeletonBlock style={styles.title} />
      <SkeletonBlock style={styles.hero} />
      <SkeletonBlock style={styles.button} />
    </Skeleton>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock style={styles.icon} />
          <View style={styles.lines}>
            <SkeletonBlock style={{ height: 14, width: index % 2 === 0 ? '70%' : '55%' }} />
            <SkeletonBlock style={styles.description} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 12 },
  block: { borderRadius: RADII.card, backgroundColor: colors.placeholder },
  screen: { gap: 20 },
  title: { width: 200, height: 38 },
  hero: { height: 300, borderRadius: RADII.hero },
  button: { height: SIZES.button },
  row: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.field },
  lines: { flex: 1, gap: 10 },
  description: { height: 10, width: '35%' },
}));
