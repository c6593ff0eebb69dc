import { hash } from 'node:crypto';

import type { Event } from '@everyroll/contract/events';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { attemptAsync, retry } from 'es-toolkit';

import { getItemKey } from '@/services/auto-send/storage/upload-item';

import { createJpeg, createUser, joinEvent } from '../fixtures';
import { startHeadlessPhone, type HeadlessPhone } from '../phone/headless-phone';

/** Makes a photo larger than one chunk of a resumable upload. */
const LARGE_PADDING_BYTES = 9 * 1024 ** 2;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

interface Photo {
  assetId: string;
  content: Buffer;
  contentHash: string;
  deletion: 'none' | 'requested' | 'confirmed';
}

/** As a guest presses the button again after an error. */
function retryRequest<T>(sendRequest: () => Promise<T>): Promise<T> {
  return retry(sendRequest, { retries: 20, delay: 500 });
}

function createSmallJpeg(): Promise<Buffer> {
  return createJpeg({ width: 64, height: 48 });
}

function createGuestActions(phone: HeadlessPhone, event: Event) {
  /** The photos that must reach the album. */
  const photos: Photo[] = [];
  /** The assets that must never leave the phone. */
  const ineligibleAssetIds: string[] = [];
  let pendingDeletionCount = 0;

  const findEntry = (assetId: string) =>
    phone.listEntries().find(({ item }) => item.assetId === assetId);

  async function addEligiblePhoto(content: Buffer) {
    const assetId = await phone.takePhoto({ content });
    photos.push({ assetId, content, contentHash: hash('sha256', content), deletion: 'none' });
  }

  /** A deletion waits until the guest has a sent photo, and is repeated until it is confirmed. */
  async function sendDeletions() {
    for (const photo of photos) {
      const mediaId = findEntry(photo.assetId)?.item.mediaId;
      if (mediaId && photo.deletion === 'none' && pendingDeletionCount > 0) {
        pendingDeletionCount -= 1;
        photo.deletion = 'requested';
      }
      if (!mediaId || photo.deletion !== 'requested') continue;
      const [error] = await attemptAsync(() => phone.autoSend.deleteSentItem(mediaId));
      if (error) return;
      photo.deletion = 'confirmed';
      // The library offers the same bytes under a new id, as it does after a restore.
      await phone.takePhoto({ content: photo.content });
    }
  }

  const actions = {
    takePhoto: async () => addEligiblePhoto(await createSmallJpeg()),
    takeLargePhoto: async () =>
      addEligiblePhoto(Buffer.concat([await createSmallJpeg(), Buffer.alloc(LARGE_PADDING_BYTES)])),
    async takePhotoOutsideWindow() {
      for (const capturedAt of [Date.parse(event.startAt) - 1, event.endAt]) {
        ineligibleAssetIds.push(await phone.takePhoto({ capturedAt }));
      }
    },
    async takeScreenshot() {
      ineligibleAssetIds.push(await phone.takePhoto({ origin: 'screenshot' }));
    },
    async takePrivatePhotoWhilePaused() {
      await phone.autoSend.pauseSending(event.id);
      const assetId = await phone.takePhoto();
      ineligibleAssetIds.push(assetId);
      await phone.drainQueue();
      await phone.autoSend.keepItemsPrivate([getItemKey({ eventId: event.id, assetId })]);
      await phone.autoSend.resumeSending(event.id);
    },
    async deleteSentPhoto() {
      pendingDeletionCount += 1;
      await sendDeletions();
    },
    restartApp: phone.restartApp,
  };
  return { actions, photos, ineligibleAssetIds, findEntry, sendDeletions };
}

export type ActionName = keyof ReturnType<typeof createGuestActions>['actions'];

/** Signs up, joins `event` and switches auto-send on, on a phone that runs the app's real runtime. */
export async function startSimulatedGuest(server: { url: string }, event: Event) {
  const user = await retryRequest(() => createUser(server));
  await retryRequest(() => joinEvent(user, event));
  const phone = await startHeadlessPhone({ serverUrl: server.url, session: user.session });
  await retryRequest(() => phone.giveConsent(event));
  const { actions, sendDeletions, ...records } = createGuestActions(phone, event);

  return {
    ...records,
    user,
    phone,
    /** Skips the backoff of earlier failures, acts, and waits until no transfer is running. */
    async performActions(actionNames: ActionName[]) {
      phone.advanceTime(MAX_BACKOFF_MS);
      for (const name of actionNames) await actions[name]();
      await phone.drainQueue();
      await sendDeletions();
      await phone.autoSend.scanLibrary();
    },
    hasUnfinishedWork: () =>
      phone.listEntries().some(({ group }) => group !== 'sent' && group !== 'kept') ||
      records.photos.some(({ deletion }) => deletion === 'requested'),
  };
}

export type SimulatedGuest = Awaited<ReturnType<typeof startSimulatedGuest>>;
