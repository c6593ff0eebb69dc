import { userBlocks } from '@everyroll/backend/db/schema/blocks';
import { folderEndpoints } from '@everyroll/contract/folders';
import { galleryEndpoints, type GalleryFilters } from '@everyroll/contract/gallery';
import { HOUR_MS } from '@everyroll/contract/limits';
import { subEventEndpoints } from '@everyroll/contract/sub-events';
import { countBy, orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createEventWithGuest, createUser, getTestTime, joinEvent } from '../support/fixtures';
import { insertItem, listAllIds } from '../support/gallery/album-items';
import { startSuiteServer } from '../support/suite-server';

const SEED = 20300615;
const TOKYO_OFFSET_MS = 9 * HOUR_MS;
const HASHTAGS = ['cake', 'dog', 'beach'];

const getEventTime = (hour: number) =>
  new Date(Date.parse(getTestTime('00:00')) + hour * HOUR_MS).toISOString();

const server = await startSuiteServer();
const { host, guest, event } = await createEventWithGuest(server, {
  startAt: getEventTime(0),
  endAt: getEventTime(48),
  timeZone: 'Asia/Tokyo',
});
const params = { id: event.id };
const blockedUser = await createUser(server, 'Bo Blocked');
await joinEvent(blockedUser, event);
await server.context.database
  .insert(userBlocks)
  .values({ blockerId: guest.id, blockedId: blockedUser.id });
const subEvent = await host.callEndpoint(subEventEndpoints.createSubEvent, {
  params,
  body: { name: 'Ceremony', startAt: getEventTime(10), endAt: getEventTime(30) },
});
const folder = await host.callEndpoint(folderEndpoints.createFolder, {
  params,
  body: { name: 'Best' },
});
const userIds = [host.id, guest.id, blockedUser.id];

// Whole hours give many items the same capture time, and put some on every range boundary.
const itemArbitrary = fc.record({
  hour: fc.nat(47),
  uploaderId: fc.constantFrom(...userIds),
  taggedUserIds: fc.subarray(userIds),
  hashtags: fc.subarray(HASHTAGS),
  kind: fc.constantFrom('photo', 'video'),
  heartCount: fc.nat(2),
  moderation: fc.constantFrom('ok', 'ok', 'ok', 'ok', 'pending', 'blocked'),
  isInFolder: fc.boolean(),
});
const items = await Promise.all(
  fc.sample(itemArbitrary, { seed: SEED, numRuns: 120 }).map(async (sample) => {
    const { hour, isInFolder, ...sampleFields } = sample;
    const capturedAt = getEventTime(hour);
    const fields = {
      ...sampleFields,
      capturedAt,
      subEventId: hour >= 10 && hour < 30 ? subEvent.id : null,
    };
    const date = new Date(Date.parse(capturedAt) + TOKYO_OFFSET_MS).toISOString().slice(0, 10);
    return { ...fields, isInFolder, date, id: await insertItem(server, event, fields) };
  }),
);
await host.callEndpoint(folderEndpoints.addFolderItems, {
  params: { ...params, folderId: folder.id },
  body: { mediaIds: items.filter((item) => item.isInFolder).map((item) => item.id) },
});

type Item = (typeof items)[number];

const SEARCH_WORDS: Record<string, (item: Item) => boolean> = {
  hana: (item) => item.uploaderId === host.id || item.taggedUserIds.includes(host.id),
  cake: (item) => item.hashtags.includes('cake'),
  ceremony: (item) => item.subEventId === subEvent.id,
  sunday: (item) => item.date === '2030-06-16',
};

const filtersArbitrary: fc.Arbitrary<GalleryFilters> = fc
  .record({
    person: fc.constantFrom(...userIds),
    uploader: fc.constantFrom(...userIds),
    subEvent: fc.constant(subEvent.id),
    folder: fc.constant(folder.id),
    date: fc.constantFrom('2030-06-14', '2030-06-15', '2030-06-16', '2030-06-17'),
    hashtag: fc.constantFrom(...HASHTAGS),
    kind: fc.constantFrom('photo', 'video'),
    sort: fc.constant('loved'),
    q: fc.shuffledSubarray(Object.keys(SEARCH_WORDS)).map((words) => words.join(' ')),
  })
  .chain((filters) => fc.subarray(Object.entries(filters), { maxLength: 4 }))
  .map(Object.fromEntries);

