import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
// `withTiming` skips the animation when the system asks for reduced motion.
const TIMING = { duration: 180 };

interface SheetMotion {
  slideStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  dragGesture: PanGesture;
}

/** Slides a sheet in on mount, and calls `onDismiss` when it is dragged down far enough. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const slideStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The sheet returns in either case, because `onDismiss` may ask instead of closing.
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    });

  return { slideStyle, dragGesture };
}
