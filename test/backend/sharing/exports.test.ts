import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { PassThrough } from 'node:stream';

import { UndecodableMediaError } from '@everyroll/backend/integrations/undecodable-media-error';
import { accountEndpoints } from '@everyroll/contract/accounts';
import type { Event } from '@everyroll/contract/events';
import { MAX_SELECTED_ITEM_COUNT, type ExportScope } from '@everyroll/contract/exports';
import { folderEndpoints } from '@everyroll/contract/folders';
import { DAY_MS } from '@everyroll/contract/limits';
import type { Media } from '@everyroll/contract/media';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createFolder } from '../../support/access/resources';
import {
  createSubEvent,
  deleteEvent,
  getTestRange,
  removeMember,
} from '../../support/events/requests';
import { insertNameOnlyUser } from '../../support/events/server-state';
import {
  createEvent,
  createUser,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
  type TestUser,
} from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
import { tagItems } from '../../support/recaps/recap-fixtures';
import { extractArchive } from '../../support/sharing/archives';
import { createGeotaggedJpeg, hasLocation } from '../../support/sharing/geotagged-photo';
import { createExport, fetchStatuses } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const server = await startSuiteServer();
const host = await createUser(server, 'Hana Host');
const [guestContent, hostContent] = [await createGeotaggedJpeg(), await createGeotaggedJpeg()];
let guest: TestUser, event: Event, guestItem: Media, hostItem: Media;

beforeEach(async () => {
  guest = (await insertNameOnlyUser(server)) as TestUser;
  event = await createEvent(host);
  await joinEvent(guest, event);
  [guestItem, hostItem] = await Promise.all([
    uploadProcessedMedia(guest, event, { content: guestContent, capturedAt: getTestTime('14:10') }),
    uploadProcessedMedia(host, event, { content: hostContent, capturedAt: getTestTime('14:50') }),
  ]);
});
afterEach(() => vi.restoreAllMocks());

/** Uses only the signed link, as a browser's download manager does. */
async function createDownloadUrl(scope: ExportScope) {
  return server.url + (await createExport(guest, event, scope)).url;
}

async function startDownload(scope: ExportScope) {
  return fetch(await createDownloadUrl(scope));
}

async function readFiles(response: Response) {
  return extractArchive(new Uint8Array(await response.arrayBuffer()));
}

async function downloadPaths(scope: ExportScope) {
  return [...(await readFiles(await startDownload(scope))).keys()];
}

function matchItem(item: Media) {
  return expect.stringContaining(item.id.slice(0, 8));
}

test('the album is arranged in directories by sub-event', async () => {
  await createSubEvent(host, event, '../Vows: "I do"', getTestRange('14:00', '14:30'));

  expect(await downloadPaths({})).toEqual([
    `Everyroll Beach day/01 .. Vows I do/Everyroll-20300615-141000-${guestItem.id.slice(0, 8)}.jpg`,
    `Everyroll Beach day/Everyroll-20300615-145000-${hostItem.id.slice(0, 8)}.jpg`,
  ]);
});

test("the caller's own file is exact, and another member's has no location", async () => {
  const [ownFile, otherFile = hostContent] = (await readFiles(await startDownload({}))).values();

  expect(ownFile?.equals(guestContent)).toBe(true);
  expect([await hasLocation(hostContent), await hasLocation(otherFile)]).toEqual([true, false]);
});

test('an original that cannot be cleaned is replaced by a preview that is named as one', async () => {
  vi.spyOn(server.context.metadataRemover, 'storeCleanCopy').mockRejectedValue(
    new UndecodableMediaError('damaged'),
  );

  const files = await readFiles(await startDownload({ mediaIds: [hostItem.id] }));

  expect([...files.keys()]).toEqual([expect.stringMatching(/-preview\.jpg$/)]);
  expect(await Promise.all([...files.values()].map(hasLocation))).toEqual([false]);
});

