import { setTimeout as delay } from 'node:timers/promises';

import { clamp } from 'es-toolkit';

const MIN_INTERVAL_MS = 25;
const MAX_INTERVAL_MS = 200;

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<T>(
  description: string,
  getValue: () => Promise<T | false | null | undefined> | T | false | null | undefined,
  timeoutMs = 60_000,
): Promise<T> {
  const startTime = Date.now();
  while (Date.now() - startTime < timeoutMs) {
    const value = await getValue();
    if (value) return value;
    // Long waits poll less often, which leaves the CPU to the work that they wait for.
    await delay(clamp((Date.now() - startTime) / 10, MIN_INTERVAL_MS, MAX_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
