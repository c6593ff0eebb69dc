import { hash, randomUUID } from 'node:crypto';

import {
  platformSignInEndpoints,
  type PlatformCredential,
} from '@everyroll/contract/platform-sign-in';
import { generateKeyPair, type CryptoKey } from 'jose';
import { afterAll, expect, test } from 'vitest';

import type { Device } from '@/device/device';
import type { ApiClient } from '@/services/api/api-client';
import { listUsableProviders, logInWithProvider } from '@/services/session/platform-login';

import { openAuthSession, startIdentityProvider } from '../../support/accounts/identity-provider';
import { createTestClient } from '../../support/api-client';
import { createUser } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const identityProvider = await startIdentityProvider();
const server = await startSuiteServer({ variables: identityProvider.variables });
const client = createTestClient(server.url) as unknown as ApiClient;
afterAll(() => identityProvider.stop());

async function createAppleCredential(claims = {}, signingKey?: CryptoKey) {
  const verifier = randomUUID() + randomUUID();
  const idToken = await identityProvider.signIdToken(
    { nonce: hash('sha256', verifier), ...claims },
    signingKey,
  );
  return { provider: 'apple', idToken, verifier } as const;
}

function logIn(body: PlatformCredential) {
  return client.callEndpoint(platformSignInEndpoints.logInWithPlatform, { body });
}

function createDevice(platformSignIn: object) {
  const crypto = { createUuid: randomUUID, hashText: async (text: string) => hash('sha256', text) };
  return { serverUrl: server.url, crypto, platformSignIn } as unknown as Device;
}

test('the app signs in with Apple and keeps the name that Apple gave it', async () => {
  const device = createDevice({ requestAppleCredential: identityProvider.requestAppleCredential });

  const session = await logInWithProvider(device, client, 'apple');

  expect(session?.user).toMatchObject({ displayName: 'Anna Apple', isEmailConfirmed: true });
});

test("the app signs in through Google's code flow", async () => {
  const session = await logInWithProvider(createDevice({ openAuthSession }), client, 'google');

  expect(session?.user.displayName).toBe('Gita Google');
});

test('an intercepted authorization code is useless without its verifier', async () => {
  const startUrl = `${server.url}/auth/google/start?verifierHash=${hash('sha256', 'secret')}`;
  const returnUrl = new URL(await openAuthSession(startUrl, 'everyroll:'));
  const authorizationCode = returnUrl.searchParams.get('code') ?? undefined;

  await expect(
    logIn({ provider: 'google', authorizationCode, verifier: 'x'.repeat(43) }),
  ).rejects.toMatchObject({ status: 401 });
});

test('Apple is not offered on a device without it', async () => {
  expect(await listUsableProviders(createDevice({ openAuthSession }), client)).toEqual(['google']);
});

test('the same subject reaches the same account after its address changes', async () => {
  const sub = randomUUID();
  const firstSession = await logIn(await createAppleCredential({ sub }));

  const secondSession = await logIn(await createAppleCredential({ sub }));

  expect(secondSession.user.id).toBe(firstSession.user.id);
});

test.each([
  { aud: 'another-app' },
  { iss: 'https://issuer.invalid' },
  { exp: 1 },
  { nonce: 'another' },
])('refuses a token with %j', async (claims) => {
  await expect(logIn(await createAppleCredential(claims))).rejects.toMatchObject({ status: 401 });
});

test('refuses a token signed with another key', async () => {
  const { privateKey } = await generateKeyPair('ES256');

  await expect(logIn(await createAppleCredential({}, privateKey))).rejects.toMatchObject({
    status: 401,
  });
});

test('refuses a replayed credential', async () => {
  const credential = await createAppleCredential();
  await logIn(credential);

  await expect(logIn(credential)).rejects.toMatchObject({ status: 401 });
});

test('an unverified address does not open the account that has it', async () => {
  const { email } = await createUser(server);

  await expect(
    logIn(await createAppleCredential({ email, email_verified: false })),
  ).rejects.toMatchObject({ code: 'email_not_verified' });
});

test('a verified address takes its account back from whoever registered it', async () => {
  const impostor = await createUser(server);

  const session = await logIn(await createAppleCredential({ email: impostor.email }));

  expect(session.user.id).toBe(impostor.id);
  expect((await impostor.fetchPath('/me')).status).toBe(401);
});
