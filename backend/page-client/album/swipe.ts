const MIN_SWIPE_PIXELS = 48;

export type SwipeDirection = 'left' | 'right' | 'down';

function findDirection(deltaX: number, deltaY: number): SwipeDirection | null {
  if (Math.abs(deltaY) > Math.abs(deltaX)) return deltaY > 2 * MIN_SWIPE_PIXELS ? 'down' : null;
  if (Math.abs(deltaX) < MIN_SWIPE_PIXELS) return null;
  return deltaX < 0 ? 'left' : 'right';
}

/** Moves `element` with one finger and reports the swipe. A zoomed page pans instead. */
export function listenForSwipes(
  element: HTMLElement,
  onSwipe: (direction: SwipeDirection) => void,
) {
  let start: { x: number; y: number } | null = null;

  function resetSwipe() {
    start = null;
    element.style.translate = '';
  }

  element.addEventListener('touchstart', ({ touches }) => {
    const touch = touches[0];
    const isZoomed = (window.visualViewport?.scale ?? 1) > 1;
    resetSwipe();
    if (touch && touches.length === 1 && !isZoomed) start = { x: touch.clientX, y: touch.clientY };
  });
  element.addEventListener('touchmove', (event) => {
    const touch = event.touches[0];
    if (!start || !touch) return;
    event.preventDefault();
    element.style.translate = `${touch.clientX - start.x}px`;
  });
  element.addEventListener('touchend', ({ changedTouches }) => {
    const touch = changedTouches[0];
    if (!start || !touch) return;
    const direction = findDirection(touch.clientX - start.x, touch.clientY - start.y);
    resetSwipe();
    if (direction) onSwipe(direction);
  });
  element.addEventListener('touchcancel', resetSwipe);
  // Dragging a video's scrubber is not a swipe.
  element.addEventListener('seeking', resetSwipe, { capture: true });
}
