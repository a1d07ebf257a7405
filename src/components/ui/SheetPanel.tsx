import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SHEET_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { FadeIn } from "./FadeIn";

/** The surface of a bottom sheet. On its own it is not modal: the screen behind it stays usable. */
export function SheetPanel({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <FadeIn
      offsetY={48}
      {...props}
      style={[
        styles.panel,
        { backgroundColor: colors.card, paddingBottom: Math.max(bottom + 4, SCREEN_MARGIN) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: SCREEN_MARGIN,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    boxShadow: "0 -4px 24px rgba(14, 12, 20, 0.16)",
  },
});