function listExpectedItems(filters: GalleryFilters): Item[] {
  const matchingItems = items.filter((item) =>
    [
      item.moderation === 'ok' && item.uploaderId !== blockedUser.id,
      !filters.person || item.taggedUserIds.includes(filters.person),
      !filters.uploader || item.uploaderId === filters.uploader,
      !filters.subEvent || item.subEventId === filters.subEvent,
      !filters.folder || item.isInFolder,
      !filters.date || item.date === filters.date,
      !filters.hashtag || item.hashtags.includes(filters.hashtag),
      !filters.kind || item.kind === filters.kind,
      !filters.sort || item.heartCount > 0,
      !filters.q || filters.q.split(' ').every((word) => SEARCH_WORDS[word]?.(item)),
    ].every(Boolean),
  );
  const getHeartRank = (item: Item) => (filters.sort ? item.heartCount : 0);
  return orderBy(matchingItems, [getHeartRank, 'capturedAt', 'id'], ['desc']);
}

test('paging with any combination of filters lists exactly the matching items, in order', async () => {
  const pageArbitrary = fc.record({
    limit: fc.integer({ min: 4, max: 25 }),
    offset: fc.nat(3),
    direction: fc.constantFrom('forward', 'backward'),
  });
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, pageArbitrary, async (filters, page) => {
      const expectedIds = listExpectedItems(filters).map((item) => item.id);
      if (page.direction === 'backward') expectedIds.reverse();

      expect(await listAllIds(guest, event, { ...filters, ...page })).toEqual(
        expectedIds.slice(page.offset),
      );
    }),
    { seed: SEED, numRuns: 120 },
  );
});

test("the timeline counts the matching items by day in the event's zone", async () => {
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, async (query) => {
      const { days } = await guest.callEndpoint(galleryEndpoints.getTimeline, { params, query });

      expect(Object.fromEntries(days.map((day) => [day.date, day.count]))).toEqual(
        countBy(listExpectedItems(query), (item) => item.date),
      );
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('the timeline reports how many items precede a cursor', async () => {
  const page = await guest.callEndpoint(galleryEndpoints.listMedia, {
    params,
    query: { limit: 7 },
  });
  const query = { cursor: page.nextCursor ?? undefined };

  expect(await guest.callEndpoint(galleryEndpoints.getTimeline, { params, query })).toMatchObject({
    cursorIndex: 6,
  });
});

test.for(['person', 'subEvent', 'date', 'hashtag', 'uploader'] as const)(
  'each %s option counts the items that its filter lists',
  async (facet) => {
    const options = await guest.callEndpoint(galleryEndpoints.listFacetOptions, {
      params,
      query: { facet },
    });

    expect(options.items).not.toEqual([]);
    for (const { value, count } of options.items) {
      expect(listExpectedItems({ [facet]: value })).toHaveLength(count);
    }
  },
);

test('a lookup by ids returns only those that match the filters', async () => {
  const requestedIds = items.slice(0, 40).map((item) => item.id);
  const videoIds = listExpectedItems({ kind: 'video' }).map((item) => item.id);

  expect(await listAllIds(guest, event, { kind: 'video', ids: requestedIds.join(',') })).toEqual(
    videoIds.filter((id) => requestedIds.includes(id)),
  );
});

test.for([
  { cursor: 'page-2' },
  { limit: 201 },
  { date: '15/06/2030' },
  { person: 'Hana' },
  { ids: '1,2' },
])('the malformed query %o is refused', async (query) => {
  await expect(listAllIds(guest, event, query)).rejects.toMatchObject({ status: 422 });
});
