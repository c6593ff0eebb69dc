import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createLineSchema, idSchema, instantSchema } from './fields';
import { MAX_NAME_LENGTH } from './limits';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';

const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`)
  .normalize('NFKC');

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters for your password.`,
);

const displayNameSchema = createLineSchema(MAX_NAME_LENGTH, 'Enter your name.');

/** A person as other members see them. */
export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** The caller's own user record. */
const accountSchema = userSchema.extend({
  /** Null for a name-only guest. */
  email: z.string().nullable(),
  isEmailConfirmed: z.boolean(),
  facesEnabled: z.boolean(),
  pushToken: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and start a session',
    access: 'anyone',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
    }),
    response: sessionSchema,
    successStatus: 201,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Start a session with an e-mail address and password',
    access: 'anyone',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: sessionSchema,
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', access: 'user' },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: "Read the caller's account",
    access: 'user',
    response: accountSchema,
  },
} as const satisfies EndpointGroup;
