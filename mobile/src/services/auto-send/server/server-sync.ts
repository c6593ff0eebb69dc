import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { isEqual, keyBy, mapValues } from 'es-toolkit';

import type { Unsubscribe } from '@/device/system';
import { createCoalescedTask } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { toKnownEvent, type KnownEvents } from '../storage/known-events';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** The live socket is closed in the background, so window edits are polled for there. */
const MAX_BACKGROUND_AGE_MS = 15_000;

function mergeEventList(knownEvents: KnownEvents, events: Event[]): KnownEvents {
  return {
    ...mapValues(knownEvents, (event) => ({ ...event, joinedAt: null })),
    ...keyBy(events.map(toKnownEvent), ({ id }) => id),
  };
}

/** Reads the current windows and memberships, and writes this installation's settings back. */
export function createServerSync(
  context: AutoSendContext,
  writeMembership: (event: Event) => Promise<void>,
) {
  const { api, device, eventStore, stopSignal } = context;
  let syncedAt = 0;
  let failureCount = 0;
  let cancelRetry: Unsubscribe | undefined;
  stopSignal.addEventListener('abort', () => cancelRetry?.());

  async function synchronizeEvents() {
    const eventsBeforeRequest = eventStore.getState();
    const { items } = await api.callEndpoint(eventEndpoints.listEvents, { signal: stopSignal });
    // The member joined or left during the request, so the response may predate that.
    if (eventStore.getState() !== eventsBeforeRequest) return void syncTask.requestRun();

    const events = mergeEventList(eventsBeforeRequest, items);
    if (!isEqual(events, eventsBeforeRequest)) await eventStore.updateState(() => events);
    for (const event of items) await writeMembership(event);
  }

  const syncTask = createCoalescedTask('Server sync', stopSignal, async () => {
    cancelRetry?.();
    try {
      await synchronizeEvents();
      syncedAt = device.clock.getTime();
      failureCount = 0;
    } catch {
      if (stopSignal.aborted) return;
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      cancelRetry = device.clock.scheduleCallback(delayMs, () => void syncTask.requestRun());
    }
    context.updateConnection({ isServerReachable: failureCount === 0 });
  });

  /** Resolves once the known events are current, or the server is marked as unreachable. */
  function waitUntilCurrent(): Promise<void> {
    const isStale =
      !device.lifecycle.isForeground() && device.clock.getTime() - syncedAt > MAX_BACKGROUND_AGE_MS;
    return isStale ? syncTask.requestRun() : syncTask.waitUntilIdle();
  }

  return { requestSync: syncTask.requestRun, waitUntilCurrent };
}

export type ServerSync = ReturnType<typeof createServerSync>;
