import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AppleCredential, PlatformSignIn } from '@/device/platform-sign-in';

import { hasErrorCode } from './expo-results';

async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, displayName: displayName || null };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

export function createPhonePlatformSignIn(): PlatformSignIn {
  return {
    requestAppleCredential: Platform.OS === 'ios' ? requestAppleCredential : undefined,
    async openAuthSession(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
