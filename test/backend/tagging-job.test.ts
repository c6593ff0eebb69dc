import { mediaFingerprints } from '@everyroll/backend/db/schema/fingerprints';
import { media } from '@everyroll/backend/db/schema/media';
import { getMediaKey } from '@everyroll/backend/services/media/storage-keys';
import { reconcileScores } from '@everyroll/backend/services/tagging/score-reconciliation';
import { tagItem } from '@everyroll/backend/services/tagging/tagging-job';
import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  createEvent,
  createUser,
  getTestTime,
  uploadMedia,
  uploadProcessedMedia,
} from '../support/fixtures';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';
import { uploadScoredMedia, waitUntilScored } from '../support/tagging/fixtures';
import { openLiveSocket } from '../support/test-socket';

const server = await startSuiteServer();
const { context } = server;
const host = await createUser(server);
let event: Event;

beforeEach(async () => {
  event = await createEvent(host);
  server.tagger.labels = { hashtags: ['cake'], personCount: 0 };
});
afterEach(() => vi.restoreAllMocks());

async function readDerivedData(item: { id: string }) {
  const [row] = await context.database
    .select({
      hashtags: media.hashtags,
      score: media.qualityScore,
      hash: mediaFingerprints.perceptualHash,
    })
    .from(media)
    .leftJoin(mediaFingerprints, eq(mediaFingerprints.mediaId, media.id))
    .where(eq(media.id, item.id));
  return row;
}

/** Uploads are captured at 14:30, so a later start hides them. */
async function setEventStart(timeOfDay: string) {
  await host.callEndpoint(eventEndpoints.updateEvent, {
    params: { id: event.id },
    body: { startAt: getTestTime(timeOfDay) },
  });
  await reconcileScores(context);
}

/** Resolves to a visible item without a score, while another photo is pending. */
async function createItemBehindBacklog() {
  const item = await uploadScoredMedia(host, event);
  await setEventStart('14:45');
  server.moderator.verdict = 'unavailable';
  const pendingItem = await uploadMedia(host, event, { capturedAt: getTestTime('14:50') });
  onTestFinished(() => deleteMedia(host, pendingItem));
  await setEventStart('14:00');
  return item;
}

test('the gallery filter finds an item by its suggested hashtag', async () => {
  const item = await uploadScoredMedia(host, event);

  const page = await host.callEndpoint(galleryEndpoints.listMedia, {
    params: { id: event.id },
    query: { hashtag: 'cake' },
  });

  expect(page.items).toMatchObject([{ id: item.id, hashtags: ['cake'] }]);
});

test('an item with people scores higher than the same picture without', async () => {
  const itemWithoutPeople = await uploadScoredMedia(host, event);
  server.tagger.labels = { hashtags: [], personCount: 2 };

  const item = await uploadScoredMedia(host, event);

  expect(item.qualityScore).toBeGreaterThan(itemWithoutPeople.qualityScore ?? 1);
});

test('an item is visible and scored, without hashtags, when the engine fails', async () => {
  server.tagger.labels = 'unavailable';

  const item = await uploadScoredMedia(host, event);

  expect(item).toMatchObject({ state: 'visible', hashtags: [] });
  expect(item.qualityScore).toBeGreaterThan(0);
});

test('one crash of the engine does not cost an item its hashtags', async () => {
  vi.spyOn(server.tagger, 'labelImage').mockRejectedValueOnce(new Error('The process exited'));

  expect((await uploadScoredMedia(host, event)).hashtags).toEqual(['cake']);
});

test('an item is tagged after a storage error has failed its job', async () => {
  vi.spyOn(context.storage, 'readObject').mockRejectedValueOnce(new Error('Storage is down'));

  expect((await uploadScoredMedia(host, event)).hashtags).toEqual(['cake']);
});

test('an item that a wider event window shows again is scored again', async () => {
  const item = await uploadScoredMedia(host, event);
  await setEventStart('14:45');

  await setEventStart('14:00');

  expect((await waitUntilScored(host, item)).qualityScore).toBe(item.qualityScore);
});

test.each([
  ['missing', (key: string) => context.storage.deleteObjects(key)],
  ['damaged', (key: string) => context.storage.writeObject(key, Buffer.from('not a picture'))],
])('an item whose preview is %s scores 0', async (_problem, damagePreview) => {
  const item = await uploadScoredMedia(host, event);
  await setEventStart('14:45');
  await damagePreview(getMediaKey(item.id, 'preview'));

  await setEventStart('14:00');

  expect((await waitUntilScored(host, item)).qualityScore).toBe(0);
});

test('tagging does not start while a photo is pending', async () => {
  const item = await createItemBehindBacklog();
  const labelImage = vi.spyOn(server.tagger, 'labelImage');

  const job = tagItem(
    context,
    { mediaId: item.id },
    { retryCount: 0, signal: AbortSignal.abort() },
  );

  await expect(job).rejects.toMatchObject({ name: 'AbortError' });
  expect(labelImage).not.toHaveBeenCalled();
});

test('tagging stops waiting for pending photos ten minutes after the upload', async () => {
  const item = await createItemBehindBacklog();

  server.clock.setTime(getTestTime('15:12'));

  expect((await waitUntilScored(host, item)).qualityScore).toBe(item.qualityScore);
});

test('nothing derived from the picture remains for a deleted item', async () => {
  const item = await uploadScoredMedia(host, event);

  await deleteMedia(host, item);
  await reconcileScores(context);

  expect(await readDerivedData(item)).toEqual({ hashtags: [], score: null, hash: null });
});

test('nothing is stored for an item that is deleted while it is being tagged', async () => {
  vi.spyOn(server.tagger, 'labelImage').mockImplementationOnce(async () => {
    await deleteMedia(host, await upload);
    return { hashtags: ['cake'], personCount: 1 };
  });
  const upload = uploadProcessedMedia(host, event);
  const item = await upload;

  // Jobs run in order, so this item's score proves that the first job has finished.
  await uploadScoredMedia(host, event);

  expect(await readDerivedData(item)).toEqual({ hashtags: [], score: null, hash: null });
});

test('only the first use of a hashtag in an event announces a change of filters', async () => {
  const socket = await openLiveSocket(host);

  await uploadScoredMedia(host, event);
  await uploadScoredMedia(host, event);
  // Updates are ordered, so this one proves that the earlier ones have been delivered.
  await createEvent(host);
  await socket.waitForFrame('membership.started');

  expect(socket.frames.filter((frame) => frame.resource === 'filters')).toHaveLength(1);
});
