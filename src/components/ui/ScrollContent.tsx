import type { ReactElement } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

/** The scrolling body of a screen, with its margins and a gap between children. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SCREEN_MARGIN + bottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
