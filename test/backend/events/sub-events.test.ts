import { subEvents } from '@everyroll/backend/db/schema/events';
import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import {
  subEventEndpoints,
  type SubEvent,
  type SubEventFields,
} from '@everyroll/contract/sub-events';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import {
  createSubEvent,
  fetchMedia,
  getTestRange,
  updateEvent,
} from '../../support/events/requests';
import { createEvent, createUser, getTestTime, uploadProcessedMedia } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const host = await createUser(server);
let event: Event;

beforeEach(async () => {
  event = await createEvent(host);
});

function uploadPhotos(...times: string[]) {
  return Promise.all(
    times.map((time) => uploadProcessedMedia(host, event, { capturedAt: getTestTime(time) })),
  );
}

function fetchPlacements(items: Media[]) {
  return Promise.all(items.map(async (item) => (await fetchMedia(host, item)).subEventId));
}

function updateSubEvent({ id }: SubEvent, body: Partial<SubEventFields>) {
  return host.callEndpoint(subEventEndpoints.updateSubEvent, {
    params: { id: event.id, subEventId: id },
    body,
  });
}

async function listSubEvents() {
  return (await host.callEndpoint(subEventEndpoints.listSubEvents, { params: { id: event.id } }))
    .items;
}

test('a new sub-event takes the items from its start up to, not including, its end', async () => {
  const items = await uploadPhotos('14:00', '14:59', '15:00');
  const { id } = await createSubEvent(host, event);
  expect(await fetchPlacements(items)).toEqual([id, id, null]);
});

test('moving a sub-event places items again', async () => {
  const subEvent = await createSubEvent(host, event);
  const items = await uploadPhotos('14:30', '15:30');
  await updateSubEvent(subEvent, getTestRange('14:45', '16:00'));
  expect(await fetchPlacements(items)).toEqual([null, subEvent.id]);
});

test('an item hidden by the window is placed too, ready for its return', async () => {
  const items = await uploadPhotos('14:10');
  await updateEvent(host, event, { startAt: getTestTime('14:30') });
  const { id } = await createSubEvent(host, event);
  expect(await fetchPlacements(items)).toEqual([id]);
});

test('deleting a sub-event keeps its items in the album', async () => {
  const { id: subEventId } = await createSubEvent(host, event);
  const item = await uploadProcessedMedia(host, event);
  await host.callEndpoint(subEventEndpoints.deleteSubEvent, {
    params: { id: event.id, subEventId },
  });
  expect(await fetchMedia(host, item)).toMatchObject({ state: 'visible', subEventId: null });
});

test('uploads that race a new sub-event are all placed', async () => {
  const [items, { id }] = await Promise.all([
    uploadPhotos('14:10', '14:20', '14:30'),
    createSubEvent(host, event),
  ]);
  expect(await fetchPlacements(items)).toEqual([id, id, id]);
});

test('an edit that overlaps is refused with the name of the other sub-event', async () => {
  await createSubEvent(host, event);
  const dinner = await createSubEvent(host, event, 'Dinner', getTestRange('15:00', '16:00'));
  await expect(updateSubEvent(dinner, { startAt: getTestTime('14:59') })).rejects.toMatchObject({
    status: 422,
    message: 'These times overlap with “Ceremony”. Choose other times.',
  });
});

test('of concurrent overlapping sub-events, one is created', async () => {
  await Promise.allSettled(range(8).map(() => createSubEvent(host, event)));
  expect(await listSubEvents()).toHaveLength(1);
});

test('an event has 100 sub-events at most', async () => {
  const rows = range(99).map((index) => ({
    eventId: event.id,
    name: `Part ${index}`,
    startAt: new Date(index),
    endAt: new Date(index + 1),
  }));
  await server.context.database.insert(subEvents).values(rows);
  await createSubEvent(host, event);

  await expect(
    createSubEvent(host, event, 'Dinner', getTestRange('15:00', '16:00')),
  ).rejects.toMatchObject({ status: 422, message: 'An event can have 100 sub-events at most.' });
});

test('a sub-event wholly outside the event is refused', async () => {
  await expect(
    createSubEvent(host, event, 'Breakfast', getTestRange('08:00', '14:00')),
  ).rejects.toMatchObject({ status: 422 });
});

test("another event's sub-event cannot be edited through this event", async () => {
  const otherSubEvent = await createSubEvent(host, await createEvent(host));
  await expect(updateSubEvent(otherSubEvent, { name: 'Dinner' })).rejects.toMatchObject({
    status: 404,
  });
});

test('the list is in time order, with visible counts and at most three thumbnails', async () => {
  await createSubEvent(host, event, 'Dinner', getTestRange('15:00', '16:00'));
  await createSubEvent(host, event);
  await uploadPhotos('14:10', '14:20', '14:30', '14:40');
  server.moderator.verdict = 'blocked';
  await uploadPhotos('15:30');
  const summaries = (await listSubEvents()).map((item) => [
    item.name,
    item.mediaCount,
    item.thumbnails.length,
  ]);
  expect(summaries).toEqual([
    ['Ceremony', 4, 3],
    ['Dinner', 0, 0],
  ]);
});
