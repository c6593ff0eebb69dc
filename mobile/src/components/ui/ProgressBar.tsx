import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
