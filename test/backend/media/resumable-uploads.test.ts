import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { MAX_VIDEO_BYTES } from '@everyroll/contract/limits';
import { MEDIA_ID_HEADER } from '@everyroll/contract/uploads';
import { Upload } from 'tus-js-client';
import { expect, test } from 'vitest';

import { createTestClient } from '../../support/api-client';
import { createEventWithGuest, createJpeg, getTestTime, uploadMedia } from '../../support/fixtures';
import { replaceMethod, withholdResults } from '../../support/media/method-gates';
import {
  createUploadFields,
  downloadFile,
  getUploadOffset,
  listStoredKeys,
  openChunkRequest,
  sendChunk,
  sendTusRequest,
  startUpload,
} from '../../support/media/requests';
import { startSuiteServer } from '../../support/suite-server';

const FILE_BYTES = 100_000;
const CUT_OFFSET = 60_000;

const variables = { PROCESS_ROLE: 'api' };
const server = await startSuiteServer({ variables });
const secondServer = await startSuiteServer({ variables, environment: server.environment });
const { host, guest, event } = await createEventWithGuest(server);

async function createContent(): Promise<Buffer> {
  return Buffer.concat([await createJpeg(), randomBytes(FILE_BYTES)], FILE_BYTES);
}

async function startPartialUpload() {
  const content = await createContent();
  const uploadPath = await startUpload(guest, event, FILE_BYTES);
  await sendChunk(guest, uploadPath, 0, content.subarray(0, CUT_OFFSET));
  const sendRemainder = (user = guest) =>
    sendChunk(user, uploadPath, CUT_OFFSET, content.subarray(CUT_OFFSET));
  return { content, uploadPath, sendRemainder };
}

function listPartKeys(uploadPath: string): Promise<string[]> {
  return listStoredKeys(server, uploadPath.slice(uploadPath.indexOf('uploads/')));
}

/** Sends the bytes before the cut on a request that stays open, and waits until they are stored. */
async function openStalledRequest(uploadPath: string, content: Buffer) {
  const request = openChunkRequest(guest, uploadPath, 0, FILE_BYTES);
  request.write(content.subarray(0, CUT_OFFSET));
  const listPartSizes = async () =>
    Promise.all((await listPartKeys(uploadPath)).map(server.context.storage.getObjectSize));
  await expect.poll(listPartSizes).toEqual([CUT_OFFSET]);
  return request;
}

async function hasStoredContent(
  mediaId: string | null | undefined,
  content: Buffer,
): Promise<boolean> {
  return (await downloadFile(guest, `/media/${mediaId}/original`)).equals(content);
}

test('a standard tus client uploads a file in chunks that a proxy would accept', async () => {
  const content = await createContent();

  const mediaId = await new Promise<string | undefined>((resolve, reject) => {
    new Upload(content, {
      endpoint: `${server.url}/events/${event.id}/uploads`,
      headers: { authorization: `Bearer ${guest.token}` },
      metadata: createUploadFields(),
      chunkSize: 30_000,
      retryDelays: null,
      onSuccess: ({ lastResponse }) => resolve(lastResponse.getHeader(MEDIA_ID_HEADER)),
      onError: reject,
    }).start();
  });

  expect(await hasStoredContent(mediaId, content)).toBe(true);
});

test('after a cut at 60%, only the missing bytes are sent', async () => {
  const content = await createContent();
  const uploadPath = await startUpload(guest, event, FILE_BYTES);

  (await openStalledRequest(uploadPath, content)).destroy();

  await expect.poll(() => getUploadOffset(guest, uploadPath)).toBe(CUT_OFFSET);
  const headers = await sendChunk(guest, uploadPath, CUT_OFFSET, content.subarray(CUT_OFFSET));
  expect(await hasStoredContent(headers.get(MEDIA_ID_HEADER), content)).toBe(true);
});

test('bytes that arrive twice, on a stalled request and on its retry, are stored once', async () => {
  const content = await createContent();
  const uploadPath = await startUpload(guest, event, FILE_BYTES);
  const stalledRequest = await openStalledRequest(uploadPath, content);
  await sendChunk(guest, uploadPath, 0, content.subarray(0, 40_000));

  const [response] = await once(stalledRequest.end(content.subarray(CUT_OFFSET)), 'response');

  expect(await hasStoredContent(response.headers[MEDIA_ID_HEADER], content)).toBe(true);
});

test('an upload continues on another server', async () => {
  const { content, sendRemainder } = await startPartialUpload();

  const headers = await sendRemainder({
    ...guest,
    ...createTestClient(secondServer.url, guest.token),
  });

  expect(await hasStoredContent(headers.get(MEDIA_ID_HEADER), content)).toBe(true);
});

