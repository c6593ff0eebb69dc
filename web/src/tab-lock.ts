import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

const LOCK_NAME = 'everyroll-runtime';
/** During a reload, the previous page holds the lock for a moment longer. */
const NOTICE_DELAY_MS = 500;

/**
 * Lets one tab at a time run the app, because two upload queues would overwrite each other's
 * records. A waiting tab becomes active when the active one closes, or through `takeOver`.
 */
export function requestTabLock() {
  const statusStore = createStore<'requesting' | 'waiting' | 'active'>(() => 'requesting');
  const queuedRequest = new AbortController();

  function holdLock() {
    statusStore.setState('active', true);
    return new Promise<never>(noop);
  }

  function requestLock(options: LockOptions) {
    navigator.locks.request(LOCK_NAME, options, holdLock).catch((error: unknown) => {
      if (options.signal?.aborted) return;
      const isTakenOver = error instanceof DOMException && error.name === 'AbortError';
      // A reload ends all of this tab's work at once, and the new page then waits for the lock.
      if (isTakenOver) location.reload();
      else statusStore.setState('active', true);
    });
  }

  function takeOver() {
    statusStore.setState('requesting', true);
    queuedRequest.abort();
    requestLock({ steal: true });
  }

  // A page served over plain HTTP has no locks.
  if (isSecureContext) requestLock({ signal: queuedRequest.signal });
  else statusStore.setState('active', true);

  setTimeout(() => {
    if (statusStore.getState() === 'requesting') statusStore.setState('waiting', true);
  }, NOTICE_DELAY_MS);

  return { statusStore, takeOver };
}

export type TabLock = ReturnType<typeof requestTabLock>;
