import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_TOKEN_AGE = '1 hour';
const CLOCK_TOLERANCE = '1 minute';

const discoverySchema = z.object({
  jwks_uri: z.url(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
});

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  name: z.string().optional(),
  email: z.string().optional(),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

interface OpenIdConfiguration {
  issuer: string;
  clientId: string;
  clientSecret?: string;
  redirectUri: string;
}

/** An OpenID Connect relying party. Its functions reject while the provider is unreachable. */
export function createOpenIdClient({
  issuer,
  clientId,
  clientSecret = '',
  redirectUri,
}: OpenIdConfiguration) {
  let cachedProvider: Awaited<ReturnType<typeof discoverProvider>> | undefined;

  async function discoverProvider() {
    const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const metadata = discoverySchema.parse(await response.json());
    return { ...metadata, keySet: createRemoteJWKSet(new URL(metadata.jwks_uri)) };
  }

  async function getProvider() {
    cachedProvider ??= await discoverProvider();
    return cachedProvider;
  }

  async function buildAuthorizationUrl(verifierHash: string): Promise<string> {
    const url = new URL((await getProvider()).authorization_endpoint);
    url.search = new URLSearchParams({
      response_type: 'code',
      scope: 'openid email profile',
      client_id: clientId,
      redirect_uri: redirectUri,
      state: verifierHash,
      nonce: verifierHash,
      code_challenge: Buffer.from(verifierHash, 'hex').toString('base64url'),
      code_challenge_method: 'S256',
    }).toString();
    return url.href;
  }

  /** Resolves to the ID token, or to null if the provider refuses the code. */
  async function exchangeCode(code: string, verifier: string): Promise<string | null> {
    const response = await fetch((await getProvider()).token_endpoint, {
      method: 'POST',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uri: redirectUri,
      }),
    });
    if (response.status === 400) return null;
    return z.object({ id_token: z.string() }).parse(await response.json()).id_token;
  }

  /** Resolves to null if the signature, issuer, audience or age of `idToken` is wrong. */
  async function verifyIdToken(idToken: string, currentDate: Date): Promise<IdentityClaims | null> {
    const { keySet } = await getProvider();
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        // Google's `iss` claim may lack the scheme.
        issuer: [issuer, new URL(issuer).host],
        audience: clientId,
        maxTokenAge: MAX_TOKEN_AGE,
        clockTolerance: CLOCK_TOLERANCE,
        currentDate,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) return null;
      throw error;
    }
  }

  return { buildAuthorizationUrl, exchangeCode, verifyIdToken };
}

export type OpenIdClient = ReturnType<typeof createOpenIdClient>;
