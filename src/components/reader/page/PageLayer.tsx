import { useDeferredValue, type PropsWithChildren, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import type { Side } from "@/core/reader/position";
import { PAGE_ENTRY_OFFSETS } from "@/core/reader/swipe";
import { useFadeInAnimation } from "@/src/components/ui/FadeIn";

type PageLayerProps = PropsWithChildren<{ isVisible: boolean; entrySide: Side | undefined }>;

/** Fills its parent. While hidden it keeps its layout, so showing it costs only a paint. */
export function PageLayer({ isVisible, entrySide, children }: PageLayerProps): ReactElement {
  const animation = useFadeInAnimation({ offsetX: entrySide && PAGE_ENTRY_OFFSETS[entrySide] });
  // `inert` takes a page out of a browser's focus order. It restyles every word, so it can wait.
  const isInert = useDeferredValue(!isVisible);

  return (
    <View
      testID={isVisible ? "reader-page" : undefined}
      aria-hidden={!isVisible}
      {...(Platform.OS === "web" && { inert: isInert })}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      {/* A separate view, because on Android removing a running fade resets `opacity` to 1. */}
      <Animated.View style={[styles.content, isVisible && animation]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { zIndex: 1 },
  hidden: { opacity: 0 },
  content: { flex: 1 },
});
