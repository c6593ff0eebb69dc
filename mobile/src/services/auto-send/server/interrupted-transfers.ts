import { galleryEndpoints } from '@everyroll/contract/gallery';
import { HOUR_MS, MAX_PAGE_SIZE } from '@everyroll/contract/limits';
import { attemptAsync, groupBy } from 'es-toolkit';

import { createCoalescedTask, createDeferredCall } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { getItemStatus } from '../queue/item-status';
import { getDeviceAssetId, getItemKey, type UploadItem } from '../storage/upload-item';
import type { FileUploader } from '../transfer/file-uploader';

/** Gives the server time to finish storing a request that the phone has just abandoned. */
const RECONCILIATION_DELAY_MS = 3000;

/**
 * A transfer that is stopped after its last byte can still be stored. This finds such items, so
 * that the receipt lists them as sent, with the media id that a 409 for a repeated transfer lacks.
 * It also discards private items' partial uploads.
 */
export function startTransferReconciler(context: AutoSendContext, uploader: FileUploader) {
  const { api, device, installationId, ledger, stopSignal: signal } = context;

  async function fetchMediaIds(eventId: string): Promise<Map<string, string>> {
    const mediaIds = new Map<string, string>();
    let cursor: string | undefined;
    do {
      const query = { eventId, cursor, limit: MAX_PAGE_SIZE };
      const page = await api.callEndpoint(galleryEndpoints.listOwnMedia, { query, signal });
      for (const { deviceAssetId, id } of page.items) mediaIds.set(deviceAssetId, id);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return mediaIds;
  }

  async function reconcileItem(key: string, mediaId: string | undefined) {
    const item = ledger.getItem(key);
    if (!item || !isInterrupted(item)) return;
    const requestAgeMs = device.clock.getTime() - (item.requestStartedAt ?? 0);
    if (mediaId) {
      await ledger.updateItem(key, {
        state: 'done',
        outcome: 'processing',
        mediaId,
        failure: null,
      });
    } else if (item.state === 'private' && item.resumableUpload) {
      await uploader.cancelUpload({ id: item.eventId, uploadId: item.resumableUpload.id }, signal);
      await ledger.updateItem(key, { resumableUpload: null });
    } else if (item.state === 'done' || requestAgeMs > HOUR_MS) {
      await ledger.updateItem(key, { requestStartedAt: null });
    }
  }

  function isInterrupted(item: UploadItem): boolean {
    if (item.requestStartedAt === null) return false;
    if (item.state === 'done') return item.outcome === 'duplicate';
    return getItemStatus(item, context.getConditions()) !== 'ready';
  }

  const task = createCoalescedTask('Reconciling transfers', signal, async () => {
    const itemsByEventId = groupBy(
      ledger.listItems().filter(isInterrupted),
      (item) => item.eventId,
    );
    for (const [eventId, items] of Object.entries(itemsByEventId)) {
      // After a failed request the items stay interrupted, and the next refresh checks them.
      const [, mediaIds] = await attemptAsync(() => fetchMediaIds(eventId));
      if (!mediaIds) continue;
      for (const item of items) {
        await reconcileItem(getItemKey(item), mediaIds.get(getDeviceAssetId(installationId, item)));
      }
    }
  });
  const scheduleRun = createDeferredCall(signal, () => void task.requestRun());

  const subscriptions = [
    context.subscribeToConditions(() => scheduleRun(RECONCILIATION_DELAY_MS)),
    ledger.subscribe((key) => {
      const item = ledger.getItem(key);
      if (item?.state === 'private' || item?.outcome === 'duplicate') {
        scheduleRun(RECONCILIATION_DELAY_MS);
      }
    }),
  ];
  return {
    reconcileTransfers: task.requestRun,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
