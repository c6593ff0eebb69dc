import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<T>(
  description: string,
  getValue: () => Promise<T | false | null | undefined> | T | false | null | undefined,
  timeoutMs = 60_000,
): Promise<T> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(25);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
