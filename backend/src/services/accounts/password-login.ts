import type { Session } from '@everyroll/contract/accounts';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { RequestError } from '../errors';
import { limitFailures } from '../rate-limits';
import { emailCodeQueue } from './email-codes';
import { createSession } from './sessions';
import { createEmailTakenError, findUserByEmail } from './users';

const PASSWORD_FAILURE_LIMIT = { name: 'password-failure', maxCount: 15, windowMs: 15 * MINUTE_MS };

interface Credentials {
  email: string;
  password: string;
}

function createCredentialsError() {
  return new RequestError(
    401,
    'invalid_credentials',
    'That e-mail address and password do not match.',
  );
}

export async function signUp(
  context: Context,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<Session> {
  // The library's defaults are Argon2id with 19 MiB and two passes.
  const passwordHash = await hash(password);
  return runTransaction(context.database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, displayName, passwordHash, createdAt: context.clock.getDate() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw createEmailTakenError();
    await context.jobQueue.enqueueJob(transaction, emailCodeQueue, {
      userId: user.id,
      email,
      purpose: 'confirm-email',
    });
    return createSession(context, transaction, user);
  });
}

export function logIn(context: Context, { email, password }: Credentials): Promise<Session> {
  return limitFailures(context, PASSWORD_FAILURE_LIMIT, email, async () => {
    const passwordHash = (await findUserByEmail(context.database, email))?.passwordHash;
    if (!passwordHash || !(await verify(passwordHash, password))) throw createCredentialsError();
    return runTransaction(context.database, async (transaction) => {
      // The lock orders this login against a recovery that revokes the password meanwhile.
      const [user] = await transaction
        .select()
        .from(users)
        .where(and(eq(users.email, email), eq(users.passwordHash, passwordHash)))
        .for('share');
      if (!user) throw createCredentialsError();
      return createSession(context, transaction, user);
    });
  });
}
