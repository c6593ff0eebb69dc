import { expect, test } from 'vitest';

import { startNativePhone } from '../support/phone/contract/native-phone';
import { nativeAuthentication } from '../support/phone/doubles/authentication';

function requestAppleCredential() {
  return startNativePhone('ios').platformSignIn.requestAppleCredential('nonce');
}

function openAuthSession() {
  const { platformSignIn, serverUrl } = startNativePhone('android');
  return platformSignIn.openAuthSession(serverUrl, 'everyroll://auth');
}

test('Android offers no Apple sign-in', () => {
  expect(startNativePhone('android').platformSignIn.requestAppleCredential).toBeUndefined();
});

test('the first Apple sign-in gives a token for the nonce, and the name', async () => {
  expect(await requestAppleCredential()).toEqual({
    identityToken: 'token for nonce',
    displayName: 'Hana Host',
  });
});

test('a later Apple sign-in gives no name', async () => {
  await requestAppleCredential();
  expect((await requestAppleCredential()).displayName).toBeNull();
});

test('cancelling Apple’s dialog is no error', async () => {
  nativeAuthentication.isCancelled = true;
  expect(await requestAppleCredential()).toBeNull();
});

test('a browser sign-in resolves to its redirect', async () => {
  expect(await openAuthSession()).toBe('everyroll://auth?code=1');
});

test('dismissing the browser is no error', async () => {
  nativeAuthentication.isCancelled = true;
  expect(await openAuthSession()).toBeNull();
});
