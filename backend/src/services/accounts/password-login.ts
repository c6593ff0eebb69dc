import type { Session } from '@everyroll/contract/accounts';
import { hash, verify } from '@node-rs/argon2';

import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { RequestError } from '../errors';
import { createSession } from './sessions';
import { findUserByEmail } from './users';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: Context,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<Session> {
  const [user] = await context.database
    .insert(users)
    .values({
      email,
      displayName,
      passwordHash: await hash(password),
      createdAt: context.clock.getDate(),
    })
    .onConflictDoNothing()
    .returning();
  if (!user)
    throw new RequestError(409, 'email_taken', 'This e-mail address already has an account.');
  return createSession(context, context.database, user);
}

export async function logIn(context: Context, { email, password }: Credentials): Promise<Session> {
  const user = await findUserByEmail(context.database, email);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new RequestError(
      401,
      'invalid_credentials',
      'That e-mail address and password do not match.',
    );
  }
  return createSession(context, context.database, user);
}
