import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/src/theme/ThemeProvider";

type HeaderBarProps = ViewProps & {
  /** Draws the header on the card colour. */
  isBar?: boolean;
};

/** A row below the status bar, from which every header is built. */
export function HeaderBar({ isBar, style, ...props }: HeaderBarProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[
        styles.bar,
        { paddingTop: Math.max(top + 4, 16) },
        isBar && { backgroundColor: colors.card },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: 8, paddingBottom: 8 },
});
