import { eventEndpoints, type EventFields } from '@everyroll/contract/events';
import { inviteEndpoints } from '@everyroll/contract/invites';
import { mediaEndpoints } from '@everyroll/contract/media';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { subEventEndpoints } from '@everyroll/contract/sub-events';

import { createTestClient } from '../api-client';
import { getTestTime, type TestUser } from '../fixtures';

type Client = Pick<TestUser, 'callEndpoint'>;
type Entity = { id: string };

/** Converts two `HH:mm` times on the test day to a range. */
export function getTestRange(startTime: string, endTime: string) {
  return { startAt: getTestTime(startTime), endAt: getTestTime(endTime) };
}

export function fetchEvent(client: Client, { id }: Entity) {
  return client.callEndpoint(eventEndpoints.getEvent, { params: { id } });
}

export function updateEvent(client: Client, { id }: Entity, body: Partial<EventFields>) {
  return client.callEndpoint(eventEndpoints.updateEvent, { params: { id }, body });
}

export function deleteEvent(client: Client, { id }: Entity) {
  return client.callEndpoint(eventEndpoints.deleteEvent, { params: { id } });
}

export function leaveEvent(client: Client, { id }: Entity) {
  return client.callEndpoint(membershipEndpoints.leaveEvent, { params: { id } });
}

export function updateMemberRole(
  client: Client,
  { id }: Entity,
  member: Entity,
  role: 'cohost' | 'guest',
) {
  return client.callEndpoint(membershipEndpoints.updateMemberRole, {
    params: { id, userId: member.id },
    body: { role },
  });
}

export function removeMember(client: Client, { id }: Entity, member: Entity) {
  return client.callEndpoint(membershipEndpoints.removeMember, {
    params: { id, userId: member.id },
  });
}

export function fetchInvitePreview(server: { url: string }, code: string) {
  return createTestClient(server.url).callEndpoint(inviteEndpoints.getInvitePreview, {
    params: { code },
  });
}

export function createSubEvent(
  client: Client,
  { id }: Entity,
  name = 'Ceremony',
  range = getTestRange('14:00', '15:00'),
) {
  return client.callEndpoint(subEventEndpoints.createSubEvent, {
    params: { id },
    body: { name, ...range },
  });
}

export function fetchMedia(client: Client, { id }: Entity) {
  return client.callEndpoint(mediaEndpoints.getMedia, { params: { id } });
}
