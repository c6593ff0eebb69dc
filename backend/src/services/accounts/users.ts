import { eq } from 'drizzle-orm';

import type { Executor } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { NotFoundError } from '../errors';

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  if (!user) throw new NotFoundError('This account no longer exists.');
  return user;
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}
