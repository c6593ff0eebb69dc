import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import { formatInviteCode } from '@everyroll/contract/rules/invite-code';
import { wallEndpoints } from '@everyroll/contract/wall';
import { beforeEach, expect, test } from 'vitest';

import { getLastSegment } from '../../support/access/resources';
import { createTestClient } from '../../support/api-client';
import { fetchEvent, leaveEvent } from '../../support/events/requests';
import {
  createEvent,
  createUser,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
import {
  excludeOwnItems,
  fetchStatuses,
  renewInvite,
  revokeWall,
  saveWall,
} from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const visitor = createTestClient(server.url);
const host = await createUser(server, 'Hana Host');
const guest = await createUser(server, 'Gil Guest');
let event: Event, wall: { url: string; slug: string };

beforeEach(async () => {
  event = await createEvent(host);
  await joinEvent(guest, event);
  wall = await saveWall(host, event);
});

function fetchPlaylist() {
  return visitor.callEndpoint(wallEndpoints.getWallPlaylist, { params: { slug: wall.slug } });
}

test("a private album's playlist holds its title and photo links, and nothing else", async () => {
  const item = await uploadProcessedMedia(guest, event);

  expect(await fetchPlaylist()).toEqual({
    title: 'Beach day',
    photoUrls: [`/walls/${wall.slug}/photos/${item.id}`],
    invite: null,
  });
});

test('the latest arrival comes first, whenever it was taken', async () => {
  const first = await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:50') });
  server.clock.setTime(getTestTime('15:10'));
  const second = await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:10') });

  expect((await fetchPlaylist()).photoUrls.map(getLastSegment)).toEqual([second.id, first.id]);
});

test.each<[string, (item: Media) => Promise<unknown>]>([
  ['it is deleted', (item) => deleteMedia(host, item)],
  ['its uploader keeps their items out', () => excludeOwnItems(guest, event)],
  ['its uploader leaves', () => leaveEvent(guest, event)],
])('a photo leaves the playlist and loses its link when %s', async (_name, withdrawItem) => {
  const item = await uploadProcessedMedia(guest, event);
  const { photoUrls } = await fetchPlaylist();

  await withdrawItem(item);

  expect((await fetchPlaylist()).photoUrls).toEqual([]);
  expect(await fetchStatuses(server, photoUrls)).toEqual([404]);
});

test('a photo that moderation blocked never reaches the wall', async () => {
  server.moderator.verdict = 'blocked';
  await uploadProcessedMedia(guest, event);

  expect((await fetchPlaylist()).photoUrls).toEqual([]);
});

test('a wall that shows the invite follows a renewed code under the same link', async () => {
  await saveWall(host, event, true);

  const { inviteCode } = await renewInvite(host, event);

  expect((await fetchPlaylist()).invite?.code).toBe(formatInviteCode(inviteCode));
});

test('a revoked link stays dead when the wall is started again', async () => {
  await uploadProcessedMedia(guest, event);
  const paths = [wall.url, `/walls/${wall.slug}/playlist`, ...(await fetchPlaylist()).photoUrls];
  expect(await fetchStatuses(server, paths)).toEqual([200, 200, 200]);

  await revokeWall(host, event);
  await saveWall(host, event);

  expect(await fetchStatuses(server, paths)).toEqual([404, 404, 404]);
});

test('a guest learns that a wall runs, but not its link', async () => {
  const guestEvent = await fetchEvent(guest, event);

  expect(guestEvent.hasWall).toBe(true);
  expect(JSON.stringify(guestEvent)).not.toContain(wall.slug);
});
