import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

const MIN_BOTTOM_PADDING = 12;

/** Buttons that stay below a screen's scrolling content, clear of the home bar. */
export function ActionFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingTop: 12, gap: 4 },
});
