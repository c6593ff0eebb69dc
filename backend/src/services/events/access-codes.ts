import { randomBytes, randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@everyroll/contract/rules/invite-code';

/** A code mixes digits and letters, which tells it from the words and dates of a pasted message. */
export function generateInviteCode(): string {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return /\d/.test(code) && /\D/.test(code) ? code : generateInviteCode();
}

export function generatePublicSlug(): string {
  return randomBytes(16).toString('base64url');
}
