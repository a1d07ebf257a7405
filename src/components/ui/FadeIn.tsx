import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/src/theme/metrics";

// Shared, because Reanimated would otherwise register new keyframes on every mount.
const animationsByOffset: Record<string, CSSAnimationProperties> = {};

function getAnimation(offsetX: number, offsetY: number): CSSAnimationProperties {
  return (animationsByOffset[`${offsetX},${offsetY}`] ??= {
    animationName: css.keyframes({
      from: { opacity: 0.3, transform: [{ translateX: offsetX }, { translateY: offsetY }] },
      to: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }] },
    }),
    animationDuration: ANIMATION_DURATION_MS,
    animationTimingFunction: "ease-out",
  });
}

type FadeInOffsets = { offsetX?: number; offsetY?: number };

/** Returns the style that fades a view in, or undefined if the system asks for reduced motion. */
export function useFadeInAnimation({
  offsetX = 0,
  offsetY = 0,
}: FadeInOffsets): CSSAnimationProperties | undefined {
  return useReducedMotion() ? undefined : getAnimation(offsetX, offsetY);
}

type FadeInProps = ViewProps & FadeInOffsets;

/** Fades and slides in from an offset when it mounts. */
export function FadeIn({ offsetX, offsetY, style, ...props }: FadeInProps): ReactElement {
  const animation = useFadeInAnimation({ offsetX, offsetY });
  return <Animated.View {...props} style={[style, animation]} />;
}
