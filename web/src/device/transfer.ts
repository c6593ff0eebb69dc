import { TUS_CHUNK_CONTENT_TYPE } from '@everyroll/contract/uploads';
import axios from 'axios';
import { mapValues } from 'es-toolkit';

import type { FileTransfer, LocalFile, TransferRequest, TransferResponse } from '@/device/files';

async function sendBody(
  method: 'POST' | 'PATCH',
  { url, headers, signal, onProgress }: TransferRequest,
  body: Blob | FormData,
): Promise<TransferResponse> {
  const response = await axios.request<string>({
    method,
    url,
    headers,
    signal,
    data: body,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: onProgress && (({ loaded }) => onProgress(loaded)),
  });
  return {
    status: response.status,
    headers: mapValues<Record<string, unknown>, string, string>({ ...response.headers }, String),
    body: response.data,
  };
}

export function createBrowserTransfer(readBlob: (file: LocalFile) => Promise<Blob>): FileTransfer {
  return {
    async uploadMultipart(request) {
      const body = new FormData();
      for (const [name, value] of Object.entries(request.fields)) body.append(name, value);
      body.append('file', await readBlob(request.file), 'upload');
      return sendBody('POST', request, body);
    },
    async uploadChunk(request) {
      const { file, offset, length } = request;
      const blob = await readBlob(file);
      const chunk = blob.slice(offset, offset + length, TUS_CHUNK_CONTENT_TYPE);
      return sendBody('PATCH', request, chunk);
    },
  };
}
