import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { memoize } from 'es-toolkit';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, type Colors } from './colors';
import { FONT_FAMILIES } from './typography';

export const getPaperTheme = memoize((colors: Colors): MD3Theme => {
  const baseTheme = colors === darkColors ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      background: colors.canvas,
      surface: colors.sheet,
      surfaceVariant: colors.placeholder,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      error: colors.danger,
      onError: colors.onAccent,
      backdrop: colors.scrim,
    },
  };
});

export const getNavigationTheme = memoize((colors: Colors): Theme => {
  const baseTheme = colors === darkColors ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.text,
    },
  };
});
