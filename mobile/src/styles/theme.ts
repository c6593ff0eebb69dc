import { memoize } from 'es-toolkit';
import { Appearance, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { darkColors, lightColors, type Colors } from './colors';

// `useColorScheme` reads the scheme in each render, which can make Chromium skip its change event.
const appearanceStore = createStore(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  appearanceStore.setState({ isDark: colorScheme === 'dark' }),
);

export function useColors(): Colors {
  return useStore(appearanceStore).isDark ? darkColors : lightColors;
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
