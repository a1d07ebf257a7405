import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BarBackground } from "./BarBackground";

type HeaderBarProps = ViewProps & {
  /** Draws the header on the card colour. */
  isBar?: boolean;
};

/** A row below the status bar, from which every header is built. */
export function HeaderBar({ isBar, style, children, ...props }: HeaderBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View {...props} style={[styles.bar, { paddingTop: Math.max(top + 4, 16) }, style]}>
      {isBar && <BarBackground borderSide="bottom" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: 8, paddingBottom: 8 },
});
