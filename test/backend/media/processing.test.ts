import { media } from '@everyroll/backend/db/schema/media';
import { DecoderInterruptedError } from '@everyroll/backend/integrations/undecodable-media-error';
import { processMedia } from '@everyroll/backend/services/media/media-processing';
import {
  hasPendingPhotos,
  photoQueue,
  type MediaJobPayload,
} from '@everyroll/backend/services/media/processing-queues';
import { getMediaKey } from '@everyroll/backend/services/media/storage-keys';
import { purgeDueObjects } from '@everyroll/backend/services/storage-deletions';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { deleteEvent, fetchMedia } from '../../support/events/requests';
import { listRetainedKeys } from '../../support/events/server-state';
import { createEvent, createEventWithGuest, createJpeg, uploadMedia } from '../../support/fixtures';
import { replaceMethod, withholdResults } from '../../support/media/method-gates';
import { deleteMedia, listStoredKeys } from '../../support/media/requests';
import { createVideo } from '../../support/media/video-files';
import { startSuiteServer } from '../../support/suite-server';
import { openLiveSocket } from '../../support/test-socket';

// Without a worker, each test runs the attempts of a job itself.
const server = await startSuiteServer({ variables: { PROCESS_ROLE: 'api' } });
const { context } = server;
const { host, guest, event } = await createEventWithGuest(server);

function runJob({ id }: { id: string }, retryCount = 0): Promise<void> {
  return processMedia(
    context,
    { mediaId: id },
    { retryCount, signal: new AbortController().signal },
  );
}

async function takeQueuedPhotoIds(batchSize: number): Promise<string[]> {
  const jobs = await context.jobQueue.boss.fetch<MediaJobPayload>(photoQueue.name, { batchSize });
  return jobs.map((job) => job.data.mediaId);
}

test('a photo is pending, and hidden from other members, until its job has run', async () => {
  const item = await uploadMedia(guest, event);
  expect(await hasPendingPhotos(context.database)).toBe(true);
  await expect(fetchMedia(host, item)).rejects.toMatchObject({ status: 404 });

  await runJob(item);

  expect(await fetchMedia(host, item)).toMatchObject({
    state: 'visible',
    moderation: 'ok',
    thumbhash: expect.any(String),
  });
});

test('an item stays pending for as long as moderation is down', async () => {
  const item = await uploadMedia(guest, event);
  server.moderator.verdict = 'unavailable';
  await expect(runJob(item)).rejects.toThrow('unavailable');
  await expect(runJob(item, 1_000_000)).rejects.toThrow('unavailable');
  expect(await fetchMedia(guest, item)).toMatchObject({ state: 'processing' });

  server.moderator.verdict = 'ok';
  await runJob(item, 1_000_001);

  expect(await fetchMedia(guest, item)).toMatchObject({ state: 'visible' });
});

test('an item stays pending while its file cannot be read', async () => {
  const item = await uploadMedia(guest, event);
  replaceMethod(context.storage, 'withLocalFile', (key, operation) =>
    operation(`${server.environment.variables.MEDIA_DIR}/unmounted/${key}`),
  );

  await expect(runJob(item)).rejects.toThrow();

  expect(await fetchMedia(guest, item)).toMatchObject({
    state: 'processing',
    failureMessage: null,
  });
});

test('the uploader is told when an item is blocked', async () => {
  const socket = await openLiveSocket(guest);
  const item = await uploadMedia(guest, event);
  server.moderator.verdict = 'blocked';

  await runJob(item);

  expect(await socket.waitForFrame('media.changed')).toMatchObject({ mediaId: item.id });
  socket.close();
});

test('a second run of the job does not change a verdict', async () => {
  const item = await uploadMedia(guest, event);
  const verdicts = withholdResults(server.moderator, 'classifyImage');
  const slowRun = runJob(item);
  await verdicts.waitForCalls(1);
  server.moderator.verdict = 'blocked';
  const fastRun = runJob(item);
  await verdicts.waitForCalls(2);

  verdicts.releaseResult(1);
  await fastRun;
  verdicts.releaseResults();
  await slowRun;

  expect(await fetchMedia(guest, item)).toMatchObject({ state: 'hidden', moderation: 'blocked' });
});

