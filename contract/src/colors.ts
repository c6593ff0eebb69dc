/** Colours that lie over photographs and video, which are the same in both themes. */
const mediaColors = {
  stage: '#000000',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#E2E8F0',
  dangerOnMedia: '#FCA5A5',
  glass: 'rgba(2, 6, 23, 0.55)',
  glassLight: 'rgba(255, 255, 255, 0.16)',
  actionBar: '#0F172A',
};

/** The `…Text` colours reach 4.5:1 on the canvas, on blocks and on their own tint. */
export const lightColors = {
  ...mediaColors,
  text: '#020617',
  textSecondary: '#475569',
  textCaption: '#64748B',
  canvas: '#FFFFFF',
  sheet: '#FFFFFF',
  block: '#F8FAFC',
  placeholder: '#F1F5F9',
  track: '#CBD5E1',
  scrim: 'rgba(2, 6, 23, 0.4)',
  inverse: '#020617',
  onInverse: '#FFFFFF',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentTint: '#DBEAFE',
  accentText: '#1D4ED8',
  success: '#10B981',
  successTint: '#D1FAE5',
  successText: '#047857',
  warning: '#F59E0B',
  warningTint: '#FEF3C7',
  warningText: '#92400E',
  danger: '#DC2626',
  dangerTint: '#FEE2E2',
  dangerText: '#B91C1C',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textCaption: '#94A3B8',
  canvas: '#020617',
  sheet: '#0B1222',
  block: '#141D31',
  placeholder: '#1E293B',
  track: '#475569',
  scrim: 'rgba(0, 0, 0, 0.7)',
  inverse: '#F8FAFC',
  onInverse: '#020617',
  accentTint: '#172554',
  accentText: '#93C5FD',
  successTint: '#053B2C',
  successText: '#6EE7B7',
  warningTint: '#422006',
  warningText: '#FCD34D',
  dangerTint: '#450A0A',
  dangerText: '#FCA5A5',
};
