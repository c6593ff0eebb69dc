import type { Colors } from '@everyroll/contract/colors';

// The palettes live in the contract, because the server's pages use them too.
export { darkColors, lightColors, type Colors } from '@everyroll/contract/colors';

export type ColorName = keyof Colors;

export const TONES = {
  neutral: { background: 'block', foreground: 'text' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  success: { background: 'successTint', foreground: 'successText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  glass: { background: 'glass', foreground: 'onMedia' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
