import type { TextStyle } from 'react-native';

/** Android does not pick a weight within a loaded family, so each weight is its own family. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
};

/** For text over a photograph or in a bar, which cannot scroll. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

const { medium, bold, extraBold, black } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: black, fontSize: 40, lineHeight: 44, letterSpacing: -1.5 },
  pageTitle: { fontFamily: black, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: black, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  cardTitle: { fontFamily: black, fontSize: 19, lineHeight: 24, letterSpacing: -0.4 },
  rowTitle: { fontFamily: extraBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  kicker: {
    fontFamily: extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
