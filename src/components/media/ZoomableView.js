import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTransform, scaleAround } from './zoomGeometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Zooms its children with a pinch or a double tap, and pans them while `isZoomed`. `frame` is its
 * own size, and `content` the size of the picture inside it.
 */
export default function ZoomableView({ frame, content, isZoomed, onZoomChange, children }) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const scale = clamp(transform.get().scale * event.scaleChange, 1, MAX_SCALE);
      const focalPoint = { x: event.focalX, y: event.focalY };
      const scaled = scaleAround(transform.get(), scale, focalPoint, frame);
      transform.set(clampTransform(scaled, content, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + event.changeX, y: y + event.changeY };
      transform.set(clampTransform(moved, content, frame));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((event) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaled = scaleAround(transform.get(), scale, event, frame);
      transform.set(withTiming(clampTransform(scaled, content, frame)));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
