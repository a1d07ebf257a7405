import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { useTheme } from "@/src/theme/ThemeProvider";

const TAIL_RADIUS = 6;
const VERTICAL_PADDING = 11;
/** A phone's screen reader skips the label of a container, so there it is an element of its own. */
const CAN_LABEL_GROUP = Platform.OS === "web";

type BubbleProps = Pick<ViewProps, "style" | "children"> & {
  variant: "partner" | "learner" | "feedback";
  /** Tells screen readers whose bubble this is. */
  label?: string;
};

export function Bubble({ variant, label, style, children }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = variant === "learner" ? colors.fill : colors.card;
  return (
    <View
      {...(label && CAN_LABEL_GROUP && { role: "group", "aria-label": label })}
      style={[styles.bubble, styles[variant], { backgroundColor, borderColor: colors.line }, style]}
    >
      {label && !CAN_LABEL_GROUP ? (
        <View accessible aria-label={label} style={styles.label} />
      ) : null}
      {children}
    </View>
  );
}

/** The last row of a bubble. Its buttons overlap the padding, so their icons align with the text. */
export function BubbleActions(props: Omit<ViewProps, "style">): ReactElement {
  return <View {...props} style={styles.actions} />;
}

/** A text button for `BubbleActions`. */
export function BubbleButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="text" style={styles.button} />;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "86%",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: 18,
  },
  label: { position: "absolute", top: 0, left: 0, right: 0, height: VERTICAL_PADDING },
  partner: { alignSelf: "flex-start", borderBottomLeftRadius: TAIL_RADIUS },
  learner: { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS },
  feedback: { alignSelf: "flex-end", borderTopRightRadius: TAIL_RADIUS, borderWidth: 1 },
  button: { paddingHorizontal: 12 },
  actions: {
    minHeight: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -12,
    marginTop: -10,
    marginBottom: -10,
  },
});
