import type { Event, EventFields } from '@everyroll/contract/events';
import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { and, eq, ne, not, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { events, memberships, type EventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { alertMembers } from '../alerts/alert-creation';
import { publishResourceChange } from '../live-updates';
import { isVisible, updateMediaState } from '../media/media-state';
import { requestRecapUpdate } from '../recaps/recap-schedule';
import { generatePublicSlug } from './access-codes';
import { isMembershipOf } from './conditions';
import { withEventLock } from './event-lock';
import { getEvent } from './event-queries';
import { isCapturedIn, mergeRangeChanges, toConsentColumns, toDateRange } from './time-ranges';

function resolvePublicSlug(event: EventRow, isPublic: boolean | undefined): string | null {
  if (isPublic === undefined) return event.publicSlug;
  return isPublic ? (event.publicSlug ?? generatePublicSlug()) : null;
}

async function applyWindow(
  transaction: Transaction,
  { event, userId }: MemberCaller,
  window: TimeRange<Date>,
) {
  // Only the editor has agreed to the new window; other members keep their consented range.
  await transaction
    .update(memberships)
    .set(toConsentColumns(window))
    .where(isMembershipOf(event.id, userId));
  const isOutsideWindow = sql`(not ${isCapturedIn(window)})`;
  await updateMediaState(
    transaction,
    and(eq(media.eventId, event.id), ne(media.isOutsideWindow, isOutsideWindow)),
    { isOutsideWindow },
  );
  await publishResourceChange(transaction, event.id, 'recaps');
}

export async function updateEvent(
  context: Context,
  caller: MemberCaller,
  { isPublic, ...changes }: Partial<EventFields>,
): Promise<Event> {
  await withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    const window = mergeRangeChanges(event, changes);
    await transaction
      .update(events)
      .set({ ...changes, ...window, publicSlug: resolvePublicSlug(event, isPublic) })
      .where(eq(events.id, event.id));
    if (!isEqual(window, toDateRange(event))) await applyWindow(transaction, caller, window);
    if (isPublic && event.publicSlug === null) {
      const subject = { kind: 'album-public', eventId: event.id } as const;
      await alertMembers(context, transaction, subject, ne(memberships.userId, caller.userId));
    }
    await requestRecapUpdate(transaction, event.id);
    if (changes.timeZone) await publishResourceChange(transaction, event.id, 'filters');
    await publishResourceChange(transaction, event.id, 'details');
  });
  return getEvent(context, caller, caller.event.id);
}

export async function countItemsOutsideWindow(
  context: Context,
  eventId: string,
  window: TimeRange,
): Promise<number> {
  return context.database.$count(
    media,
    and(eq(media.eventId, eventId), isVisible, not(isCapturedIn(toDateRange(window)))),
  );
}
