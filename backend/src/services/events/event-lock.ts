import type { Role } from '@everyroll/contract/rules/roles';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { events, type EventRow } from '../../db/schema/events';
import { authorizeMember, type MemberCaller } from '../access';

/**
 * Excludes other edits, and the uploads and joins that read the event FOR SHARE. Unlike FOR UPDATE,
 * it does not block foreign key checks, so chat messages and alerts cannot deadlock with an edit.
 */
export async function lockEvent(
  transaction: Transaction,
  eventId: string,
): Promise<EventRow | undefined> {
  const [event] = await transaction
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for('no key update');
  return event;
}

/** Runs `operation` under the event's lock, with the event and the caller's role read again. */
export function withEventLock<T>(
  context: Context,
  caller: MemberCaller,
  minimumRole: Role,
  operation: (transaction: Transaction, currentCaller: MemberCaller) => Promise<T>,
): Promise<T> {
  return runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, caller.event.id);
    const currentCaller = await authorizeMember(transaction, caller, caller.event.id, minimumRole);
    return operation(transaction, currentCaller);
  });
}
