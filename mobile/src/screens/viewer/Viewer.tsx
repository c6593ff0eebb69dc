import { canDeleteMedia } from '@everyroll/contract/rules/roles';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { useEvent } from '@/hooks/use-events';
import { useScreenKeyHandlers } from '@/hooks/use-key-handlers';
import { useMediaActions } from '@/hooks/use-media-actions';
import { useServices } from '@/hooks/use-runtime';
import { SIZES } from '@/styles/metrics';
import { createStylesHook, useColors } from '@/styles/theme';

import { StepButtons } from './StepButtons';
import type { Size } from './use-zoom';
import { ViewerActions } from './ViewerActions';
import { ViewerCaption } from './ViewerCaption';
import { ViewerPager, type ViewerPosition } from './ViewerPager';
import { ViewerTopBar } from './ViewerTopBar';

const BAR_PADDING = 12;
/** How far a bar's gradient reaches past the bar. */
const SHADE_OVERHANG = 88;
/** On a lower stage, as on a phone in landscape, a video takes the bottom bar's space. */
const MIN_CAPTIONED_VIDEO_STAGE_HEIGHT = 480;

interface ViewerProps extends ViewerPosition {
  counter?: { position: number; total: number };
  onClose: () => void;
}

export function Viewer({ counter, onClose, ...position }: ViewerProps) {
  const { item } = position;
  const styles = useStyles();
  const { stage: shadeColor } = useColors();
  const insets = useSafeAreaInsets();
  const { userId, device } = useServices();
  const actions = useMediaActions();
  const windowSize = useWindowDimensions();
  const [stage, setStage] = useState<Size>(windowSize);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [areBarsHidden, setAreBarsHidden] = useState(false);

  // A former member can still view their own items, but no longer has the event.
  const { data: event } = useEvent(item.eventId);
  const timeZone = event?.timeZone ?? device.locale.timeZone;
  const isInAlbum = event !== undefined && item.state === 'visible';
  const canDelete = canDeleteMedia({ userId, role: event?.membership.role ?? null }, item);
  const itemProps = { item, timeZone, isInAlbum };
  const topBarHeight = insets.top + SIZES.touchTarget + 2 * BAR_PADDING;
  const hasBottomBar = item.kind === 'photo' || stage.height >= MIN_CAPTIONED_VIDEO_STAGE_HEIGHT;

  useScreenKeyHandlers({
    Escape: onClose,
    ArrowLeft: position.previousItem && (() => position.onMove(-1)),
    ArrowRight: position.nextItem && (() => position.onMove(1)),
  });

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <LightStatusBar />
      <ViewerPager
        {...position}
        stage={stage}
        timeZone={timeZone}
        barHeights={{ top: topBarHeight, bottom: hasBottomBar ? bottomBarHeight : insets.bottom }}
        onTap={() => setAreBarsHidden(!areBarsHidden)}
        onDismiss={onClose}
      />
      {(!areBarsHidden || item.kind === 'video') && (
        <View style={[styles.overlay, { left: insets.left, right: insets.right }]}>
          {counter && stage.width >= SIZES.readableWidth && <StepButtons {...position} />}
          <View style={[styles.bar, { paddingTop: insets.top + BAR_PADDING }]}>
            <LinearGradient
              colors={[shadeColor, 'transparent']}
              locations={[0.4, 1]}
              style={[styles.shade, styles.topShade]}
            />
            <ViewerTopBar
              item={item}
              counter={counter}
              canReport={isInAlbum && item.uploaderId !== userId}
              onClose={onClose}
            />
          </View>
          {/* The key closes this item's sheets if it is deleted and the next one takes its place. */}
          <View
            key={item.id}
            style={[
              styles.bar,
              { paddingBottom: insets.bottom + SIZES.margin },
              !hasBottomBar && styles.hidden,
            ]}
            onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
          >
            <LinearGradient
              colors={['transparent', shadeColor]}
              locations={[0, 0.55]}
              style={[styles.shade, styles.bottomShade]}
            />
            <ViewerCaption {...itemProps} />
            <ViewerActions {...itemProps} canDelete={canDelete} actions={actions} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bar: { paddingHorizontal: SIZES.margin, gap: 10, pointerEvents: 'box-none' },
  // The bar stays mounted, so that its open sheets stay open.
  hidden: { display: 'none' },
  shade: { position: 'absolute', left: 0, right: 0, opacity: 0.65, pointerEvents: 'none' },
  topShade: { top: 0, bottom: -SHADE_OVERHANG },
  bottomShade: { top: -SHADE_OVERHANG, bottom: 0 },
}));
