import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { AppText } from './AppText';

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
  /** Shortens a title that only repeats a name. */
  maxTitleLineCount?: number;
  message?: string;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  ref: Ref<View>;
  /** False while another sheet covers this one. */
  isTopmost: boolean;
}

export function SheetPanel({
  ref,
  isTopmost,
  isVisible,
  onDismiss,
  title,
  maxTitleLineCount,
  message,
  isScrollable = true,
  footer,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Large text in a fixed title and footer would leave no room for the content between them.
  const scrollsAsWhole = useIsTextLarge() && isScrollable;
  const scrollRef = useRef<ScrollView>(null);
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(
    () => offsetY.set(withTiming(isVisible ? 0 : offsetY.get() + SLIDE_DISTANCE, SLIDE_TIMING)),
    [isVisible, offsetY],
  );

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
    });

  const hasFixedFooter = !!footer && !scrollsAsWhole;
  const bottomPadding = { paddingBottom: insets.bottom + 16 };
  const contentStyle = [styles.content, !hasFixedFooter && bottomPadding];
  const heading = (
    <AppText role="heading" variant="title" numberOfLines={maxTitleLineCount}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {scrollsAsWhole && heading}
      {!!message && <AppText color="textSecondary">{message}</AppText>}
      {children}
      {scrollsAsWhole && footer}
    </>
  );
  return (
    <Animated.View
      ref={ref}
      role="dialog"
      aria-modal
      aria-label={title}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      tabIndex={-1}
      style={[styles.panel, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          {!scrollsAsWhole && heading}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.shrinkable]}>{content}</View>
      )}
      {hasFixedFooter && (
        <View style={[styles.content, styles.footer, bottomPadding]}>{footer}</View>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
    // The panel takes the focus only to pass it on to its controls.
    outlineStyle: 'solid',
    outlineWidth: 0,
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
