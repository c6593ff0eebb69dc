import {
  chatEndpoints,
  type ChatFrame,
  type ChatMessage,
  type SendFrame,
} from '@everyroll/contract/chat';
import { buildPath } from '@everyroll/contract/endpoint';

import { queryKeys } from '@/services/api/query-keys';
import { openReconnectingSocket } from '@/services/api/reconnecting-socket';
import type { AccountScope } from '@/services/session/account-scope';
import { runDetached } from '@/services/tasks';

import type { ChatOutbox } from './chat-outbox';

/** One event's chat socket. It sends one message at a time, which keeps them in order. */
export function openChatConnection(
  { device, token, queryClient }: AccountScope,
  eventId: string,
  outbox: ChatOutbox,
  onMessage: (message: ChatMessage) => void,
) {
  let canSend = false;

  function sendNextMessage() {
    const message = outbox.listSendableMessages().find((pending) => pending.eventId === eventId);
    if (!canSend || !message) return;
    canSend = false;
    socket.sendFrame({
      type: 'send',
      clientId: message.clientId,
      text: message.text,
    } satisfies SendFrame);
  }

  async function backfillHistory() {
    const queryKey = queryKeys.getResourceKey(eventId, 'chat');
    // A fetch that began before the socket was ready could miss a message.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function handleFrame(frame: ChatFrame) {
    switch (frame.type) {
      case 'message':
        onMessage(frame);
        return;
      case 'ready':
        void backfillHistory();
        break;
      case 'ack':
        if (frame.message) onMessage(frame.message);
        runDetached('Removing a sent message', outbox.removeMessage(frame.clientId));
        break;
      case 'error':
        if (frame.clientId) {
          runDetached('Recording a refusal', outbox.setFailure(frame.clientId, frame.message));
        }
        break;
    }
    canSend = true;
    sendNextMessage();
  }

  const socket = openReconnectingSocket<ChatFrame>({
    device,
    token,
    path: buildPath(chatEndpoints.openChatSocket.path, { id: eventId }),
    onFrame: handleFrame,
    onConnectionChange() {
      canSend = false;
    },
  });
  return { sendNextMessage, close: socket.close };
}

export type ChatConnection = ReturnType<typeof openChatConnection>;
