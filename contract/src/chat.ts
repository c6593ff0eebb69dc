import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import {
  createParagraphSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';
import { MAX_MESSAGE_LENGTH } from './limits';

const sequenceSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const messageTextSchema = createParagraphSchema(MAX_MESSAGE_LENGTH).min(
  1,
  'Write a message first.',
);

export const chatMessageSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  clientId: z.string(),
  /** Orders an event's messages. It increases, but may skip values. */
  sequence: z.int(),
  text: z.string(),
  sentAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const sendFrameSchema = z.object({
  type: z.literal('send'),
  clientId: z.string().regex(/^\P{Cc}{1,128}$/u),
  text: messageTextSchema,
});
export type SendFrame = z.infer<typeof sendFrameSchema>;

export type ChatFrame =
  /** The backfill is complete, and every later message will be delivered. */
  | { type: 'ready' }
  | ({ type: 'message' } & ChatMessage)
  /** `message` is null when a resent message has been deleted since. */
  | { type: 'ack'; clientId: string; id: string; message: ChatMessage | null }
  | { type: 'error'; clientId?: string; code: string; message: string };

const chatPageSchema = z.object({
  items: z.array(chatMessageSchema),
  /** The `before` value of the next, older page. */
  nextBefore: z.int().nullable(),
  /** Messages up to this sequence that the pages leave out are deleted or blocked. */
  lastSequence: z.int(),
});
export type ChatPage = z.infer<typeof chatPageSchema>;

export const messageParamsSchema = idParamsSchema.extend({ messageId: idSchema });

const memberEndpoint = { access: 'member', params: idParamsSchema } as const;

export const chatEndpoints = {
  openChatSocket: {
    ...memberEndpoint,
    method: 'GET',
    path: '/events/:id/chat',
    summary: "WebSocket of an event's chat; `after` replays the messages after that sequence",
    query: z.object({ after: sequenceSchema.optional() }),
  },
  listMessages: {
    ...memberEndpoint,
    method: 'GET',
    path: '/events/:id/messages',
    summary: 'List chat messages, newest first',
    query: z.object({ before: sequenceSchema.optional(), limit: pageQuerySchema.shape.limit }),
    response: chatPageSchema,
  },
  deleteMessage: {
    ...memberEndpoint,
    method: 'DELETE',
    path: '/events/:id/messages/:messageId',
    summary: "Delete the caller's message, or any message as a host",
    params: messageParamsSchema,
  },
  getUnreadCount: {
    ...memberEndpoint,
    method: 'GET',
    path: '/events/:id/read-position',
    summary: "Count the messages after the caller's read position",
    response: z.object({ unreadCount: z.int() }),
  },
  markMessagesRead: {
    ...memberEndpoint,
    method: 'PUT',
    path: '/events/:id/read-position',
    summary: "Advance the caller's read position in the chat",
    body: z.object({ sequence: sequenceSchema }),
  },
} as const satisfies EndpointGroup;
