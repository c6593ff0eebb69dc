import { MINUTE_MS } from '@everyroll/contract/limits';
import { TUS_VERSION } from '@everyroll/contract/uploads';
import { expect, test } from 'vitest';

import {
  createLargeJpeg,
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  listStoredMedia,
  rejectOnAbort,
} from '../../support/auto-send/fixtures';
import type { TransferInterceptor } from '../../support/phone/headless-phone';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const MEBIBYTE = 1024 ** 2;
const CHUNK_BYTES = 8 * MEBIBYTE;
const LARGE_FILE_BYTES = 13 * MEBIBYTE;
const TUS_HEADERS = { 'tus-resumable': TUS_VERSION };

const server = await startSuiteServer();

async function startUpload(byteCount: number, interceptor: TransferInterceptor | null) {
  const { phone, guest, event } = await createSendingGuest(server);
  const content = await createLargeJpeg(byteCount);
  phone.interceptTransfers(interceptor);
  const assetId = await phone.takePhoto({ content, id: 'vidéo/1' });

  async function isStoredWhole(): Promise<boolean> {
    const items = await listStoredMedia(guest, event);
    if (items.length !== 1) return false;
    const response = await guest.fetchPath(String(items[0]?.storagePath));
    return content.equals(Buffer.from(await response.arrayBuffer()));
  }

  return { phone, guest, assetId, isStoredWhole };
}

/** Resolves while the second chunk, which starts at about 60% of the file, is under way. */
async function startInterruptedUpload() {
  const upload = await startUpload(LARGE_FILE_BYTES, (request, sendRequest) =>
    request.offset === 0 ? sendRequest() : rejectOnAbort(request),
  );
  const { url } = await waitUntil('the second chunk starts', () => upload.phone.transfers[1]);
  upload.phone.interceptTransfers(null);
  upload.phone.transfers.length = 0;
  return { ...upload, url };
}

test('a transfer that a kill cuts at 60% continues with the missing bytes only', async () => {
  const { phone, isStoredWhole } = await startInterruptedUpload();
  await phone.restartApp();
  await phone.drainQueue();
  expect(phone.transfers).toMatchObject([
    { offset: CHUNK_BYTES, length: LARGE_FILE_BYTES - CHUNK_BYTES },
  ]);
  expect(await isStoredWhole()).toBe(true);
});

test('an upload that the server has dropped starts again', async () => {
  const { phone, guest, url, isStoredWhole } = await startInterruptedUpload();
  await guest.fetchPath(url, { method: 'DELETE', headers: TUS_HEADERS });
  await phone.restartApp();
  await phone.drainQueue();
  expect(await isStoredWhole()).toBe(true);
});

test('keeping an item private discards its partial upload', async () => {
  const { phone, guest, url, assetId } = await startInterruptedUpload();
  await phone.autoSend.scanLibrary();
  await phone.autoSend.keepItemsPrivate([getEntry(phone, assetId).key]);
  await phone.drainQueue();
  expect((await guest.fetchPath(url, { method: 'HEAD', headers: TUS_HEADERS })).status).toBe(404);
});

test('a lost acknowledgement costs no further bytes', async () => {
  const { phone } = await startUpload(CHUNK_BYTES + 1, async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.offset === CHUNK_BYTES) throw new Error('The response was lost');
    return response;
  });
  await phone.drainQueue();
  phone.advanceTime(MINUTE_MS);
  expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  expect(phone.transfers).toHaveLength(2);
});

test('an offset mismatch is resolved, not taken for a duplicate', async () => {
  const { phone, isStoredWhole } = await startUpload(
    CHUNK_BYTES + 1,
    async (request, sendRequest) => {
      if (request.offset === 0) await sendRequest();
      return sendRequest();
    },
  );
  await phone.drainQueue();
  expect(await isStoredWhole()).toBe(true);
});

test.each([2 * MEBIBYTE, 9 * MEBIBYTE])(
  'a file of %i bytes arrives whole through a proxy that answers 413 above 1 MB',
  async (byteCount) => {
    const { phone, isStoredWhole } = await startUpload(byteCount, async (request, sendRequest) =>
      (request.length ?? request.file.bytes) > 1_000_000
        ? { status: 413, headers: {}, body: '<html>Request Entity Too Large</html>' }
        : sendRequest(),
    );
    await phone.drainQueue();
    expect(await isStoredWhole()).toBe(true);
  },
);

test('a file arrives whole through a proxy that resets the connection above 1 MB', async () => {
  const { phone, isStoredWhole } = await startUpload(1_500_000, async (request, sendRequest) => {
    if ((request.length ?? request.file.bytes) > 1_000_000) throw new Error('ECONNRESET');
    return sendRequest();
  });
  await phone.drainQueue();
  phone.advanceTime(MINUTE_MS);
  await phone.drainQueue();
  expect(await isStoredWhole()).toBe(true);
});

test("the API's own 413 fails the item with its reason", async () => {
  const body = JSON.stringify({ code: 'too_large', message: 'This file is too large.' });
  const { phone, assetId } = await startUpload(MEBIBYTE, async () => ({
    status: 413,
    headers: {},
    body,
  }));
  expect(await drainAndListStatuses(phone)).toEqual(['failed']);
  expect(getEntry(phone, assetId).item.failure?.message).toBe('This file is too large.');
});
