import { randomUUID } from 'node:crypto';

import { chatEndpoints } from '@everyroll/contract/chat';

import type { TestUser } from '../fixtures';
import { openTestSocket } from '../test-socket';
import { waitUntil } from '../wait-until';

export async function openChat(
  user: { serverUrl: string; token: string },
  event: { id: string },
  queryString = '',
) {
  const socket = await openTestSocket(user, `/events/${event.id}/chat${queryString}`);
  await socket.waitForFrame('ready');

  const getReceivedTexts = () =>
    socket.frames.filter(({ type }) => type === 'message').map(({ text }) => text);

  /** Resolves to the `ack` or `error` frame. */
  function sendMessage(text: string, clientId: string = randomUUID()) {
    const startIndex = socket.frames.length;
    socket.sendFrame({ type: 'send', clientId, text });
    return waitUntil(`message ${clientId} is answered`, () =>
      socket.frames
        .slice(startIndex)
        .find((frame) => frame.clientId === clientId && frame.type !== 'message'),
    );
  }

  /** Resolves to all received texts, once `text` is among them. */
  async function waitForText(text: string) {
    await waitUntil(`"${text}" arrives`, () => getReceivedTexts().includes(text));
    return getReceivedTexts();
  }

  return { ...socket, sendMessage, waitForText };
}

/** Sends one message on a socket of its own, and resolves to its id. */
export async function postMessage(
  user: { serverUrl: string; token: string },
  event: { id: string },
  text: string,
): Promise<string> {
  const chat = await openChat(user, event);
  const { id } = await chat.sendMessage(text);
  chat.close();
  return String(id);
}

/** Lists the latest page of the history, oldest first. */
export async function listMessageTexts(user: TestUser, { id }: { id: string }): Promise<string[]> {
  const { items } = await user.callEndpoint(chatEndpoints.listMessages, {
    params: { id },
    query: {},
  });
  return items.map(({ text }) => text).reverse();
}
