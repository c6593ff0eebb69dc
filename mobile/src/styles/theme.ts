import { memoize } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

function getColors(): Colors {
  return Appearance.getColorScheme() === 'dark' ? darkColors : lightColors;
}

function subscribeToAppearance(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** In a browser, `useColorScheme` resubscribes on every render and so misses changes. */
export function useColors(): Colors {
  return useSyncExternalStore(subscribeToAppearance, getColors);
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
