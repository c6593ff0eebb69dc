import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { media } from '@everyroll/backend/db/schema/media';
import { buildRecaps } from '@everyroll/backend/services/recaps/recap-builder';
import { getMediaKey } from '@everyroll/backend/services/media/storage-keys';
import { enqueueDueRecapBuilds } from '@everyroll/backend/services/recaps/recap-schedule';
import { encodeSegmentBatch } from '@everyroll/backend/services/recaps/segment-batch';
import { alertEndpoints } from '@everyroll/contract/alerts';
import type { Event } from '@everyroll/contract/events';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { recapEndpoints } from '@everyroll/contract/recaps';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { deleteEvent, fetchEvent, updateEvent } from '../../support/events/requests';
import { getTestTime, uploadMedia, type TestUser } from '../../support/fixtures';
import { withholdResults } from '../../support/media/method-gates';
import { listMarkers } from '../../support/recaps/film-inspection';
import {
  downloadFilm,
  getRecaps,
  requestFilm,
  uploadMarkedPhoto,
  waitUntilReady,
} from '../../support/recaps/recap-fixtures';
import {
  advanceClock,
  createMarkedEvent,
  listRecapFiles,
  RECAP_SERVER_OPTIONS,
  waitUntilFailed,
} from '../../support/recaps/recap-server';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);

async function getRecapStatus(user: TestUser, event: Event) {
  return (await fetchEvent(user, event)).recapStatus;
}

async function getGroupRecap(user: TestUser, event: Event) {
  await enqueueDueRecapBuilds(server.context);
  return (await getRecaps(user, event)).group;
}

/** Runs a step beside the server's own worker, as a second worker would. */
function runBuildStep(event: Event) {
  return buildRecaps(server.context, event.id, new AbortController().signal);
}

test('a live event says when its recap is due', async () => {
  const { guest, event } = await createMarkedEvent(server, []);

  expect(await getRecaps(guest, event)).toMatchObject({
    dueAt: getTestTime('20:00'),
    group: { status: 'none', reason: 'not_ended' },
  });
});

test('an ended event without media has no recap', async () => {
  const { guest, event } = await createMarkedEvent(server, []);
  await advanceClock(server, '20:00');

  expect(await getGroupRecap(guest, event)).toEqual({ status: 'none', reason: 'no_media' });
  expect(await getRecapStatus(guest, event)).toBe('none');
});

test('segments are encoded ahead, and the film is published two hours after the end', async () => {
  const { guest, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '18:00');
  await advanceClock(server, '19:00');
  await expect.poll(() => getGroupRecap(guest, event)).toEqual({ status: 'pending', progress: 1 });
  expect(await getRecapStatus(guest, event)).toBe('pending');
  const segmentFiles = await listRecapFiles(server, event, 'segments');

  await advanceClock(server, '20:00');
  await waitUntilReady(guest, event);

  expect(await getRecapStatus(guest, event)).toBe('ready');
  expect(await listRecapFiles(server, event, 'segments')).toEqual(segmentFiles);
});

