// Doubles of expo-local-authentication, expo-apple-authentication and expo-web-browser.
import { createCodedError, createNativeState } from './native-state';

export const SecurityLevel = { NONE: 0, SECRET: 1 };
export const AppleAuthenticationScope = { FULL_NAME: 0, EMAIL: 1 };

export const nativeAuthentication = createNativeState(() => ({
  securityLevel: SecurityLevel.SECRET,
  isCancelled: false,
  hasAuthorizedApp: false,
}));

export const getEnrolledLevelAsync = async () => nativeAuthentication.securityLevel;

export async function authenticateAsync({ promptMessage }: { promptMessage: string }) {
  if (!promptMessage) throw new Error('`options.promptMessage` must be a non-empty string.');
  const { securityLevel, isCancelled } = nativeAuthentication;
  if (securityLevel === SecurityLevel.NONE) return { success: false, error: 'passcode_not_set' };
  return isCancelled ? { success: false, error: 'user_cancel' } : { success: true };
}

export async function signInAsync(options: { nonce: string; requestedScopes: number[] }) {
  const { isCancelled, hasAuthorizedApp } = nativeAuthentication;
  if (isCancelled) throw createCodedError('ERR_REQUEST_CANCELED');
  nativeAuthentication.hasAuthorizedApp = true;
  const hasName =
    !hasAuthorizedApp && options.requestedScopes.includes(AppleAuthenticationScope.FULL_NAME);
  return {
    identityToken: `token for ${options.nonce}`,
    fullName: hasName
      ? { givenName: 'Hana', familyName: 'Host' }
      : { givenName: null, familyName: null },
  };
}

export async function openAuthSessionAsync(_url: string, returnUrl: string) {
  return nativeAuthentication.isCancelled
    ? { type: 'dismiss' }
    : { type: 'success', url: `${returnUrl}?code=1` };
}
