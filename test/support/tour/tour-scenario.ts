import { folderEndpoints } from '@everyroll/contract/folders';
import { inboxEndpoints } from '@everyroll/contract/inbox';

import { postMessage } from '../chat/chat-client';
import { createSubEvent, getTestRange } from '../events/requests';
import {
  createEvent,
  createUser,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
  type TestUser,
} from '../fixtures';
import { waitUntilReady } from '../recaps/recap-fixtures';
import { advanceClock } from '../recaps/recap-server';
import { uploadScoredMedia } from '../tagging/fixtures';
import type { TestServer } from '../test-server';

/** Everything in the scenario that users would have typed or photographed. */
export interface TourContent {
  hostName: string;
  guestName: string;
  liveTitle: string;
  endedTitle: string;
  subEventName: string;
  folderName: string;
  message: string;
  createPhoto: () => Promise<Buffer>;
}

async function createEventWithRecap(server: TestServer, host: TestUser, content: TourContent) {
  server.clock.setTime(getTestTime('11:00'));
  const range = getTestRange('10:00', '12:00');
  const event = await createEvent(host, { title: content.endedTitle, ...range });
  const photo = { content: await content.createPhoto(), capturedAt: range.startAt };
  await uploadScoredMedia(host, event, photo);
  await advanceClock(server, '15:00');
  await waitUntilReady(host, event);
}

/** Creates a host who has something on every screen, and an event that they have not joined. */
export async function createTourScenario(server: TestServer, content: TourContent) {
  const host = await createUser(server, content.hostName);
  const guest = await createUser(server, content.guestName);
  await createEventWithRecap(server, host, content);

  const event = await createEvent(host, { title: content.liveTitle });
  const { id } = event;
  const uploadPhoto = async (user: TestUser, time: string) =>
    uploadProcessedMedia(user, event, {
      content: await content.createPhoto(),
      capturedAt: getTestTime(time),
    });
  await joinEvent(guest, event);
  await createSubEvent(host, event, content.subEventName);
  const hostPhoto = await uploadPhoto(host, '14:10');
  await uploadPhoto(guest, '14:20');
  const messageId = await postMessage(guest, event, content.message);
  await host.callEndpoint(folderEndpoints.createFolder, {
    params: { id },
    body: { name: content.folderName },
  });

  const body = { note: content.message };
  await guest.callEndpoint(inboxEndpoints.reportMedia, { params: { id: hostPhoto.id }, body });
  await host.callEndpoint(inboxEndpoints.reportMessage, { params: { id, messageId }, body });
  server.moderator.verdict = 'blocked';
  const blockedPhoto = await uploadPhoto(guest, '14:30');
  server.moderator.verdict = 'ok';
  await guest.callEndpoint(inboxEndpoints.requestReview, { params: { id: blockedPhoto.id } });

  const { inviteUrl } = await createEvent(guest, {
    title: content.endedTitle,
    ...getTestRange('20:00', '23:00'),
  });
  return { ...content, host, guest, event, inviteUrl };
}

export type TourScenario = Awaited<ReturnType<typeof createTourScenario>>;
