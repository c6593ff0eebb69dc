import { getSingleRow } from '@everyroll/backend/db/database';
import { users } from '@everyroll/backend/db/schema/accounts';
import { createSession } from '@everyroll/backend/services/accounts/sessions';
import { purgeDueObjects } from '@everyroll/backend/services/storage-deletions';
import { DAY_MS } from '@everyroll/contract/limits';

import { createTestClient } from '../api-client';
import { listStoredKeys } from '../media/requests';
import type { TestServer } from '../test-server';

/** Inserts an account without e-mail or password, which costs no password hash. */
export async function insertNameOnlyUser({ context, url, clock }: TestServer) {
  const user = await context.database
    .insert(users)
    .values({ displayName: 'Nana', createdAt: clock.getDate() })
    .returning()
    .then(getSingleRow);
  const { token } = await createSession(context, context.database, user);
  return { ...createTestClient(url, token), id: user.id, token };
}

/** Lists the keys below `prefix` that remain after a day's purges. */
export async function listRetainedKeys(server: TestServer, prefix: string): Promise<string[]> {
  server.clock.advanceTime(DAY_MS);
  await purgeDueObjects(server.context);
  return listStoredKeys(server, prefix);
}
