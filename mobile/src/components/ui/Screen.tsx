import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface ScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** The result of `usePullToRefresh`. */
  pullToRefresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

/** The frame of a screen: canvas, safe areas, keyboard avoidance and a readable column. */
export function Screen({ header, isScrollable = true, pullToRefresh, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 24 }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: {
    ...READABLE_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SIZES.margin,
    paddingTop: 12,
    gap: 20,
  },
}));
