import { getUploadDeadline } from '@everyroll/contract/rules/event-window';
import { containsInstant, type TimeRange } from '@everyroll/contract/rules/time-range';

import type { LibraryAsset, LibraryPermission, PhotoLibrary } from '@/device/library';
import { createCoalescedTask } from '@/services/tasks';

import { getAutoSendRange, type LibraryAccess } from '../consent/consent-state';
import { applyLibraryAccess } from '../consent/consent-transitions';
import type { AutoSendContext } from '../context';
import {
  createUploadItem,
  getItemKey,
  NEW_RETRY_CYCLE,
  type UploadItem,
} from '../storage/upload-item';
import type { LibrarySaves } from './library-saves';

const PAGE_SIZE = 500;

function toLibraryAccess({ status, isLimited }: LibraryPermission): LibraryAccess {
  if (status !== 'granted') return 'none';
  return isLimited ? 'limited' : 'full';
}

/** True if the item records no decision by the member or the server, so it follows its asset. */
function isUndecided({ source, state, failure }: UploadItem): boolean {
  if (source !== 'auto') return false;
  return state === 'queued' || (state === 'failed' && failure?.kind === 'missing');
}

/** Each scan compares the whole consented range of every event with the ledger. */
export function createScanner(context: AutoSendContext, librarySaves: LibrarySaves) {
  const { device, ledger, consentStore, eventStore } = context;
  const lastScanTimes = new Map<string, number>();

  async function refreshAccess(library: PhotoLibrary): Promise<LibraryAccess> {
    const access = toLibraryAccess(await library.getPermission());
    if (access !== consentStore.getState().libraryAccess) {
      await consentStore.updateState((state) =>
        applyLibraryAccess(state, access, device.clock.getTime()),
      );
    }
    return access;
  }

  async function recordAsset(eventId: string, range: TimeRange, asset: LibraryAsset) {
    const { id: assetId, creationTime: capturedAt, origin, kind, width, height } = asset;
    if (!capturedAt || !containsInstant(range, capturedAt)) return;
    if (origin === 'everyroll' || librarySaves.isSavedAsset(assetId)) return;

    const item = ledger.getItem(getItemKey({ eventId, assetId }));
    if (!item) {
      const fields = { eventId, assetId, capturedAt, origin, kind, width, height };
      return ledger.putItem(
        createUploadItem({ ...fields, source: 'auto', displayUri: asset.displayUri }),
      );
    }
    // Another app's album can appear after its asset. It still counts once it is no longer listed.
    const changes = { capturedAt, origin: item.origin === 'camera' ? origin : item.origin };
    const hasChanged = item.capturedAt !== capturedAt || item.origin !== changes.origin;
    if (isUndecided(item) && (hasChanged || item.state === 'failed')) {
      await ledger.putItem({ ...item, ...NEW_RETRY_CYCLE, ...changes, resumableUpload: null });
    }
  }

  async function scanRange(library: PhotoLibrary, eventId: string, range: TimeRange<number>) {
    const listedIds = new Set<string>();
    let cursor: string | undefined;
    do {
      const page = await library.listAssets({ range, pageSize: PAGE_SIZE, cursor });
      await librarySaves.waitForActiveSaves();
      // Access that widened during the query must put its items under review first.
      await refreshAccess(library);
      if (context.stopSignal.aborted) return;
      for (const asset of page.assets) listedIds.add(asset.id);
      await Promise.all(page.assets.map((asset) => recordAsset(eventId, range, asset)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);

    const removedItems = ledger
      .listItems()
      .filter((item) => item.eventId === eventId && !listedIds.has(item.assetId))
      .filter((item) => isUndecided(item) && containsInstant(range, item.capturedAt));
    await Promise.all(removedItems.map((item) => ledger.removeItem(getItemKey(item))));
    lastScanTimes.set(eventId, device.clock.getTime());
  }

  const scanTask = createCoalescedTask('Scanning the library', context.stopSignal, async () => {
    const { library } = device;
    if (!library || (await refreshAccess(library)) === 'none') return;
    for (const event of Object.values(eventStore.getState())) {
      const range = getAutoSendRange(consentStore.getState(), event);
      if (range && device.clock.getTime() < getUploadDeadline(event)) {
        await scanRange(library, event.id, range);
      }
    }
  });

  return {
    scanLibrary: scanTask.requestRun,
    waitUntilIdle: scanTask.waitUntilIdle,
    getLastScanTime: (eventId: string) => lastScanTimes.get(eventId),
  };
}

export type Scanner = ReturnType<typeof createScanner>;
