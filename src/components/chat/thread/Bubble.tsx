import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useTheme } from "@/src/theme/ThemeProvider";

const TAIL_RADIUS = 6;

type BubbleProps = ViewProps & { variant: "partner" | "learner" | "feedback" };

export function Bubble({ variant, style, ...props }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = variant === "learner" ? colors.fill : colors.card;
  return (
    <View
      {...props}
      style={[styles.bubble, styles[variant], { backgroundColor, borderColor: colors.line }, style]}
    />
  );
}

/** The last row of a bubble. Its buttons overlap the padding, so their icons align with the text. */
export function BubbleActions(props: Omit<ViewProps, "style">): ReactElement {
  return <View {...props} style={styles.actions} />;
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "86%", gap: 6, paddingHorizontal: 14, paddingVertical: 11, borderRadius: 18 },
  partner: { alignSelf: "flex-start", borderBottomLeftRadius: TAIL_RADIUS },
  learner: { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS },
  feedback: { alignSelf: "flex-end", borderTopRightRadius: TAIL_RADIUS, borderWidth: 1 },
  actions: {
    minHeight: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -12,
    marginTop: -10,
    marginBottom: -10,
  },
});
