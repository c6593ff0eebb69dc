import type { EmailProof, RecoveryPurpose, Session } from '@everyroll/contract/accounts';
import { hash } from '@node-rs/argon2';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { createInvalidCodeError, redeemEmailCode, requestEmailCode } from './email-codes';
import { createSession, revokeSessions } from './sessions';
import { findUserByEmail, getUser } from './users';

/**
 * Hands the account to the proven owner of its address. If the address was never confirmed, someone
 * else may have registered it, so the password and all sessions are revoked.
 */
export async function claimAccount(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<UserRow> {
  const [claimedUser] = await transaction
    .update(users)
    .set({ emailConfirmedAt: context.clock.getDate(), passwordHash: null, pushToken: null })
    .where(and(eq(users.id, userId), isNull(users.emailConfirmedAt)))
    .returning();
  if (!claimedUser) return getUser(transaction, userId);
  await revokeSessions(transaction, userId);
  return claimedUser;
}

export async function requestRecoveryCode(
  context: Context,
  email: string,
  purpose: RecoveryPurpose,
): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (user) await requestEmailCode(context, { userId: user.id, email, purpose });
}

/** Resolves to the id of the account that the code was mailed for. */
async function redeemRecoveryCode(
  context: Context,
  { email, code }: EmailProof,
  purpose: RecoveryPurpose,
): Promise<string> {
  const user = await findUserByEmail(context.database, email);
  if (!user) throw createInvalidCodeError();
  await redeemEmailCode(context, { userId: user.id, email, purpose }, code);
  return user.id;
}

export async function logInWithCode(context: Context, proof: EmailProof): Promise<Session> {
  const userId = await redeemRecoveryCode(context, proof, 'sign-in');
  return runTransaction(context.database, async (transaction) =>
    createSession(context, transaction, await claimAccount(context, transaction, userId)),
  );
}

export async function resetPassword(
  context: Context,
  proof: EmailProof,
  password: string,
): Promise<Session> {
  const userId = await redeemRecoveryCode(context, proof, 'reset-password');
  const passwordHash = await hash(password);
  return runTransaction(context.database, async (transaction) => {
    const user = await claimAccount(context, transaction, userId);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeSessions(transaction, userId);
    return createSession(context, transaction, user);
  });
}
