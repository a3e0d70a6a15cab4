import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomViewProps {
  width: number;
  height: number;
  /** Enables panning, which would otherwise take the swipes of the surrounding pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms around the fingers on a pinch or a double tap, and pans within the content's edges. */
export function ZoomView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveContent = (deltaX: number, deltaY: number): void => {
    "worklet";
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + deltaY, -height * overflowRatio, height * overflowRatio));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growthRatio = nextScale / scale.get() - 1;
      scale.set(nextScale);
      moveContent(
        (offsetX.get() + width / 2 - focalX) * growthRatio,
        (offsetY.get() + height / 2 - focalY) * growthRatio,
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
