import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { userBlocks } from '../../db/schema/blocks';

/** Each argument is a user id or a column that holds one. */
export function isNotBlocked(viewerId: string | SQLWrapper, authorId: SQLWrapper): SQL {
  return sql`not exists (select from ${userBlocks} where ${userBlocks.blockerId} = ${viewerId} and ${userBlocks.blockedId} = ${authorId})`;
}
