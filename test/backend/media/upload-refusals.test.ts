import { once } from 'node:events';

import { MAX_PHOTO_BYTES } from '@everyroll/contract/limits';
import { expect, test } from 'vitest';

import { parseResponse } from '../../support/api-client';
import { createEvent, createEventWithGuest, createJpeg, uploadMedia } from '../../support/fixtures';
import { setJpegSize } from '../../support/media/jpeg-files';
import { replaceMethod, withholdResults } from '../../support/media/method-gates';
import {
  createUploadFields,
  deleteMedia,
  listStoredKeys,
  openRequest,
  startUpload,
} from '../../support/media/requests';
import { createPicture } from '../../support/media/test-picture';
import { startSuiteServer } from '../../support/suite-server';

const MEGABYTE = 1024 ** 2;

const server = await startSuiteServer({
  variables: {
    PROCESS_ROLE: 'api',
    LOG_LEVEL: 'silent',
    ACCOUNT_QUOTA_GB: String(1.5 / 1024),
    EVENT_QUOTA_GB: String(1.8 / 1024),
  },
});
const { guest, event } = await createEventWithGuest(server);
const uploadPath = `/events/${event.id}/media`;
const jpeg = await createPicture().jpeg().toBuffer();

async function createMegabytePhoto() {
  return { content: Buffer.concat([await createJpeg()], MEGABYTE) };
}

async function encodeForm(content: Uint8Array) {
  const form = new FormData();
  for (const [name, value] of Object.entries(createUploadFields())) form.append(name, value);
  form.append('file', new Blob([content as Uint8Array<ArrayBuffer>]), 'upload');
  const encoding = new Response(form);
  return {
    headers: Object.fromEntries(encoding.headers),
    body: Buffer.from(await encoding.arrayBuffer()),
  };
}

test.each([
  ['an empty file', Buffer.of(), 422, 'empty_file'],
  ['a text file', Buffer.alloc(MEGABYTE, 'text'), 415, 'unsupported_media'],
  [
    'an SVG drawing',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    415,
    'unsupported_media',
  ],
  ['a TIFF that is not a DNG', await createPicture().tiff().toBuffer(), 415, 'unsupported_media'],
  ['a truncated JPEG', jpeg.subarray(0, -100), 422, 'truncated_file'],
  ['a JPEG without a size', setJpegSize(jpeg, { width: 0, height: 0 }), 422, 'damaged_file'],
  [
    'a photo of 225 megapixels',
    setJpegSize(jpeg, { width: 15_000, height: 15_000 }),
    413,
    'too_large',
  ],
])('%s is refused and leaves no file', async (_description, content, status, code) => {
  const keysBefore = await listStoredKeys(server);

  await expect(uploadMedia(guest, event, { content })).rejects.toMatchObject({ status, code });

  expect(await listStoredKeys(server)).toEqual(keysBefore);
});

test('a refused asset can be sent again', async () => {
  const deviceAssetId = 'phone:second-attempt';
  await expect(
    uploadMedia(guest, event, { deviceAssetId, content: jpeg.subarray(0, -100) }),
  ).rejects.toThrow();

  expect(await uploadMedia(guest, event, { deviceAssetId })).toMatchObject({ deviceAssetId });
});

