import { membershipEndpoints } from '@everyroll/contract/memberships';
import { expect, test } from 'vitest';

import {
  createSubEvent,
  getTestRange,
  removeMember,
  updateEvent,
} from '../../support/events/requests';
import {
  createEvent,
  createEventWithGuest,
  createJpeg,
  getTestTime,
  joinEvent,
  uploadMedia,
} from '../../support/fixtures';
import { withholdResults } from '../../support/media/method-gates';
import { deleteMedia, downloadFile } from '../../support/media/requests';
import { createPicture } from '../../support/media/test-picture';
import { createVideo } from '../../support/media/video-files';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer({ variables: { PROCESS_ROLE: 'api' } });
const { host, guest, event } = await createEventWithGuest(server);

test('an acknowledged upload is stored, and is processing until a worker runs', async () => {
  const content = await createJpeg();

  const item = await uploadMedia(guest, event, { content });

  expect(item).toMatchObject({ state: 'processing', moderation: 'pending', bytes: content.length });
  expect(await downloadFile(guest, item.storagePath)).toEqual(content);
});

test('the kind and size come from the bytes, not from the fields', async () => {
  const content = await createJpeg({ width: 30, height: 20 });

  const item = await uploadMedia(guest, event, { content, kind: 'video', width: 1, height: 1 });

  expect(item).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg', width: 30, height: 20 });
});

test.each(['14:00:00.000', '17:59:59.999'])(
  'a photo taken at %s is inside the window',
  async (time) => {
    const capturedAt = getTestTime(time);

    expect(await uploadMedia(guest, event, { capturedAt })).toMatchObject({ capturedAt });
  },
);

test.each(['13:59:59.999', '18:00:00.000'])(
  'a photo taken at %s is outside the window',
  async (time) => {
    const upload = uploadMedia(guest, event, { capturedAt: getTestTime(time), source: 'manual' });

    await expect(upload).rejects.toMatchObject({ status: 422, code: 'outside_window' });
  },
);

test('time that a host added is closed to auto-send, but open to a manual upload', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await updateEvent(host, event, getTestRange('12:00', '18:00'));
  const capturedAt = getTestTime('13:00');

  await expect(uploadMedia(guest, event, { capturedAt })).rejects.toMatchObject({
    code: 'outside_consent',
  });
  await expect(uploadMedia(guest, event, { capturedAt, source: 'manual' })).resolves.toMatchObject({
    capturedAt,
  });
});

test('time that a host added opens to auto-send once the member accepts it', async () => {
  const otherEvent = await createEvent(host);
  await joinEvent(guest, otherEvent);
  const wideWindow = getTestRange('12:00', '18:00');
  await updateEvent(host, otherEvent, wideWindow);
  const capturedAt = getTestTime('13:00');

  await guest.callEndpoint(membershipEndpoints.updateConsent, {
    params: { id: otherEvent.id },
    body: wideWindow,
  });

  expect(await uploadMedia(guest, otherEvent, { capturedAt })).toMatchObject({ capturedAt });
});

test("the submitted capture time is final, whatever the file's own says", async () => {
  const content = await createPicture()
    .withExif({ IFD2: { DateTimeOriginal: '2001:01:01 00:00:00' } })
    .jpeg()
    .toBuffer();
  const capturedAt = getTestTime('14:20');

  expect(await uploadMedia(guest, event, { content, capturedAt })).toMatchObject({ capturedAt });
});

test('uploads close 7 days after the event', async () => {
  server.clock.setTime('2030-06-22T18:00:00Z');

  await expect(uploadMedia(guest, event)).rejects.toMatchObject({ code: 'uploads_closed' });
});

test('the retry of a stored asset is a duplicate, even after uploads have closed', async () => {
  const { deviceAssetId } = await uploadMedia(guest, event);
  server.clock.setTime('2030-06-23T00:00:00Z');

  await expect(uploadMedia(guest, event, { deviceAssetId })).rejects.toMatchObject({
    status: 409,
    code: 'duplicate_media',
  });
});

test('the same bytes under new asset ids, sent at once, are one item', async () => {
  const content = await createJpeg();

  const outcomes = await Promise.all(
    [guest, guest, host].map((user) =>
      uploadMedia(user, event, { content }).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(['duplicate_media', 'duplicate_media', 'processing']);
});

test('the same asset id from two members is two items', async () => {
  const { deviceAssetId } = await uploadMedia(guest, event);

  expect(await uploadMedia(host, event, { deviceAssetId })).toMatchObject({ uploaderId: host.id });
});

test('the same asset can go to two events', async () => {
  const otherEvent = await createEvent(guest);
  const asset = { content: await createJpeg(), deviceAssetId: 'phone:two-events' };
  await uploadMedia(guest, event, asset);

  expect(await uploadMedia(guest, otherEvent, asset)).toMatchObject({ eventId: otherEvent.id });
});

test('a deleted item stays deleted under its asset id and under a new one', async () => {
  const content = await createJpeg();
  const item = await uploadMedia(guest, event, { content });
  await deleteMedia(guest, item);

  for (const options of [{ content }, { deviceAssetId: item.deviceAssetId }]) {
    await expect(uploadMedia(guest, event, options)).rejects.toMatchObject({
      status: 409,
      code: 'deleted_media',
    });
  }
});

test("a 409 does not reveal that another member's copy was deleted", async () => {
  const content = await createJpeg();
  await deleteMedia(host, await uploadMedia(host, event, { content }));

  await expect(uploadMedia(guest, event, { content })).rejects.toMatchObject({
    code: 'duplicate_media',
  });
});

test('a photo and a video of the same moment are placed in the same sub-event', async () => {
  const otherEvent = await createEvent(host);
  const subEvent = await createSubEvent(host, otherEvent);
  const capturedAt = subEvent.startAt;

  const photo = await uploadMedia(host, otherEvent, { capturedAt });
  const video = await uploadMedia(host, otherEvent, { capturedAt, content: await createVideo() });

  expect([photo.subEventId, video.subEventId]).toEqual([subEvent.id, subEvent.id]);
});

test('a member who is removed during the transfer is refused', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const inspections = withholdResults(server.context.imaging, 'inspectPhoto');
  const upload = uploadMedia(guest, event);
  await inspections.waitForCalls();

  await removeMember(host, event, guest);
  inspections.releaseResults();

  await expect(upload).rejects.toMatchObject({ status: 404 });
});

test('a window that is narrowed during the transfer applies', async () => {
  const otherEvent = await createEvent(host);
  const inspections = withholdResults(server.context.imaging, 'inspectPhoto');
  const upload = uploadMedia(host, otherEvent);
  await inspections.waitForCalls();

  await updateEvent(host, otherEvent, getTestRange('14:45', '18:00'));
  inspections.releaseResults();

  await expect(upload).rejects.toMatchObject({ code: 'outside_window' });
});

test.each([
  ['a time without an offset', { capturedAt: '2030-06-15T14:30:00' }],
  ['an empty asset id', { deviceAssetId: '' }],
  ['an asset id with a NUL character', { deviceAssetId: 'phone:\0' }],
])('%s is invalid', async (_description, fields) => {
  await expect(uploadMedia(guest, event, fields)).rejects.toMatchObject({ status: 422 });
});

test('the OpenAPI document describes the multipart body', async () => {
  const document = await (await guest.fetchPath('/openapi.json')).json();

  const { schema } =
    document.paths['/events/{id}/media'].post.requestBody.content['multipart/form-data'];
  expect(schema.properties).toMatchObject({
    deviceAssetId: { type: 'string' },
    file: { format: 'binary' },
  });
});
