import { randomUUID } from 'node:crypto';

import { sessions, users } from '@everyroll/backend/db/schema/accounts';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { platformSignInEndpoints } from '@everyroll/contract/platform-sign-in';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createTestClient } from '../../support/api-client';
import { createUser, type TestUser } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const client = createTestClient(server.url);

function signUp(fields: { email?: string; password?: string; displayName?: string }) {
  const body = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    displayName: 'Ada',
    ...fields,
  };
  return client.callEndpoint(accountEndpoints.signUp, { body });
}

function logIn({ email, password }: { email: string; password: string }) {
  return client.callEndpoint(accountEndpoints.logIn, { body: { email, password } });
}

async function failLogins(user: TestUser, attemptCount: number) {
  await Promise.allSettled(
    Array.from({ length: attemptCount }, () => logIn({ ...user, password: 'incorrect' })),
  );
}

test('sign-up returns a session that works at once', async () => {
  const { token, user } = await signUp({ displayName: '  Ada   Lovelace ' });

  const account = await createTestClient(server.url, token).callEndpoint(
    accountEndpoints.getAccount,
  );

  expect(account).toMatchObject({
    id: user.id,
    displayName: 'Ada Lovelace',
    isEmailConfirmed: false,
  });
});

test('an address ignores case and outer spaces', async () => {
  const user = await createUser(server);

  const session = await logIn({ ...user, email: ` ${user.email.toUpperCase()}\u00a0` });

  expect(session.user.id).toBe(user.id);
});

test.each(["o'brien+wedding@example.co.uk", 'josé@bücher.example'])(
  'accepts the address %s',
  async (email) => {
    expect((await signUp({ email })).user.email).toBe(email);
  },
);

test.each([
  { email: 'no-at-sign' },
  { email: 'one@example.com, two@example.com' },
  { email: 'name@example.com\r\nBcc: other@example.com' },
  { password: 'short' },
  { displayName: '   ' },
])('refuses a sign-up with %j', async (fields) => {
  await expect(signUp(fields)).rejects.toMatchObject({ status: 422 });
});

test('an address registers only once', async () => {
  const { email } = await createUser(server);

  await expect(signUp({ email: email.toUpperCase() })).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

test('a wrong password is refused', async () => {
  const user = await createUser(server);

  await expect(logIn({ ...user, password: 'incorrect' })).rejects.toMatchObject({ status: 401 });
});

test('the database holds an Argon2id hash and no session token', async () => {
  const user = await createUser(server);

  const [row] = await server.context.database
    .select()
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(users.id, user.id));

  expect(row?.users.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(JSON.stringify(row)).not.toContain(user.token);
});

test('logout ends only its own session', async () => {
  const user = await createUser(server);
  const otherClient = createTestClient(server.url, (await logIn(user)).token);

  await user.callEndpoint(accountEndpoints.logOut);

  expect((await user.fetchPath('/me')).status).toBe(401);
  expect((await otherClient.fetchPath('/me')).status).toBe(200);
});

test('repeated failures limit that account until the window has passed', async () => {
  const user = await createUser(server);
  await failLogins(user, 15);

  await expect(logIn(user)).rejects.toMatchObject({ status: 429 });

  server.clock.advanceTime(16 * 60_000);
  await expect(logIn(user)).resolves.toHaveProperty('token');
});

test("one account's failures do not limit another account at the same address", async () => {
  await failLogins(await createUser(server), 16);

  await expect(logIn(await createUser(server))).resolves.toHaveProperty('token');
});

test('concurrent logins with the right password count as no failure', async () => {
  const user = await createUser(server);
  await failLogins(user, 14);

  const sessions = await Promise.all([1, 2, 3].map(() => logIn(user)));

  expect(sessions.map((session) => session.user.id)).toEqual([user.id, user.id, user.id]);
});

test('no platform provider is offered unless it is configured', async () => {
  expect(await client.callEndpoint(platformSignInEndpoints.listProviders)).toEqual({ items: [] });
});
