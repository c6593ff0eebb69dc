import { createHmac, randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH } from '@everyroll/contract/accounts';
import { DAY_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { emailCodes } from '../../db/schema/credentials';
import type { Queue } from '../../jobs/job-types';
import { ValidationError } from '../errors';
import { consumeRateLimit, limitFailures } from '../rate-limits';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const CODE_REQUEST_LIMIT = { name: 'code-request', maxCount: 6, windowMs: 15 * MINUTE_MS };
/** Bounds guessing across many codes for one address. */
const CODE_FAILURE_LIMIT = { name: 'code-failure', maxCount: 30, windowMs: DAY_MS };

export type CodeRequest = Pick<typeof emailCodes.$inferSelect, 'userId' | 'email' | 'purpose'>;

/** The job generates the code, so that no code is stored in the queue or expires while it waits. */
export const emailCodeQueue: Queue<CodeRequest> = {
  name: 'send-email-code',
  retryLimit: 14,
  retryDelaySeconds: 1,
  hasRetryBackoff: true,
};

const ACTION_BY_PURPOSE: Record<CodeRequest['purpose'], string> = {
  'sign-in': 'sign in',
  'reset-password': 'choose a new password',
  'confirm-email': 'confirm your e-mail address',
};

export function createInvalidCodeError(): ValidationError {
  return new ValidationError(
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'invalid_code',
  );
}

function hashCode(context: Context, code: string): string {
  return createHmac('sha256', context.signingKey).update(`email-code:${code}`).digest('base64url');
}

export async function requestEmailCode(context: Context, request: CodeRequest): Promise<void> {
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, `${request.purpose}:${request.email}`);
  await context.jobQueue.enqueueJob(context.database, emailCodeQueue, request);
}

export async function sendEmailCode(context: Context, request: CodeRequest): Promise<void> {
  const { database, clock, mailer } = context;
  const isAccountDeleted = (await database.$count(users, eq(users.id, request.userId))) === 0;
  if (isAccountDeleted) return;

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const row = {
    ...request,
    codeHash: hashCode(context, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getDate(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: row });
  await mailer.sendMail({
    to: request.email,
    subject: `${code} is your Everyroll code`,
    text: [
      `Enter this code in Everyroll to ${ACTION_BY_PURPOSE[request.purpose]}:`,
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  });
}

/** Uses up the code, or throws if it is wrong, expired, used or out of attempts. */
export async function redeemEmailCode(
  context: Context,
  request: CodeRequest,
  code: string,
): Promise<void> {
  const { database, clock } = context;
  const isRequestedCode = and(
    eq(emailCodes.userId, request.userId),
    eq(emailCodes.purpose, request.purpose),
    eq(emailCodes.email, request.email),
  );
  await limitFailures(
    context,
    CODE_FAILURE_LIMIT,
    `${request.purpose}:${request.email}`,
    async () => {
      // The attempt is counted before the comparison, so that concurrent guesses share the limit.
      const attempt = await database
        .update(emailCodes)
        .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
        .where(
          and(
            isRequestedCode,
            lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
            gt(emailCodes.expiresAt, clock.getDate()),
          ),
        );
      if (attempt.rowCount === 0) throw createInvalidCodeError();
      const redemption = await database
        .delete(emailCodes)
        .where(and(isRequestedCode, eq(emailCodes.codeHash, hashCode(context, code))));
      if (redemption.rowCount === 0) throw createInvalidCodeError();
    },
  );
}