test('moving the end moves the recap', async () => {
  const { host, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  await waitUntilReady(host, event);

  await updateEvent(host, event, { endAt: getTestTime('21:00') });
  await server.runSweeps();
  await expect.poll(() => getRecapStatus(host, event)).toBe('none');
  await advanceClock(server, '23:00');

  const { createdAt } = await waitUntilReady(host, event);
  expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(Date.parse(getTestTime('23:00')));
});

test('a late upload rebuilds the film, and the last one keeps playing', async () => {
  const { guest, event } = await createMarkedEvent(server, ['green']);
  await advanceClock(server, '20:00');
  const firstRecap = await waitUntilReady(guest, event);

  await uploadMarkedPhoto(guest, event, 'red');
  expect(await getGroupRecap(guest, event)).toEqual(firstRecap);
  await advanceClock(server, '20:10');
  await expect.poll(() => getGroupRecap(guest, event)).not.toEqual(firstRecap);

  const secondRecap = await waitUntilReady(guest, event);
  expect(await listMarkers(await downloadFilm(guest, secondRecap))).toEqual(['red', 'green']);
  expect(await listMarkers(await downloadFilm(guest, firstRecap))).toEqual(['green']);
});

test('an item that never gets a score does not block the film', async () => {
  const { guest, event, items } = await createMarkedEvent(server, ['red']);
  withholdResults(server.tagger, 'labelImage');
  await server.context.database
    .update(media)
    .set({ qualityScore: null })
    .where(eq(media.eventId, event.id));
  await advanceClock(server, '20:00');
  await advanceClock(server, '20:01');

  expect((await waitUntilReady(guest, event)).mediaIds).toEqual(items.map((item) => item.id));
});

test('concurrent workers store each segment once', async () => {
  const { guest, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');

  await Promise.all([runBuildStep(event), runBuildStep(event)]);
  await waitUntilReady(guest, event);

  // The soundtrack, the title plate, the photo and the end plate.
  expect(await listRecapFiles(server, event, 'segments')).toHaveLength(4);
});

test('a film that nobody watches is purged, and joined again with the same bytes', async () => {
  const { guest, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  const recap = await waitUntilReady(guest, event);
  const film = await downloadFilm(guest, recap);

  server.clock.setTime('2030-06-17T00:00:00Z');
  await server.runSweeps();
  await expect.poll(() => listRecapFiles(server, event, 'films')).toEqual([]);
  const response = await requestFilm(guest, recap, { headers: { range: 'bytes=100-' } });

  expect(response.status).toBe(206);
  expect(film.subarray(100).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('members are alerted to the first film, and not to a rebuild', async () => {
  const { host, guest, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  const firstRecap = await waitUntilReady(guest, event);

  await updateEvent(host, event, { title: `"Sam's": 100% %{pts} <b>& 🎉 婚礼` });
  await server.runSweeps();
  await advanceClock(server, '20:10');
  await expect.poll(() => getGroupRecap(guest, event)).not.toEqual(firstRecap);

  const alerts = await guest.callEndpoint(alertEndpoints.listAlerts);
  expect(alerts.items.filter((alert) => alert.kind === 'recap-ready')).toHaveLength(1);
});

test('a segment whose file is lost is encoded again', async () => {
  const { guest, event } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  const recap = await waitUntilReady(guest, event);
  await advanceClock(server, '20:10');

  await server.context.storage.deleteObjects(`events/${event.id}/recap-segments`);

  await expect.poll(async () => (await requestFilm(guest, recap)).status).toBe(200);
});

test('a batch encodes only one segment while a photo waits to be processed', async () => {
  const { host, guest, event } = await createMarkedEvent(server, []);
  server.moderator.verdict = 'unavailable';
  await uploadMedia(guest, event);
  onTestFinished(() => deleteEvent(host, event));
  const content = { type: 'soundtrack', beatCount: 4, filePath: null } as const;
  const segments = ['first', 'second'].map((hash) => ({ hash, content }));

  const batch = encodeSegmentBatch(
    server.context,
    event.id,
    segments,
    new AbortController().signal,
  );
  // The batch has asked for pending photos by the next turn of the event loop.
  await setImmediate();
  server.clock.advanceTime(MINUTE_MS);
  await batch;

  expect(await listRecapFiles(server, event, 'segments')).toHaveLength(1);
});

test('only a host can retry a failed film', async () => {
  const { host, guest, event } = await createMarkedEvent(server, []);
  const { storage } = server.context;
  const previewKey = getMediaKey((await uploadMarkedPhoto(guest, event, 'red')).id, 'preview');
  const preview = await buffer(await storage.readObject(previewKey));
  await storage.deleteObjects(previewKey);
  await advanceClock(server, '20:00');
  await waitUntilFailed(server, guest, event);
  expect(await getGroupRecap(guest, event)).toEqual({ status: 'failed' });
  await storage.writeObject(previewKey, preview);
  const request = { params: { id: event.id } };

  await expect(guest.callEndpoint(recapEndpoints.retryRecaps, request)).rejects.toMatchObject({
    status: 403,
  });
  await host.callEndpoint(recapEndpoints.retryRecaps, request);

  expect(await listMarkers(await downloadFilm(guest, await waitUntilReady(guest, event)))).toEqual([
    'red',
  ]);
});
