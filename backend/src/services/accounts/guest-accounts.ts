import type { Session } from '@everyroll/contract/accounts';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { joinEvent } from '../events/joining';
import { authenticateToken, createSession } from './sessions';

/** A name-only account exists only as the member of an event, so a refused join removes it. */
export async function signUpAsGuest(
  context: Context,
  { displayName, inviteCode }: { displayName: string; inviteCode: string },
  clientAddress: string,
): Promise<Session> {
  const { database, clock } = context;
  const user = await database
    .insert(users)
    .values({ displayName, createdAt: clock.getDate() })
    .returning()
    .then(getSingleRow);
  try {
    const session = await createSession(context, database, user);
    const caller = await authenticateToken(database, session.token);
    await joinEvent(context, caller, {
      inviteText: inviteCode,
      clientAddress,
      autoSend: false,
      wifiOnly: false,
    });
    return session;
  } catch (error) {
    await database.delete(users).where(eq(users.id, user.id));
    throw error;
  }
}
