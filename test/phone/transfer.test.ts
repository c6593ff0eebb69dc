import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { phoneTransfer } from '@/device/phone/transfer';

import { createBrowserTransfer } from '../../web/src/device/transfer';
import { listCacheFileNames, mountFileSystem, writeUserFile } from '../support/phone/file-system';
import { startRecordingServer } from '../support/phone/recording-server';
import { UploadTask } from '../support/phone/upload-task';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));

const browserTransfer = createBrowserTransfer(
  async ({ uri }) => new Blob([await readFile(new URL(uri))]),
);

function createRequest(url: string, content: Uint8Array | string = 'content') {
  const file = writeUserFile('video.mov', content);
  const headers = { Authorization: 'Bearer token' };
  return { url, headers, file, fields: { kind: 'video' }, offset: 0, length: file.bytes };
}

beforeEach(mountFileSystem);

describe.each([
  ['phone', phoneTransfer],
  ['simulator', browserTransfer],
])('the %s transfer', (_name, transfer) => {
  test('posts the fields before the part named file', async () => {
    const { url, requests } = await startRecordingServer();
    await transfer.uploadMultipart(createRequest(url));
    expect(requests).toMatchObject([
      { method: 'POST', headers: { authorization: 'Bearer token' } },
    ]);
    expect(String(requests[0].body)).toMatch(/name="kind".*video.*name="file".*\r\ncontent\r\n/s);
  });

  test('patches exactly the requested range', async () => {
    const { url, requests } = await startRecordingServer();
    const content = randomBytes(3_000_000);
    await transfer.uploadChunk({ ...createRequest(url, content), offset: 7, length: 2_500_000 });
    expect(requests[0].method).toBe('PATCH');
    expect(requests[0].body.equals(content.subarray(7, 2_500_007))).toBe(true);
  });

  test('resolves for an error status, with header names in lower case', async () => {
    const { url } = await startRecordingServer(409);
    expect(await transfer.uploadChunk(createRequest(url))).toMatchObject({
      status: 409,
      headers: { 'upload-offset': '7' },
      body: 'response body',
    });
  });

  test('reports the bytes that it has sent', async () => {
    const { url } = await startRecordingServer();
    const onProgress = vi.fn();
    await transfer.uploadChunk({ ...createRequest(url), onProgress });
    await expect.poll(() => onProgress.mock.lastCall).toEqual([7]);
  });

  test('sends nothing when the signal has already aborted', async () => {
    const { url, requests } = await startRecordingServer();
    await expect(
      transfer.uploadMultipart({ ...createRequest(url), signal: AbortSignal.abort() }),
    ).rejects.toThrow();
    expect(requests).toEqual([]);
  });

  test('rejects when the signal aborts during the request', async () => {
    const { url, requests } = await startRecordingServer(null);
    const controller = new AbortController();
    const upload = transfer.uploadChunk({ ...createRequest(url), signal: controller.signal });
    await expect.poll(() => requests).toHaveLength(1);
    controller.abort();
    await expect(upload).rejects.toThrow();
  });
});

test('an abort that precedes the native start still stops the native task', async () => {
  const { url } = await startRecordingServer();
  const controller = new AbortController();
  const upload = phoneTransfer.uploadMultipart({
    ...createRequest(url),
    signal: controller.signal,
  });
  controller.abort();
  await expect(upload).rejects.toThrow('aborted');
  await expect(UploadTask.latest?.result).rejects.toThrow('cancelled');
});

test('a chunk goes through the background session', async () => {
  await phoneTransfer.uploadChunk(createRequest((await startRecordingServer()).url));
  expect(UploadTask.latest?.options.sessionType).toBe('background');
});

test.each(['uploadMultipart', 'uploadChunk'] as const)(
  'under Wi-Fi only, %s uses the session that is suspended with the app',
  async (method) => {
    const { url } = await startRecordingServer();
    await phoneTransfer[method]({ ...createRequest(url), isWifiOnly: true });
    expect(UploadTask.latest?.options.sessionType).toBe('foreground');
  },
);

test('a chunk leaves no temporary file', async () => {
  await phoneTransfer.uploadChunk(createRequest((await startRecordingServer()).url));
  expect(listCacheFileNames()).toEqual([]);
});

test('a file that has shrunk is not sent as a short chunk', async () => {
  const { url, requests } = await startRecordingServer();
  await expect(phoneTransfer.uploadChunk({ ...createRequest(url), length: 100 })).rejects.toThrow(
    'ends before',
  );
  expect(requests).toEqual([]);
});
