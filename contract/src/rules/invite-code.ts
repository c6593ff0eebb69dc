/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** Matches `…/j/<code>`, `…/app/j/<code>` and `everyroll://j/<code>`. */
const LINK_PATTERN = /\/j\/([a-z\d-]+)/gi;

/** Unifies full-width characters and dashes, and drops the invisible marks that messengers add. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-');
}

function filterCodes(candidates: string[]): string[] {
  return candidates
    .map((candidate) => candidate.replace(/[\s-]/g, '').toUpperCase())
    .filter((candidate) => CODE_PATTERN.test(candidate));
}

/** Every issued code passes this test, which tells it from the words and numbers around it. */
export function hasDigitAndLetter(code: string): boolean {
  return /\d/.test(code) && /[A-Z]/.test(code);
}

function findCodeInMessage(message: string): string | undefined {
  const words = message.split(/[^a-z\d-]+/i);
  const groups = message.split(/[^a-z\d]+/i);
  const pairs = groups.flatMap((group, index) =>
    group.length === GROUP_LENGTH ? [group + (groups[index + 1] ?? '')] : [],
  );
  const upperCasePairs = pairs.filter((pair) => pair === pair.toUpperCase());
  return filterCodes([...words, ...upperCasePairs, ...pairs]).find(hasDigitAndLetter);
}

/** Returns the code of the first invite link in `text`, or null. */
export function parseInviteLink(text: string): string | null {
  const matches = [...normalizeText(text).matchAll(LINK_PATTERN)];
  return filterCodes(matches.map(([, code = '']) => code))[0] ?? null;
}

/** Returns the canonical code in a typed code, a link or a message that holds either, or null. */
export function parseInviteCode(text: string): string | null {
  const normalizedText = normalizeText(text);
  return (
    parseInviteLink(text) ??
    filterCodes([normalizedText])[0] ??
    findCodeInMessage(normalizedText) ??
    null
  );
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}
