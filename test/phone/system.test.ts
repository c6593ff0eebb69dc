import { readFileSync } from 'node:fs';

import { signInAsync } from 'expo-apple-authentication';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { expect, onTestFinished, test, vi } from 'vitest';

import { phoneLifecycle } from '@/device/phone/lifecycle';
import { createPhonePlatformSignIn } from '@/device/phone/platform-sign-in';
import { phoneSharing } from '@/device/phone/sharing';
import { phoneBiometrics } from '@/device/phone/system';

import { mountFileSystem } from '../support/phone/file-system';
import { Platform, setAppState } from '../support/phone/react-native';
import { startRecordingServer } from '../support/phone/recording-server';

vi.mock('react-native', () => import('../support/phone/react-native'));
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: vi.fn(),
}));
vi.mock('expo-clipboard', () => ({}));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-linking', () => ({ getInitialURL: vi.fn() }));
vi.mock('expo-localization', () => ({}));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));
vi.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: vi.fn(),
  getEnrolledLevelAsync: vi.fn(),
}));

function createSignIn(platform = 'ios') {
  Platform.OS = platform;
  return createPhonePlatformSignIn();
}

test('a system prompt over the app does not count as leaving it', () => {
  const listener = vi.fn();
  onTestFinished(phoneLifecycle.subscribe(listener));
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const)
    setAppState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['unavailable', 0, false],
  ['success', 1, true],
  ['failure', 3, false],
])('the owner check is %s at security level %i', async (expectedResult, level, success) => {
  vi.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  vi.mocked(authenticateAsync).mockResolvedValue({ success });
  expect(await phoneBiometrics.authenticateOwner('Unlock Find me')).toBe(expectedResult);
});

test('Android offers no Apple sign-in', () => {
  expect(createSignIn('android').requestAppleCredential).toBeUndefined();
});

test.each([
  [{ givenName: 'Hana', familyName: 'Host' }, 'Hana Host'],
  [{ givenName: null, familyName: null }, null],
])('the Apple name %j becomes the display name %s', async (fullName, displayName) => {
  vi.mocked(signInAsync).mockImplementation(async ({ nonce }) => ({
    identityToken: `token for ${nonce}`,
    fullName,
  }));
  expect(await createSignIn().requestAppleCredential?.('nonce')).toEqual({
    identityToken: 'token for nonce',
    displayName,
  });
});

test('cancelling Apple’s dialog is no error', async () => {
  vi.mocked(signInAsync).mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }),
  );
  expect(await createSignIn().requestAppleCredential?.('nonce')).toBeNull();
});

test.each([
  [{ type: 'success', url: 'everyroll://auth?code=1' }, 'everyroll://auth?code=1'],
  [{ type: 'dismiss' }, null],
])('the browser result %j resolves to %s', async (result, expectedUrl) => {
  vi.mocked(openAuthSessionAsync).mockResolvedValue(result);
  expect(
    await createSignIn().openAuthSession('https://photos.example.com', 'everyroll://auth'),
  ).toBe(expectedUrl);
});

test('a shared file keeps its name and stays readable after the share sheet closes', async () => {
  onTestFinished(mountFileSystem());
  const { url } = await startRecordingServer();
  await phoneSharing.shareFile({ url, fileName: 'cake.jpg', mimeType: 'image/jpeg' });
  const [uri] = vi.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/cake\.jpg$/);
  expect(readFileSync(new URL(uri), 'utf8')).toBe('response body');
});
