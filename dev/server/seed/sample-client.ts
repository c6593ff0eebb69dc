import { randomUUID } from 'node:crypto';
import { on } from 'node:events';

import { accountEndpoints, type Session } from '@everyroll/contract/accounts';
import { chatEndpoints, type ChatFrame, type SendFrame } from '@everyroll/contract/chat';
import { buildPath, type Endpoint } from '@everyroll/contract/endpoint';
import axios from 'axios';
import { WebSocket } from 'ws';

import { createApiClient } from '@/services/api/api-client';

import { SAMPLE_ACCOUNTS, type SampleName } from '../../sample-accounts';

const CHAT_TIMEOUT_MS = 60_000;

function rejectFileTransfer(): Promise<never> {
  return Promise.reject(new Error('The seed has no local files; use uploadContent'));
}

function createClient(serverUrl: string, session?: Session) {
  return createApiClient(
    {
      serverUrl,
      httpAdapter: axios.getAdapter('fetch'),
      transfer: { uploadMultipart: rejectFileTransfer, uploadChunk: rejectFileTransfer },
    },
    session && { token: session.token, onUnauthorized() {} },
  );
}

/** Signs a sample account up or in, and returns the app's own API client for it. */
export async function openSampleClient(
  serverUrl: string,
  name: SampleName,
  method: 'signUp' | 'logIn',
) {
  const session = await createClient(serverUrl).callEndpoint(accountEndpoints[method], {
    body: SAMPLE_ACCOUNTS[name],
  });
  const api = createClient(serverUrl, session);

  async function uploadContent<E extends Endpoint>(
    endpoint: E,
    input: { params?: { id: string }; fields?: object; content: Uint8Array },
  ) {
    const body = new FormData();
    for (const [field, value] of Object.entries(input.fields ?? {}))
      body.append(field, String(value));
    body.append('file', new Blob([new Uint8Array(input.content)]), 'upload');
    const url = api.resolveUrl(buildPath(endpoint.path, input.params));
    const response = await fetch(url, { method: 'POST', headers: api.authHeaders, body });
    return api.parseResponse(endpoint, { status: response.status, body: await response.text() });
  }

  async function sendChatMessage(params: { id: string }, text: string) {
    const url = api.resolveUrl(buildPath(chatEndpoints.openChatSocket.path, params));
    const socket = new WebSocket(url, { headers: api.authHeaders });
    const sendFrame: SendFrame = { type: 'send', clientId: randomUUID(), text };
    const signal = AbortSignal.timeout(CHAT_TIMEOUT_MS);
    try {
      for await (const [data] of on(socket, 'message', { signal })) {
        const frame = JSON.parse(String(data)) as ChatFrame;
        if (frame.type === 'ready') socket.send(JSON.stringify(sendFrame));
        if (frame.type === 'error') throw new Error(`Chat message refused with ${frame.code}`);
        if (frame.type === 'ack') return;
      }
    } finally {
      socket.close();
    }
  }

  return {
    userId: session.user.id,
    callEndpoint: api.callEndpoint,
    uploadContent,
    sendChatMessage,
  };
}

export type SampleClient = Awaited<ReturnType<typeof openSampleClient>>;
