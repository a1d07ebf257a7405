import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Side } from "@/core/reader/position";
import { DRAG_FOLLOW_RATIO, DRAG_THRESHOLD, getSwipeTargetSide } from "@/core/reader/swipe";
import { ANIMATION_DURATION_MS } from "@/src/theme/metrics";

import { DragClickGuard } from "./DragClickGuard";

/** A touch that moves this far vertically before it becomes a drag is left to scrolling. */
const SCROLL_THRESHOLD = 2 * DRAG_THRESHOLD;

type SwipeAreaProps = PropsWithChildren<{ onSwipe: (side: Side) => void }>;

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const endDrag = (translationX: number, translationY: number, isCompleted: boolean): void => {
    const side = isCompleted ? getSwipeTargetSide(translationX, translationY) : null;
    offsetX.set(side ? 0 : withTiming(0, { duration: ANIMATION_DURATION_MS }));
    if (side) onSwipe(side);
  };

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_FOLLOW_RATIO))
    .onEnd(({ translationX, translationY }, isCompleted) =>
      scheduleOnRN(endDrag, translationX, translationY, isCompleted),
    );

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[styles.area, dragStyle]}>
        <DragClickGuard>{children}</DragClickGuard>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
});
