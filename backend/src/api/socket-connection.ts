import { PING_FRAME, PONG_FRAME, SOCKET_CLOSE_CODES } from '@everyroll/contract/live';
import type { WebSocket } from '@fastify/websocket';

import type { Context } from '../context';
import type { Caller } from '../services/access';
import { RequestError, UnauthorizedError } from '../services/errors';
import { getAccessTopic } from '../services/live-updates';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** A client that falls this far behind is disconnected; it backfills when it reconnects. */
const MAX_BUFFERED_BYTES = 4 * 1024 ** 2;

export interface SocketConnection {
  sendFrame: (frame: object) => void;
  /** Subscribe before the handler's first `await`, or early frames are lost. */
  onFrame: (listener: (text: string) => void) => void;
  /** Runs `listener` at once if the socket is already closed. */
  onClose: (listener: () => void) => void;
  /** Logs `error`, and closes with the code that makes the client reconnect and catch up. */
  abort: (error: unknown) => void;
}

function getCloseCode(error: unknown): number {
  if (error instanceof UnauthorizedError) return SOCKET_CLOSE_CODES.sessionEnded;
  if (error instanceof RequestError) return SOCKET_CLOSE_CODES.accessRevoked;
  return SOCKET_CLOSE_CODES.serviceRestart;
}

function startHeartbeat(socket: WebSocket): () => void {
  let isAwaitingPong = false;
  socket.on('pong', () => (isAwaitingPong = false));
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Wraps `socket`, and closes it when `authorize` stops succeeding or updates may have been missed. */
export function createSocketConnection(
  { messageBus, logger }: Context,
  socket: WebSocket,
  caller: Caller,
  authorize: () => Promise<unknown>,
): SocketConnection {
  const connection: SocketConnection = {
    sendFrame(frame) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(JSON.stringify(frame));
    },
    onFrame(listener) {
      socket.on('message', (data: Buffer) => {
        const text = data.toString();
        if (socket.readyState === socket.OPEN && text !== PING_FRAME) listener(text);
      });
    },
    onClose(listener) {
      if (socket.readyState === socket.CLOSED) listener();
      else socket.once('close', listener);
    },
    abort(error) {
      logger.warn({ err: error }, 'Closing a socket');
      socket.close(SOCKET_CLOSE_CODES.serviceRestart);
    },
  };

  function recheckAccess() {
    authorize().catch((error: unknown) => socket.close(getCloseCode(error)));
  }

  socket.on('message', (data: Buffer) => {
    if (data.toString() === PING_FRAME) socket.send(PONG_FRAME);
  });
  connection.onClose(startHeartbeat(socket));
  connection.onClose(messageBus.subscribeToTopic(getAccessTopic(caller.userId), recheckAccess));
  connection.onClose(
    messageBus.subscribeToReconnect(() => socket.close(SOCKET_CLOSE_CODES.serviceRestart)),
  );
  // Access may have been revoked between the handshake and the subscription above.
  recheckAccess();
  return connection;
}
