import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

export const COLLAPSE_DURATION_MS = 260;
const RESIZE_TIMEOUT_MS = 2 * COLLAPSE_DURATION_MS;
const SCROLL_THRESHOLD = 24;
const DRAG_THRESHOLD = 16;
const MIN_EXPANDED_WINDOW_HEIGHT = 520;

/** Collapses the cover on a scroll or drag, under the keyboard, and while `isCollapseForced`. */
export function useCoverCollapse(isCollapseForced: boolean) {
  const { height, fontScale } = useWindowDimensions();
  const fitsWindow = height / fontScale >= MIN_EXPANDED_WINDOW_HEIGHT;
  const [didFitWindow, setDidFitWindow] = useState(fitsWindow);
  const [isCollapsedByUser, setIsCollapsedByUser] = useState(!fitsWindow);
  // Turning the phone changes whether the cover fits.
  if (fitsWindow !== didFitWindow) {
    setDidFitWindow(fitsWindow);
    if (!fitsWindow) setIsCollapsedByUser(true);
  }
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const isCollapsed = isCollapsedByUser || isCollapseForced || isKeyboardVisible;
  const previousOffsetY = useRef(0);
  const isResizing = useRef(false);

  // Collapsing enlarges the list, which scrolls short content back to offset 0. Reacting to that
  // scroll would expand the cover again, so offsets are ignored until the resize has ended.
  useEffect(() => {
    isResizing.current = isCollapsed;
    const timer = setTimeout(() => (isResizing.current = false), RESIZE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isCollapsed]);

  const handleScrollOffsetChange = useCallback((offsetY: number) => {
    const distance = offsetY - previousOffsetY.current;
    previousOffsetY.current = offsetY;
    if (isResizing.current) return;
    if (distance > 0 && offsetY > SCROLL_THRESHOLD) setIsCollapsedByUser(true);
    if (distance < 0 && offsetY <= 0) setIsCollapsedByUser(false);
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      if (translationY !== 0) setIsCollapsedByUser(translationY < 0);
    });

  const collapseCover = useCallback(() => setIsCollapsedByUser(true), []);

  function expandCover() {
    Keyboard.dismiss();
    setIsCollapsedByUser(false);
  }

  return { isCollapsed, dragGesture, handleScrollOffsetChange, collapseCover, expandCover };
}
