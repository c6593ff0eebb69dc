import type { UploadFields } from '@everyroll/contract/uploads';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { events, memberships, subEvents } from '../../db/schema/events';
import { media, type MediaRow } from '../../db/schema/media';
import { EVENT_NOT_FOUND_MESSAGE, type MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { isMembershipOf } from '../events/conditions';
import { enqueueProcessing } from '../media/processing-queues';
import { addStorageUsage, assertWithinQuotas } from './quotas';
import { assertEligible, assertNotDuplicate } from './upload-checks';

export type FileColumns = Pick<
  MediaRow,
  'id' | 'kind' | 'mimeType' | 'contentHash' | 'bytes' | 'width' | 'height' | 'durationSec'
>;

/** Reads the event and membership again, and blocks changes to them until the commit. */
async function lockMembership(
  transaction: Transaction,
  caller: MemberCaller,
): Promise<MemberCaller> {
  const [row] = await transaction
    .select({ event: events, membership: memberships })
    .from(events)
    .innerJoin(memberships, isMembershipOf(caller.event.id, caller.userId))
    .where(eq(events.id, caller.event.id))
    .for('share');
  if (!row) throw new NotFoundError(EVENT_NOT_FOUND_MESSAGE);
  return { ...caller, ...row };
}

function selectSubEventId(eventId: string, capturedAt: Date) {
  const containsCaptureTime = and(
    eq(subEvents.eventId, eventId),
    lte(subEvents.startAt, capturedAt),
    gt(subEvents.endAt, capturedAt),
  );
  return sql`(select ${subEvents.id} from ${subEvents} where ${containsCaptureTime})`;
}

/** Applies the rules again, since a transfer can take long, then inserts the row and its job. */
export async function insertMedia(
  context: Context,
  transaction: Transaction,
  { caller, fields, file }: { caller: MemberCaller; fields: UploadFields; file: FileColumns },
): Promise<MediaRow> {
  const owner = { eventId: caller.event.id, userId: caller.userId };
  const capturedAt = new Date(fields.capturedAt);
  assertEligible(await lockMembership(transaction, caller), fields, context.clock.getDate());
  const [item] = await transaction
    .insert(media)
    .values({
      ...file,
      eventId: owner.eventId,
      uploaderId: owner.userId,
      subEventId: selectSubEventId(owner.eventId, capturedAt),
      deviceAssetId: fields.deviceAssetId,
      source: fields.source,
      capturedAt,
      createdAt: context.clock.getDate(),
    })
    .onConflictDoNothing()
    .returning();
  if (!item) {
    await assertNotDuplicate(transaction, caller, { ...fields, ...file });
    throw new Error(`The row that conflicted with media ${file.id} no longer exists`);
  }
  await enqueueProcessing(context, transaction, item);
  // Last, because the usage row serializes all of one member's uploads until they commit.
  await addStorageUsage(transaction, owner, item.bytes);
  await assertWithinQuotas(transaction, context.settings, owner, 0);
  return item;
}
