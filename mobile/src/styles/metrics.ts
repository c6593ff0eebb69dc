import type { ViewStyle } from 'react-native';

export const RADII = { hero: 40, sheet: 36, card: 32, banner: 24, field: 16, pill: 999 };

export const SIZES = {
  margin: 20,
  button: 56,
  chip: 40,
  row: 72,
  touchTarget: 44,
  readableWidth: 640,
};

export const SOFT_SHADOW = '0 12px 32px rgba(2, 6, 23, 0.1)';

/** Centres content at a readable width on tablets and in wide browsers. */
export const READABLE_COLUMN = {
  width: '100%',
  maxWidth: SIZES.readableWidth,
  alignSelf: 'center',
} satisfies ViewStyle;
