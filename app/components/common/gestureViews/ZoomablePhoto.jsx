import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INK, SPACE } from '../../../constants/tokens';
import Button from '../Button';
import IconButton from '../IconButton';
import Row from '../Row';

const MOST_ZOOM = 5;
const STEP_ZOOM = 2.5;

export default function ZoomablePhoto({ label, onClose, onRemove, children }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const onScreen = (offset, side) => {
    'worklet';
    const slack = (side * (zoom.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  const toggleZoom = () => {
    'worklet';
    zoom.set(withTiming(zoom.get() > 1 ? 1 : STEP_ZOOM));
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoom.set(clamp(zoom.get() * event.scaleChange, 1, MOST_ZOOM))),
    Gesture.Pan().onChange((event) => {
      x.set(onScreen(x.get() + event.changeX, width));
      y.set(onScreen(y.get() + event.changeY, height));
    }),
    Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: onScreen(x.get(), width) },
      { translateY: onScreen(y.get(), height) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <View role="dialog" aria-modal aria-label={label} style={styles.stage}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, placed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row spread style={[styles.bar, { top: insets.top + SPACE.md }]}>
        <IconButton icon="search" label="Zoom" onPress={toggleZoom} />
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {onRemove && (
        <Button
          kind="tinted"
          tone="error"
          icon="trash-outline"
          label="Remove photo"
          onPress={() => {
            onClose();
            onRemove();
          }}
          style={[styles.bar, { bottom: insets.bottom + SPACE.lg }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: INK.black, overflow: 'hidden' },
  fill: { flex: 1 },
  bar: { position: 'absolute', left: SPACE.lg, right: SPACE.lg },
});
