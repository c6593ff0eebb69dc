import { and, eq, sql, type SQL } from 'drizzle-orm';

import { userBlocks } from '../../db/schema/blocks';
import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { isVisible } from '../media/media-state';

export function isMembershipOf(eventId: string, userId: string): SQL | undefined {
  return and(eq(memberships.eventId, eventId), eq(memberships.userId, userId));
}

/** Matches visible items, except those of people whom `userId` has blocked. */
export function isVisibleTo(userId: string): SQL {
  return sql`(${isVisible} and ${media.uploaderId} not in (
    select ${userBlocks.blockedId} from ${userBlocks} where ${eq(userBlocks.blockerId, userId)}))`;
}