test('a finished upload keeps its media id for a client that lost the response, but no parts', async () => {
  const { uploadPath, sendRemainder } = await startPartialUpload();
  const mediaId = (await sendRemainder()).get(MEDIA_ID_HEADER);

  const headers = await sendTusRequest(guest, uploadPath, { method: 'HEAD' });

  expect(Object.fromEntries(headers)).toMatchObject({
    [MEDIA_ID_HEADER]: mediaId,
    'upload-offset': String(FILE_BYTES),
  });
  expect(await listPartKeys(uploadPath)).toEqual([]);
});

test('until its item is committed, an upload lacks its last byte', async () => {
  const { content, uploadPath, sendRemainder } = await startPartialUpload();
  const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  const restoreStorage = replaceMethod(server.context.storage, 'withLocalFile', () =>
    Promise.reject(error),
  );
  await expect(sendRemainder()).rejects.toMatchObject({ status: 507 });
  restoreStorage();

  expect(await getUploadOffset(guest, uploadPath)).toBe(FILE_BYTES - 1);
  const headers = await sendChunk(guest, uploadPath, FILE_BYTES - 1, content.subarray(-1));
  expect(await hasStoredContent(headers.get(MEDIA_ID_HEADER), content)).toBe(true);
});

test('two requests that finish one upload name the same item', async () => {
  const { content, uploadPath, sendRemainder } = await startPartialUpload();
  const inspections = withholdResults(server.context.imaging, 'inspectPhoto');
  const firstRequest = sendRemainder();
  await inspections.waitForCalls(1);
  const secondRequest = sendChunk(guest, uploadPath, FILE_BYTES - 1, content.subarray(-1));
  await inspections.waitForCalls(2);

  inspections.releaseResults();

  const [firstId, secondId] = (await Promise.all([firstRequest, secondRequest])).map((headers) =>
    headers.get(MEDIA_ID_HEADER),
  );
  expect(secondId).toBe(firstId);
  expect(await hasStoredContent(firstId, content)).toBe(true);
});

test('a chunk at the wrong offset is refused and changes nothing', async () => {
  const { content, uploadPath } = await startPartialUpload();

  await expect(sendChunk(guest, uploadPath, 0, content)).rejects.toMatchObject({
    status: 409,
    code: 'offset_mismatch',
  });

  expect(await getUploadOffset(guest, uploadPath)).toBe(CUT_OFFSET);
});

test('bytes beyond the announced length are refused', async () => {
  const { content, uploadPath } = await startPartialUpload();

  await expect(sendChunk(guest, uploadPath, CUT_OFFSET, content)).rejects.toMatchObject({
    status: 413,
  });
});

test('a file that is not media is refused at its first chunk, and leaves no parts', async () => {
  const uploadPath = await startUpload(guest, event, FILE_BYTES);

  await expect(sendChunk(guest, uploadPath, 0, Buffer.alloc(10_000, 'text'))).rejects.toMatchObject(
    { status: 415 },
  );

  expect(await listPartKeys(uploadPath)).toEqual([]);
});

test('bytes that the multipart route has stored are a duplicate', async () => {
  const { content, sendRemainder } = await startPartialUpload();
  await uploadMedia(guest, event, { content });

  await expect(sendRemainder()).rejects.toMatchObject({ status: 409, code: 'duplicate_media' });
});

test.each([
  ['too_large', MAX_VIDEO_BYTES + 1, { kind: 'video' }],
  ['empty_file', 0, {}],
  ['outside_window', FILE_BYTES, { capturedAt: getTestTime('19:00') }],
] as const)('%s is reported before any byte is sent', async (code, totalBytes, fields) => {
  await expect(startUpload(guest, event, totalBytes, fields)).rejects.toMatchObject({ code });
});

test("another member cannot continue someone's upload", async () => {
  const { sendRemainder } = await startPartialUpload();

  await expect(sendRemainder(host)).rejects.toMatchObject({ status: 404 });
});

test('cancelling an upload deletes its parts', async () => {
  const { uploadPath, sendRemainder } = await startPartialUpload();

  await sendTusRequest(guest, uploadPath, { method: 'DELETE' });

  await expect(sendRemainder()).rejects.toMatchObject({ status: 404 });
  expect(await listPartKeys(uploadPath)).toEqual([]);
});

test('an abandoned upload is purged within a day', async () => {
  const { uploadPath, sendRemainder } = await startPartialUpload();

  server.clock.setTime('2030-06-16T15:00:00Z');
  await server.runSweeps();

  await expect(sendRemainder()).rejects.toMatchObject({ status: 404 });
  expect(await listPartKeys(uploadPath)).toEqual([]);
});

test.each([
  ['OPTIONS', 204],
  ['POST', 412],
])('%s without a protocol version answers %i and names the version', async (method, status) => {
  const response = await guest.fetchPath(`/events/${event.id}/uploads`, { method });

  expect([response.status, response.headers.get('tus-version')]).toEqual([status, '1.0.0']);
});
