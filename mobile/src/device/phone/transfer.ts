import { mapKeys } from 'es-toolkit';
import { UploadType, type File, type UploadOptions, type UploadResult } from 'expo-file-system';

import type { FileTransfer, TransferRequest, TransferResponse } from '@/device/files';

import { readFileRange } from './file-bytes';
import { resolveFile } from './file-store';
import { allocateTemporaryFile, deleteIfPresent } from './temporary-files';

const COPY_BUFFER_BYTES = 1024 ** 2;

function toTransferResponse({ status, headers, body }: UploadResult): TransferResponse {
  return { status, body, headers: mapKeys(headers, (_value, name) => name.toLowerCase()) };
}

function sendFile(body: File, request: TransferRequest, options: UploadOptions) {
  const { url, headers, signal, isWifiOnly, onProgress } = request;
  // iOS moves a background session's request to cellular, and the library cannot forbid that.
  const sessionType = isWifiOnly ? 'foreground' : 'background';
  return new Promise<TransferResponse>((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`The upload to ${url} was aborted`));
    if (signal?.aborted) return rejectAsAborted();

    const task = body.createUploadTask(url, { ...options, headers, sessionType });
    const subscription = task.addListener('progress', ({ bytesSent }) => {
      // The native task forgets a cancellation that precedes its start, but a release stops it.
      if (signal?.aborted) task.release();
      else onProgress?.(bytesSent);
    });

    function handleAbort() {
      task.cancel();
      rejectAsAborted();
    }

    signal?.addEventListener('abort', handleAbort);
    task
      .uploadAsync()
      .then(toTransferResponse)
      .finally(() => {
        signal?.removeEventListener('abort', handleAbort);
        subscription.remove();
      })
      .then(resolve, reject);
  });
}

function copyRange(source: File, destination: File, offset: number, length: number) {
  const endOffset = offset + length;
  destination.create();
  for (let position = offset; position < endOffset; position += COPY_BUFFER_BYTES) {
    const byteCount = Math.min(COPY_BUFFER_BYTES, endOffset - position);
    const bytes = readFileRange(source, position, byteCount);
    if (bytes.length < byteCount) throw new Error(`${source.uri} ends before offset ${endOffset}`);
    destination.write(bytes, { append: true });
  }
}

export const phoneTransfer: FileTransfer = {
  uploadMultipart: (request) =>
    sendFile(resolveFile(request.file), request, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      parameters: request.fields,
      fieldName: 'file',
    }),
  // A background session sends whole files only, so each chunk becomes a file of its own.
  async uploadChunk(request) {
    const chunk = allocateTemporaryFile();
    try {
      copyRange(resolveFile(request.file), chunk, request.offset, request.length);
      return await sendFile(chunk, request, {
        httpMethod: 'PATCH',
        uploadType: UploadType.BINARY_CONTENT,
      });
    } finally {
      deleteIfPresent(chunk);
    }
  },
};
