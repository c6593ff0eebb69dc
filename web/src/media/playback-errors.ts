/**
 * Closing a video before it has loaded rejects its `play()`, and expo-video does not catch that.
 * A cancellation is no failure, so it is not reported as an uncaught error.
 */
export function ignoreCancelledPlayback(): void {
  addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.name === 'AbortError') {
      event.preventDefault();
    }
  });
}
