import { memberships } from '@everyroll/backend/db/schema/events';
import { loadPageAssets } from '@everyroll/backend/pages/assets';
import { toConsentColumns } from '@everyroll/backend/services/events/time-ranges';
import type { Event } from '@everyroll/contract/events';
import type { Role } from '@everyroll/contract/rules/roles';

import { createTestClient } from '../api-client';
import { postMessage } from '../chat/chat-client';
import { createSubEvent, getTestRange, updateEvent } from '../events/requests';
import { insertNameOnlyUser } from '../events/server-state';
import { createEvent, getTestTime, uploadProcessedMedia, type TestUser } from '../fixtures';
import { insertItem } from '../gallery/album-items';
import { createVideo } from '../media/video-files';
import { tagItems, waitUntilReady } from '../recaps/recap-fixtures';
import { createExport, saveWall } from '../sharing/requests';
import { uploadScoredMedia } from '../tagging/fixtures';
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

/** One statement, because the table needs hundreds of scenarios. */
async function insertMemberships(
  { context, clock }: TestServer,
  event: Event,
  members: { userId: string; role: Role }[],
) {
  const columns = { ...toConsentColumns(event), eventId: event.id, joinedAt: clock.getDate() };
  await context.database
    .insert(memberships)
    .values(members.map((member) => ({ ...columns, ...member })));
}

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
  await insertMemberships(server, event, [
    { userId: users.cohost.id, role: 'cohost' },
    { userId: users.guest.id, role: 'guest' },
    { userId: users.otherGuest.id, role: 'guest' },
  ]);
  return {
    ...users,
    signedOut: { ...createTestClient(server.url), token: undefined },
    server,
    event,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type Caller = Scenario[(typeof CALLER_NAMES)[number]];
type ResourceFactory = (scenario: Scenario, owner: TestUser) => Promise<string> | string;

function createItem({ server, event }: Scenario, owner: TestUser): Promise<string> {
  return insertItem(server, event, { uploaderId: owner.id });
}

async function createPhoto({ event }: Scenario, owner: TestUser): Promise<string> {
  return (await uploadProcessedMedia(owner, event)).id;
}

async function createBlockedItem(scenario: Scenario, owner: TestUser): Promise<string> {
  scenario.server.moderator.verdict = 'blocked';
  return createPhoto(scenario, owner).finally(() => (scenario.server.moderator.verdict = 'ok'));
}

/** Creates what a `{placeholder}` in a row's path names, and returns the value to put there. */
export const RESOURCE_FACTORIES: Record<string, ResourceFactory> = {
  event: ({ event }) => event.id,
  code: ({ event }) => event.inviteCode,
  slug: ({ event }) => event.publicSlug ?? '',
  user: (_scenario, owner) => owner.id,
  hostUser: ({ host }) => host.id,
  item: createItem,
  photo: createPhoto,
  blockedItem: createBlockedItem,
  itemInReview: ({ server, event }, owner) =>
    insertItem(server, event, { uploaderId: owner.id, moderation: 'blocked', review: 'requested' }),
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
  async film({ server, host, event }, owner) {
    await updateEvent(host, event, getTestRange('09:00', '10:00'));
    await uploadScoredMedia(owner, event, { source: 'manual', capturedAt: getTestTime('09:30') });
    await server.runSweeps();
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
