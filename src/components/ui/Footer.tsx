import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { BarBackground } from "./BarBackground";

const VERTICAL_PADDING = 12;

type FooterProps = ViewProps & {
  /** Draws the footer as a card-coloured bar with a line above it. */
  isBar?: boolean;
};

/** Holds a screen's main controls above the home indicator, or above the keyboard. */
export function Footer({ isBar, style, children, ...props }: FooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = isKeyboardVisible ? VERTICAL_PADDING : Math.max(bottom + 4, SCREEN_MARGIN);

  return (
    <View {...props} style={[styles.footer, { paddingBottom }, style]}>
      {isBar && <BarBackground borderSide="top" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: VERTICAL_PADDING },
});
