import { buildPath, type Endpoint } from '@everyroll/contract/endpoint';
import { idSchema } from '@everyroll/contract/fields';
import {
  MEDIA_ID_HEADER,
  OFFSET_MISMATCH_CODE,
  TUS_CHUNK_CONTENT_TYPE,
  TUS_VERSION,
  uploadEndpoints,
} from '@everyroll/contract/uploads';
import { mapValues } from 'es-toolkit';

import type { TransferResponse } from '@/device/files';
import { NetworkError } from '@/services/api/api-error';
import type { AccountScope } from '@/services/session/account-scope';

import type { RequestSizeLimit } from './request-size-limit';
import { isProxySizeRefusal, type UploadRequest } from './upload-request';

const MAX_UNPRODUCTIVE_REQUEST_COUNT = 10;

type UploadParams = { id: string; uploadId: string };
type UploadPosition = { offset: number; mediaId?: string };

function encodeMetadata(fields: Record<string, string>): string {
  const encodeValue = (value: string) =>
    btoa(String.fromCharCode(...new TextEncoder().encode(value)));
  return Object.entries(fields)
    .map(([name, value]) => `${name} ${encodeValue(value)}`)
    .join(',');
}

/** A tus 1.0 client whose chunks go through the device's file transfer, never through memory. */
export function createTusClient(
  { api, device }: Pick<AccountScope, 'api' | 'device'>,
  sizeLimit: RequestSizeLimit,
) {
  const commonHeaders = { ...api.authHeaders, 'Tus-Resumable': TUS_VERSION };

  async function sendControlRequest(
    endpoint: Endpoint,
    params: Record<string, string>,
    options: { signal: AbortSignal; headers?: Record<string, string> },
  ): Promise<TransferResponse> {
    const response = await api.sendRequest(endpoint, params, {
      headers: { ...commonHeaders, ...options.headers },
      signal: options.signal,
    });
    const headers: Record<string, unknown> = { ...response.headers };
    return { status: response.status, headers: mapValues(headers, String), body: response.data };
  }

  function throwResponseError(endpoint: Endpoint, response: TransferResponse): never {
    api.parseResponse(endpoint, response);
    throw new NetworkError(`The response to ${endpoint.method} ${endpoint.path} lacks tus headers`);
  }

  function parsePosition(endpoint: Endpoint, response: TransferResponse): UploadPosition {
    const offset = Number.parseInt(response.headers['upload-offset'] ?? '', 10);
    if (response.status >= 300 || Number.isNaN(offset)) throwResponseError(endpoint, response);
    return { offset, mediaId: response.headers[MEDIA_ID_HEADER] };
  }

  async function createUpload(request: UploadRequest): Promise<string> {
    const { eventId, fields, file, signal } = request;
    const endpoint = uploadEndpoints.createUpload;
    const headers = {
      'Upload-Length': String(file.bytes),
      'Upload-Metadata': encodeMetadata(fields),
    };
    await request.authorizeRequest();
    const response = await sendControlRequest(endpoint, { id: eventId }, { headers, signal });
    // Only the id is taken from Location, so that the token is never sent to another origin.
    const { data: uploadId } = idSchema.safeParse(response.headers.location?.split('/').at(-1));
    if (response.status !== 201 || !uploadId) throwResponseError(endpoint, response);
    await request.onUploadCreated(uploadId);
    return uploadId;
  }

  /** Resolves to null if the upload has expired. */
  async function fetchPosition(params: UploadParams, signal: AbortSignal) {
    const endpoint = uploadEndpoints.getUploadOffset;
    const response = await sendControlRequest(endpoint, params, { signal });
    return response.status === 404 ? null : parsePosition(endpoint, response);
  }

  async function sendChunk(request: UploadRequest, params: UploadParams, offset: number) {
    const { file, signal } = request;
    const endpoint = uploadEndpoints.appendToUpload;
    await request.authorizeRequest();
    const length = Math.min(sizeLimit.getBytes(), file.bytes - offset);
    request.onProgress(offset);
    const response = await device.transfer.uploadChunk({
      url: api.resolveUrl(buildPath(endpoint.path, params)),
      headers: {
        ...commonHeaders,
        'Content-Type': TUS_CHUNK_CONTENT_TYPE,
        'Upload-Offset': String(offset),
      },
      file,
      offset,
      length,
      signal,
      isWifiOnly: request.isWifiOnly(),
      onProgress: (sentBytes) => request.onProgress(offset + sentBytes),
    });
    if (isProxySizeRefusal(response) && sizeLimit.recordFailure(length)) return { offset };
    if (response.status === 409 && response.body.includes(OFFSET_MISMATCH_CODE)) {
      return fetchPosition(params, signal);
    }
    if (response.status === 404) return null;
    const position = parsePosition(endpoint, response);
    sizeLimit.recordSuccess();
    request.onChunkStored();
    return position;
  }

  /** Resolves to the media id, or to null if the upload has expired. */
  async function sendRemainder(
    request: UploadRequest,
    params: UploadParams,
    startPosition: UploadPosition | null,
  ): Promise<string | null> {
    let position = startPosition;
    let unproductiveCount = 0;
    while (position && !position.mediaId) {
      const { offset } = position;
      position = await sendChunk(request, params, offset);
      unproductiveCount = position && position.offset <= offset ? unproductiveCount + 1 : 0;
      if (unproductiveCount > MAX_UNPRODUCTIVE_REQUEST_COUNT) {
        throw new NetworkError(`Upload ${params.uploadId} does not advance past offset ${offset}`);
      }
    }
    return position?.mediaId ?? null;
  }

  /** Continues the request's upload, or starts one. Resolves to the media id. */
  async function uploadFile(request: UploadRequest): Promise<string> {
    if (request.uploadId) {
      const params = { id: request.eventId, uploadId: request.uploadId };
      const position = await fetchPosition(params, request.signal);
      const mediaId = await sendRemainder(request, params, position);
      if (mediaId) return mediaId;
    }
    const params = { id: request.eventId, uploadId: await createUpload(request) };
    const mediaId = await sendRemainder(request, params, { offset: 0 });
    if (!mediaId) throw new NetworkError(`Upload ${params.uploadId} expired during its transfer`);
    return mediaId;
  }

  async function cancelUpload(params: UploadParams, signal: AbortSignal) {
    await sendControlRequest(uploadEndpoints.cancelUpload, params, { signal });
  }

  return { uploadFile, cancelUpload };
}
