import { useDeferredValue, type ReactElement } from "react";
import { Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/src/theme/ThemeProvider";

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  /** Set on a surface filled with the accent colour. */
  isOnFill?: boolean;
  /** Set for progress that changes while the learner watches. */
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  label,
  isOnFill,
  isAnimated = false,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The bar renders twice per change, which should not delay the content that caused the change.
  const deferredProgress = useDeferredValue(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={deferredProgress}
        animated={isAnimated && !isMotionReduced}
        useNativeDriver={Platform.OS !== "web"}
        width={null}
        borderWidth={0}
        color={isOnFill ? colors.onFill : colors.graphic}
        unfilledColor={isOnFill ? colors.lineOnFill : colors.line}
      />
    </View>
  );
}
