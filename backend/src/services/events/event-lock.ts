import type { Role } from '@everyroll/contract/rules/roles';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { events, type EventRow } from '../../db/schema/events';
import { authorizeMember, type MemberCaller } from '../access';

/**
 * The default strength is for edits of the event. Uploads, joins and changes to single items take
 * `share`, which waits for edits but not for each other. Unlike `update`, neither blocks foreign key
 * checks, so chat messages and alerts cannot deadlock with them.
 */
export async function lockEvent(
  transaction: Transaction,
  eventId: string,
  strength: 'no key update' | 'share' = 'no key update',
): Promise<EventRow | undefined> {
  const [event] = await transaction
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for(strength);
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
