import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

/** Fills a header or footer bar, and extends past the centred column to the window's edges. */
export function BarBackground({ borderSide }: { borderSide: "top" | "bottom" }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const gutterWidth = Math.max(0, width - MAX_CONTENT_WIDTH) / 2;

  return (
    <View
      style={[
        styles.background,
        styles[borderSide],
        {
          left: -gutterWidth,
          right: -gutterWidth,
          backgroundColor: colors.card,
          borderColor: colors.line,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", top: 0, bottom: 0 },
  top: { borderTopWidth: 1 },
  bottom: { borderBottomWidth: 1 },
});
