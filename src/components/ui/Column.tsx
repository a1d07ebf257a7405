import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { MAX_CONTENT_WIDTH } from "@/src/theme/metrics";

/** The centred column that holds all content on a wide screen. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
});
