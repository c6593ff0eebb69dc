import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** Pinch and double-tap zoom of a picture that is centred on the stage. */
export function useZoom(stage: Size, picture: Size) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { width, height } = stage;
  const fitScale = Math.min(width / (picture.width || 1), height / (picture.height || 1));
  const fittedWidth = picture.width * fitScale;
  const fittedHeight = picture.height * fitScale;

  /** Applies a transform, limited so that the picture's edges stay outside the stage's. */
  function setTransform(nextScale: number, x: number, y: number, isAnimated: boolean) {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * nextScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * nextScale - height) / 2);
    const nextX = clamp(x, -maxX, maxX);
    const nextY = clamp(y, -maxY, maxY);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
    offsetX.set(isAnimated ? withTiming(nextX) : nextX);
    offsetY.set(isAnimated ? withTiming(nextY) : nextY);
  }

  /** Keeps the point of the picture that is at (`stageX`, `stageY`) in place. */
  function zoomAtPoint(nextScale: number, stageX: number, stageY: number, isAnimated: boolean) {
    'worklet';
    const ratio = nextScale / scale.get();
    const focalX = stageX - width / 2;
    const focalY = stageY - height / 2;
    const x = focalX - (focalX - offsetX.get()) * ratio;
    const y = focalY - (focalY - offsetY.get()) * ratio;
    setTransform(nextScale, x, y, isAnimated);
  }

  function panPicture(changeX: number, changeY: number) {
    'worklet';
    setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoomAtPoint(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false);
  });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      zoomAtPoint(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, true);
    });
  const resetZoom = () => setTransform(1, 0, 0, false);

  return { scale, offsetX, offsetY, pinchGesture, doubleTapGesture, panPicture, resetZoom };
}
