import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/theme';

const ACTIVATION_DISTANCE = 8;
const DISMISSAL_DISTANCE = 80;
const DISMISSAL_VELOCITY = 800;

/** Returns a downward pan `gesture` that calls `onDismiss`, and the `style` that follows it. */
export function useSwipeDismissal(onDismiss) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .enabled(Boolean(onDismiss))
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The sheet always returns, because `onDismiss` may keep it open.
      offset.set(withTiming(0, { duration: motion.durationMs }));
      const isSwipe = translationY > DISMISSAL_DISTANCE || velocityY > DISMISSAL_VELOCITY;
      if (isCompleted && isSwipe) scheduleOnRN(onDismiss);
    });
  return { gesture, style };
}
