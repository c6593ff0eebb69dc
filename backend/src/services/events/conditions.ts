import { and, eq, sql, type SQL } from 'drizzle-orm';

import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { isNotBlocked } from '../blocks/conditions';
import { isVisible } from '../media/media-state';

export function isMembershipOf(eventId: string, userId: string): SQL | undefined {
  return and(eq(memberships.eventId, eventId), eq(memberships.userId, userId));
}

/** Matches visible items, except those of people whom `userId` has blocked. */
export function isVisibleTo(userId: string): SQL {
  return sql`(${isVisible} and ${isNotBlocked(userId, media.uploaderId)})`;
}
