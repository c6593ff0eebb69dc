import type { MediaSaver } from '@/device/files';

import type { AutoSendContext } from '../context';

const ASSET_KEY_PREFIX = 'saved-asset:';
const SAVE_MARKER_KEY = 'library-save-in-progress';

/** Tracks the assets that the app itself adds to the library, which the scanner must skip. */
export async function openLibrarySaves({ device, storage }: AutoSendContext) {
  const assetKeys = await storage.listKeys(ASSET_KEY_PREFIX);
  const assetIds = new Set(assetKeys.map((key) => key.slice(ASSET_KEY_PREFIX.length)));
  const activeSaves = new Set<Promise<unknown>>();
  const clearMarker = () => storage.removeValue(SAVE_MARKER_KEY);

  async function saveAndRecord(save: () => Promise<string | null>): Promise<string | null> {
    await storage.writeValue(SAVE_MARKER_KEY, true);
    const assetId = await save();
    if (assetId !== null) {
      assetIds.add(assetId);
      await storage.writeValue(ASSET_KEY_PREFIX + assetId, true);
    }
    return assetId;
  }

  /** Runs `save`, which resolves to the new asset's id, so that the asset is never auto-sent. */
  async function runLibrarySave(save: () => Promise<string | null>): Promise<string | null> {
    const activeSave = saveAndRecord(save);
    activeSaves.add(activeSave);
    try {
      return await activeSave;
    } finally {
      activeSaves.delete(activeSave);
      if (activeSaves.size === 0) await clearMarker();
    }
  }

  /** Saves an original or a film from the server. Screens must not call `device.saver` directly. */
  const saveDownload: MediaSaver['saveRemoteMedia'] = (request) =>
    runLibrarySave(() => device.saver.saveRemoteMedia(request));

  /** The library lists a new asset before its save resolves with the id. */
  async function waitForActiveSaves() {
    await Promise.allSettled([...activeSaves]);
  }

  return {
    /** True if the last process ended during a save, whose asset may be unrecorded. */
    wasInterrupted: (await storage.listKeys(SAVE_MARKER_KEY)).length > 0,
    clearMarker,
    runLibrarySave,
    saveDownload,
    waitForActiveSaves,
    isSavedAsset: (assetId: string) => assetIds.has(assetId),
  };
}

export type LibrarySaves = Awaited<ReturnType<typeof openLibrarySaves>>;