test('the uploader of a file that cannot be decoded sees why', async () => {
  const jpeg = await createJpeg();
  const content = Buffer.concat([jpeg.subarray(0, -1000), jpeg.subarray(-2)]);
  const item = await uploadMedia(guest, event, { content });

  await runJob(item);

  expect(await fetchMedia(guest, item)).toMatchObject({
    state: 'hidden',
    failureMessage: 'This photo could not be opened. The file may be damaged.',
  });
});

test('a video without a decodable frame fails', async () => {
  const content = await createVideo({ encoding: '-pix_fmt yuv420p -movflags +faststart' });
  const item = await uploadMedia(guest, event, {
    content: content.fill(0, content.indexOf('mdat') + 4),
  });

  await runJob(item);

  expect(await fetchMedia(guest, item)).toMatchObject({
    state: 'hidden',
    failureMessage: expect.stringContaining('video'),
  });
});

test('a file that crashes the decoder fails on its third attempt', async () => {
  const item = await uploadMedia(guest, event);
  replaceMethod(context.imaging, 'renderPhoto', () =>
    Promise.reject(new DecoderInterruptedError({})),
  );

  await expect(runJob(item, 0)).rejects.toThrow(DecoderInterruptedError);
  await expect(runJob(item, 1)).rejects.toThrow(DecoderInterruptedError);
  await runJob(item, 2);

  expect(await fetchMedia(guest, item)).toMatchObject({
    state: 'hidden',
    failureMessage: expect.any(String),
  });
});

test.each(['item', 'event'])(
  'a job that outlasts the purge of its deleted %s leaves no file',
  async (target) => {
    const otherEvent = await createEvent(host);
    const item = await uploadMedia(host, otherEvent);
    const verdicts = withholdResults(server.moderator, 'classifyImage');
    const job = runJob(item);
    await verdicts.waitForCalls();
    await (target === 'item' ? deleteMedia(host, item) : deleteEvent(host, otherEvent));
    server.clock.setTime('2030-06-16T15:00:00Z');
    await purgeDueObjects(context);

    verdicts.releaseResults();
    await job;

    expect(await listStoredKeys(server, `media/${item.id}`)).toEqual([]);
    await expect(fetchMedia(host, item)).rejects.toMatchObject({ status: 404 });
  },
);

test("a deleted item's files, with its shared copy, are gone within a day", async () => {
  const item = await uploadMedia(guest, event);
  await runJob(item);
  await context.storage.writeObject(getMediaKey(item.id, 'clean-original'), Buffer.of(1));

  await deleteMedia(guest, item);

  expect(await listRetainedKeys(server, `media/${item.id}`)).toEqual([]);
});

test('a tombstone describes nothing of its picture', async () => {
  const item = await uploadMedia(guest, event);
  await runJob(item);

  await deleteMedia(guest, item);

  const [row] = await context.database.select().from(media).where(eq(media.id, item.id));
  expect(row).toMatchObject({
    state: 'deleted',
    thumbhash: null,
    width: 0,
    bytes: 0,
    capturedAt: row?.deletedAt,
  });
});

test("one member's backlog does not delay another member's photo", async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await takeQueuedPhotoIds(1000);
  for (let index = 0; index < 8; index++) await uploadMedia(guest, event);

  const item = await uploadMedia(host, event);

  expect(await takeQueuedPhotoIds(2)).toContain(item.id);
});

test('a video takes no place in the photo queue', async () => {
  await takeQueuedPhotoIds(1000);
  await uploadMedia(guest, event, { content: await createVideo() });

  const photo = await uploadMedia(guest, event);

  expect(await takeQueuedPhotoIds(1000)).toEqual([photo.id]);
});
