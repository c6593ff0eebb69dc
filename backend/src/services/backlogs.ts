import { differenceInSeconds } from 'date-fns';
import { count, eq, lte, min } from 'drizzle-orm';

import type { Context } from '../context';
import { getSingleRow } from '../db/database';
import { media } from '../db/schema/media';
import { storageDeletions } from '../db/schema/system';

export async function getModerationBacklog({ database, clock }: Context) {
  const { itemCount, oldestCreatedAt } = await database
    .select({ itemCount: count(), oldestCreatedAt: min(media.createdAt) })
    .from(media)
    .where(eq(media.state, 'processing'))
    .then(getSingleRow);
  const ageSeconds = oldestCreatedAt ? differenceInSeconds(clock.getDate(), oldestCreatedAt) : 0;
  return { itemCount, ageSeconds };
}

export function countOverdueDeletions({ database, clock }: Context): Promise<number> {
  return database.$count(storageDeletions, lte(storageDeletions.dueAt, clock.getDate()));
}
