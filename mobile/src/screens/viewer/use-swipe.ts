import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, Easing } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size, useZoom } from './use-zoom';

const SLIDE_GAP = 16;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 140;
/** A flick counts as the distance that it would cover in this time. */
const MOMENTUM_SECONDS = 0.15;
const EDGE_RESISTANCE = 0.3;

interface SwipeOptions {
  stage: Size;
  /** Changes by one with each move, unlike the item's index, which arrivals and deletions shift. */
  slideIndex: number;
  hasPrevious: boolean;
  hasNext: boolean;
  zoom: ReturnType<typeof useZoom>;
  onMove: (step: number) => void;
  onDismiss: () => void;
}

/** One drag gesture: it pans a zoomed picture, pages sideways, and closes the viewer downwards. */
export function useSwipe(options: SwipeOptions) {
  const { slideIndex, hasPrevious, hasNext, onMove, onDismiss } = options;
  const { scale, panPicture } = options.zoom;
  const { width, height } = options.stage;
  const slideWidth = width + SLIDE_GAP;
  const position = useSharedValue(slideIndex);
  const dismissOffset = useSharedValue(0);
  const touchPoint = useSharedValue({ x: 0, y: 0 });
  const mode = useSharedValue<'pan' | 'page' | 'dismiss'>('page');

  useEffect(() => position.set(withTiming(slideIndex, TIMING)), [position, slideIndex]);

  const gesture = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => touchPoint.set({ x, y }))
    .onStart(({ x, y }) => {
      const isHorizontal = Math.abs(x - touchPoint.get().x) >= Math.abs(y - touchPoint.get().y);
      mode.set(isHorizontal ? 'page' : 'dismiss');
    })
    .onChange(({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      if (scale.get() > 1 || numberOfPointers > 1) mode.set('pan');
      if (mode.get() === 'pan') return panPicture(changeX, changeY);
      if (mode.get() === 'dismiss') return dismissOffset.set(Math.max(0, translationY));
      const canMove = translationX > 0 ? hasPrevious : hasNext;
      position.set(slideIndex - (translationX / slideWidth) * (canMove ? 1 : EDGE_RESISTANCE));
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const distanceX = translationX + velocityX * MOMENTUM_SECONDS;
      const distanceY = translationY + velocityY * MOMENTUM_SECONDS;
      if (mode.get() === 'dismiss' && distanceY > DISMISS_DISTANCE) return scheduleOnRN(onDismiss);
      const canMove = mode.get() === 'page' && (distanceX > 0 ? hasPrevious : hasNext);
      const step = canMove && Math.abs(distanceX) > width / 4 ? -Math.sign(distanceX) : 0;
      dismissOffset.set(withTiming(0, TIMING));
      position.set(withTiming(slideIndex + step, TIMING));
      if (step !== 0) scheduleOnRN(onMove, step);
    });

  const dismissStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dismissOffset.get() },
      { scale: 1 - dismissOffset.get() / (2 * Math.max(1, height)) },
    ],
  }));

  return { gesture, slideWidth, position, dismissStyle };
}
