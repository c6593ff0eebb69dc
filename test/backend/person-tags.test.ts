import { personTags } from '@everyroll/backend/db/schema/person-tags';
import { personTagEndpoints, TAG_ERROR_CODES } from '@everyroll/contract/person-tags';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { lockTable, waitUntilBlocked } from '../support/database-locks';
import { leaveEvent } from '../support/events/requests';
import { addOwnTag, listTaggedIds, setFaceConsent } from '../support/faces/face-api';
import { createEventWithGuest, uploadProcessedMedia } from '../support/fixtures';
import { listAllIds } from '../support/gallery/album-items';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';
import { openLiveSocket } from '../support/test-socket';

const { eraseFaceData, listMediaIds, listTags, removeOwnTag } = personTagEndpoints;
const server = await startSuiteServer();

/** The host has uploaded one photo, and the guest has face consent on. */
async function createScenario() {
  const { host, guest, event } = await createEventWithGuest(server);
  const item = await uploadProcessedMedia(host, event);
  await setFaceConsent(guest, true);
  return { host, guest, event, item, params: { id: item.id } };
}

test('a tag names the caller, whoever the body names', async () => {
  const { host, guest, item, params } = await createScenario();
  await addOwnTag(guest, item, { userId: host.id } as object);
  expect((await host.callEndpoint(listTags, { params })).items).toEqual([
    {
      mediaId: item.id,
      userId: guest.id,
      createdBy: guest.id,
      displayName: 'Gil Guest',
      confidence: 0.9,
    },
  ]);
});

test('a tag needs face consent', async () => {
  const { host, item } = await createScenario();
  await expect(addOwnTag(host, item)).rejects.toMatchObject({
    status: 403,
    code: TAG_ERROR_CODES.consentOff,
  });
});

test('confidence must be from 0.8 to 1', async () => {
  const { guest, item } = await createScenario();
  for (const confidence of [0.79, 1.01]) {
    await expect(addOwnTag(guest, item, { confidence })).rejects.toMatchObject({ status: 422 });
  }
  expect(await addOwnTag(guest, item, { confidence: 0.8 })).toMatchObject({ confidence: 0.8 });
});

test('members are told when a tag changes', async () => {
  const { host, guest, item } = await createScenario();
  const socket = await openLiveSocket(host);
  await addOwnTag(guest, item);
  await expect
    .poll(() => socket.frames)
    .toContainEqual({ type: 'resource.changed', eventId: item.eventId, resource: 'filters' });
  expect(await socket.waitForFrame('media.changed')).toMatchObject({ mediaId: item.id });
  socket.close();
});

test('switching consent off keeps tags', async () => {
  const { guest, event, item } = await createScenario();
  await addOwnTag(guest, item);
  await setFaceConsent(guest, false);
  expect(await listTaggedIds(guest, event)).toEqual([item.id]);
});

test('"Not me" removes the tag and refuses later matches, also after Erase', async () => {
  const { guest, event, item, params } = await createScenario();
  await addOwnTag(guest, item);
  await guest.callEndpoint(removeOwnTag, { params });
  expect(await listTaggedIds(guest, event)).toEqual([]);
  await guest.callEndpoint(eraseFaceData);
  await setFaceConsent(guest, true);
  await expect(addOwnTag(guest, item)).rejects.toMatchObject({ code: TAG_ERROR_CODES.rejected });
});

test('"That\'s me" overrides "Not me"', async () => {
  const { guest, event, item, params } = await createScenario();
  await guest.callEndpoint(removeOwnTag, { params });
  await addOwnTag(guest, item, { source: 'manual', confidence: 1 });
  expect(await listTaggedIds(guest, event)).toEqual([item.id]);
});

test("Erase removes the caller's tags and nobody else's", async () => {
  const { host, guest, item, params } = await createScenario();
  await setFaceConsent(host, true);
  await Promise.all([addOwnTag(host, item), addOwnTag(guest, item)]);
  await guest.callEndpoint(eraseFaceData);
  expect((await host.callEndpoint(listTags, { params })).items).toMatchObject([
    { userId: host.id },
  ]);
});

test('a tag whose transaction began before Erase does not outlive it', async () => {
  const { guest, event, item } = await createScenario();
  const unlockTable = await lockTable(server, 'tag_rejections');
  const tagging = addOwnTag(guest, item);
  await waitUntilBlocked(server, '%tag_rejections%');
  const erasure = guest.callEndpoint(eraseFaceData);
  await waitUntilBlocked(server, 'update "users"%');

  await Promise.all([unlockTable(), tagging, erasure]);

  expect(await listTaggedIds(guest, event)).toEqual([]);
});

test('deleting an item deletes its tags', async () => {
  const { host, guest, item } = await createScenario();
  await addOwnTag(guest, item);

  await deleteMedia(host, item);

  expect(await server.context.database.$count(personTags, eq(personTags.mediaId, item.id))).toBe(0);
});

test('the person filter finds nothing for a former member', async () => {
  const { host, guest, event, item } = await createScenario();
  await addOwnTag(guest, item);

  await leaveEvent(guest, event);

  expect(await listAllIds(host, event, { person: guest.id })).toEqual([]);
});

test('a tag from an erased enrolment is refused after a new enrolment', async () => {
  const { guest, item } = await createScenario();
  await guest.callEndpoint(eraseFaceData);
  expect(await setFaceConsent(guest, true)).toMatchObject({ erasureCount: 1 });
  await expect(addOwnTag(guest, item, { erasureCount: 0 })).rejects.toMatchObject({
    code: TAG_ERROR_CODES.erased,
  });
});

test("media ids are listed only when the album's revision differs from the known one", async () => {
  const { guest, event, item } = await createScenario();
  const listIds = (knownRevision?: number) =>
    guest.callEndpoint(listMediaIds, { params: { id: event.id }, query: { knownRevision } });
  const { revision, mediaIds } = await listIds();
  expect(mediaIds).toEqual([item.id]);
  expect(await listIds(revision)).toEqual({ revision, mediaIds: null });
});
