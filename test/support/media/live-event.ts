import { HOUR_MS } from '@everyroll/contract/limits';

import { createEventWithGuest } from '../fixtures';

/** Creates an event that is live by the real clock, and a capture time inside its window. */
export async function createLiveEvent(server: { url: string }) {
  const now = Date.now();
  const members = await createEventWithGuest(server, {
    startAt: new Date(now - HOUR_MS).toISOString(),
    endAt: new Date(now + 4 * HOUR_MS).toISOString(),
  });
  return { ...members, capturedAt: new Date(now).toISOString() };
}

export type LiveEvent = Awaited<ReturnType<typeof createLiveEvent>>;
