import { z } from 'zod';

import { profileSchema, sessionSchema } from './accounts';
import type { EndpointGroup } from './endpoint';
import { createListSchema } from './fields';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** Where the browser flow returns to the app, with `code` and `state` in the query string. */
export const AUTHORIZATION_RETURN_URL = 'everyroll://authorization';

const providerSchema = z.enum(IDENTITY_PROVIDERS);

const platformCredentialSchema = z.object({
  provider: providerSchema,
  /** Either this or `authorizationCode` is required. */
  idToken: z.string().max(8000).optional(),
  authorizationCode: z.string().max(2000).optional(),
  /** A secret of the app. Its SHA-256 is the token's nonce, in hexadecimal, and the PKCE challenge. */
  verifier: z.string().min(43).max(128),
  displayName: profileSchema.shape.displayName.optional().catch(undefined),
});
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;

export const platformSignInEndpoints = {
  listProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'List the configured platform sign-in providers',
    access: 'anyone',
    response: createListSchema(providerSchema),
  },
  logInWithPlatform: {
    method: 'POST',
    path: '/auth/platform',
    summary: "Start a session with Apple's or Google's OpenID Connect credential",
    access: 'anyone',
    body: platformCredentialSchema,
    response: sessionSchema,
  },
  startGoogleAuthorization: {
    method: 'GET',
    path: '/auth/google/start',
    summary: "Redirect the browser to Google's sign-in page",
    access: 'anyone',
    query: z.object({ verifierHash: z.hash('sha256') }),
  },
  finishGoogleAuthorization: {
    method: 'GET',
    path: '/auth/google/callback',
    summary: 'Redirect the browser back to the app with the authorization code',
    access: 'anyone',
    query: z.object({ code: z.string().default(''), state: z.string().default('') }),
  },
} as const satisfies EndpointGroup;
