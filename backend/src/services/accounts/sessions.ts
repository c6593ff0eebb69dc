import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@everyroll/contract/accounts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Context } from '../../context';
import { definePreparedQuery, getSingleRow, type Executor } from '../../db/database';
import { sessions, type UserRow } from '../../db/schema/accounts';
import type { Caller } from '../access';
import { UnauthorizedError } from '../errors';
import { publishAccessChange } from '../live-updates';
import { serializeAccount } from './user-serializer';

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function createSession(
  context: Context,
  executor: Executor,
  user: UserRow,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const session = await executor
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), createdAt: context.clock.getDate() })
    .returning()
    .then(getSingleRow);
  return {
    token,
    user: serializeAccount(context, { userId: user.id, sessionId: session.id }, user),
  };
}

function defineSessionLookup(statementName: string, column: PgColumn) {
  const getQuery = definePreparedQuery((executor) =>
    executor
      .select({ userId: sessions.userId, sessionId: sessions.id })
      .from(sessions)
      .where(eq(column, sql.placeholder('value')))
      .prepare(statementName),
  );
  return async (executor: Executor, value: string): Promise<Caller> => {
    const [caller] = await getQuery(executor).execute({ value });
    if (!caller) throw new UnauthorizedError();
    return caller;
  };
}

export const authenticateSessionId = defineSessionLookup('select_session_by_id', sessions.id);
const authenticateTokenHash = defineSessionLookup('select_session_by_token', sessions.tokenHash);

export function authenticateToken(executor: Executor, token: string): Promise<Caller> {
  return authenticateTokenHash(executor, hashToken(token));
}

/** Ends the user's sessions that match `condition`, or all of them, and closes their sockets. */
export async function revokeSessions(
  executor: Executor,
  userId: string,
  condition?: SQL,
): Promise<void> {
  await executor.delete(sessions).where(and(eq(sessions.userId, userId), condition));
  await publishAccessChange(executor, userId);
}

export async function revokeOwnSession(executor: Executor, caller: Caller): Promise<void> {
  await revokeSessions(executor, caller.userId, eq(sessions.id, caller.sessionId));
}
