import { runTransaction } from '@everyroll/backend/db/database';
import { deleteUserHearts } from '@everyroll/backend/services/gallery/hearts';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { describe, expect, test } from 'vitest';

import { createEvent, createUser, getTestTime, joinEvent } from '../support/fixtures';
import { insertItem, type ItemFields } from '../support/gallery/album-items';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';

const { addHeart, removeHeart, getGalleryItem, listOwnMedia, listDeletions } = galleryEndpoints;

const server = await startSuiteServer();
const [host, guest] = await Promise.all([createUser(server), createUser(server)]);

async function createEventWithItem(fields?: ItemFields) {
  const event = await createEvent(host);
  await joinEvent(guest, event);
  return { event, params: { id: await insertItem(server, event, fields) } };
}

describe('hearts', () => {
  test('concurrent and repeated hearts count once per person', async () => {
    const { params } = await createEventWithItem();

    await Promise.all(
      [host, guest, host, guest].map((user) => user.callEndpoint(addHeart, { params })),
    );

    expect(await host.callEndpoint(getGalleryItem, { params })).toMatchObject({
      heartCount: 2,
      isHearted: true,
    });
  });

  test("removing a heart twice leaves other people's hearts", async () => {
    const { params } = await createEventWithItem();
    await Promise.all([host, guest].map((user) => user.callEndpoint(addHeart, { params })));

    await guest.callEndpoint(removeHeart, { params });

    expect(await guest.callEndpoint(removeHeart, { params })).toMatchObject({
      heartCount: 1,
      isHearted: false,
    });
  });

  test('a hidden item cannot be hearted, even by its uploader', async () => {
    const { params } = await createEventWithItem({ moderation: 'blocked' });

    await expect(host.callEndpoint(addHeart, { params })).rejects.toMatchObject({ status: 404 });
  });

  test("a deleted account's hearts leave the counts", async () => {
    const { params } = await createEventWithItem();
    await Promise.all([host, guest].map((user) => user.callEndpoint(addHeart, { params })));

    await runTransaction(server.context.database, (transaction) =>
      deleteUserHearts(transaction, guest.id),
    );

    expect(await host.callEndpoint(getGalleryItem, { params })).toMatchObject({ heartCount: 1 });
  });
});

describe('own items', () => {
  test("the list has the caller's items in every state but deleted", async () => {
    const { event } = await createEventWithItem();
    const variants: ItemFields[] = [
      { capturedAt: getTestTime('14:04') },
      { capturedAt: getTestTime('14:03'), moderation: 'pending' },
      { capturedAt: getTestTime('14:02'), moderation: 'blocked' },
      { capturedAt: getTestTime('14:01'), deletedAt: new Date() },
    ];
    for (const fields of variants)
      await insertItem(server, event, { ...fields, uploaderId: guest.id });

    const { items } = await guest.callEndpoint(listOwnMedia, { query: { eventId: event.id } });

    expect(items.map((item) => item.state)).toEqual(['visible', 'processing', 'hidden']);
  });

  test('a removed member still finds their items among those of other events', async () => {
    const member = await createUser(server);
    const [formerEvent, ownEvent] = [
      await createEvent(host),
      await createEvent(member, { title: 'Picnic' }),
    ];
    await joinEvent(member, formerEvent);
    await insertItem(server, formerEvent, {
      uploaderId: member.id,
      capturedAt: getTestTime('14:45'),
    });
    await insertItem(server, ownEvent);

    await host.callEndpoint(membershipEndpoints.removeMember, {
      params: { id: formerEvent.id, userId: member.id },
    });

    const { items } = await member.callEndpoint(listOwnMedia, { query: {} });
    expect(items.map((item) => item.eventTitle)).toEqual(['Beach day', 'Picnic']);
  });
});

describe('the deletion log', () => {
  test('lists only what was deleted since the last call', async () => {
    const [earlier, later] = [await createEventWithItem(), await createEventWithItem()];
    await deleteMedia(host, earlier.params);
    server.clock.setTime(getTestTime('16:00'));
    const { nextSince: since } = await guest.callEndpoint(listDeletions, { query: {} });

    await deleteMedia(host, later.params);

    expect(await guest.callEndpoint(listDeletions, { query: { since } })).toMatchObject({
      mediaIds: [later.params.id],
    });
  });

  test("tells a stranger nothing about other people's events", async () => {
    const { params } = await createEventWithItem();
    await deleteMedia(host, params);
    const stranger = await createUser(server);

    expect(await stranger.callEndpoint(listDeletions, { query: {} })).toMatchObject({
      mediaIds: [],
      eventIds: [],
    });
  });
});
