import type { Clock } from './system';

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  getTime: () => Date.now(),
  scheduleCallback(delayMs, callback) {
    let timer: ReturnType<typeof setTimeout>;
    function startTimer(remainingMs: number) {
      timer =
        remainingMs > MAX_TIMEOUT_MS
          ? setTimeout(() => startTimer(remainingMs - MAX_TIMEOUT_MS), MAX_TIMEOUT_MS)
          : setTimeout(callback, Math.max(remainingMs, 0));
    }
    startTimer(delayMs);
    return () => clearTimeout(timer);
  },
};
