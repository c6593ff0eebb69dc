import type { Event } from '@everyroll/contract/events';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventCover } from '@/components/events/EventCover';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { CoverDetails } from './CoverDetails';
import { COLLAPSE_DURATION_MS } from './use-cover-collapse';

const STATUS_BAR_SCRIM = ['rgba(2, 6, 23, 0.4)', 'rgba(2, 6, 23, 0)'] as const;
const TOOLBAR_HEIGHT = 60;
const MAX_COVER_HEIGHT = 400;
const COVER_WINDOW_FRACTION = 0.44;

interface CollapsibleCoverProps {
  event: Event;
  isCollapsed: boolean;
  onExpand: () => void;
  /** The buttons at the right of the toolbar. */
  children: ReactNode;
}

/** The cover extends below the rounded corners of the sheet that follows it. */
export function CollapsibleCover({
  event,
  isCollapsed,
  onExpand,
  children,
}: CollapsibleCoverProps) {
  const { t } = useTranslation(['events', 'common']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [detailsHeight, setDetailsHeight] = useState(0);
  const collapsedHeight = insets.top + TOOLBAR_HEIGHT + RADII.sheet;
  const expandedHeight = Math.max(
    collapsedHeight + detailsHeight,
    Math.min(windowHeight * COVER_WINDOW_FRACTION, MAX_COVER_HEIGHT),
  );
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

  const progress = useDerivedValue(() =>
    withTiming(Number(isCollapsed), { duration: COLLAPSE_DURATION_MS }),
  );
  const coverStyle = useAnimatedStyle(() => ({
    height: interpolate(progress.get(), [0, 1], [expandedHeight, collapsedHeight]),
  }));
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const detailsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5], [1, 0], 'clamp'),
    display: progress.get() === 1 ? 'none' : 'flex',
  }));

  function measureDetails({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setDetailsHeight(layout.height);
  }

  return (
    <Animated.View style={[styles.cover, coverStyle]}>
      <View style={[styles.backdrop, { height: expandedHeight }]}>
        <EventCover event={event} />
        <LinearGradient
          colors={STATUS_BAR_SCRIM}
          style={[styles.backdrop, { height: 2 * insets.top }]}
        />
        <Animated.View style={[styles.dimmer, fadeInStyle]} />
      </View>
      <View style={[styles.toolbar, sideInsets, { marginTop: insets.top }]}>
        <IconButton
          variant="glass"
          icon="chevron-left"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
        <Animated.View style={[styles.title, fadeInStyle]}>
          {isCollapsed && (
            <Touchable
              aria-label={t('home.showCover')}
              onPress={onExpand}
              style={styles.titleButton}
            >
              <AppText
                variant="cardTitle"
                color="onMedia"
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                numberOfLines={1}
              >
                {event.title}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
        {children}
      </View>
      <Animated.View onLayout={measureDetails} style={[styles.details, sideInsets, detailsStyle]}>
        <CoverDetails event={event} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { marginBottom: -RADII.sheet, overflow: 'hidden', backgroundColor: colors.actionBar },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  dimmer: { flex: 1, backgroundColor: colors.glass },
  toolbar: {
    zIndex: 1,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: SIZES.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
  titleButton: { minHeight: SIZES.touchTarget, paddingLeft: 4, justifyContent: 'center' },
  details: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
