import type { Timeline } from '@everyroll/contract/gallery';
import { clamp, throttle } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/use-formatters';
import { useDevice } from '@/hooks/use-runtime';
import { getAnchorIndex, getTotalCount } from '@/services/gallery/feed-store';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { RADII, SIZES, SOFT_SHADOW } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { isScrubberVisible } from './scrubber-visibility';
import { useDateFormatter } from './use-date-formatter';

const HANDLE_HEIGHT = 52;
const FLOATING_BUTTONS_HEIGHT = 96;
const JUMP_INTERVAL_MS = 300;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function findDateAtIndex(days: Timeline['days'], index: number): string | undefined {
  let endIndex = 0;
  return days.find((day) => (endIndex += day.count) > index)?.date;
}

/** A handle on the right edge that shows the position in the whole album and jumps within it. */
export function Scrubber({ feed, timeZone }: { feed: GalleryFeed; timeZone: string }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useDevice();
  const { formatTime } = useFormatters(timeZone);
  const formatDate = useDateFormatter();
  const state = useStore(feed.store);
  const [trackHeight, setTrackHeight] = useState(0);
  const [drag, setDrag] = useState<{ startIndex: number; index: number } | null>(null);
  const jumpToIndex = useMemo(
    () => throttle((index: number) => feed.jumpToIndex(index), JUMP_INTERVAL_MS),
    [feed],
  );

  if (!isScrubberVisible(state)) return null;
  const total = getTotalCount(state);
  const travelDistance = Math.max(1, trackHeight - HANDLE_HEIGHT);
  const anchorIndex = Math.min(total - 1, state.startIndex + getAnchorIndex(state));
  const index = drag?.index ?? anchorIndex;
  const offsetIndex = (startIndex: number, fraction: number) =>
    clamp(Math.round(startIndex + fraction * total), 0, total - 1);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      haptics?.playFeedback('selection');
      feed.refreshCounts();
      setDrag({ startIndex: anchorIndex, index: anchorIndex });
    })
    .onUpdate(({ translationY }) => {
      const startIndex = drag?.startIndex ?? anchorIndex;
      const nextIndex = offsetIndex(startIndex, translationY / travelDistance);
      setDrag({ startIndex, index: nextIndex });
      if (nextIndex !== index) jumpToIndex(nextIndex);
    })
    .onFinalize(() => {
      jumpToIndex.flush();
      void feed.waitUntilIdle().then(() => setDrag(null));
    });

  const date = state.filters.sort === 'loved' ? undefined : findDateAtIndex(state.days, index);
  const positionText = t('position', { position: index + 1, total });
  return (
    <View
      style={[styles.track, { bottom: insets.bottom + FLOATING_BUTTONS_HEIGHT }]}
      onLayout={({ nativeEvent }) => setTrackHeight(nativeEvent.layout.height)}
    >
      <View
        style={[
          styles.row,
          { transform: [{ translateY: (index / (total - 1)) * travelDistance }] },
        ]}
      >
        {drag && (
          <View style={styles.bubble}>
            <AppText variant="label" color="onInverse">
              {date ? formatDate(date) : positionText}
            </AppText>
            {state.anchorItem && state.anchorItem.date === date && (
              <AppText variant="bodySmall" color="onInverse">
                {formatTime(state.anchorItem.capturedAt)}
              </AppText>
            )}
          </View>
        )}
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            role="slider"
            aria-label={t('scrubber')}
            aria-valuemin={1}
            aria-valuemax={total}
            aria-valuenow={index + 1}
            aria-valuetext={positionText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
              feed.jumpToIndex(offsetIndex(index, direction * ACCESSIBILITY_STEP));
            }}
            style={styles.touchTarget}
          >
            <View style={styles.handle}>
              <Icon name="unfold-more-horizontal" size={20} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { position: 'absolute', top: 56, right: 0, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20, pointerEvents: 'box-none' },
  bubble: {
    minHeight: SIZES.chip,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.inverse,
  },
  touchTarget: { width: SIZES.touchTarget, height: HANDLE_HEIGHT, alignItems: 'flex-end' },
  handle: {
    flex: 1,
    width: 30,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.banner,
    borderBottomLeftRadius: RADII.banner,
    backgroundColor: colors.sheet,
    boxShadow: SOFT_SHADOW,
  },
}));
