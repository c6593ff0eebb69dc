import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatPlaybackTime } from '@/i18n/formatters';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

const THUMB_SIZE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** By the name of a screen reader's action or of a key. */
const STEP_SECONDS: Record<string, number> = {
  increment: 5,
  decrement: -5,
  ArrowRight: 5,
  ArrowLeft: -5,
};

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  onSeek: (timeSec: number) => void;
}

export function Scrubber({ positionSec, durationSec, onSeek }: ScrubberProps) {
  const { t } = useTranslation('recaps');
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);
  const times = {
    position: formatPlaybackTime(shownSec),
    duration: formatPlaybackTime(durationSec),
  };

  function getTouchedSec({ nativeEvent }: GestureResponderEvent): number {
    return clamp(nativeEvent.locationX / width, 0, 1) * durationSec;
  }

  function finishDrag(event: GestureResponderEvent) {
    onSeek(getTouchedSec(event));
    setDraggedSec(null);
  }

  function seekByStep(stepName: string) {
    const stepSec = STEP_SECONDS[stepName];
    if (stepSec) onSeek(clamp(positionSec + stepSec, 0, durationSec));
  }

  // React Native's types do not declare key events.
  const keyboardProps = { onKeyDown: ({ key }: { key: string }) => seekByStep(key) };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(shownSec)}
      aria-valuetext={t('player.positionValue', times)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => seekByStep(nativeEvent.actionName)}
      {...keyboardProps}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDraggedSec(null)}
      style={styles.scrubber}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * shownSec) / durationSec}%` }]} />
        <View style={[styles.thumb, draggedSec !== null && styles.draggedThumb]} />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color="onMedia" style={styles.time}>
          {times.position}
        </AppText>
        <AppText variant="caption" color="onMediaSecondary" style={styles.time}>
          {times.duration}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrubber: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'flex-end',
    gap: 10,
    // Keeps `locationX` relative to this view, whichever child is touched.
    pointerEvents: 'box-only',
  },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.glassLight,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.onMedia },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.onMedia,
  },
  draggedThumb: { transform: [{ scale: 1.6 }] },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'], userSelect: 'none' },
}));
