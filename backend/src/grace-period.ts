import { setTimeout as delay } from 'node:timers/promises';

import type { Settings } from './settings/settings';

/** Resolves when all of `operations` have settled, or after SHUTDOWN_GRACE_SECONDS. */
export async function waitWithinGracePeriod(
  settings: Settings,
  operations: Iterable<Promise<unknown>>,
): Promise<void> {
  const gracePeriod = delay(settings.SHUTDOWN_GRACE_SECONDS * 1000, undefined, { ref: false });
  await Promise.race([Promise.allSettled(operations), gracePeriod]);
}
