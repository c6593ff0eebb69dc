import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the styles for the current theme; each theme's are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const getStyles = memoize((colors: Colors): Styles => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
