import { randomUUID } from 'node:crypto';

import type { Context } from '@everyroll/backend/context';
import { getSingleRow } from '@everyroll/backend/db/database';
import { users } from '@everyroll/backend/db/schema/accounts';
import { createSession } from '@everyroll/backend/services/accounts/sessions';
import { hash } from '@node-rs/argon2';
import { once } from 'es-toolkit';

const password = randomUUID();
const getPasswordHash = once(() => hash(password));

/** Stores an account and a session, without the hashing and the mail that make sign-up slow. */
export async function insertUser(context: Context, displayName: string) {
  const email = `${randomUUID()}@example.com`;
  const passwordHash = await getPasswordHash();
  const user = await context.database
    .insert(users)
    .values({ email, displayName, passwordHash, createdAt: context.clock.getDate() })
    .returning()
    .then(getSingleRow);
  return { email, password, session: await createSession(context, context.database, user) };
}
