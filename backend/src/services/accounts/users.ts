import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';

import type { Executor, Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/events';
import { NotFoundError, RequestError } from '../errors';
import { publishResourceChange } from '../live-updates';

export function createEmailTakenError(): RequestError {
  return new RequestError(409, 'email_taken', 'This e-mail address already has an account.');
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  if (!user) throw new NotFoundError('This account no longer exists.');
  return user;
}

/**
 * Serializes the changes to an account. `update` also blocks new rows that reference it, and
 * `key share` only its deletion. Resolves to undefined if the account no longer exists.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string,
  strength: LockStrength = 'no key update',
): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for(strength);
  return user;
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

export async function listJoinedEventIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ eventId: memberships.eventId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return rows.map((row) => row.eventId);
}

/** Makes clients refetch each member list that shows the user's name and avatar. */
export async function publishProfileChange(executor: Executor, userId: string): Promise<void> {
  for (const eventId of await listJoinedEventIds(executor, userId)) {
    await publishResourceChange(executor, eventId, 'members');
  }
}
