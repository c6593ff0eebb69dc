import { emailAddressSchema, profileSchema, type Session } from '@everyroll/contract/accounts';
import type { PlatformCredential } from '@everyroll/contract/platform-sign-in';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, runTransaction, type Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { platformIdentities } from '../../db/schema/credentials';
import type { IdentityClaims } from '../../integrations/openid-client';
import { ValidationError } from '../errors';
import { claimAccount } from './account-recovery';
import { createSession } from './sessions';
import { getUser } from './users';

/** The address is not used as a name, because other members must not learn it. */
const FALLBACK_DISPLAY_NAME = 'Guest';

/** Links the identity to the account with its verified address, creating the account if needed. */
async function linkIdentity(
  context: Context,
  transaction: Transaction,
  credential: PlatformCredential,
  claims: IdentityClaims,
): Promise<UserRow> {
  const email = emailAddressSchema.safeParse(claims).data?.email;
  if (!email || !claims.email_verified) {
    throw new ValidationError(
      'That account has no verified e-mail address. Create an account with your e-mail instead.',
      'email_not_verified',
    );
  }
  const claimedName = profileSchema.safeParse({ displayName: claims.name }).data?.displayName;
  const displayName = credential.displayName ?? claimedName ?? FALLBACK_DISPLAY_NAME;
  const { id: userId } = await transaction
    .insert(users)
    .values({ email, displayName, createdAt: context.clock.getDate() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getSingleRow);
  await transaction
    .insert(platformIdentities)
    .values({ provider: credential.provider, subject: claims.sub, userId })
    .onConflictDoNothing();
  return claimAccount(context, transaction, userId);
}

export function logInWithPlatform(
  context: Context,
  credential: PlatformCredential,
  claims: IdentityClaims,
): Promise<Session> {
  return runTransaction(context.database, async (transaction) => {
    const [identity] = await transaction
      .select()
      .from(platformIdentities)
      .where(
        and(
          eq(platformIdentities.provider, credential.provider),
          eq(platformIdentities.subject, claims.sub),
        ),
      );
    const user = identity
      ? await getUser(transaction, identity.userId)
      : await linkIdentity(context, transaction, credential, claims);
    return createSession(context, transaction, user);
  });
}
