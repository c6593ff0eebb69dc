import {
  DELETED_MEDIA_CODE,
  DUPLICATE_MEDIA_CODE,
  type UploadFields,
} from '@everyroll/contract/uploads';
import { noop } from 'es-toolkit';

import type { LocalFile } from '@/device/files';
import type { AssetFile } from '@/device/library';
import { ApiError } from '@/services/api/api-error';
import { raceWithSignal, runDetached } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { requiresWifi } from '../queue/item-status';
import { FileUnavailableError } from '../queue/upload-failures';
import { getDeviceAssetId, getItemKey, type UploadItem } from '../storage/upload-item';
import type { FileUploader } from './file-uploader';
import { startStallTimer } from './stall-timer';
import { createProgressTracker } from './transfer-progress';

/** The server hashes and stores the whole file before it answers the last request. */
const FINALIZATION_MS_PER_BYTE = 30_000 / 1024 ** 3;

interface SendOptions {
  signal: AbortSignal;
  /** Runs before each request, and aborts `signal` if the item may no longer be sent. */
  recheckEligibility: () => Promise<void>;
}

type SendResult = Partial<Pick<UploadItem, 'mediaId' | 'outcome' | 'requestStartedAt'>>;

/** The server's own 409 means that the item needs no further transfer; other errors are rethrown. */
function convertConflict(error: unknown, { requestStartedAt }: UploadItem): SendResult {
  const code = error instanceof ApiError && error.status === 409 && error.code;
  // The refused request stored nothing, so only an earlier one is left to reconcile.
  if (code === DUPLICATE_MEDIA_CODE) return { outcome: 'duplicate', requestStartedAt };
  if (code === DELETED_MEDIA_CODE) return { outcome: 'deleted' };
  throw error;
}

export function createItemSender(context: AutoSendContext, uploader: FileUploader) {
  const { device, installationId, ledger } = context;
  const { transferStore, trackTransfer } = createProgressTracker(device.clock);

  function getUploadFields(item: UploadItem): Record<keyof UploadFields, string> {
    return {
      deviceAssetId: getDeviceAssetId(installationId, item),
      capturedAt: new Date(item.capturedAt).toISOString(),
      kind: item.kind,
      width: String(item.width),
      height: String(item.height),
      source: item.source,
    };
  }

  async function openFile({ file, assetId }: UploadItem): Promise<AssetFile | null> {
    if (file) return (await device.files.hasFile(file)) ? file : null;
    return (await device.library?.openAsset(assetId)) ?? null;
  }

  /** Some origins show only in the bytes. The new origin aborts the transfer without a failure. */
  async function holdImportedAsset(item: UploadItem, file: AssetFile) {
    if (!file.isImported || item.source !== 'auto') return;
    await ledger.updateItem(getItemKey(item), { origin: 'other-app' });
    throw new Error(`Asset ${item.assetId} is not from this device's camera`);
  }

  function createUploadRequest(item: UploadItem, file: LocalFile) {
    const key = getItemKey(item);
    return {
      eventId: item.eventId,
      fields: getUploadFields(item),
      file,
      // An asset that was edited since its upload began has other bytes.
      uploadId: item.resumableUpload?.bytes === file.bytes ? item.resumableUpload.id : null,
      isWifiOnly: () => requiresWifi(ledger.getItem(key) ?? item, context.getConditions()),
      onUploadCreated: (id: string) =>
        ledger.updateItem(key, { resumableUpload: { id, bytes: file.bytes } }),
      // Only attempts without progress count, so that a long video survives an unstable network.
      onChunkStored: () =>
        runDetached('Resetting attempts', ledger.updateItem(key, { attempts: 0 })),
    };
  }

  function prepareRequest(key: string, options: SendOptions): Promise<void> {
    const requestStartedAt = device.clock.getTime();
    runDetached('Recording a request', ledger.updateItem(key, { requestStartedAt }));
    return options.recheckEligibility();
  }

  /** Makes one attempt. Rejects if it is refused, fails, stalls or is aborted. */
  async function sendItem(item: UploadItem, options: SendOptions): Promise<SendResult> {
    const key = getItemKey(item);
    const stallTimer = startStallTimer(device.clock, options.signal);
    const { signal } = stallTimer;
    const progress = trackTransfer(key);
    const opening = openFile(item);
    let fileBytes = 0;
    try {
      const file = await raceWithSignal(opening, signal).catch((cause: unknown) => {
        throw new FileUnavailableError('unreadable', { cause });
      });
      if (!file) throw new FileUnavailableError('missing');
      await holdImportedAsset(item, file);
      fileBytes = file.bytes;
      const mediaId = await uploader.uploadFile({
        ...createUploadRequest(item, file),
        signal,
        authorizeRequest: () => raceWithSignal(prepareRequest(key, options), signal),
        onProgress(sentBytes) {
          stallTimer.restart(sentBytes * FINALIZATION_MS_PER_BYTE);
          progress.reportFraction(Math.min(sentBytes / Math.max(file.bytes, 1), 1));
        },
      });
      return { mediaId, outcome: 'processing' };
    } catch (error) {
      const isConnectionFailure = !(error instanceof ApiError) && !options.signal.aborted;
      if (isConnectionFailure) uploader.recordConnectionFailure(fileBytes);
      return convertConflict(error, item);
    } finally {
      stallTimer.stop();
      progress.finish();
      if (!item.file) {
        // The library may still deliver its export after the timeout.
        const deletion = opening.then((file) => file && device.files.deleteFile(file), noop);
        runDetached('Deleting an exported asset', deletion);
      }
    }
  }

  return { transferStore, sendItem };
}

export type ItemSender = ReturnType<typeof createItemSender>;