describe('the scope', () => {
  test('selects a sub-event', async () => {
    const subEvent = await createSubEvent(host, event, 'Toast', getTestRange('14:30', '15:00'));

    expect(await downloadPaths({ subEvent: subEvent.id })).toEqual([matchItem(hostItem)]);
  });

  test('selects a folder', async () => {
    const folderId = await createFolder(guest, event);
    const request = { params: { id: event.id, folderId }, body: { mediaIds: [guestItem.id] } };
    await guest.callEndpoint(folderEndpoints.addFolderItems, request);

    expect(await downloadPaths({ folder: folderId })).toEqual([matchItem(guestItem)]);
  });

  test('selects the photos of the caller', async () => {
    await tagItems(guest, [hostItem]);

    expect(await downloadPaths({ person: guest.id })).toEqual([matchItem(hostItem)]);
  });

  test("takes the largest selection, and ignores another event's item in it", async () => {
    const foreignItem = await uploadProcessedMedia(host, await createEvent(host));
    const unknownIds = range(MAX_SELECTED_ITEM_COUNT - 2).map(() => randomUUID());

    const mediaIds = [foreignItem.id, ...unknownIds, hostItem.id];

    expect(await downloadPaths({ mediaIds })).toEqual([matchItem(hostItem)]);
  });

  test('is refused if it matches nothing', async () => {
    await expect(createExport(guest, event, { mediaIds: [] })).rejects.toMatchObject({
      status: 422,
      code: 'empty_export',
    });
  });
});

test('a link expires after a day', async () => {
  server.clock.advanceTime(-DAY_MS);
  const { url } = await createExport(guest, event);
  expect(await fetchStatuses(server, [url])).toEqual([200]);

  server.clock.advanceTime(DAY_MS);

  expect(await fetchStatuses(server, [url])).toEqual([404]);
});

describe('during a download', () => {
  /** Resolves once the archive reads its first file, whose bytes the test then supplies. */
  async function startHeldDownload<T>(sendRequest: (url: string) => Promise<T>) {
    const firstFile = new PassThrough();
    const { storage } = server.context;
    const { readObject } = storage;
    vi.spyOn(storage, 'readObject').mockImplementation(async (key, byteRange) =>
      key.endsWith(`${guestItem.id}/original`) ? firstFile : readObject(key, byteRange),
    );
    const response = await sendRequest(await createDownloadUrl({}));
    await waitUntil('the archive reads its first file', () => firstFile.readableFlowing);
    return { response, firstFile };
  }

  test('an item that is deleted is left out of a valid archive', async () => {
    const { response, firstFile } = await startHeldDownload(fetch);

    await deleteMedia(host, hostItem);
    firstFile.end(guestContent);

    expect([...(await readFiles(response)).keys()]).toEqual([matchItem(guestItem)]);
  });

  test.each<[string, (file: PassThrough) => unknown]>([
    ['the member is removed', () => removeMember(host, event, guest)],
    ['the member signs out', () => guest.callEndpoint(accountEndpoints.logOut)],
    ['the event is deleted', () => deleteEvent(host, event)],
    ['storage fails', (file) => file.destroy(new Error('Simulated read failure'))],
    ['a stored file is too short', (file) => file.end(guestContent.subarray(0, 100))],
  ])('the response is aborted, not ended, when %s', async (_name, interruptDownload) => {
    const { response, firstFile } = await startHeldDownload(fetch);

    await interruptDownload(firstFile);

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('a client that leaves closes the stored file', async () => {
    // An aborted fetch() opens a spare connection, which would delay the server's shutdown.
    const sendRequest = (url: string) =>
      new Promise<http.IncomingMessage>((resolve) => http.get(url, resolve));
    const { response, firstFile } = await startHeldDownload(sendRequest);

    response.destroy();

    await expect.poll(() => firstFile.destroyed).toBe(true);
  });
});
