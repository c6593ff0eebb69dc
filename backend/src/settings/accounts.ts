import { z } from 'zod';

export const accountSettings = {
  /** The iOS app's bundle identifier. Setting it enables Sign in with Apple. */
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_ISSUER: z.url().default('https://appleid.apple.com'),
  /** The credentials of a web OAuth client. Setting both enables Google sign-in. */
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: z.url().default('https://accounts.google.com'),
};
