import { confirmEmail as saveConfirmedEmail } from '@everyroll/backend/services/accounts/profile';
import { authenticateToken } from '@everyroll/backend/services/accounts/sessions';
import { accountEndpoints, type RecoveryPurpose } from '@everyroll/contract/accounts';
import { expect, test } from 'vitest';

import { waitForMailedCode } from '../../support/accounts/mailed-codes';
import { createTestClient } from '../../support/api-client';
import { createUser, type TestUser } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const INVALID_CODE = { status: 422, code: 'invalid_code' };

const server = await startSuiteServer();
const client = createTestClient(server.url);

function requestCode({ email }: TestUser, purpose: RecoveryPurpose) {
  return client.callEndpoint(accountEndpoints.requestCode, { body: { email, purpose } });
}

async function receiveSignInCode(user: TestUser) {
  await requestCode(user, 'sign-in');
  return waitForMailedCode(server, user.email, 'sign in');
}

function logInWithCode({ email }: TestUser, code: string) {
  return client.callEndpoint(accountEndpoints.logInWithCode, { body: { email, code } });
}

function logIn({ email, password }: { email: string; password: string }) {
  return client.callEndpoint(accountEndpoints.logIn, { body: { email, password } });
}

async function confirmEmail(user: TestUser) {
  const code = await waitForMailedCode(server, user.email, 'confirm your e-mail address');
  return user.callEndpoint(accountEndpoints.confirmEmail, { body: { email: user.email, code } });
}

async function resetPassword(user: TestUser, password: string) {
  await requestCode(user, 'reset-password');
  const code = await waitForMailedCode(server, user.email, 'choose a new password');
  return client.callEndpoint(accountEndpoints.resetPassword, {
    body: { email: user.email, code, password },
  });
}

test('the code mailed at sign-up confirms the address', async () => {
  const account = await confirmEmail(await createUser(server));

  expect(account.isEmailConfirmed).toBe(true);
});

test('a code signs in, even when typed with spaces', async () => {
  const user = await createUser(server);
  const code = await receiveSignInCode(user);

  const session = await logInWithCode(user, ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(session.user.id).toBe(user.id);
});

test('a code works once, under concurrent requests too', async () => {
  const user = await createUser(server);
  const code = await receiveSignInCode(user);

  const results = await Promise.allSettled([1, 2, 3].map(() => logInWithCode(user, code)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 15 minutes', async () => {
  const user = await createUser(server);
  const code = await receiveSignInCode(user);

  server.clock.advanceTime(15 * 60_000);

  await expect(logInWithCode(user, code)).rejects.toMatchObject(INVALID_CODE);
});

test('five wrong attempts use a code up', async () => {
  const user = await createUser(server);
  const code = await receiveSignInCode(user);
  const wrongCode = code === '000000' ? '000001' : '000000';

  await Promise.allSettled([1, 2, 3, 4, 5].map(() => logInWithCode(user, wrongCode)));

  await expect(logInWithCode(user, code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code serves only its own purpose', async () => {
  const user = await createUser(server);
  const confirmationCode = await waitForMailedCode(
    server,
    user.email,
    'confirm your e-mail address',
  );

  await expect(logInWithCode(user, confirmationCode)).rejects.toMatchObject(INVALID_CODE);
});

test('requests for codes are limited per address', async () => {
  const user = await createUser(server);
  for (let index = 0; index < 6; index++) await requestCode(user, 'sign-in');

  await expect(requestCode(user, 'sign-in')).rejects.toMatchObject({ status: 429 });
});

test('a reset replaces the password', async () => {
  const user = await createUser(server);

  await resetPassword(user, 'a new password');

  await expect(logIn(user)).rejects.toMatchObject({ status: 401 });
  await expect(logIn({ ...user, password: 'a new password' })).resolves.toHaveProperty('token');
});

test('a reset ends the other sessions of a confirmed account', async () => {
  const user = await createUser(server);
  await confirmEmail(user);

  await resetPassword(user, 'a new password');

  expect((await user.fetchPath('/me')).status).toBe(401);
});

test("whoever registered another person's address has no way in once its owner signs in", async () => {
  const impostor = await createUser(server);

  await logInWithCode(impostor, await receiveSignInCode(impostor));

  expect((await impostor.fetchPath('/me')).status).toBe(401);
  await expect(logIn(impostor)).rejects.toMatchObject({ status: 401 });
});

test('a change of address that is under way does not outlast the recovery', async () => {
  const impostor = await createUser(server);
  await waitForMailedCode(server, impostor.email, 'confirm your e-mail address');
  const email = `impostor-${impostor.email}`;
  await impostor.callEndpoint(accountEndpoints.requestEmailConfirmation, { body: { email } });
  const code = await waitForMailedCode(server, email, 'confirm your e-mail address');
  // A request passes the access gate before its body arrives.
  const caller = await authenticateToken(server.context.database, impostor.token);

  await logInWithCode(impostor, await receiveSignInCode(impostor));

  await expect(saveConfirmedEmail(server.context, caller, { email, code })).rejects.toMatchObject({
    status: 401,
  });
});

test("signing in by code keeps a confirmed account's password and sessions", async () => {
  const user = await createUser(server);
  await confirmEmail(user);

  await logInWithCode(user, await receiveSignInCode(user));

  expect((await user.fetchPath('/me')).status).toBe(200);
  await expect(logIn(user)).resolves.toHaveProperty('token');
});

test('mail that the SMTP server refused arrives once it is back', async () => {
  server.inbox.state.isAvailable = false;
  const user = await createUser(server);
  await waitUntil(
    'the SMTP server refuses a connection',
    () => server.inbox.state.refusalCount > 0,
  );

  server.inbox.state.isAvailable = true;

  expect((await confirmEmail(user)).isEmailConfirmed).toBe(true);
});
