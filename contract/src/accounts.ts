import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createLineSchema, idSchema, instantSchema } from './fields';
import { MAX_NAME_LENGTH } from './limits';

export const MIN_PASSWORD_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 256;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';
const INVALID_CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`;

const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .normalize('NFC')
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  // Zod's default pattern refuses accented addresses and internationalized domains.
  .regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    INVALID_EMAIL_MESSAGE,
  );

const passwordTextSchema = z
  .string('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`)
  .normalize('NFKC');

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters for your password.`,
);

const emailCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(EMAIL_CODE_LENGTH, INVALID_CODE_MESSAGE);

export const profileSchema = z.object({
  displayName: createLineSchema(MAX_NAME_LENGTH, 'Enter your name.'),
});
export const emailAddressSchema = z.object({ email: emailSchema });
export const emailProofSchema = emailAddressSchema.extend({ code: emailCodeSchema });
export type EmailProof = z.infer<typeof emailProofSchema>;

const recoveryPurposeSchema = z.enum(['sign-in', 'reset-password']);
export type RecoveryPurpose = z.infer<typeof recoveryPurposeSchema>;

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

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

const sessionEndpoint = { method: 'POST', access: 'anyone', response: sessionSchema } as const;

export const accountEndpoints = {
  signUp: {
    ...sessionEndpoint,
    path: '/auth/signup',
    summary: 'Create an account and start a session',
    body: profileSchema.extend({ email: emailSchema, password: newPasswordSchema }),
    successStatus: 201,
  },
  signUpAsGuest: {
    ...sessionEndpoint,
    path: '/auth/guest',
    summary: 'Create a name-only account that joins the event of an invite',
    body: profileSchema.extend({ inviteCode: z.string().max(2000) }),
    successStatus: 201,
  },
  logIn: {
    ...sessionEndpoint,
    path: '/auth/login',
    summary: 'Start a session with an e-mail address and password',
    body: emailAddressSchema.extend({
      password: passwordTextSchema.min(1, 'Enter your password.'),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a code to sign in or reset the password, if the address has an account',
    access: 'anyone',
    body: emailAddressSchema.extend({ purpose: recoveryPurposeSchema }),
  },
  logInWithCode: {
    ...sessionEndpoint,
    path: '/auth/code/login',
    summary: 'Start a session with a mailed code',
    body: emailProofSchema,
  },
  resetPassword: {
    ...sessionEndpoint,
    path: '/auth/password-reset',
    summary: 'Set a new password with a mailed code, and end all other sessions',
    body: emailProofSchema.extend({ password: newPasswordSchema }),
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', access: 'user' },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: "Read the caller's account",
    access: 'user',
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's name or push token",
    access: 'user',
    body: profileSchema
      .extend({
        pushToken: z
          .string()
          .regex(/^[\w:.-]{1,300}$/)
          .nullable(),
      })
      .partial(),
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account with their media, tags, messages and recaps",
    access: 'user',
  },
  getStatistics: {
    method: 'GET',
    path: '/me/statistics',
    summary: "Count the caller's events, shared items and the hearts on them",
    access: 'user',
    response: z.object({ eventCount: z.int(), mediaCount: z.int(), heartCount: z.int() }),
  },
  requestEmailConfirmation: {
    method: 'POST',
    path: '/me/email/code',
    summary: 'Mail a code to an address that the caller wants to confirm or add',
    access: 'user',
    body: emailAddressSchema,
  },
  confirmEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: "Set the caller's confirmed address with a mailed code",
    access: 'user',
    body: emailProofSchema,
    response: accountSchema,
  },
} as const satisfies EndpointGroup;
