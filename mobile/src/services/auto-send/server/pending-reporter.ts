import { HOUR_MS } from '@everyroll/contract/limits';
import {
  MAX_PENDING_UPLOAD_COUNT,
  pendingUploadEndpoints,
} from '@everyroll/contract/pending-uploads';
import { attemptAsync, countBy } from 'es-toolkit';
import { z } from 'zod';

import { openPersistedStore } from '@/services/versioned-storage';

import type { AutoSendContext } from '../context';
import { isQueuedEntry, type QueueEntry } from '../queue/queue-entries';

/** The server drops a report that is not renewed. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** Tells the server how many items are queued for each event, and nothing else about them. */
export async function openPendingReporter(context: AutoSendContext) {
  const { api, device, eventStore, installationId, storage, stopSignal } = context;
  const countSchema = z.record(z.string(), z.number());
  const reportedCountStore = await openPersistedStore(storage, 'reported-counts', countSchema, {});
  const reportTimes = new Map<string, number>();

  function isReportDue(eventId: string, itemCount: number): boolean {
    if (itemCount !== (reportedCountStore.getState()[eventId] ?? 0)) return true;
    const ageMs = device.clock.getTime() - (reportTimes.get(eventId) ?? 0);
    return itemCount > 0 && ageMs > RENEWAL_INTERVAL_MS;
  }

  return async function reportPendingCounts(entries: QueueEntry[]) {
    const counts = countBy(entries.filter(isQueuedEntry), ({ item }) => item.eventId);
    for (const { id, joinedAt } of Object.values(eventStore.getState())) {
      const itemCount = Math.min(counts[id] ?? 0, MAX_PENDING_UPLOAD_COUNT);
      if (joinedAt === null || !isReportDue(id, itemCount)) continue;
      const [error] = await attemptAsync(() =>
        api.callEndpoint(pendingUploadEndpoints.reportPendingUploads, {
          params: { id },
          body: { installationId, itemCount },
          signal: stopSignal,
        }),
      );
      // The report stays due, and is sent after the next change of the queue or the connection.
      if (error) continue;
      reportTimes.set(id, device.clock.getTime());
      await reportedCountStore.updateState((previousCounts) => ({
        ...previousCounts,
        [id]: itemCount,
      }));
    }
  };
}
