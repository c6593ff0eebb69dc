import { randomUUID } from 'node:crypto';

import type { UploadFields } from '@everyroll/contract/uploads';
import { addHours } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { events, memberships, subEvents } from '../../db/schema/events';
import { media, type MediaRow } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { enqueueProcessing } from '../media/processing-queues';
import { getMediaKey, getMediaPrefix } from '../media/storage-keys';
import { cancelStorageDeletion, scheduleStorageDeletion } from '../storage-deletions';
import { storeOriginal } from './original-storage';
import { addStorageUsage, assertWithinQuotas } from './quotas';
import { assertEligible, assertNotDuplicate } from './upload-checks';

/** If the process dies during an upload, its file is purged after this time. */
const UNCOMMITTED_FILE_LIFETIME_HOURS = 24;

type FileColumns = Pick<
  MediaRow,
  'id' | 'kind' | 'mimeType' | 'contentHash' | 'bytes' | 'width' | 'height' | 'durationSec'
>;

/** Reads the event and membership again, and blocks changes to them until the commit. */
async function lockMembership(
  transaction: Transaction,
  caller: MemberCaller,
): Promise<MemberCaller> {
  const [event] = await transaction
    .select()
    .from(events)
    .where(eq(events.id, caller.event.id))
    .for('share');
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.eventId, caller.event.id), eq(memberships.userId, caller.userId)))
    .for('key share');
  if (!event || !membership) throw new NotFoundError('This event is no longer available.');
  return { ...caller, event, membership };
}

function selectSubEventId(eventId: string, capturedAt: Date) {
  const containsCaptureTime = and(
    eq(subEvents.eventId, eventId),
    lte(subEvents.startAt, capturedAt),
    gt(subEvents.endAt, capturedAt),
  );
  return sql`(select ${subEvents.id} from ${subEvents} where ${containsCaptureTime})`;
}

function commitMedia(
  context: Context,
  caller: MemberCaller,
  fields: UploadFields,
  file: FileColumns,
): Promise<MediaRow> {
  const owner = { eventId: caller.event.id, userId: caller.userId };
  const capturedAt = new Date(fields.capturedAt);
  return runTransaction(context.database, async (transaction) => {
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
    await addStorageUsage(transaction, owner, item.bytes);
    await assertWithinQuotas(transaction, context.settings, owner, 0);
    await cancelStorageDeletion(transaction, getMediaPrefix(item.id));
    await enqueueProcessing(context, transaction, item);
    return item;
  });
}

/** Resolves once the file is durable, and its row and processing job are committed. */
export async function ingestMedia(
  context: Context,
  caller: MemberCaller,
  fields: UploadFields,
  body: AsyncIterable<Uint8Array>,
): Promise<MediaRow> {
  const id = randomUUID();
  const purgeAt = addHours(context.clock.getDate(), UNCOMMITTED_FILE_LIFETIME_HOURS);
  await scheduleStorageDeletion(context.database, [getMediaPrefix(id)], purgeAt);
  const key = getMediaKey(id, 'original');
  const { format, ...content } = await storeOriginal(context.storage, key, body);
  return commitMedia(context, caller, fields, {
    id,
    kind: format.kind,
    mimeType: format.mimeType,
    ...content,
    width: fields.width,
    height: fields.height,
    durationSec: null,
  });
}
