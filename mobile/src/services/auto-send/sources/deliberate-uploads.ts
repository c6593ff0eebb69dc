import type { Event } from '@everyroll/contract/events';
import { containsInstant } from '@everyroll/contract/rules/time-range';
import { pick } from 'es-toolkit';

import { PermissionDeniedError, type MediaFile } from '@/device/files';
import { runDetached } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { createUploadItem, getItemKey, type UploadItem } from '../storage/upload-item';
import type { DatedFile } from './batch-plan';
import type { LibrarySaves } from './library-saves';

function createMissingItem(eventId: string, pickedFile: DatedFile): UploadItem {
  return createUploadItem({
    ...pick(pickedFile, ['kind', 'width', 'height', 'capturedAt']),
    eventId,
    assetId: pickedFile.id,
    source: 'manual',
    state: 'failed',
    failure: { kind: 'missing', message: null },
  });
}

/** Picked files and camera shots, which are sent whatever the auto-send settings are. */
export function createDeliberateUploads(context: AutoSendContext, librarySaves: LibrarySaves) {
  const { device, ledger } = context;

  async function retainMediaFile({ uri, bytes, kind, width, height }: MediaFile) {
    return { kind, width, height, file: await device.files.retainFile({ uri, bytes }) };
  }

  function isAlreadySent(eventId: string, assetId: string): boolean {
    return ledger.getItem(getItemKey({ eventId, assetId }))?.state === 'done';
  }

  async function addPickedFile(eventId: string, pickedFile: DatedFile) {
    const { id: assetId, capturedAt } = pickedFile;
    if (isAlreadySent(eventId, assetId)) return;

    const fields = await retainMediaFile(pickedFile);
    const previousItem = ledger.getItem(getItemKey({ eventId, assetId }));
    if (previousItem?.state === 'done') return device.files.deleteFile(fields.file);
    await ledger.putItem(
      createUploadItem({
        ...fields,
        eventId,
        assetId,
        capturedAt,
        source: 'manual',
        resumableUpload:
          previousItem?.capturedAt === capturedAt && previousItem.source === 'manual'
            ? previousItem.resumableUpload
            : null,
      }),
    );
    if (previousItem?.file && previousItem.file.uri !== fields.file.uri) {
      await device.files.deleteFile(previousItem.file);
    }
  }

  /** Queues the files that lie in the window. Resolves to those that could not be stored. */
  async function addPickedFiles(
    event: Event,
    files: DatedFile[],
    onProgress?: (fraction: number) => void,
  ): Promise<DatedFile[]> {
    await context.rememberEvent(event);
    const eligibleFiles = files.filter((file) => containsInstant(event, file.capturedAt));
    // If the process ends before a file is copied, the receipt then asks for that file again.
    const fallbackItems = eligibleFiles.map((file) => createMissingItem(event.id, file));
    runDetached('Recording a batch', Promise.all(fallbackItems.map(ledger.storeFallbackItem)));

    const failedFiles: DatedFile[] = [];
    for (const [index, file] of eligibleFiles.entries()) {
      if (context.stopSignal.aborted) break;
      await addPickedFile(event.id, file).catch(() => failedFiles.push(file));
      onProgress?.((index + 1) / eligibleFiles.length);
    }
    return failedFiles;
  }

  /** Copies a camera shot to the library. Resolves to false if that is not permitted. */
  async function saveShotToLibrary(key: string): Promise<boolean> {
    const { library } = device;
    const file = ledger.getItem(key)?.file;
    if (!library || !file) return false;
    try {
      await librarySaves.runLibrarySave(() => library.saveFile(file));
    } catch (error) {
      if (error instanceof PermissionDeniedError) return false;
      throw error;
    }
    await ledger.updateItem(key, { isOnlyCopy: false });
    return true;
  }

  async function addCameraShot(event: Event, shot: MediaFile, capturedAt: number) {
    await context.rememberEvent(event);
    const item = createUploadItem({
      ...(await retainMediaFile(shot)),
      eventId: event.id,
      assetId: `camera-${device.crypto.createUuid()}`,
      capturedAt,
      source: 'camera',
      isOnlyCopy: true,
      // The screen said that this shot stays on the phone, so a wider window must not send it.
      state: containsInstant(event, capturedAt) ? 'queued' : 'private',
    });
    await ledger.putItem(item);
    if (item.file?.uri !== shot.uri) await device.files.deleteFile(shot);
    // The ledger holds the shot by now, so a failed save loses nothing and can be repeated.
    return { isInLibrary: await saveShotToLibrary(getItemKey(item)).catch(() => false) };
  }

  return { isAlreadySent, addPickedFiles, addCameraShot, saveShotToLibrary };
}
