import type { Account, EmailProof } from '@everyroll/contract/accounts';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { isUniqueViolation } from '../../db/database-errors';
import { users, type UserRow } from '../../db/schema/accounts';
import type { Caller } from '../access';
import { UnauthorizedError } from '../errors';
import { publishToUser } from '../live-updates';
import { redeemEmailCode, requestEmailCode } from './email-codes';
import { authenticateSessionId } from './sessions';
import { serializeAccount } from './user-serializer';
import { createEmailTakenError, findUserByEmail, publishProfileChange } from './users';

export async function updateAccount(
  context: Context,
  caller: Caller,
  changes: Partial<UserRow>,
): Promise<Account> {
  return runTransaction(context.database, async (transaction) => {
    const [user] = await transaction
      .update(users)
      // Drizzle refuses an update without values, which an empty request body would produce.
      .set({ displayName: users.displayName, ...changes })
      .where(eq(users.id, caller.userId))
      .returning();
    if (!user) throw new UnauthorizedError();
    // A recovery may have revoked the session since it passed the access gate.
    await authenticateSessionId(transaction, caller.sessionId);
    await publishToUser(transaction, user.id, { type: 'account.changed' });
    if (changes.displayName) {
      await publishProfileChange(transaction, user.id);
    }
    return serializeAccount(context, caller, user);
  });
}

export async function requestEmailConfirmation(
  context: Context,
  { userId }: Caller,
  email: string,
): Promise<void> {
  const owner = await findUserByEmail(context.database, email);
  if (owner && owner.id !== userId) throw createEmailTakenError();
  await requestEmailCode(context, { userId, email, purpose: 'confirm-email' });
}

export async function confirmEmail(
  context: Context,
  caller: Caller,
  { email, code }: EmailProof,
): Promise<Account> {
  await redeemEmailCode(context, { userId: caller.userId, email, purpose: 'confirm-email' }, code);
  try {
    return await updateAccount(context, caller, {
      email,
      emailConfirmedAt: context.clock.getDate(),
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createEmailTakenError() : error;
  }
}
