import { alertEndpoints } from '@everyroll/contract/alerts';
import { blockEndpoints } from '@everyroll/contract/blocks';
import { eventEndpoints } from '@everyroll/contract/events';
import { getConsentedRange } from '@everyroll/contract/rules/eligibility';
import { describe, expect, test } from 'vitest';

import {
  deleteEvent,
  fetchEvent,
  fetchMedia,
  getTestRange,
  updateEvent,
  updateMemberRole,
} from '../../support/events/requests';
import { listRetainedKeys } from '../../support/events/server-state';
import {
  createEvent,
  createEventWithGuest,
  createUser,
  getTestTime,
  uploadMedia,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
import { startSuiteServer } from '../../support/suite-server';
import { openLiveSocket } from '../../support/test-socket';

const server = await startSuiteServer();
const user = await createUser(server);
const NARROW_WINDOW = getTestRange('15:00', '18:00');

describe('fields', () => {
  test('a partial edit keeps every other field', async () => {
    const event = await createEvent(user, {
      timeZone: 'Asia/Tokyo',
      isPublic: true,
      allowsNameOnlyGuests: false,
    });
    expect(await updateEvent(user, event, { title: '  Pool \n day ' })).toEqual({
      ...event,
      title: 'Pool day',
    });
  });

  test.each([
    [{ endAt: getTestTime('13:00') }, 'The end must be after the start.'],
    [{ endAt: '2030-06-29T14:00:01Z' }, 'An event can last 14 days at most.'],
    [{ startAt: '0000-01-01T00:00:00Z' }, 'Choose a year between 1970 and 2999.'],
    [{ title: ' ' }, 'Give your event a title.'],
    [{ title: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
    [{ timeZone: '+02:00' }, 'Choose a time zone such as Europe/Paris.'],
  ])('%j is refused on create and on edit', async (fields, message) => {
    const event = await createEvent(user);
    await expect(createEvent(user, fields)).rejects.toMatchObject({ status: 422, message });
    await expect(updateEvent(user, event, fields)).rejects.toMatchObject({ status: 422, message });
  });

  test('the album gets a new slug each time it goes public', async () => {
    const event = await createEvent(user, { isPublic: true });
    expect((await updateEvent(user, event, { isPublic: false })).publicSlug).toBeNull();
    const { publicSlug } = await updateEvent(user, event, { isPublic: true });
    expect(publicSlug).toHaveLength(22);
    expect(publicSlug).not.toBe(event.publicSlug);
  });

  test('the other members get one alert when the album goes public', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    await updateEvent(host, event, { isPublic: true });
    await updateEvent(host, event, { isPublic: true });
    expect((await guest.callEndpoint(alertEndpoints.listAlerts)).items).toMatchObject([
      { kind: 'album-public' },
    ]);
    expect((await host.callEndpoint(alertEndpoints.listAlerts)).items).toEqual([]);
  });

  test('saving a public album as public keeps its slug', async () => {
    const event = await createEvent(user, { isPublic: true });
    expect((await updateEvent(user, event, { isPublic: true })).publicSlug).toBe(event.publicSlug);
  });
});

describe('window', () => {
  test("widening extends the editor's consent and nobody else's", async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    const wideWindow = getTestRange('08:00', '22:00');
    const hostEvent = await updateEvent(host, event, wideWindow);
    const guestEvent = await fetchEvent(guest, event);
    expect(getConsentedRange(hostEvent.membership)).toEqual(wideWindow);
    expect(getConsentedRange(guestEvent.membership)).toEqual(getTestRange('14:00', '18:00'));
  });

  test("saving an unchanged window does not extend a co-host's consent", async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    await updateMemberRole(host, event, guest, 'cohost');
    await updateEvent(host, event, getTestRange('08:00', '22:00'));
    const { membership } = await updateEvent(guest, event, getTestRange('08:00', '22:00'));
    expect(getConsentedRange(membership)).toEqual(getTestRange('14:00', '18:00'));
  });

  test('narrowing hides as many items as its preview counts', async () => {
    const event = await createEvent(user);
    for (const time of ['14:30', '14:59', '15:00']) {
      await uploadProcessedMedia(user, event, { capturedAt: getTestTime(time) });
    }
    const preview = await user.callEndpoint(eventEndpoints.previewWindowChange, {
      params: { id: event.id },
      query: NARROW_WINDOW,
    });
    expect(preview.hiddenCount).toBe(2);
    expect((await updateEvent(user, event, NARROW_WINDOW)).mediaCount).toBe(1);
  });

  test('widening restores neither blocked nor deleted items', async () => {
    const event = await createEvent(user);
    const item = await uploadProcessedMedia(user, event);
    const deletedItem = await uploadProcessedMedia(user, event);
    server.moderator.verdict = 'blocked';
    await uploadProcessedMedia(user, event);
    await updateEvent(user, event, NARROW_WINDOW);
    await deleteMedia(user, deletedItem);

    expect((await updateEvent(user, event, { startAt: event.startAt })).mediaCount).toBe(1);
    expect((await fetchMedia(user, item)).state).toBe('visible');
  });

  test('an upload that races a narrowing is refused or hidden', async () => {
    const event = await createEvent(user);
    const uploads = Array.from({ length: 6 }, () => uploadMedia(user, event));
    await Promise.race(uploads);
    const [results] = await Promise.all([
      Promise.allSettled(uploads),
      updateEvent(user, event, NARROW_WINDOW),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') expect(result.reason.code).toBe('outside_window');
      else expect((await fetchMedia(user, result.value)).state).toBe('hidden');
    }
  });
});

describe('featured photo', () => {
  test('an event without a cover features a visible photo until it is deleted', async () => {
    const event = await createEvent(user);
    const { id } = await uploadProcessedMedia(user, event);
    expect((await fetchEvent(user, event)).featuredPhoto?.id).toBe(id);
    await deleteMedia(user, { id });
    expect((await fetchEvent(user, event)).featuredPhoto).toBeNull();
  });

  test('a photo is not featured for a member who blocked its uploader', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    await uploadProcessedMedia(host, event);
    await guest.callEndpoint(blockEndpoints.blockUser, { params: { id: host.id } });
    expect((await fetchEvent(guest, event)).featuredPhoto).toBeNull();
  });

  test('a blocked photo is never featured', async () => {
    const event = await createEvent(user);
    server.moderator.verdict = 'blocked';
    await uploadProcessedMedia(user, event);
    expect((await fetchEvent(user, event)).featuredPhoto).toBeNull();
  });
});

describe('deletion', () => {
  test("deleting an event removes every member's items and files", async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    const item = await uploadProcessedMedia(guest, event);
    await deleteEvent(host, event);
    await expect(fetchMedia(guest, item)).rejects.toMatchObject({ status: 404 });
    await expect.poll(() => listRetainedKeys(server, `media/${item.id}`)).toEqual([]);
  });

  test('deleting an event tells connected members', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    const socket = await openLiveSocket(guest);
    await deleteEvent(host, event);
    expect(await socket.waitForFrame('membership.ended')).toMatchObject({ eventId: event.id });
    socket.close();
  });

  test('a co-host cannot delete the event', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    await updateMemberRole(host, event, guest, 'cohost');
    await expect(deleteEvent(guest, event)).rejects.toMatchObject({ status: 403 });
  });
});
