import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsSheetOpen } from '@/hooks/use-is-sheet-open';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { hideToast, toastStore } from '@/stores/toast-store';
import { RADII, SIZES } from '@/styles/metrics';

const TOAST_DURATION_MS = 5000;
/** Clear of the tab bar and of action bars. */
const MIN_BOTTOM_OFFSET = 84;

/** Shows the message that `showToast` sets. Mounted once, by <App>. */
export function Toast() {
  const { id, message, isVisible } = useStore(toastStore);
  const bottom = Math.max(useKeyboardHeight(), MIN_BOTTOM_OFFSET);
  const { top } = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  // The snackbar is a live region, which iOS does not have.
  useEffect(() => {
    if (isVisible && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [id, isVisible, message]);
  return (
    <Snackbar
      key={id}
      visible={isVisible}
      onDismiss={hideToast}
      duration={TOAST_DURATION_MS}
      elevation={0}
      wrapperStyle={[styles.wrapper, isSheetOpen ? { top, bottom: 'auto' } : { bottom }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    alignSelf: 'center',
    maxWidth: SIZES.readableWidth,
    pointerEvents: 'none',
  },
  toast: { marginHorizontal: SIZES.margin, borderRadius: RADII.banner },
});
