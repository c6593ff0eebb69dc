/** Logs the failure of an operation that has no caller to report it to. */
export function runDetached(description: string, operation: Promise<unknown>) {
  operation.catch((error: unknown) => console.warn(`${description} failed`, error));
}

/** Runs one `operation` at a time. All requests made during a run share one further run. */
export function createCoalescedTask(
  description: string,
  stopSignal: AbortSignal,
  operation: () => Promise<void>,
) {
  let activeRuns: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested() {
    while (isRequested && !stopSignal.aborted) {
      isRequested = false;
      await operation().catch((error: unknown) => console.warn(`${description} failed`, error));
    }
    activeRuns = null;
  }

  return {
    /** Resolves after a run that started later than this call. Never rejects. */
    requestRun: (): Promise<void> => {
      isRequested = true;
      activeRuns ??= Promise.resolve().then(runWhileRequested);
      return activeRuns;
    },
    waitUntilIdle: (): Promise<void> => activeRuns ?? Promise.resolve(),
  };
}

/** Settles like `operation`, or rejects as soon as `signal` aborts. */
export function raceWithSignal<T>(operation: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The operation was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Settles like `operation`, or resolves as soon as `signal` aborts. */
export async function waitUntilDoneOrAborted(operation: Promise<void>, signal: AbortSignal) {
  try {
    await raceWithSignal(operation, signal);
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/** Calls `callback` once, a delay after the first of any number of `scheduleCall` calls. */
export function createDeferredCall(stopSignal: AbortSignal, callback: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopSignal.addEventListener('abort', () => clearTimeout(timer));
  return function scheduleCall(delayMs: number) {
    if (stopSignal.aborted) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      callback();
    }, delayMs);
  };
}
