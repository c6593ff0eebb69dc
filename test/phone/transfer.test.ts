import { randomBytes } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import type { TestPhone } from '../support/phone/contract/test-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { UploadTask } from '../support/phone/doubles/upload-task';
import { startRecordingServer } from '../support/phone/recording-server';

async function createRequest(phone: TestPhone, url: string, content: BlobPart = 'content') {
  const file = await phone.addCapturedFile(new File([content], 'video.mov'));
  const headers = { Authorization: 'Bearer token' };
  return { url, headers, file, fields: { kind: 'video' }, offset: 0, length: file.bytes };
}

describeContract('transfer', (startPhone) => {
  test('posts the fields before the part named file', async () => {
    const phone = startPhone();
    const { url, requests } = await startRecordingServer();
    await phone.transfer.uploadMultipart(await createRequest(phone, url));
    expect(requests).toMatchObject([
      { method: 'POST', headers: { authorization: 'Bearer token' } },
    ]);
    expect(String(requests[0].body)).toMatch(/name="kind".*video.*name="file".*\r\ncontent\r\n/s);
  });

  test('patches exactly the requested range', async () => {
    const phone = startPhone();
    const { url, requests } = await startRecordingServer();
    const content = randomBytes(3_000_000);
    await phone.transfer.uploadChunk({
      ...(await createRequest(phone, url, content)),
      offset: 7,
      length: 2_500_000,
    });
    expect(requests[0].method).toBe('PATCH');
    expect(requests[0].body.equals(content.subarray(7, 2_500_007))).toBe(true);
  });

  test('resolves for an error status, with header names in lower case', async () => {
    const phone = startPhone();
    const { url } = await startRecordingServer(409);
    expect(await phone.transfer.uploadChunk(await createRequest(phone, url))).toMatchObject({
      status: 409,
      headers: { 'upload-offset': '7' },
      body: 'response body',
    });
  });

  test('reports the bytes that it has sent', async () => {
    const phone = startPhone();
    const { url } = await startRecordingServer();
    const onProgress = vi.fn();
    await phone.transfer.uploadChunk({ ...(await createRequest(phone, url)), onProgress });
    await expect.poll(() => onProgress.mock.lastCall).toEqual([7]);
  });

  test('sends nothing when the signal has already aborted', async () => {
    const phone = startPhone();
    const { url, requests } = await startRecordingServer();
    await expect(
      phone.transfer.uploadMultipart({
        ...(await createRequest(phone, url)),
        signal: AbortSignal.abort(),
      }),
    ).rejects.toThrow();
    expect(requests).toEqual([]);
  });

  test('rejects when the signal aborts during the request', async () => {
    const phone = startPhone();
    const { url, requests } = await startRecordingServer(null);
    const controller = new AbortController();
    const upload = phone.transfer.uploadChunk({
      ...(await createRequest(phone, url)),
      signal: controller.signal,
    });
    await expect.poll(() => requests).toHaveLength(1);
    controller.abort();
    await expect(upload).rejects.toThrow();
  });
});

test('an abort that precedes the native start still stops the native task', async () => {
  const phone = startNativePhone('ios');
  const { url } = await startRecordingServer();
  const controller = new AbortController();
  const upload = phone.transfer.uploadMultipart({
    ...(await createRequest(phone, url)),
    signal: controller.signal,
  });
  controller.abort();
  await expect(upload).rejects.toThrow('aborted');
  await expect(UploadTask.latest?.result).rejects.toThrow('cancelled');
});

test('a chunk goes through the background session', async () => {
  const phone = startNativePhone('ios');
  const { url } = await startRecordingServer();
  await phone.transfer.uploadChunk(await createRequest(phone, url));
  expect(UploadTask.latest?.options.sessionType).toBe('background');
});

test.each(['uploadMultipart', 'uploadChunk'] as const)(
  'under Wi-Fi only, %s uses the session that is suspended with the app',
  async (method) => {
    const phone = startNativePhone('ios');
    const { url } = await startRecordingServer();
    await phone.transfer[method]({ ...(await createRequest(phone, url)), isWifiOnly: true });
    expect(UploadTask.latest?.options.sessionType).toBe('foreground');
  },
);

test('a chunk leaves no temporary file', async () => {
  const phone = startNativePhone('ios');
  const { url } = await startRecordingServer();
  await phone.transfer.uploadChunk(await createRequest(phone, url));
  expect(listCacheFileNames()).toEqual(['video.mov']);
});

test('a file that has shrunk is not sent as a short chunk', async () => {
  const phone = startNativePhone('ios');
  const { url, requests } = await startRecordingServer();
  await expect(
    phone.transfer.uploadChunk({ ...(await createRequest(phone, url)), length: 100 }),
  ).rejects.toThrow('ends before');
  expect(requests).toEqual([]);
});
