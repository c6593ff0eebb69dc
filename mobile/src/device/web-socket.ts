import type { Socket, SocketListeners } from './network';

/** Adapts a standard WebSocket, which phones and browsers construct differently. */
export function adaptWebSocket(webSocket: WebSocket, listeners: SocketListeners): Socket {
  webSocket.onopen = listeners.onOpen;
  webSocket.onmessage = (event) => listeners.onText(String(event.data));
  webSocket.onclose = (event) => listeners.onClose(event.code);
  return {
    sendText: (text) => webSocket.send(text),
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
