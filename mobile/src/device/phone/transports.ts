import axios, { type AxiosAdapter } from 'axios';

import type { SocketFactory } from '@/device/network';
import { adaptWebSocket } from '@/device/web-socket';

/** React Native's constructor takes handshake headers, which the DOM's type does not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const phoneHttpAdapter: AxiosAdapter = (config) => {
  // The app cannot evict deleted media from the system's HTTP cache, so nothing may enter it.
  config.headers.set('Cache-Control', 'no-store');
  return axios.getAdapter('xhr')(config);
};

export const openPhoneSocket: SocketFactory = (url, token, listeners) => {
  const WebSocketWithHeaders: NativeWebSocket = WebSocket;
  const headers = { Authorization: `Bearer ${token}` };
  return adaptWebSocket(new WebSocketWithHeaders(url, undefined, { headers }), listeners);
};
