import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow } from '../../db/database';
import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { Caller } from '../access';
import { isVisible } from '../media/media-state';

export async function getStatistics({ database }: Context, { userId }: Caller) {
  const mediaTotals = await database
    .select({
      mediaCount: count(),
      heartCount: sql<number>`coalesce(sum(${media.heartCount}), 0)::int`,
    })
    .from(media)
    .where(and(eq(media.uploaderId, userId), isVisible))
    .then(getSingleRow);
  return {
    ...mediaTotals,
    eventCount: await database.$count(memberships, eq(memberships.userId, userId)),
  };
}
