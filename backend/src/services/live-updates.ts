import type { EventResource, LiveUpdate } from '@everyroll/contract/live';

import type { Executor } from '../db/database';
import { publishMessage } from '../db/message-bus';

export function getEventTopic(eventId: string): string {
  return `event:${eventId}`;
}

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

export function getAccessTopic(userId: string): string {
  return `access:${userId}`;
}

/** Sends `update` to every connected member of its event when `executor` commits. */
export async function publishToEvent(
  executor: Executor,
  update: Extract<LiveUpdate, { eventId: string }>,
): Promise<void> {
  await publishMessage(executor, getEventTopic(update.eventId), update);
}

export async function publishToUser(
  executor: Executor,
  userId: string,
  update: LiveUpdate,
): Promise<void> {
  await publishMessage(executor, getUserTopic(userId), update);
}

export async function publishResourceChange(
  executor: Executor,
  eventId: string,
  resource: EventResource,
): Promise<void> {
  await publishToEvent(executor, { type: 'resource.changed', eventId, resource });
}

/** Makes each of the user's open sockets pass the access gate again, and close if it fails. */
export async function publishAccessChange(executor: Executor, userId: string): Promise<void> {
  await publishMessage(executor, getAccessTopic(userId));
}

export async function publishMembershipEnd(
  executor: Executor,
  userId: string,
  eventId: string,
): Promise<void> {
  await publishToUser(executor, userId, { type: 'membership.ended', eventId });
  await publishAccessChange(executor, userId);
}
