import { galleryEndpoints } from '@everyroll/contract/gallery';
import { mediaEndpoints } from '@everyroll/contract/media';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getTotalCount } from '@/services/gallery/feed-store';

import { editWindow } from '../support/auto-send/fixtures';
import { createEvent, createEventWithGuest, createUser, getTestTime } from '../support/fixtures';
import { insertItem, listAllIds } from '../support/gallery/album-items';
import { seedAlbum } from '../support/gallery/album-seeder';
import { startTestGallery } from '../support/gallery/gallery-service';
import { startSuiteServer } from '../support/suite-server';

const ITEM_COUNT = 1200;

const server = await startSuiteServer();
const host = await createUser(server);
const largeEvent = await createEvent(host);
await seedAlbum(server.environment.variables.DATABASE_URL, largeEvent, { itemCount: ITEM_COUNT });
const albumIds = await listAllIds(host, largeEvent, { limit: 200 });

async function openSmallAlbum() {
  const event = await createEvent(host);
  const newerId = await insertItem(server, event, { capturedAt: getTestTime('14:20') });
  const olderId = await insertItem(server, event, { capturedAt: getTestTime('14:10') });
  const gallery = startTestGallery(host);
  return { event, newerId, olderId, gallery, feed: await gallery.openFeed(event) };
}

test('after any scrolls, jumps and reloads the window is an exact slice of the album', async () => {
  const feed = await startTestGallery(host).openFeed(largeEvent);
  const moveArbitrary = fc.oneof(
    fc.constantFrom(0, -1, -1).map((index) => () => feed.scrollToItem(index)),
    fc.nat(ITEM_COUNT - 1).map((index) => () => feed.jumpToIndex(index)),
    fc.constant(feed.refresh),
  );

  for (const move of fc.sample(moveArbitrary, { seed: 7, numRuns: 40 })) {
    await move();
    await feed.waitUntilIdle();
    const { startIndex, items, hasPrevious, hasNext } = feed.store.getState();
    const endIndex = startIndex + items.length;
    expect(feed.listIds()).toEqual(albumIds.slice(startIndex, endIndex));
    expect([hasPrevious, hasNext]).toEqual([startIndex > 0, endIndex < ITEM_COUNT]);
  }
});

test('scrolling through the whole album keeps a bounded number of items', async () => {
  const feed = await startTestGallery(host).openFeed(largeEvent);

  while (feed.store.getState().hasNext) {
    await feed.scrollToItem(-1);
    expect(feed.listIds().length).toBeLessThanOrEqual(720);
  }

  expect(getTotalCount(feed.store.getState())).toBe(ITEM_COUNT);
});

test('a jump and a reconnection each cost one page', async () => {
  const gallery = startTestGallery(host);
  const feed = await gallery.openFeed(largeEvent);
  gallery.network.pageRequestCount = 0;

  feed.jumpToIndex(900);
  await feed.waitUntilIdle();
  gallery.emitUpdate({ type: 'ready' });
  await feed.waitUntilIdle();

  expect(feed.store.getState().anchorItem?.id).toBe(albumIds[900]);
  expect(gallery.network.pageRequestCount).toBe(2);
});

test('a burst of arrivals is merged in capture order with two requests', async () => {
  const { event, gallery, feed } = await openSmallAlbum();
  const captureTimes = range(11, 25).map((minute) => getTestTime(`14:${minute}:30`));
  const addedIds = await Promise.all(
    captureTimes.map((capturedAt) => insertItem(server, event, { capturedAt })),
  );
  gallery.network.pageRequestCount = 0;

  for (const id of addedIds) gallery.announceAlbumChange(event.id, { addedIds: [id] });

  await expect.poll(feed.listIds).toEqual(await listAllIds(host, event));
  expect(gallery.network.pageRequestCount).toBe(2);
});

test('an arrival waits until the user is back at the start of the list', async () => {
  const { event, newerId, olderId, gallery, feed } = await openSmallAlbum();
  await feed.scrollToItem(1);
  const addedId = await insertItem(server, event);

  gallery.announceAlbumChange(event.id, { addedIds: [addedId] });
  await feed.waitUntilIdle();
  expect(feed.listIds()).toEqual([newerId, olderId]);

  await feed.scrollToItem(0);
  expect(feed.listIds()).toEqual([addedId, newerId, olderId]);
});

test('an item that starts to match a filter joins the filtered list', async () => {
  const { event, olderId, gallery } = await openSmallAlbum();
  const lovedFeed = await gallery.openFeed(event, { sort: 'loved' });

  await host.callEndpoint(galleryEndpoints.addHeart, { params: { id: olderId } });
  gallery.emitUpdate({ type: 'media.changed', eventId: event.id, mediaId: olderId });

  await expect.poll(lovedFeed.listIds).toEqual([olderId]);
});

test('a response that was under way does not bring a deleted item back', async () => {
  const { event, newerId, olderId, gallery, feed } = await openSmallAlbum();
  gallery.network.beforeResponse = () =>
    gallery.announceAlbumChange(event.id, { removedIds: [newerId] });

  await feed.refresh();

  expect(feed.listIds()).toEqual([olderId]);
});

test('an item deleted while the phone was away leaves the offline copy and the image cache', async () => {
  const { event, newerId, olderId, gallery, feed } = await openSmallAlbum();
  feed.closeFeed();
  await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: newerId } });

  gallery.emitUpdate({ type: 'ready' });

  await expect
    .poll(() => gallery.imageCache.evictedKeys)
    .toEqual([`/media/${newerId}/thumb`, `/media/${newerId}/preview`]);
  expect(gallery.service.createFeed(event.id, {}).store.getState().items).toMatchObject([
    { id: olderId },
  ]);
});

test('an item that was hidden while the phone was away leaves the offline copy', async () => {
  const { event, newerId, gallery, feed } = await openSmallAlbum();
  feed.closeFeed();
  await editWindow(host, event, '14:15', '18:00');

  gallery.emitUpdate({ type: 'ready' });

  await expect
    .poll(() => gallery.service.createFeed(event.id, {}).store.getState().items)
    .toMatchObject([{ id: newerId }]);
});

test('a removal from an event while the phone was away clears its album from the phone', async () => {
  const { host: otherHost, guest, event } = await createEventWithGuest(server);
  await insertItem(server, event);
  const gallery = startTestGallery(guest);
  (await gallery.openFeed(event)).closeFeed();
  gallery.emitUpdate({ type: 'ready' });
  await expect.poll(() => gallery.storage.listKeys('')).toHaveLength(1);
  await otherHost.callEndpoint(membershipEndpoints.removeMember, {
    params: { id: event.id, userId: guest.id },
  });

  gallery.emitUpdate({ type: 'ready' });

  await expect.poll(() => gallery.imageCache.clearCount).toBe(1);
  expect(gallery.service.createFeed(event.id, {}).store.getState().items).toEqual([]);
});
