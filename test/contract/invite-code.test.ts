import {
  formatInviteCode,
  hasDigitAndLetter,
  INVITE_CODE_ALPHABET,
  parseInviteCode,
  parseInviteLink,
} from '@everyroll/contract/rules/invite-code';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROPERTY_OPTIONS } from '../support/events/arbitraries';

const FULL_WIDTH_OFFSET = 0xfee0;

const codeArbitrary = fc
  .string({ unit: fc.constantFrom(...INVITE_CODE_ALPHABET), minLength: 8, maxLength: 8 })
  .filter(hasDigitAndLetter);

const formatters: Record<string, (code: string) => string> = {
  'lower case': (code) => code.toLowerCase(),
  'its displayed form': formatInviteCode,
  'spaced characters': (code) => ` ${[...code].join(' ')}\n`,
  'groups joined by an en dash': (code) => formatInviteCode(code).replace('-', ' – '),
  'full-width characters': (code) =>
    String.fromCharCode(
      ...[...code].map((character) => character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    ),
  'text with invisible marks': (code) => `\u200e${code}\u200b`,
  'an invite link': (code) => `https://party234.example.com/j/${code}`,
  'a browser link': (code) => `https://example.com/app/j/${code.toLowerCase()}/?utm_source=chat`,
  'an app link': (code) => `everyroll://j/${code}`,
  'a message with a link': (code) => `Join “SUMMER27” on Everyroll: https://example.com/j/${code}.`,
  'a message with the code': (code) => `See you SATURDAY! The code is ${code.toLowerCase()}, bye`,
  'a message with two groups': (code) =>
    `Use that ${formatInviteCode(code).replace('-', ' ')} when you arrive`,
};

test.each(Object.entries(formatters))('a code is read from %s', (_description, formatCode) => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parseInviteCode(formatCode(code))).toBe(code);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD-2340', 'See you Saturday', 'https://example.com/j/'])(
  '%j holds no code',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('a link to something else is not an invite link', () => {
  expect(parseInviteLink('everyroll://sign-in?code=ABCD2345')).toBeNull();
});

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});
