import { TAG_ERROR_CODES, type PersonTag, type TagRequest } from '@everyroll/contract/person-tags';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/events';
import type { MediaRow } from '../../db/schema/media';
import { personTags, tagRejections } from '../../db/schema/person-tags';
import type { MediaCaller } from '../access';
import { lockUser } from '../accounts/users';
import { ForbiddenError, NotFoundError, RequestError, UnauthorizedError } from '../errors';
import { publishResourceChange, publishToEvent } from '../live-updates';
import { lockItems } from '../media/media-state';
import { requestRecapUpdate } from '../recaps/recap-schedule';
import { getErasureCount } from './face-consent';

function matchCallerRow(table: typeof personTags | typeof tagRejections, caller: MediaCaller) {
  return and(eq(table.mediaId, caller.item.id), eq(table.userId, caller.userId));
}

async function recordTagChange(transaction: Transaction, { id, eventId }: MediaRow) {
  await requestRecapUpdate(transaction, eventId);
  await publishToEvent(transaction, { type: 'media.changed', eventId, mediaId: id });
  await publishResourceChange(transaction, eventId, 'filters');
}

/** Tags are shown to current members only, and name current members only. */
export async function listTags(context: Context, caller: MediaCaller): Promise<PersonTag[]> {
  if (caller.role === null) return [];
  return context.database
    .select({
      mediaId: personTags.mediaId,
      userId: personTags.userId,
      displayName: users.displayName,
      confidence: personTags.confidence,
      createdBy: users.id,
    })
    .from(personTags)
    .innerJoin(users, eq(users.id, personTags.userId))
    .innerJoin(
      memberships,
      and(eq(memberships.eventId, personTags.eventId), eq(memberships.userId, personTags.userId)),
    )
    .where(eq(personTags.mediaId, caller.item.id))
    .orderBy(users.displayName, users.id);
}

async function assertConsent(transaction: Transaction, user: UserRow, erasureCount?: number) {
  if (!user.facesEnabled) {
    throw new RequestError(403, TAG_ERROR_CODES.consentOff, 'Switch on Find me in Settings first.');
  }
  if (
    erasureCount !== undefined &&
    erasureCount !== (await getErasureCount(transaction, user.id))
  ) {
    throw new RequestError(409, TAG_ERROR_CODES.erased, 'Your face data has been erased.');
  }
}

export async function addOwnTag(
  context: Context,
  caller: MediaCaller,
  { confidence, source, erasureCount }: TagRequest,
): Promise<PersonTag> {
  const { item, userId, role } = caller;
  if (role === null) throw new ForbiddenError('Only members of this event can tag themselves.');

  return runTransaction(context.database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new UnauthorizedError();
    await assertConsent(transaction, user, erasureCount);
    const [currentItem] = await lockItems(transaction, [item.id]);
    if (currentItem?.state === 'deleted') throw new NotFoundError();
    const isCallerRejection = matchCallerRow(tagRejections, caller);
    if (source === 'manual') {
      await transaction.delete(tagRejections).where(isCallerRejection);
    } else if ((await transaction.$count(tagRejections, isCallerRejection)) > 0) {
      throw new RequestError(409, TAG_ERROR_CODES.rejected, 'You said that this is not you.');
    }

    const tag = { mediaId: item.id, userId, confidence };
    await transaction
      .insert(personTags)
      .values({
        ...tag,
        eventId: item.eventId,
        capturedAt: item.capturedAt,
        createdAt: context.clock.getDate(),
      })
      .onConflictDoUpdate({ target: [personTags.mediaId, personTags.userId], set: { confidence } });
    await recordTagChange(transaction, item);
    return { ...tag, displayName: user.displayName, createdBy: userId };
  });
}

export async function removeOwnTag(context: Context, caller: MediaCaller): Promise<void> {
  const { item, userId } = caller;
  await runTransaction(context.database, async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insert(tagRejections)
      .values({ mediaId: item.id, userId })
      .onConflictDoNothing();
    const deletedTags = await transaction
      .delete(personTags)
      .where(matchCallerRow(personTags, caller))
      .returning();
    if (deletedTags.length > 0) await recordTagChange(transaction, item);
  });
}
