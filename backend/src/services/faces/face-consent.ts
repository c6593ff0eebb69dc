import type { FaceConsent } from '@everyroll/contract/person-tags';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Executor, type Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { media } from '../../db/schema/media';
import { faceErasures, personTags } from '../../db/schema/person-tags';
import { UnauthorizedError } from '../errors';
import { isVisibleTo } from '../events/conditions';
import { publishResourceChange, publishToEvent, publishToUser } from '../live-updates';
import { deletePersonalRecaps } from '../recaps/recap-deletion';

export async function getErasureCount(executor: Executor, userId: string): Promise<number> {
  const [row] = await executor.select().from(faceErasures).where(eq(faceErasures.userId, userId));
  return row?.erasureCount ?? 0;
}

export async function getFaceConsent(executor: Executor, userId: string): Promise<FaceConsent> {
  const [row] = await executor
    .select({ enabled: users.facesEnabled, tagCount: count(media.id) })
    .from(users)
    .leftJoin(personTags, eq(personTags.userId, users.id))
    .leftJoin(media, and(eq(media.id, personTags.mediaId), isVisibleTo(userId)))
    .where(eq(users.id, userId))
    .groupBy(users.id);
  if (!row) throw new UnauthorizedError();
  return { ...row, erasureCount: await getErasureCount(executor, userId) };
}

/** The update takes the row lock that tagging takes, so that no tag commits after an erasure. */
async function writeFaceConsent(transaction: Transaction, userId: string, isEnabled: boolean) {
  const updatedRows = await transaction
    .update(users)
    .set({ facesEnabled: isEnabled })
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  if (updatedRows.length === 0) throw new UnauthorizedError();
  await publishToUser(transaction, userId, { type: 'account.changed' });
}

export function updateFaceConsent(
  context: Context,
  userId: string,
  isEnabled: boolean,
): Promise<FaceConsent> {
  return runTransaction(context.database, async (transaction) => {
    await writeFaceConsent(transaction, userId, isEnabled);
    return getFaceConsent(transaction, userId);
  });
}

export async function eraseFaceData(context: Context, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await writeFaceConsent(transaction, userId, false);
    await transaction
      .insert(faceErasures)
      .values({ userId, erasureCount: 1 })
      .onConflictDoUpdate({
        target: faceErasures.userId,
        set: { erasureCount: sql`${faceErasures.erasureCount} + 1` },
      });
    const deletedTags = await transaction
      .delete(personTags)
      .where(eq(personTags.userId, userId))
      .returning({ eventId: personTags.eventId });
    await deletePersonalRecaps(context, transaction, userId);
    for (const eventId of new Set(deletedTags.map((tag) => tag.eventId))) {
      await publishToEvent(transaction, { type: 'album.reset', eventId });
      await publishResourceChange(transaction, eventId, 'filters');
    }
  });
}
