import { findSubEventError } from '@everyroll/contract/rules/sub-events';
import type { SubEvent, SubEventFields } from '@everyroll/contract/sub-events';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { subEvents, type EventRow, type SubEventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { ValidationError } from '../errors';
import { publishResourceChange, publishToEvent } from '../live-updates';
import { updateMediaState } from '../media/media-state';
import { requestRecapUpdate } from '../recaps/recap-schedule';
import { withEventLock } from './event-lock';
import { getSubEvent, listSubEventRows, SubEventNotFoundError } from './sub-event-queries';
import { isCapturedIn, mergeRangeChanges, toDateRange } from './time-ranges';

const MAX_SUB_EVENT_COUNT = 100;

/** Makes the sub-event hold exactly the items that match `isPlaced`, and announces the change. */
async function reassignMedia(
  transaction: Transaction,
  { id, eventId }: SubEventRow,
  isPlaced: SQL,
) {
  const movedItems = await updateMediaState(
    transaction,
    and(
      eq(media.eventId, eventId),
      sql`(${media.subEventId} is not distinct from ${id}) <> ${isPlaced}`,
    ),
    { subEventId: sql`case when ${isPlaced} then ${id}::uuid end` },
  );
  if (movedItems.length > 0) await publishToEvent(transaction, { type: 'album.reset', eventId });
  await publishResourceChange(transaction, eventId, 'subEvents');
  await publishResourceChange(transaction, eventId, 'filters');
  await requestRecapUpdate(transaction, eventId);
}

/** The event's lock serializes the overlap check with concurrent edits and uploads. */
async function saveSubEvent(transaction: Transaction, event: EventRow, subEvent: SubEventRow) {
  const storedSubEvents = await listSubEventRows(transaction, event.id);
  const otherSubEvents = storedSubEvents.filter(({ id }) => id !== subEvent.id);
  if (otherSubEvents.length >= MAX_SUB_EVENT_COUNT) {
    throw new ValidationError(`An event can have ${MAX_SUB_EVENT_COUNT} sub-events at most.`);
  }
  const errorMessage = findSubEventError(subEvent, otherSubEvents, event);
  if (errorMessage) throw new ValidationError(errorMessage);
  await transaction
    .insert(subEvents)
    .values(subEvent)
    .onConflictDoUpdate({ target: subEvents.id, set: subEvent });
  await reassignMedia(transaction, subEvent, isCapturedIn(subEvent));
}

async function getSubEventRow(transaction: Transaction, eventId: string, subEventId: string) {
  const [subEvent] = await transaction
    .select()
    .from(subEvents)
    .where(and(eq(subEvents.eventId, eventId), eq(subEvents.id, subEventId)));
  if (!subEvent) throw new SubEventNotFoundError();
  return subEvent;
}

export async function createSubEvent(
  context: Context,
  caller: MemberCaller,
  fields: SubEventFields,
): Promise<SubEvent> {
  const id = crypto.randomUUID();
  await withEventLock(context, caller, 'cohost', (transaction, { event }) =>
    saveSubEvent(transaction, event, { ...fields, ...toDateRange(fields), id, eventId: event.id }),
  );
  return getSubEvent(context, caller, id);
}

export async function updateSubEvent(
  context: Context,
  caller: MemberCaller,
  subEventId: string,
  changes: Partial<SubEventFields>,
): Promise<SubEvent> {
  await withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    const subEvent = await getSubEventRow(transaction, event.id, subEventId);
    const range = mergeRangeChanges(subEvent, changes);
    await saveSubEvent(transaction, event, { ...subEvent, ...changes, ...range });
  });
  return getSubEvent(context, caller, subEventId);
}

export function deleteSubEvent(
  context: Context,
  caller: MemberCaller,
  subEventId: string,
): Promise<void> {
  return withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    const subEvent = await getSubEventRow(transaction, event.id, subEventId);
    await reassignMedia(transaction, subEvent, sql`false`);
    await transaction.delete(subEvents).where(eq(subEvents.id, subEvent.id));
  });
}
