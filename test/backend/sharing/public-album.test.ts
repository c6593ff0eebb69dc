import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import { publicAlbumEndpoints } from '@everyroll/contract/public-album';
import { beforeEach, expect, test } from 'vitest';

import { createCover } from '../../support/access/resources';
import { createTestClient } from '../../support/api-client';
import { getTestRange, leaveEvent, removeMember, updateEvent } from '../../support/events/requests';
import {
  createEvent,
  createUser,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { seedAlbum } from '../../support/gallery/album-seeder';
import { deleteMedia } from '../../support/media/requests';
import { waitUntilReady } from '../../support/recaps/recap-fixtures';
import { RECAP_SERVER_OPTIONS } from '../../support/recaps/recap-server';
import { createGeotaggedJpeg, hasLocation } from '../../support/sharing/geotagged-photo';
import { excludeOwnItems, fetchStatuses } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);
const visitor = createTestClient(server.url);
const host = await createUser(server, 'Hana Host');
const guest = await createUser(server, 'Gil Guest');
let event: Event;

beforeEach(async () => {
  event = await createEvent(host, { isPublic: true });
  await joinEvent(guest, event);
});

function listPublicMedia(query = {}) {
  const params = { slug: event.publicSlug ?? '' };
  return visitor.callEndpoint(publicAlbumEndpoints.listPublicMedia, { params, query });
}

async function listFileUrls() {
  const { items } = await listPublicMedia();
  return items.flatMap((item) => [item.thumbUrl, item.previewUrl]);
}

async function fetchText(path: string) {
  return (await visitor.fetchPath(path)).text();
}

test('the keys of a public item equal the allow-list', async () => {
  await uploadProcessedMedia(guest, event);

  const page = await listPublicMedia();

  expect(Object.keys(page)).toEqual(['items', 'nextCursor']);
  expect(Object.keys(page.items[0] ?? {}).sort()).toEqual([
    'capturedAt',
    'durationSec',
    'height',
    'id',
    'kind',
    'previewUrl',
    'subEventId',
    'thumbUrl',
    'thumbhash',
    'videoUrl',
    'width',
  ]);
});

test('the page holds no name or id of a member, and no invite', async () => {
  const item = await uploadProcessedMedia(guest, event);

  const html = await fetchText(`/p/${event.publicSlug}`);

  expect(html).toContain(item.id);
  const secrets = ['Hana', 'Gil Guest', host.id, guest.id, event.id, event.inviteCode];
  expect(secrets.filter((secret) => html.includes(secret))).toEqual([]);
});

test('the list pages from the oldest item', async () => {
  const later = await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:50') });
  const earlier = await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:10') });

  const firstPage = await listPublicMedia({ limit: 1 });
  const secondPage = await listPublicMedia({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: earlier.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: later.id }], nextCursor: null });
});

test('switching off ends the page, JSON and files, and switching on does not revive them', async () => {
  await uploadProcessedMedia(guest, event);
  const slug = event.publicSlug;
  const paths = [
    `/p/${slug}`,
    `/p/${slug}/tiles`,
    `/public/${slug}/media`,
    `/public/${slug}/covers/${await createCover(host, event)}`,
    ...(await listFileUrls()),
  ];
  expect(await fetchStatuses(server, paths)).toEqual(paths.map(() => 200));

  for (const isPublic of [false, true]) {
    await updateEvent(host, event, { isPublic });
    expect(await fetchStatuses(server, paths)).toEqual(paths.map(() => 404));
  }
});

test.each<[string, (item: Media) => Promise<unknown>]>([
  ['it is deleted', (item) => deleteMedia(guest, item)],
  ['the window no longer holds it', () => updateEvent(host, event, getTestRange('14:45', '18:00'))],
  ['its uploader keeps their items out', () => excludeOwnItems(guest, event)],
  ['its uploader leaves', () => leaveEvent(guest, event)],
  ['its uploader is removed', () => removeMember(host, event, guest)],
])('an item leaves the list, the page and its links when %s', async (_name, withdrawItem) => {
  const item = await uploadProcessedMedia(guest, event);
  const fileUrls = await listFileUrls();

  await withdrawItem(item);

  expect((await listPublicMedia()).items).toEqual([]);
  expect(await fetchText(`/p/${event.publicSlug}`)).not.toContain(item.id);
  expect(await fetchStatuses(server, fileUrls)).toEqual([404, 404]);
});

test('an item that moderation blocked has no public link', async () => {
  server.moderator.verdict = 'blocked';
  const item = await uploadProcessedMedia(guest, event);

  const path = `/public/${event.publicSlug}/media/${item.id}/preview`;

  expect(await fetchStatuses(server, [path])).toEqual([404]);
});

test("a slug does not open another event's item", async () => {
  const item = await uploadProcessedMedia(host, await createEvent(host));

  const path = `/public/${event.publicSlug}/media/${item.id}/thumb`;

  expect(await fetchStatuses(server, [path])).toEqual([404]);
});

test("no public file holds a location or its author's name, even for its uploader", async () => {
  const content = await createGeotaggedJpeg();
  await uploadProcessedMedia(guest, event, { content });
  const downloadFile = async (url: string) =>
    Buffer.from(await (await guest.fetchPath(url)).arrayBuffer());

  const files = [content, ...(await Promise.all((await listFileUrls()).map(downloadFile)))];

  expect(await Promise.all(files.map(hasLocation))).toEqual([true, false, false]);
  expect(files.map((file) => file.includes('Gil Guest'))).toEqual([true, false, false]);
});

test('the recap is public only while all of its items are', async () => {
  await updateEvent(host, event, getTestRange('09:00', '10:00'));
  await uploadProcessedMedia(guest, event, { source: 'manual', capturedAt: getTestTime('09:30') });
  await waitUntilReady(host, event);
  const recapPath = `/public/${event.publicSlug}/recap`;
  expect(await fetchStatuses(server, [recapPath])).toEqual([200]);

  await excludeOwnItems(guest, event);

  expect(await fetchStatuses(server, [recapPath])).toEqual([404]);
  expect(await fetchText(`/p/${event.publicSlug}`)).not.toContain(recapPath);
});

test("a page's blocks hold every item once, including one that arrived after it was rendered", async () => {
  await seedAlbum(server.environment.variables.DATABASE_URL, event, { itemCount: 1300 });
  const html = await fetchText(`/p/${event.publicSlug}`);
  await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:05') });

  const blockUrls = [...html.matchAll(/data-url="([^"]+)"/g)].map(([, url = '']) =>
    url.replaceAll('&amp;', '&'),
  );
  const tileUrls = (await Promise.all(blockUrls.map(fetchText))).join('').match(/href="[^"]+"/g);

  expect(tileUrls).toHaveLength(1301);
  expect(new Set(tileUrls).size).toBe(1301);
});

test('a malformed cursor is refused', async () => {
  await expect(listPublicMedia({ cursor: 'x' })).rejects.toMatchObject({ status: 422 });
});
