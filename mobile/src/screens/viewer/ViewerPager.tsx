import type { GalleryItem } from '@everyroll/contract/gallery';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSwipe } from './use-swipe';
import { useZoom, type Size } from './use-zoom';
import { ViewerSlide } from './ViewerSlide';

/** Drags that start on a video's seek bar belong to the player. */
const VIDEO_CONTROLS_HEIGHT = 88;

/** An item with its neighbours in the list that is being viewed. */
export interface ViewerPosition {
  item: GalleryItem;
  previousItem?: GalleryItem;
  nextItem?: GalleryItem;
  /** Changes by one with each move. */
  slideIndex: number;
  onMove: (step: number) => void;
}

interface SlideFrameProps {
  slideIndex: number;
  isCurrent: boolean;
  swipe: ReturnType<typeof useSwipe>;
  zoom: ReturnType<typeof useZoom>;
  children: ReactNode;
}

function SlideFrame({ slideIndex, isCurrent, swipe, zoom, children }: SlideFrameProps) {
  const { position, slideWidth } = swipe;
  const { scale, offsetX, offsetY } = zoom;
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: (slideIndex - position.get()) * slideWidth + (isCurrent ? offsetX.get() : 0) },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

interface ViewerPagerProps extends ViewerPosition {
  stage: Size;
  timeZone: string;
  /** The heights of the bars. A video stays between them, so that they never cover its controls. */
  barHeights: { top: number; bottom: number };
  onTap: () => void;
  onDismiss: () => void;
}

export function ViewerPager(props: ViewerPagerProps) {
  const { item, previousItem, nextItem, slideIndex, stage, timeZone, barHeights } = props;
  const zoom = useZoom(stage, item);
  const swipe = useSwipe({ ...props, zoom, hasPrevious: !!previousItem, hasNext: !!nextItem });
  const resetZoom = useEffectEvent(zoom.resetZoom);
  useEffect(() => resetZoom(), [item.id, stage.width]);

  const isPhoto = item.kind === 'photo';
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(12).onStart(props.onTap);
  const gesture = Gesture.Simultaneous(
    swipe.gesture.hitSlop({ bottom: isPhoto ? 0 : -(barHeights.bottom + VIDEO_CONTROLS_HEIGHT) }),
    zoom.pinchGesture.enabled(isPhoto),
    Gesture.Exclusive(zoom.doubleTapGesture.enabled(isPhoto), tapGesture.enabled(isPhoto)),
  );
  const videoPadding = { paddingTop: barHeights.top, paddingBottom: barHeights.bottom };

  function renderSlide(slideItem: GalleryItem | undefined, offset: number) {
    if (!slideItem) return null;
    const frameProps = { slideIndex: slideIndex + offset, isCurrent: offset === 0, swipe, zoom };
    return (
      <SlideFrame key={slideItem.id} {...frameProps}>
        <View style={[styles.fill, slideItem.kind === 'video' && videoPadding]}>
          <ViewerSlide
            item={slideItem}
            timeZone={timeZone}
            isCurrent={offset === 0}
            onMove={props.onMove}
          />
        </View>
      </SlideFrame>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={[styles.stage, swipe.dismissStyle]}>
          {[renderSlide(previousItem, -1), renderSlide(item, 0), renderSlide(nextItem, 1)]}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
});
