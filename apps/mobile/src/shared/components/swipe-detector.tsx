import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 48;

interface SwipeDetectorProps extends ViewProps {
  /** `offset` is 1 for a swipe to the next page and -1 for one to the previous page. */
  onSwipe(offset: 1 | -1): void;
}

export function SwipeDetector({ onSwipe, ...props }: SwipeDetectorProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
