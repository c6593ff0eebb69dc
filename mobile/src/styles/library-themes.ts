import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { darkColors, type Colors } from './colors';
import { useColors } from './theme';
import { FONT_FAMILIES } from './typography';

function createPaperTheme(colors: Colors, isMotionReduced: boolean): MD3Theme {
  const baseTheme = colors === darkColors ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    // Paper follows the system's motion setting only with its default theme.
    animation: { scale: isMotionReduced ? 0 : 1 },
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
}

export function usePaperTheme(): MD3Theme {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return useMemo(() => createPaperTheme(colors, isMotionReduced), [colors, isMotionReduced]);
}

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
