import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { AppText } from './AppText';

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
  message?: string;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetPanel({
  isVisible,
  onDismiss,
  title,
  message,
  isScrollable = true,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(
    () => offsetY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, SLIDE_TIMING)),
    [isVisible, offsetY],
  );

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
    });

  const content = (
    <>
      {!!message && <AppText color="textSecondary">{message}</AppText>}
      {children}
    </>
  );
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.panel, { paddingBottom: insets.bottom + 16 }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrinkable]}>{content}</View>
      )}
      {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet. Its content renders in a portal, outside the screen's route context. */
export function Sheet(props: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (props.isVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [props.isVisible]);

  function dismissSheet() {
    Keyboard.dismiss();
    props.onDismiss();
  }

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
          style={[styles.container, { paddingTop: insets.top + SIZES.touchTarget }]}
        >
          {/* Paper's surface fills the screen here, so it covers Paper's own backdrop. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dismissSheet}
          />
          <SheetPanel {...props} onDismiss={dismissSheet} />
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: SIZES.margin, paddingTop: 12, paddingBottom: 8, gap: 20 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: SIZES.margin, gap: 12 },
  shrinkable: { flexShrink: 1 },
  footer: { paddingTop: 20 },
}));
