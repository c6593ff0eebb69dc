import { PING_FRAME, PONG_FRAME, SOCKET_CLOSE_CODES } from '@everyroll/contract/live';

import type { Device } from '@/device/device';
import type { Socket } from '@/device/network';

const HEARTBEAT_INTERVAL_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface ReconnectingSocketOptions<Frame> {
  device: Pick<Device, 'serverUrl' | 'openSocket' | 'network' | 'lifecycle'>;
  path: string;
  token: string;
  onFrame: (frame: Frame) => void;
  onConnectionChange?: (isConnected: boolean) => void;
  /** The server ended the session or the caller's access; the socket stays closed. */
  onRejected?: (closeCode: number) => void;
}

export interface ReconnectingSocket {
  /** Drops the frame while disconnected. */
  sendFrame: (frame: object) => void;
  close: () => void;
}

/** Keeps a socket open while the app is in the foreground, reconnecting with jittered backoff. */
export function openReconnectingSocket<Frame>(
  options: ReconnectingSocketOptions<Frame>,
): ReconnectingSocket {
  const { device } = options;
  const url = device.serverUrl.replace(/^http/, 'ws') + options.path;
  let socket: Socket | null = null;
  let isConnected = false;
  let isAwaitingResponse = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  function setConnected(nextIsConnected: boolean) {
    if (isConnected === nextIsConnected) return;
    isConnected = nextIsConnected;
    options.onConnectionChange?.(isConnected);
  }

  function disconnectSocket() {
    clearTimeout(reconnectTimer);
    clearInterval(heartbeatTimer);
    socket?.close();
    socket = null;
    setConnected(false);
  }

  function scheduleReconnect() {
    disconnectSocket();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    reconnectTimer = setTimeout(connectSocket, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function checkHeartbeat() {
    if (isAwaitingResponse) return scheduleReconnect();
    isAwaitingResponse = true;
    socket?.sendText(PING_FRAME);
  }

  function handleClose(code: number) {
    if (code !== SOCKET_CLOSE_CODES.sessionEnded && code !== SOCKET_CLOSE_CODES.accessRevoked) {
      return scheduleReconnect();
    }
    close();
    options.onRejected?.(code);
  }

  function connectSocket() {
    if (socket || !device.lifecycle.isForeground()) return;
    clearTimeout(reconnectTimer);
    isAwaitingResponse = true;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket = device.openSocket(url, options.token, {
      onOpen() {
        isAwaitingResponse = false;
        setConnected(true);
      },
      onText(text) {
        // Not reset on open, because a failing server can accept a connection and then drop it.
        failureCount = 0;
        isAwaitingResponse = false;
        if (text !== PONG_FRAME) options.onFrame(JSON.parse(text) as Frame);
      },
      onClose: handleClose,
    });
  }

  const subscriptions = [
    device.lifecycle.subscribe((isForeground) =>
      isForeground ? connectSocket() : disconnectSocket(),
    ),
    device.network.subscribe(({ type }) =>
      type === 'none' ? scheduleReconnect() : connectSocket(),
    ),
  ];

  function close() {
    for (const unsubscribe of subscriptions) unsubscribe();
    disconnectSocket();
  }

  connectSocket();
  return {
    sendFrame(frame) {
      if (isConnected) socket?.sendText(JSON.stringify(frame));
    },
    close,
  };
}
