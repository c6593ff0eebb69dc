import { randomBytes, randomInt } from 'node:crypto';

import {
  hasDigitAndLetter,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@everyroll/contract/rules/invite-code';

import type { Context } from '../../context';
import type { EventRow } from '../../db/schema/events';

export function generateInviteCode(): string {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return hasDigitAndLetter(code) ? code : generateInviteCode();
}

export function generatePublicSlug(): string {
  return randomBytes(16).toString('base64url');
}

export function getInviteUrl(context: Context, event: Pick<EventRow, 'inviteCode'>): string {
  return `${context.settings.PUBLIC_URL}/j/${event.inviteCode}`;
}
