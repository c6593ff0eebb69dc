import { DAY_MS } from '@everyroll/contract/limits';
import { getUploadDeadline } from '@everyroll/contract/rules/event-window';
import { omit } from 'es-toolkit';

import { runDetached } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { getItemKey, type UploadItem } from './upload-item';

const RECEIPT_RETENTION_MS = 60 * DAY_MS;

/** Drops the records of events whose uploads closed long ago, unless one holds a shot's only copy. */
export async function removeExpiredEvents(context: AutoSendContext): Promise<void> {
  const { device, ledger, consentStore, eventStore } = context;
  const expiredIds = new Set(
    Object.values(eventStore.getState())
      .filter((event) => getUploadDeadline(event) + RECEIPT_RETENTION_MS < device.clock.getTime())
      .map(({ id }) => id),
  );
  for (const item of ledger.listItems()) {
    // Even a sent one: no outcome tells that its event was deleted, or that its owner left.
    if (item.isOnlyCopy) expiredIds.delete(item.eventId);
  }
  if (expiredIds.size === 0) return;

  // Consent goes first, so that it never outlives the record of what was kept private.
  await consentStore.updateState((state) => ({
    ...state,
    events: omit(state.events, [...expiredIds]),
  }));
  for (const item of ledger.listItems().filter(({ eventId }) => expiredIds.has(eventId))) {
    if (item.file) await device.files.deleteFile(item.file);
    await ledger.removeItem(getItemKey(item));
  }
  await eventStore.updateState((events) => omit(events, [...expiredIds]));
}

export async function deleteRetainedFiles({ device, ledger }: AutoSendContext): Promise<void> {
  for (const { file } of ledger.listItems()) {
    if (file) await device.files.deleteFile(file);
  }
}

/** Deletes the app's copy of a file once the server has processed it. */
export function startFileCleanup({ device, ledger }: AutoSendContext) {
  async function releaseFile(item: UploadItem | undefined) {
    if (!item?.file || item.state !== 'done' || item.outcome === 'processing') return;
    if (item.isOnlyCopy) return;
    await device.files.deleteFile(item.file);
    await ledger.updateItem(getItemKey(item), { file: null });
  }

  runDetached('Deleting sent files', Promise.all(ledger.listItems().map(releaseFile)));
  return ledger.subscribe((key) =>
    runDetached('Deleting a sent file', releaseFile(ledger.getItem(key))),
  );
}
