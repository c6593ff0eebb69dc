import { buildPath } from '@everyroll/contract/endpoint';
import { uploadEndpoints } from '@everyroll/contract/uploads';

import type { AccountScope } from '@/services/session/account-scope';

import { createRequestSizeLimit } from './request-size-limit';
import { createTusClient } from './tus-client';
import { isProxySizeRefusal, type UploadRequest } from './upload-request';

/** Below this size, a lost connection says nothing about the size of the request. */
const MIN_SIZE_RELATED_FAILURE_BYTES = 512 * 1024;

/** Sends a file that fits one request as multipart, and any other through tus. */
export function createFileUploader(scope: Pick<AccountScope, 'api' | 'device'>) {
  const { api, device } = scope;
  const sizeLimit = createRequestSizeLimit();
  const tusClient = createTusClient(scope, sizeLimit);

  /** Resolves to the media id once the server has acknowledged the whole file. */
  async function uploadFile(request: UploadRequest): Promise<string> {
    const { eventId, fields, file, signal, onProgress } = request;
    if (request.uploadId || file.bytes > sizeLimit.getBytes()) return tusClient.uploadFile(request);

    await request.authorizeRequest();
    const response = await device.transfer.uploadMultipart({
      url: api.resolveUrl(buildPath(uploadEndpoints.uploadMedia.path, { id: eventId })),
      headers: api.authHeaders,
      fields,
      file,
      signal,
      isWifiOnly: request.isWifiOnly(),
      onProgress,
    });
    if (isProxySizeRefusal(response)) {
      sizeLimit.recordFailure(file.bytes);
      return tusClient.uploadFile(request);
    }
    const { id } = api.parseResponse(uploadEndpoints.uploadMedia, response);
    sizeLimit.recordSuccess();
    return id;
  }

  /** Some proxies close the connection instead of answering 413, so later requests get smaller. */
  function recordConnectionFailure(fileBytes: number) {
    const requestBytes = Math.min(fileBytes, sizeLimit.getBytes());
    if (requestBytes > MIN_SIZE_RELATED_FAILURE_BYTES) sizeLimit.recordFailure(requestBytes);
  }

  return { uploadFile, recordConnectionFailure, cancelUpload: tusClient.cancelUpload };
}

export type FileUploader = ReturnType<typeof createFileUploader>;
