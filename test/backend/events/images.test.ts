import type { Event } from '@everyroll/contract/events';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { imageEndpoints } from '@everyroll/contract/images';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { uploadImage } from '../../support/events/image-uploads';
import {
  deleteEvent,
  fetchEvent,
  fetchInvitePreview,
  leaveEvent,
} from '../../support/events/requests';
import { listRetainedKeys } from '../../support/events/server-state';
import {
  createEvent,
  createEventWithGuest,
  createJpeg,
  createUser,
  type TestUser,
} from '../../support/fixtures';
import { downloadFile } from '../../support/media/requests';
import { createGeotaggedJpeg, hasLocation } from '../../support/sharing/geotagged-photo';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const server = await startSuiteServer();

describe('covers', async () => {
  const host = await createUser(server);

  function uploadCover(event: Event, content?: Uint8Array) {
    return uploadImage(host, `/events/${event.id}/cover`, content);
  }

  function waitUntilModerated(event: Event) {
    return waitUntil('the cover is moderated', async () => {
      const currentEvent = await fetchEvent(host, event);
      return currentEvent.coverModeration !== 'pending' && currentEvent;
    });
  }

  async function createEventWithCover(content?: Uint8Array) {
    const event = await createEvent(host);
    await uploadCover(event, content);
    return waitUntilModerated(event);
  }

  test("the invite's cover is served upright and without metadata", async () => {
    const content = await sharp(await createJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { inviteCode } = await createEventWithCover(content);
    const { coverUrl } = await fetchInvitePreview(server, inviteCode);
    const response = await fetch(`${server.url}${coverUrl}`);
    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
  });

  test('a cover stays pending until the moderator is available again', async () => {
    const event = await createEvent(host);
    const classifyImage = vi.spyOn(server.moderator, 'classifyImage');
    server.moderator.verdict = 'unavailable';
    await uploadCover(event);
    await waitUntil('moderation has failed', () => classifyImage.mock.calls.length > 0);
    expect(await fetchEvent(host, event)).toMatchObject({
      coverUrl: null,
      coverModeration: 'pending',
    });

    server.moderator.verdict = 'ok';
    expect((await waitUntilModerated(event)).coverUrl).not.toBeNull();
  });

  test('a blocked cover is reported, and the previous one stays', async () => {
    const event = await createEventWithCover();
    server.moderator.verdict = 'blocked';
    await uploadCover(event);
    expect(await waitUntilModerated(event)).toMatchObject({
      coverUrl: event.coverUrl,
      coverModeration: 'blocked',
    });
  });

  test('a blocked cover is purged', async () => {
    const event = await createEvent(host);
    server.moderator.verdict = 'blocked';
    await uploadCover(event);
    await waitUntilModerated(event);

    await expect.poll(() => listRetainedKeys(server, `events/${event.id}`)).toEqual([]);
  });

  test('a replaced cover is unreachable and purged', async () => {
    const event = await createEventWithCover();
    await uploadCover(event);
    await waitUntilModerated(event);
    expect((await fetch(`${server.url}${event.coverUrl}`)).status).toBe(404);
    await expect.poll(() => listRetainedKeys(server, `events/${event.id}`)).toHaveLength(1);
  });

  test('removing the cover also discards one that awaits moderation', async () => {
    const event = await createEventWithCover();
    server.moderator.verdict = 'unavailable';
    await uploadCover(event);
    await host.callEndpoint(imageEndpoints.deleteCover, { params: { id: event.id } });
    expect(await fetchEvent(host, event)).toMatchObject({ coverUrl: null, coverModeration: null });
    await expect.poll(() => listRetainedKeys(server, `events/${event.id}`)).toEqual([]);
  });

  test('deleting the event purges its cover', async () => {
    const event = await createEventWithCover();
    await deleteEvent(host, event);
    await expect.poll(() => listRetainedKeys(server, `events/${event.id}`)).toEqual([]);
  });

  test.each([
    ['is not a photo', 100, 415],
    ['is empty', 0, 415],
    ['exceeds 32 MB', 32 * 1024 ** 2 + 1, 413],
  ])(
    'a file that %s is refused and leaves nothing stored',
    async (_description, byteCount, status) => {
      const event = await createEvent(host);
      await expect(uploadCover(event, new Uint8Array(byteCount))).rejects.toMatchObject({ status });
      expect(await listRetainedKeys(server, `events/${event.id}`)).toEqual([]);
    },
  );
});

describe('avatars', () => {
  const fetchAvatarUrl = async (user: TestUser) =>
    (await user.callEndpoint(accountEndpoints.getAccount)).avatarUrl;

  async function uploadApprovedAvatar(user: TestUser, content?: Uint8Array): Promise<string> {
    await uploadImage(user, '/me/avatar', content);
    const avatarUrl = await waitUntil('the avatar is approved', () => fetchAvatarUrl(user));
    return new URL(avatarUrl, server.url).pathname;
  }

  test('others can fetch an avatar only while they share an event with its owner', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    const avatarPath = await uploadApprovedAvatar(host);
    expect((await guest.fetchPath(avatarPath)).status).toBe(200);
    await leaveEvent(guest, event);
    expect((await guest.fetchPath(avatarPath)).status).toBe(404);
  });

  test('an avatar holds no location', async () => {
    const user = await createUser(server);
    const avatarPath = await uploadApprovedAvatar(user, await createGeotaggedJpeg());

    expect(await hasLocation(await downloadFile(user, avatarPath))).toBe(false);
  });

  test('a blocked avatar is reported to its owner and never shown', async () => {
    const user = await createUser(server);
    server.moderator.verdict = 'blocked';
    await uploadImage(user, '/me/avatar');
    await expect
      .poll(() => user.callEndpoint(imageEndpoints.getAvatarStatus))
      .toEqual({ moderation: 'blocked' });
    expect(await fetchAvatarUrl(user)).toBeNull();
  });

  test('its owner can fetch an avatar until they remove it', async () => {
    const user = await createUser(server);
    const avatarPath = await uploadApprovedAvatar(user);
    expect((await user.fetchPath(avatarPath)).status).toBe(200);
    await user.callEndpoint(imageEndpoints.deleteAvatar);
    expect((await user.fetchPath(avatarPath)).status).toBe(404);
  });
});
