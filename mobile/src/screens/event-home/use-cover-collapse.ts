import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

export const COLLAPSE_DURATION_MS = 260;
const RESIZE_TIMEOUT_MS = 2 * COLLAPSE_DURATION_MS;
const SCROLL_THRESHOLD = 24;
const DRAG_THRESHOLD = 16;
const MIN_EXPANDED_WINDOW_HEIGHT = 520;

/** In `noticesOnly`, the cover is collapsed for lack of height, and the notices below it stay. */
type HeaderState = 'expanded' | 'noticesOnly' | 'collapsed';

/** Collapses the cover on a scroll or drag, under the keyboard, and while `isCollapseForced`. */
export function useCoverCollapse(isCollapseForced: boolean) {
  const { height, fontScale } = useWindowDimensions();
  const fitsWindow = height / fontScale >= MIN_EXPANDED_WINDOW_HEIGHT;
  const initialState = fitsWindow ? 'expanded' : 'noticesOnly';
  const [didFitWindow, setDidFitWindow] = useState(fitsWindow);
  const [headerState, setHeaderState] = useState<HeaderState>(initialState);
  // Turning the phone changes whether the cover fits.
  if (fitsWindow !== didFitWindow) {
    setDidFitWindow(fitsWindow);
    if (!fitsWindow && headerState === 'expanded') setHeaderState('noticesOnly');
  }
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const areNoticesHidden = headerState === 'collapsed' || isCollapseForced || isKeyboardVisible;
  const isCollapsed = areNoticesHidden || headerState === 'noticesOnly';
  const previousOffsetY = useRef(0);
  const isResizing = useRef(false);

  // Collapsing enlarges the list, which scrolls short content back to offset 0. Reacting to that
  // scroll would expand the cover again, so offsets are ignored until the resize has ended.
  useEffect(() => {
    isResizing.current = areNoticesHidden;
    const timer = setTimeout(() => (isResizing.current = false), RESIZE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [areNoticesHidden]);

  const handleScrollOffsetChange = useCallback(
    (offsetY: number) => {
      const distance = offsetY - previousOffsetY.current;
      previousOffsetY.current = offsetY;
      if (isResizing.current) return;
      if (distance > 0 && offsetY > SCROLL_THRESHOLD) setHeaderState('collapsed');
      if (distance < 0 && offsetY <= 0) setHeaderState(initialState);
    },
    [initialState],
  );

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      if (translationY !== 0) setHeaderState(translationY < 0 ? 'collapsed' : 'expanded');
    });

  const collapseCover = useCallback(() => setHeaderState('collapsed'), []);

  function expandCover() {
    Keyboard.dismiss();
    setHeaderState('expanded');
  }

  return {
    isCollapsed,
    areNoticesHidden,
    dragGesture,
    handleScrollOffsetChange,
    collapseCover,
    expandCover,
  };
}
