import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { userBlocks } from '../../db/schema/blocks';

/**
 * Each argument is a user id or a column that holds one. Unlike NOT EXISTS, an array cannot be
 * planned as a join, so a page is still read in the order of its index.
 */
export function isNotBlocked(viewerId: string | SQLWrapper, authorId: SQLWrapper): SQL {
  return sql`${authorId} <> all(array(
    select ${userBlocks.blockedId} from ${userBlocks} where ${userBlocks.blockerId} = ${viewerId}))`;
}
