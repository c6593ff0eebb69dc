import type { ClientRequest } from 'node:http';

import axios from 'axios';
import { mapValues } from 'es-toolkit';
import { WebSocket } from 'ws';

import type { Device } from '@/device/device';
import type { LocalFile, TransferRequest, TransferResponse } from '@/device/files';
import type { SocketFactory } from '@/device/network';

export type Transports = Pick<Device, 'httpAdapter' | 'openSocket' | 'transfer'>;

const openSocket: SocketFactory = (url, token, listeners) => {
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  socket.on('open', listeners.onOpen);
  socket.on('message', (data) => listeners.onText(String(data)));
  socket.on('close', listeners.onClose);
  // Every error is followed by a close event.
  socket.on('error', () => {});
  return {
    sendText: (text) => socket.send(text),
    close() {
      for (const eventName of ['open', 'message', 'close']) socket.removeAllListeners(eventName);
      socket.terminate();
    },
  };
};

async function sendBody(
  method: 'POST' | 'PATCH',
  request: TransferRequest,
  data: Blob | FormData,
): Promise<TransferResponse> {
  const response = await axios.request<string>({
    method,
    data,
    url: request.url,
    headers: request.headers,
    signal: request.signal,
    // Following redirects would buffer the whole body.
    maxRedirects: 0,
    validateStatus: null,
    responseType: 'text',
    onUploadProgress: ({ loaded }) => request.onProgress?.(loaded),
  });
  // A refusal can come before the body is sent, and would otherwise leave the connection open.
  if (response.status >= 400) (response.request as ClientRequest).destroy();
  const headers: Record<string, unknown> = { ...response.headers };
  return { status: response.status, body: response.data, headers: mapValues(headers, String) };
}

/** Real HTTP and WebSocket connections. */
export function createNodeTransports(readBlob: (file: LocalFile) => Blob): Transports {
  return {
    httpAdapter: axios.getAdapter('http'),
    openSocket,
    transfer: {
      async uploadMultipart(request) {
        const form = axios.toFormData(request.fields, new FormData()) as FormData;
        form.append('file', readBlob(request.file), 'upload');
        return sendBody('POST', request, form);
      },
      async uploadChunk(request) {
        const { file, offset, length, headers } = request;
        const chunk = readBlob(file).slice(offset, offset + length, headers['Content-Type']);
        return sendBody('PATCH', request, chunk);
      },
    },
  };
}
