import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../db/database';
import { userBlocks } from '../../db/schema/blocks';
import { albums, media } from '../../db/schema/media';
import { isVisible } from '../media/media-state';

/** A column for queries on `albums`: the item count without the people whom `viewerId` blocked. */
export function selectViewerItemCount(executor: Executor, viewerId: string): SQL<number> {
  const blockedIds = executor
    .select({ id: userBlocks.blockedId })
    .from(userBlocks)
    .where(eq(userBlocks.blockerId, viewerId));
  const blockedCount = executor.$count(
    media,
    and(eq(media.eventId, albums.eventId), isVisible, inArray(media.uploaderId, blockedIds)),
  );
  // The condition keeps the common case from reading any item.
  return sql`${albums.visibleCount} - case when exists ${blockedIds} then ${blockedCount} else 0 end`.mapWith(
    Number,
  );
}
