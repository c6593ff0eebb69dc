import { randomUUID } from 'node:crypto';
import { request as createHttpRequest } from 'node:http';

import { mediaEndpoints } from '@everyroll/contract/media';
import {
  TUS_CHUNK_CONTENT_TYPE,
  TUS_VERSION,
  type UploadFields,
} from '@everyroll/contract/uploads';

import { parseResponse } from '../api-client';
import { getTestTime, type TestUser } from '../fixtures';
import type { TestServer } from '../test-server';

const VERSION_HEADER = { 'tus-resumable': TUS_VERSION };

export function deleteMedia(user: TestUser, { id }: { id: string }) {
  return user.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });
}

export async function downloadFile(user: TestUser, path: string | null): Promise<Buffer> {
  const response = await user.fetchPath(path ?? '');
  if (!response.ok) await parseResponse(response);
  return Buffer.from(await response.arrayBuffer());
}

export async function listStoredKeys(server: TestServer, prefix = ''): Promise<string[]> {
  const keys = [];
  for await (const key of server.context.storage.listKeys(prefix)) keys.push(key);
  return keys.sort();
}

/** Starts a request whose body the caller writes, and may cut off with `destroy`. */
export function openRequest(
  user: TestUser,
  method: string,
  path: string,
  headers: Record<string, string | number>,
) {
  const request = createHttpRequest(new URL(path, user.serverUrl), {
    method,
    agent: false,
    headers: { ...headers, authorization: `Bearer ${user.token}` },
  });
  return request.on('error', () => {});
}

export function createUploadFields(overrides: Partial<UploadFields> = {}): Record<string, string> {
  const fields = {
    deviceAssetId: `test:${randomUUID()}`,
    capturedAt: getTestTime('14:30'),
    kind: 'photo',
    width: 0,
    height: 0,
    ...overrides,
  };
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, String(value)]));
}

/** Resolves to the response's headers, or rejects with ApiResponseError. */
export async function sendTusRequest(
  user: TestUser,
  path: string,
  init: RequestInit,
): Promise<Headers> {
  const response = await user.fetchPath(path, {
    ...init,
    headers: { ...VERSION_HEADER, ...init.headers },
  });
  await parseResponse(response);
  return response.headers;
}

/** Resolves to the path of the new upload. */
export async function startUpload(
  user: TestUser,
  event: { id: string },
  totalBytes: number,
  overrides?: Partial<UploadFields>,
): Promise<string> {
  const metadata = Object.entries(createUploadFields(overrides)).map(
    ([name, value]) => `${name} ${btoa(value)}`,
  );
  const headers = await sendTusRequest(user, `/events/${event.id}/uploads`, {
    method: 'POST',
    headers: { 'upload-length': String(totalBytes), 'upload-metadata': metadata.join() },
  });
  return headers.get('location') ?? '';
}

function createChunkHeaders(offset: number) {
  return {
    ...VERSION_HEADER,
    'upload-offset': String(offset),
    'content-type': TUS_CHUNK_CONTENT_TYPE,
  };
}

export function sendChunk(user: TestUser, uploadPath: string, offset: number, chunk: Uint8Array) {
  const body = chunk as Uint8Array<ArrayBuffer>;
  return sendTusRequest(user, uploadPath, {
    method: 'PATCH',
    headers: createChunkHeaders(offset),
    body,
  });
}

export function openChunkRequest(
  user: TestUser,
  uploadPath: string,
  offset: number,
  chunkBytes: number,
) {
  return openRequest(user, 'PATCH', uploadPath, {
    ...createChunkHeaders(offset),
    'content-length': chunkBytes,
  });
}

export async function getUploadOffset(user: TestUser, uploadPath: string): Promise<number> {
  const headers = await sendTusRequest(user, uploadPath, { method: 'HEAD' });
  return Number(headers.get('upload-offset'));
}
