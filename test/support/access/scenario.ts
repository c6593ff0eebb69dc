import { loadPageAssets } from '@everyroll/backend/pages/assets';
import { inboxEndpoints } from '@everyroll/contract/inbox';

import { createTestClient } from '../api-client';
import { postMessage } from '../chat/chat-client';
import { createSubEvent, getTestRange, updateEvent, updateMemberRole } from '../events/requests';
import { insertNameOnlyUser } from '../events/server-state';
import {
  createEvent,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
  type TestUser,
} from '../fixtures';
import { createVideo } from '../media/video-files';
import { tagItems, waitUntilReady } from '../recaps/recap-fixtures';
import { createExport, saveWall } from '../sharing/requests';
import type { TestServer } from '../test-server';
import {
  createAvatar,
  createCover,
  createFolder,
  createReport,
  createResumableUpload,
  getLastSegment,
} from './resources';

export const CALLER_NAMES = ['host', 'cohost', 'guest', 'stranger', 'signedOut'] as const;

/** An event with one caller of each kind, and another guest who owns its resources by default. */
export async function createScenario(server: TestServer) {
  const insertUser = async () => (await insertNameOnlyUser(server)) as TestUser;
  const users = {
    host: await insertUser(),
    cohost: await insertUser(),
    guest: await insertUser(),
    otherGuest: await insertUser(),
    stranger: await insertUser(),
  };
  const event = await createEvent(users.host, { isPublic: true });
  for (const user of [users.cohost, users.guest, users.otherGuest]) await joinEvent(user, event);
  await updateMemberRole(users.host, event, users.cohost, 'cohost');
  return {
    ...users,
    signedOut: { ...createTestClient(server.url), token: undefined },
    server,
    event,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;
type ResourceFactory = (scenario: Scenario, owner: TestUser) => Promise<string> | string;

async function createItem({ event }: Scenario, owner: TestUser): Promise<string> {
  return (await uploadProcessedMedia(owner, event)).id;
}

async function createBlockedItem(scenario: Scenario, owner: TestUser): Promise<string> {
  scenario.server.moderator.verdict = 'blocked';
  return createItem(scenario, owner).finally(() => (scenario.server.moderator.verdict = 'ok'));
}

/** Creates what a `{placeholder}` in a row's path names, and returns the value to put there. */
export const RESOURCE_FACTORIES: Record<string, ResourceFactory> = {
  event: ({ event }) => event.id,
  code: ({ event }) => event.inviteCode,
  slug: ({ event }) => event.publicSlug ?? '',
  user: (_scenario, owner) => owner.id,
  hostUser: ({ host }) => host.id,
  item: createItem,
  blockedItem: createBlockedItem,
  async itemInReview(scenario, owner) {
    const id = await createBlockedItem(scenario, owner);
    await owner.callEndpoint(inboxEndpoints.requestReview, { params: { id } });
    return id;
  },
  async taggableItem(scenario, owner) {
    const { host, cohost, guest, stranger } = scenario;
    for (const user of [host, cohost, guest, stranger]) await tagItems(user, []);
    return createItem(scenario, owner);
  },
  async video({ event }, owner) {
    return (
      await uploadProcessedMedia(owner, event, { kind: 'video', content: await createVideo() })
    ).id;
  },
  async film({ host, event }, owner) {
    await updateEvent(host, event, getTestRange('09:00', '10:00'));
    await uploadProcessedMedia(owner, event, {
      source: 'manual',
      capturedAt: getTestTime('09:30'),
    });
    return getLastSegment((await waitUntilReady(host, event)).videoUrl);
  },
  async filledEvent(scenario, owner) {
    await createItem(scenario, owner);
    return scenario.event.id;
  },
  export: async ({ event }, owner) => getLastSegment((await createExport(owner, event)).url),
  wall: async ({ host, event }) => (await saveWall(host, event)).slug,
  asset: async () => getLastSegment((await loadPageAssets()).urls.styles),
  screen: () => 'sign-in',
  subEvent: async ({ host, event }) => (await createSubEvent(host, event)).id,
  cover: ({ host, event }) => createCover(host, event),
  avatar: (_scenario, owner) => createAvatar(owner),
  folder: ({ event }, owner) => createFolder(owner, event),
  upload: ({ event }, owner) => createResumableUpload(owner, event),
  message: ({ event }, owner) => postMessage(owner, event, 'Hello'),
  report: async ({ host, event }, owner) =>
    createReport(host, event, await postMessage(owner, event, 'Hello')),
};
