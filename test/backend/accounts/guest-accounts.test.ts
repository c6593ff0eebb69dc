import { randomUUID } from 'node:crypto';

import { users } from '@everyroll/backend/db/schema/accounts';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { eventEndpoints } from '@everyroll/contract/events';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { waitForMailedCode } from '../../support/accounts/mailed-codes';
import { createTestClient } from '../../support/api-client';
import { createEvent, createUser } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const client = createTestClient(server.url);
const host = await createUser(server);
const event = await createEvent(host);

async function signUpAsGuest({ inviteCode }: { inviteCode: string }, displayName = 'Aunt May') {
  const session = await client.callEndpoint(accountEndpoints.signUpAsGuest, {
    body: { displayName, inviteCode },
  });
  return { ...createTestClient(server.url, session.token), id: session.user.id };
}

test('a name is enough to become a member', async () => {
  const guest = await signUpAsGuest(event);

  const { items } = await guest.callEndpoint(eventEndpoints.listEvents);

  expect(items).toMatchObject([{ id: event.id, membership: { role: 'guest', autoSend: false } }]);
});

test('an event can refuse name-only guests', async () => {
  const restrictedEvent = await createEvent(host, { allowsNameOnlyGuests: false });

  await expect(signUpAsGuest(restrictedEvent)).rejects.toMatchObject({
    status: 403,
    code: 'email_required',
  });
});

test('a refused invite leaves no account behind', async () => {
  await expect(signUpAsGuest({ inviteCode: '22222222' }, 'Refused')).rejects.toMatchObject({
    status: 404,
  });

  expect(await server.context.database.$count(users, eq(users.displayName, 'Refused'))).toBe(0);
});

test('after adding an address, a guest signs in to the same account elsewhere', async () => {
  const guest = await signUpAsGuest(event);
  const email = `${randomUUID()}@example.com`;
  await guest.callEndpoint(accountEndpoints.requestEmailConfirmation, { body: { email } });
  const confirmationCode = await waitForMailedCode(server, email, 'confirm your e-mail address');
  await guest.callEndpoint(accountEndpoints.confirmEmail, {
    body: { email, code: confirmationCode },
  });

  await client.callEndpoint(accountEndpoints.requestCode, { body: { email, purpose: 'sign-in' } });
  const code = await waitForMailedCode(server, email, 'sign in');
  const session = await client.callEndpoint(accountEndpoints.logInWithCode, {
    body: { email, code },
  });

  expect(session.user.id).toBe(guest.id);
});

test("a guest cannot take another account's address", async () => {
  const guest = await signUpAsGuest(event);

  await expect(
    guest.callEndpoint(accountEndpoints.requestEmailConfirmation, { body: { email: host.email } }),
  ).rejects.toMatchObject({ code: 'email_taken' });
});
