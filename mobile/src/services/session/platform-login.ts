import type { Session } from '@everyroll/contract/accounts';
import {
  AUTHORIZATION_RETURN_URL,
  platformSignInEndpoints,
  type IdentityProvider,
  type PlatformCredential,
} from '@everyroll/contract/platform-sign-in';

import type { Device } from '@/device/device';
import type { ApiClient } from '@/services/api/api-client';

type ProviderResponse = Omit<PlatformCredential, 'provider' | 'verifier'>;

async function requestAppleToken(
  device: Device,
  verifierHash: string,
): Promise<ProviderResponse | null> {
  const credential = await device.platformSignIn?.requestAppleCredential?.(verifierHash);
  if (!credential) return null;
  return { idToken: credential.identityToken, displayName: credential.displayName ?? undefined };
}

async function requestGoogleCode(
  device: Device,
  verifierHash: string,
): Promise<ProviderResponse | null> {
  const { path } = platformSignInEndpoints.startGoogleAuthorization;
  const startUrl = `${device.serverUrl}${path}?verifierHash=${verifierHash}`;
  const returnedUrl = await device.platformSignIn?.openAuthSession(
    startUrl,
    AUTHORIZATION_RETURN_URL,
  );
  // The code is empty when the user declines on Google's page.
  const authorizationCode = returnedUrl && new URL(returnedUrl).searchParams.get('code');
  return authorizationCode ? { authorizationCode } : null;
}

/** The providers that both the server and this device support. */
export async function listUsableProviders(
  device: Device,
  api: ApiClient,
): Promise<IdentityProvider[]> {
  if (!device.platformSignIn) return [];
  const supportsApple = device.platformSignIn.requestAppleCredential !== undefined;
  const { items } = await api.callEndpoint(platformSignInEndpoints.listProviders);
  return items.filter((provider) => provider !== 'apple' || supportsApple);
}

/** Resolves to null when the user cancels. */
export async function logInWithProvider(
  device: Device,
  api: ApiClient,
  provider: IdentityProvider,
): Promise<Session | null> {
  const verifier = device.crypto.createUuid() + device.crypto.createUuid();
  const requestResponse = provider === 'apple' ? requestAppleToken : requestGoogleCode;
  const response = await requestResponse(device, await device.crypto.hashText(verifier));
  if (!response) return null;
  return api.callEndpoint(platformSignInEndpoints.logInWithPlatform, {
    body: { ...response, provider, verifier },
  });
}
