import { hash } from 'node:crypto';

import { DAY_MS } from '@everyroll/contract/limits';
import {
  platformSignInEndpoints,
  type IdentityProvider,
  type PlatformCredential,
} from '@everyroll/contract/platform-sign-in';

import type { Context } from '../../context';
import {
  createOpenIdClient,
  type IdentityClaims,
  type OpenIdClient,
} from '../../integrations/openid-client';
import type { Settings } from '../../settings/settings';
import { RateLimitError, RequestError, ValidationError } from '../errors';
import { consumeRateLimit } from '../rate-limits';

/** Outlasts an ID token's maximum age, so that each credential works once. */
const VERIFIER_USE_LIMIT = { name: 'platform-verifier', maxCount: 1, windowMs: DAY_MS };

function createCredentialError() {
  return new RequestError(
    401,
    'invalid_credentials',
    'That sign-in did not work. Please try again.',
  );
}

function createConfiguredClients(settings: Settings): Map<IdentityProvider, OpenIdClient> {
  const { APPLE_CLIENT_ID, APPLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET, GOOGLE_ISSUER } =
    settings;
  const redirectUri = settings.PUBLIC_URL + platformSignInEndpoints.finishGoogleAuthorization.path;
  const clients = new Map<IdentityProvider, OpenIdClient>();
  if (APPLE_CLIENT_ID) {
    clients.set(
      'apple',
      createOpenIdClient({ issuer: APPLE_ISSUER, clientId: APPLE_CLIENT_ID, redirectUri }),
    );
  }
  if (GOOGLE_CLIENT_ID && GOOGLE_CLIENT_SECRET) {
    clients.set(
      'google',
      createOpenIdClient({
        issuer: GOOGLE_ISSUER,
        clientId: GOOGLE_CLIENT_ID,
        clientSecret: GOOGLE_CLIENT_SECRET,
        redirectUri,
      }),
    );
  }
  return clients;
}

/** Created once per process, because each client caches its provider's keys. */
export function createIdentityProviders(context: Context) {
  const clients = createConfiguredClients(context.settings);

  async function callProvider<T>(
    provider: IdentityProvider,
    operation: (client: OpenIdClient) => Promise<T>,
  ): Promise<T> {
    const client = clients.get(provider);
    if (!client)
      throw new ValidationError(
        'This way of signing in is not available.',
        'provider_not_configured',
      );
    try {
      return await operation(client);
    } catch (error) {
      context.logger.warn({ err: error, provider }, 'Identity provider request failed');
      throw new RequestError(
        503,
        'provider_unavailable',
        'That sign-in service cannot be reached. Please try again later.',
      );
    }
  }

  async function verifyCredential(credential: PlatformCredential): Promise<IdentityClaims> {
    const { provider, authorizationCode, verifier } = credential;
    const claims = await callProvider(provider, async (client) => {
      const idToken = authorizationCode
        ? await client.exchangeCode(authorizationCode, verifier)
        : credential.idToken;
      return idToken ? client.verifyIdToken(idToken, context.clock.getDate()) : null;
    });
    if (claims?.nonce !== hash('sha256', verifier)) throw createCredentialError();
    await consumeRateLimit(context, VERIFIER_USE_LIMIT, verifier).catch((error: unknown) => {
      throw error instanceof RateLimitError ? createCredentialError() : error;
    });
    return claims;
  }

  return {
    configuredProviders: [...clients.keys()],
    verifyCredential,
    buildGoogleAuthorizationUrl: (verifierHash: string) =>
      callProvider('google', (client) => client.buildAuthorizationUrl(verifierHash)),
  };
}
