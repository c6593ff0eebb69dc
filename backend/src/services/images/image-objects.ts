import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships, type EventRow } from '../../db/schema/events';
import type { Caller } from '../access';
import { NotFoundError } from '../errors';
import { createAvatarOwner, createCoverOwner, type ImageOwner } from './image-owners';

export function getImagePrefix(owner: ImageOwner, imageId: string): string {
  return `${owner.storagePrefix}/${imageId}`;
}

export function getImageObject(owner: ImageOwner, imageId: string) {
  return { key: `${getImagePrefix(owner, imageId)}/image`, contentType: 'image/jpeg' };
}

/** Throws NotFoundError unless `imageId` is the event's current, approved cover. */
export function getCoverObject(event: Pick<EventRow, 'id' | 'coverImageId'>, imageId: string) {
  if (imageId !== event.coverImageId) throw new NotFoundError();
  return getImageObject(createCoverOwner(event.id), imageId);
}

async function hasSharedEvent(executor: Executor, firstUserId: string, secondUserId: string) {
  const firstUserEventIds = executor
    .select({ eventId: memberships.eventId })
    .from(memberships)
    .where(eq(memberships.userId, firstUserId));
  const sharedEventCount = await executor.$count(
    memberships,
    and(eq(memberships.userId, secondUserId), inArray(memberships.eventId, firstUserEventIds)),
  );
  return sharedEventCount > 0;
}

export async function getAvatarObject(
  { database }: Context,
  caller: Caller,
  userId: string,
  imageId: string,
) {
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.avatarImageId, imageId)));
  if (!user) throw new NotFoundError();
  const canRead =
    user.id === caller.userId || (await hasSharedEvent(database, caller.userId, user.id));
  if (!canRead) throw new NotFoundError();
  return getImageObject(createAvatarOwner(user.id), imageId);
}
