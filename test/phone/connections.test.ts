import { once } from 'node:events';

import axios from 'axios';
import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import type { TestPhone } from '../support/phone/contract/test-phone';
import { startRecordingServer, startSocketServer } from '../support/phone/recording-server';

async function connectSocket({ openSocket }: TestPhone) {
  const { socketUrl, connection } = await startSocketServer();
  const listeners = { onOpen: vi.fn(), onText: vi.fn(), onClose: vi.fn() };
  const opening = new Promise((resolve) => listeners.onOpen.mockImplementation(resolve));
  const socket = openSocket(socketUrl, 'session-token', listeners);
  const [[serverSocket, handshake]] = await Promise.all([connection, opening]);
  return { socket, serverSocket, handshake, ...listeners };
}

describeContract('httpAdapter', (startPhone) => {
  test('exchanges a request and a response', async () => {
    const { url, requests } = await startRecordingServer();
    const { data } = await axios.post(url, 'request body', { adapter: startPhone().httpAdapter });
    expect([String(requests[0].body), data]).toEqual(['request body', 'response body']);
  });

  test('rejects when the signal aborts during the request', async () => {
    const { url, requests } = await startRecordingServer(null);
    const controller = new AbortController();
    const request = axios.get(url, {
      adapter: startPhone().httpAdapter,
      signal: controller.signal,
    });
    await expect.poll(() => requests).toHaveLength(1);
    controller.abort();
    await expect(request).rejects.toThrow('canceled');
  });
});

test('a phone’s requests stay out of the system’s HTTP cache', async () => {
  const { url, requests } = await startRecordingServer();
  await axios.get(url, { adapter: startNativePhone('ios').httpAdapter });
  expect(requests[0].headers['cache-control']).toBe('no-store');
});

describeContract('openSocket', (startPhone) => {
  test('carries the token in a header of the handshake', async () => {
    const { headers } = (await connectSocket(startPhone())).handshake;
    expect(headers.authorization ?? headers['sec-websocket-protocol']).toMatch(
      /bearer.session-token$/i,
    );
  });

  test('exchanges text frames', async () => {
    const { socket, serverSocket, onText } = await connectSocket(startPhone());
    serverSocket.on('message', (text) => serverSocket.send(`reply to ${text}`));
    socket.sendText('hello');
    await expect.poll(() => onText.mock.calls).toEqual([['reply to hello']]);
  });

  test('reports the server’s close code', async () => {
    const { serverSocket, onClose } = await connectSocket(startPhone());
    serverSocket.close(4401);
    await expect.poll(() => onClose.mock.calls).toEqual([[4401]]);
  });

  test('does not report a close by the app', async () => {
    const { socket, serverSocket, onClose } = await connectSocket(startPhone());
    socket.close();
    await once(serverSocket, 'close');
    // A second handshake takes longer than the client's half of the first one's closure.
    await connectSocket(startPhone());
    expect(onClose).not.toHaveBeenCalled();
  });
});