test('a photo over the size limit is refused before its body is sent', async () => {
  const { headers, body } = await encodeForm(jpeg);
  const request = openRequest(guest, 'POST', uploadPath, {
    ...headers,
    'content-length': MAX_PHOTO_BYTES + MEGABYTE,
  });

  request.write(body.subarray(0, -100));

  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('a connection that is cut mid-file leaves no file', async () => {
  const keysBefore = await listStoredKeys(server);
  const { headers, body } = await encodeForm((await createMegabytePhoto()).content);
  const request = openRequest(guest, 'POST', uploadPath, {
    ...headers,
    'content-length': body.length,
  });
  request.write(body.subarray(0, MEGABYTE / 2));
  await expect.poll(() => listStoredKeys(server)).not.toEqual(keysBefore);

  request.destroy();

  await expect.poll(() => listStoredKeys(server)).toEqual(keysBefore);
});

test('a form without its closing boundary is refused', async () => {
  const { headers, body } = await encodeForm(Buffer.concat([jpeg], 10_000));

  const response = await guest.fetchPath(uploadPath, {
    method: 'POST',
    headers,
    body: body.subarray(0, -1000),
  });

  await expect(parseResponse(response)).rejects.toMatchObject({ code: 'malformed_request' });
});

test.each([
  ['a form without a file', new FormData()],
  ['a body that is not a form', 'text'],
])('%s is refused', async (_description, body) => {
  const response = await guest.fetchPath(uploadPath, { method: 'POST', body });

  await expect(parseResponse(response)).rejects.toMatchObject({
    status: 422,
    code: 'malformed_request',
  });
});

test('a full disk is a 507', async () => {
  const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  replaceMethod(server.context.storage, 'writeObject', () => Promise.reject(error));

  await expect(uploadMedia(guest, event)).rejects.toMatchObject({
    status: 507,
    code: 'storage_full',
  });
});

test('an upload whose job cannot be queued leaves no item, so its retry is no duplicate', async () => {
  const asset = { deviceAssetId: 'phone:without-job', content: await createJpeg() };
  const restoreQueue = replaceMethod(server.context.jobQueue, 'enqueueJob', () =>
    Promise.reject(new Error('The queue is unavailable')),
  );
  await expect(uploadMedia(guest, event, asset)).rejects.toMatchObject({ status: 500 });

  restoreQueue();

  expect(await uploadMedia(guest, event, asset)).toMatchObject({ state: 'processing' });
});

test('the file of an upload that never commits is purged within a day, and never acknowledged', async () => {
  const keysBefore = await listStoredKeys(server);
  const inspections = withholdResults(server.context.imaging, 'inspectPhoto');
  const upload = uploadMedia(guest, event);
  await inspections.waitForCalls();

  server.clock.setTime('2030-06-16T15:00:00Z');
  await server.runSweeps();

  expect(await listStoredKeys(server)).toEqual(keysBefore);
  inspections.releaseResults();
  await expect(upload).rejects.toMatchObject({ status: 500 });
});

test("an account's quota counts its uploads to all events", async () => {
  const { host, event } = await createEventWithGuest(server);
  await uploadMedia(host, event, await createMegabytePhoto());

  const upload = uploadMedia(host, await createEvent(host), await createMegabytePhoto());

  await expect(upload).rejects.toMatchObject({
    status: 413,
    code: 'quota_exceeded',
    message: expect.stringContaining('Your account'),
  });
});

test("an event's quota counts the uploads of all members", async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await uploadMedia(host, event, await createMegabytePhoto());

  await expect(uploadMedia(guest, event, await createMegabytePhoto())).rejects.toThrow(
    'This event has no room',
  );
});

test("a member's concurrent uploads cannot exceed the quota together", async () => {
  const { host, event } = await createEventWithGuest(server);
  const photos = await Promise.all([1, 2, 3].map(createMegabytePhoto));

  const results = await Promise.allSettled(photos.map((photo) => uploadMedia(host, event, photo)));

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('unfinished resumable uploads count towards the quota', async () => {
  const { host, event } = await createEventWithGuest(server);
  await startUpload(host, event, MEGABYTE);

  await expect(startUpload(host, await createEvent(host), MEGABYTE)).rejects.toMatchObject({
    code: 'quota_exceeded',
  });
});

test('deleting an item frees its share of the quota', async () => {
  const { host, event } = await createEventWithGuest(server);
  await deleteMedia(host, await uploadMedia(host, event, await createMegabytePhoto()));

  expect(await uploadMedia(host, event, await createMegabytePhoto())).toMatchObject({
    bytes: MEGABYTE,
  });
});
