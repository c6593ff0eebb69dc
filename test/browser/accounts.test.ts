import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@everyroll/contract/accounts';
import { expect, test } from 'vitest';

import { waitForMailedCode } from '../support/accounts/mailed-codes';
import { openPhone } from '../support/browser/phone';
import { createEvent, createJpeg, createUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page, name, value) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function readProfileText(page) {
  await openSettings(page);
  return page.getByRole('button', { name: 'Edit profile' }).innerText();
}

test('a new user signs up', async () => {
  const { page } = await openPhone(server);

  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Nora New');
  await fillField(page, 'E-mail', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');

  expect(await readProfileText(page)).toContain('Nora New');
});

test('a wrong password shows the reason and keeps the address', async () => {
  const user = await createUser(server);
  const { page } = await openPhone(server);

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', user.email);
  await fillField(page, 'Password', 'incorrect');
  await pressButton(page, 'Sign in');

  expect(await page.getByRole('alert').innerText()).toContain('do not match');
  expect(await page.getByRole('textbox', { name: 'E-mail' }).inputValue()).toBe(user.email);
});

test('a user signs in with a mailed code', async () => {
  const user = await createUser(server, 'Cody Code');
  const { page } = await openPhone(server);

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', user.email);
  await pressButton(page, 'E-mail me a code instead');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await waitForMailedCode(server, user.email, 'sign in'));
  await pressButton(page, 'Sign in');

  expect(await readProfileText(page)).toContain('Cody Code');
});

test('a user resets a forgotten password', async () => {
  const user = await createUser(server, 'Rita Reset');
  const { page } = await openPhone(server);

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot your password?');
  await fillField(page, 'E-mail', user.email);
  await pressButton(page, 'Send code');
  await fillField(
    page,
    'Code',
    await waitForMailedCode(server, user.email, 'choose a new password'),
  );
  await fillField(page, 'New password', 'another password');
  await pressButton(page, 'Save password');

  expect(await readProfileText(page)).toContain('Rita Reset');
});

test('a browser guest reaches the album with only a name', async () => {
  const event = await createEvent(await createUser(server));
  const { page } = await openPhone(server, { isBrowser: true, launchUrl: event.inviteUrl });

  await fillField(page, 'Your name', 'Aunt May');
  await pressButton(page, 'Join the album');

  await expect.poll(() => page.getByRole('tab', { name: 'Gallery' }).isVisible()).toBe(true);
});

test('a session that ends on the server returns the app to sign-in', async () => {
  const user = await createUser(server);
  const { page } = await openPhone(server, { user });

  await user.callEndpoint(accountEndpoints.logOut);

  await expect.poll(() => page.getByText('You were signed out.').isVisible()).toBe(true);
});

test('a user changes their name and avatar', async () => {
  const user = await createUser(server);
  const { page, pickFiles } = await openPhone(server, { user });
  await openSettings(page);

  await pressButton(page, 'Edit profile');
  await pickFiles([{ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() }], () =>
    pressButton(page, 'Add a photo'),
  );
  await fillField(page, 'Your name', 'Renamed');
  await pressButton(page, 'Save');

  await expect
    .poll(() => user.callEndpoint(accountEndpoints.getAccount))
    .toMatchObject({ displayName: 'Renamed', avatarUrl: expect.any(String) });
});

test('a user confirms a new address', async () => {
  const user = await createUser(server);
  const email = `${randomUUID()}@example.com`;
  const { page } = await openPhone(server, { user });
  await openSettings(page);

  await page.getByRole('button', { name: 'Confirm your e-mail' }).click();
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await fillField(
    page,
    'Code',
    await waitForMailedCode(server, email, 'confirm your e-mail address'),
  );
  await pressButton(page, 'Confirm');

  await expect
    .poll(() => user.callEndpoint(accountEndpoints.getAccount))
    .toMatchObject({ email, isEmailConfirmed: true });
});

test('signing out revokes the session and removes its token from the keychain', async () => {
  const user = await createUser(server);
  const { page, readSecret } = await openPhone(server, { user });
  await openSettings(page);

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect.poll(() => readSecret('session-token')).toBeNull();
  await expect.poll(async () => (await user.fetchPath('/me')).status).toBe(401);
});

test("deleting the account erases the account's data on the phone", async () => {
  const user = await createUser(server);
  const { page, readAppStorage } = await openPhone(server, { user });
  await openSettings(page);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');

  await page.getByText('Your account has been deleted.').waitFor();
  await expect.poll(async () => JSON.stringify(await readAppStorage())).not.toContain(user.id);
});
