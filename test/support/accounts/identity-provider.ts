import { hash, randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

import { getTestTime } from '../fixtures';

const CLIENT_ID = 'everyroll-test-client';
const CLIENT_SECRET = 'everyroll-test-secret';

type Parameters = Record<string, string>;

/** Starts an OpenID Connect provider on the loopback interface that approves every request. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const app = Fastify();
  const authorizations = new Map<string, Parameters>();

  function signIdToken(claims: JWTPayload, signingKey = privateKey): Promise<string> {
    const issuedAt = Date.parse(getTestTime('15:00')) / 1000;
    const defaults = {
      iss: issuer,
      aud: CLIENT_ID,
      iat: issuedAt,
      exp: issuedAt + 600,
      sub: randomUUID(),
    };
    return new SignJWT({
      ...defaults,
      email: `${randomUUID()}@example.com`,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'ES256' })
      .sign(signingKey);
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  app.get('/.well-known/openid-configuration', () => ({
    issuer,
    jwks_uri: `${issuer}/keys`,
    authorization_endpoint: `${issuer}/authorize`,
    token_endpoint: `${issuer}/token`,
  }));
  app.get('/keys', async () => ({ keys: [await exportJWK(publicKey)] }));
  app.get<{ Querystring: Parameters }>('/authorize', ({ query }, reply) => {
    const code = randomUUID();
    authorizations.set(code, query);
    return reply.redirect(`${query.redirect_uri}?code=${code}&state=${query.state}`);
  });
  app.post<{ Body: Parameters }>('/token', async ({ body }, reply) => {
    const { code = '', code_verifier: verifier = '' } = body;
    const authorization = authorizations.get(code);
    authorizations.delete(code);
    if (
      body.client_secret !== CLIENT_SECRET ||
      authorization?.code_challenge !== hash('sha256', verifier, 'base64url')
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return { id_token: await signIdToken({ nonce: authorization.nonce, name: 'Gita Google' }) };
  });
  const issuer: string = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    variables: {
      APPLE_ISSUER: issuer,
      APPLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_CLIENT_SECRET: CLIENT_SECRET,
    },
    signIdToken,
    requestAppleCredential: async (nonce: string) => ({
      identityToken: await signIdToken({ nonce, email_verified: 'true' }),
      displayName: 'Anna Apple',
    }),
    stop: () => app.close(),
  };
}

/** Follows redirects as the system browser does, until one leads back to the app. */
export async function openAuthSession(startUrl: string, returnUrl: string) {
  let url = startUrl;
  while (!url.startsWith(returnUrl)) {
    url = (await fetch(url, { redirect: 'manual' })).headers.get('location') ?? '';
  }
  return url;
}
