import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/src/theme/metrics";

type ItemHeadingProps = {
  title: string;
  /** Undefined once the item is answered. */
  onSkip: (() => void) | undefined;
};

/** The skip button is in the heading, so that a double tap on Continue cannot press it. */
export function ItemHeading({ title, onSkip }: ItemHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        variant="captionStrong"
        color="ink"
        role="heading"
        aria-live="polite"
        style={styles.title}
      >
        {title}
      </Text>
      {onSkip && (
        <Touchable onPress={onSkip} style={styles.skipButton}>
          <Text variant="captionStrong" color="muted" style={styles.skipLabel}>
            I don't know
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: -8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
  skipButton: { minHeight: MIN_TOUCH_SIZE, maxWidth: "40%", justifyContent: "center" },
  skipLabel: { textDecorationLine: "underline" },
});
