import { chatEndpoints, sendFrameSchema, type ChatFrame } from '@everyroll/contract/chat';
import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import type { MemberCaller } from '../../services/access';
import { subscribeToChat } from '../../services/chat/chat-subscription';
import { deleteMessage } from '../../services/chat/message-deletion';
import { listMessages } from '../../services/chat/message-queries';
import { sendMessage } from '../../services/chat/message-sending';
import { countUnreadMessages, markMessagesRead } from '../../services/chat/read-positions';
import { toRequestError } from '../error-handler';
import type { Router } from '../router';

/** A client that sends this far ahead of its acknowledgements is disconnected. */
const MAX_QUEUED_FRAME_COUNT = 500;

const clientIdSchema = sendFrameSchema.pick({ clientId: true });

async function answerFrame(
  context: Context,
  caller: MemberCaller,
  frameText: string,
): Promise<ChatFrame> {
  const [, frame] = attempt((): unknown => JSON.parse(frameText));
  try {
    return await sendMessage(context, caller, sendFrameSchema.parse(frame));
  } catch (error) {
    const refusal = toRequestError(error);
    if (!refusal) throw error;
    return {
      type: 'error',
      ...clientIdSchema.safeParse(frame).data,
      code: refusal.code,
      message: refusal.message,
    };
  }
}

export function registerChatRoutes(router: Router, context: Context) {
  router.addSocket(chatEndpoints.openChatSocket, (connection, { caller, query }) => {
    const { sendFrame } = connection;
    const runInOrder = pLimit(1);

    // Later frames are dropped too, so that the client resends everything in its original order.
    function abortConnection(error: unknown) {
      runInOrder.clearQueue();
      connection.abort(error);
    }

    connection.onClose(
      subscribeToChat(context, {
        caller,
        afterSequence: query.after,
        sendFrame,
        onError: abortConnection,
      }),
    );
    connection.onFrame((text) => {
      if (runInOrder.pendingCount >= MAX_QUEUED_FRAME_COUNT) {
        return abortConnection(new Error(`More than ${MAX_QUEUED_FRAME_COUNT} frames are queued`));
      }
      void runInOrder(() => answerFrame(context, caller, text).then(sendFrame, abortConnection));
    });
  });
  router.addRoute(chatEndpoints.listMessages, ({ caller, query }) =>
    listMessages(context, caller, query),
  );
  router.addRoute(chatEndpoints.deleteMessage, ({ caller, params }) =>
    deleteMessage(context, caller, params.messageId),
  );
  router.addRoute(chatEndpoints.getUnreadCount, async ({ caller }) => ({
    unreadCount: await countUnreadMessages(context, caller),
  }));
  router.addRoute(chatEndpoints.markMessagesRead, ({ caller, body }) =>
    markMessagesRead(context, caller, body.sequence),
  );
}
