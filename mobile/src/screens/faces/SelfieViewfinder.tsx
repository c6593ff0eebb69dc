import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

const MIN_DIAMETER = 160;
const MAX_DIAMETER = 360;
/** The height of the header, text and buttons, which should fit without scrolling. */
const RESERVED_HEIGHT = 370;
/** The following are in units of the 100x100 view box. */
const RING_RADIUS = 48.5;
const OPENING_RADIUS = 45;
const MASK_WIDTH = 30;
const SEGMENT_GAP = 6;

interface SelfieViewfinderProps {
  completedCount: number;
  segmentCount: number;
  /** The camera preview. */
  children: ReactNode;
}

/** A round preview inside a ring that has one segment per selfie. */
export function SelfieViewfinder({
  completedCount,
  segmentCount,
  children,
}: SelfieViewfinderProps) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableSize = Math.min(width - 2 * SIZES.margin, height - top - bottom - RESERVED_HEIGHT);
  const diameter = clamp(availableSize, MIN_DIAMETER, MAX_DIAMETER);
  const circumference = 2 * Math.PI * RING_RADIUS;
  const startDegrees = -90 + (180 * SEGMENT_GAP) / circumference;
  return (
    <View aria-hidden style={[styles.container, { width: diameter, height: diameter }]}>
      <View style={[styles.preview, { backgroundColor: colors.placeholder }]}>{children}</View>
      <Svg
        style={StyleSheet.absoluteFill}
        width={diameter}
        height={diameter}
        viewBox="-50 -50 100 100"
      >
        {/* The corners are painted over, because a border radius may not clip Android's preview. */}
        <Circle
          r={OPENING_RADIUS + MASK_WIDTH / 2}
          fill="none"
          stroke={colors.canvas}
          strokeWidth={MASK_WIDTH}
        />
        {range(segmentCount).map((index) => (
          <Circle
            key={index}
            r={RING_RADIUS}
            fill="none"
            stroke={index < completedCount ? colors.accent : colors.accentTint}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeDasharray={[circumference / segmentCount - SEGMENT_GAP, circumference]}
            transform={`rotate(${startDegrees + (360 * index) / segmentCount})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', padding: 4 },
  preview: { flex: 1, overflow: 'hidden' },
});
