import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  /** For a background that is dark in both themes. */
  isOnMedia?: boolean;
}

export function ProgressBar({ fraction, label, isOnMedia }: ProgressBarProps) {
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
      style={[styles.track, isOnMedia && styles.mediaTrack]}
    >
      <View style={[styles.fill, isOnMedia && styles.mediaFill, { width: `${percentage}%` }]} />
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
  mediaTrack: { backgroundColor: colors.glassLight },
  mediaFill: { backgroundColor: colors.onMedia },
}));
