import { subEventEndpoints } from '@everyroll/contract/sub-events';
import { expect, test } from 'vitest';

import { createEvent, createUser, joinEvent } from '../support/fixtures';
import { insertItem, listAllIds } from '../support/gallery/album-items';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const host = await createUser(server, 'Hana Host');
const event = await createEvent(host, {
  startAt: '2030-06-07T00:00:00-04:00',
  endAt: '2030-06-17T00:00:00-04:00',
  timeZone: 'America/New_York',
});

async function addMember(displayName: string): Promise<string> {
  const user = await createUser(server, displayName);
  await joinEvent(user, event);
  return user.id;
}

const [zoe, anaSilva, anaLopez, joao, taro] = await Promise.all([
  addMember('Zoë O’Brien'),
  addMember('Ana Silva'),
  addMember('Ana López'),
  addMember('João Silva'),
  addMember('田中太郎'),
]);
const dance = await host.callEndpoint(subEventEndpoints.createSubEvent, {
  params: { id: event.id },
  body: {
    name: 'First Dance',
    startAt: '2030-06-15T22:00:00-04:00',
    endAt: '2030-06-16T00:00:00-04:00',
  },
});

const itemsByName = {
  friday7: { capturedAt: '2030-06-07T12:00:00-04:00', uploaderId: zoe, hashtags: ['café', 'card'] },
  monday10: { capturedAt: '2030-06-10T12:00:00-04:00', uploaderId: taro, hashtags: ['car'] },
  friday14: {
    capturedAt: '2030-06-14T12:00:00-04:00',
    uploaderId: anaLopez,
    taggedUserIds: [joao],
    hashtags: ['cake', 'icecream'],
  },
  // Already the 16th in UTC.
  saturday15: {
    capturedAt: '2030-06-15T23:00:00-04:00',
    subEventId: dance.id,
    uploaderId: anaSilva,
    taggedUserIds: [zoe],
    hashtags: ['cake'],
  },
};
const namesById = new Map<string, string>();
for (const [name, fields] of Object.entries(itemsByName)) {
  namesById.set(await insertItem(server, event, fields), name);
}

async function searchAlbum(q: string) {
  const ids = await listAllIds(host, event, { q, direction: 'backward' });
  return ids.map((id) => namesById.get(id));
}

test.for(['Zoë', 'zoe', ' ZOE\u0308 ', "o'brien", 'OBrien', 'o’brien', 'zo', 'ｚｏｅ', '@zoe'])(
  'the name %j finds what that person took and what they are tagged in',
  async (text) => {
    expect(await searchAlbum(text)).toEqual(['friday7', 'saturday15']);
  },
);

test.for(['cake', '#cake', '#CAKE', '# cake', 'cakes', 'cak', 'cake!', 'photos of the cake'])(
  'the text %j finds a hashtag',
  async (text) => {
    expect(await searchAlbum(text)).toEqual(['friday14', 'saturday15']);
  },
);

test.for([
  '15 June',
  'june 15th',
  'Jun. 15, 2030',
  'the 15th of June',
  'Saturday',
  'sat',
  'Sat, Jun 15',
  '15/6',
  '6/15',
  '15.6.',
  '15.06.2030',
  '6/15/30',
  '2030-06-15',
  '15th',
  'today',
])("the date %j finds that day in the event's zone", async (text) => {
  expect(await searchAlbum(text)).toEqual(['saturday15']);
});

test.for([
  { rule: 'yesterday is relative to the clock', text: 'yesterday', expected: ['friday14'] },
  { rule: 'a weekday matches each such day', text: 'friday', expected: ['friday7', 'friday14'] },
  { rule: "the event's days settle 6/7", text: '6/7', expected: ['friday7'] },
  { rule: "the event's days settle 7/6", text: '7/6', expected: ['friday7'] },
  { rule: 'a date outside the event matches nothing', text: '15 July', expected: [] },
  { rule: 'a date in another year matches nothing', text: '15 June 2029', expected: [] },
  {
    rule: 'a first name matches everyone who has it',
    text: 'ana',
    expected: ['friday14', 'saturday15'],
  },
  { rule: 'a full name matches one person', text: 'Ana Silva', expected: ['saturday15'] },
  { rule: 'two names must both match', text: 'ana and joao', expected: ['friday14'] },
  { rule: 'a part of an unspaced name matches', text: '太郎', expected: ['monday10'] },
  { rule: 'a hashtag matches without its accent', text: 'cafe', expected: ['friday7'] },
  { rule: 'a hashtag matches with a space in it', text: 'ice cream', expected: ['friday14'] },
  { rule: 'a whole word is not also a prefix', text: 'car', expected: ['monday10'] },
  { rule: 'a sub-event matches by name', text: 'first dance', expected: ['saturday15'] },
  { rule: 'terms combine', text: 'ana #cake on 14 june', expected: ['friday14'] },
  { rule: 'an unknown word matches nothing', text: 'cake zebra', expected: [] },
  { rule: 'SQL wildcards are plain text', text: "%_'\\\0", expected: [] },
])('$rule', async ({ text, expected }) => {
  expect(await searchAlbum(text)).toEqual(expected);
});

test.for(['', '  ', '#'])('the blank search %j lists everything', async (text) => {
  expect(await searchAlbum(text)).toEqual(Object.keys(itemsByName));
});

test('the hashtag filter ignores case, accents and a leading #', async () => {
  expect(await listAllIds(host, event, { hashtag: '#CAFE' })).toHaveLength(1);
});

test('a search with too many words is refused with the limit', async () => {
  await expect(searchAlbum('cake '.repeat(13))).rejects.toMatchObject({
    status: 422,
    message: 'Search for 12 words or fewer.',
  });
});

test('a day on which the clocks go back has 25 hours', async () => {
  const autumnEvent = await createEvent(host, {
    startAt: '2030-10-26T12:00:00+02:00',
    endAt: '2030-10-28T12:00:00+01:00',
    timeZone: 'Europe/Paris',
  });
  const firstId = await insertItem(server, autumnEvent, {
    capturedAt: '2030-10-27T00:00:00+02:00',
  });
  const lastId = await insertItem(server, autumnEvent, { capturedAt: '2030-10-27T23:59:59+01:00' });
  await insertItem(server, autumnEvent, { capturedAt: '2030-10-28T00:00:00+01:00' });

  expect(await listAllIds(host, autumnEvent, { date: '2030-10-27' })).toEqual([lastId, firstId]);
});
