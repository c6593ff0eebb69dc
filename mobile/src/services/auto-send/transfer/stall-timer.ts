import { MINUTE_MS } from '@everyroll/contract/limits';

import type { Clock, Unsubscribe } from '@/device/system';

const STALL_TIMEOUT_MS = 2 * MINUTE_MS;

/** Gives a signal that aborts with `parentSignal`, or when `restart` is not called for too long. */
export function startStallTimer(clock: Clock, parentSignal: AbortSignal) {
  const controller = new AbortController();
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  function restart(extensionMs = 0) {
    cancelTimer?.();
    if (isStopped) return;
    const timeoutMs = STALL_TIMEOUT_MS + extensionMs;
    const dueAt = clock.getTime() + timeoutMs;
    cancelTimer = clock.scheduleCallback(timeoutMs, () => {
      // A late timer means that the app was suspended, while the system kept transferring.
      if (clock.getTime() - dueAt > MINUTE_MS) restart(extensionMs);
      else controller.abort();
    });
  }

  function stop() {
    isStopped = true;
    cancelTimer?.();
  }

  if (parentSignal.aborted) controller.abort();
  parentSignal.addEventListener('abort', () => controller.abort());
  restart();
  return { signal: controller.signal, restart, stop };
}
