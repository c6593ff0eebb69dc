import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/styles/metrics';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { useSheetFocus } from './use-sheet-focus';

/** A bottom sheet. Its content renders in a portal, outside the screen's route context. */
export function Sheet(props: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (props.isVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [props.isVisible]);

  function dismissSheet() {
    Keyboard.dismiss();
    props.onDismiss();
  }

  const { setPanel, isTopmost } = useSheetFocus(props.isVisible, dismissSheet);

  return (
    <Portal>
      <Modal
        visible={props.isVisible}
        onDismiss={dismissSheet}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: Math.max(insets.top + 8, SIZES.touchTarget) }]}
        >
          {/* Paper's surface fills the screen here, so it covers Paper's own backdrop. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dismissSheet}
          />
          <SheetPanel {...props} ref={setPanel} isTopmost={isTopmost} onDismiss={dismissSheet} />
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
