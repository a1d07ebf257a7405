import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isRightToLeft } from "@/core/languages";
import type { TextRange } from "@/core/text/ranges";
import { getSelectionSteps, type Passage, type SelectionStep } from "@/core/words/selection";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

type SelectionStepsProps = {
  passage: Passage;
  range: TextRange;
  onResize: (range: TextRange) => void;
};

/** Buttons that add the neighbouring words to the selection, or remove its outer ones. */
export function SelectionSteps({ passage, range, onResize }: SelectionStepsProps): ReactElement {
  const { colors } = useTheme();
  const steps = getSelectionSteps(passage, range);

  const renderStep = ({ kind, text, range: nextRange }: SelectionStep): ReactElement => (
    <Touchable
      key={kind}
      aria-label={
        kind === "extend" ? `Add ${text} to the selection` : `Remove ${text} from the selection`
      }
      onPress={() => onResize(nextRange)}
      style={[styles.touchTarget, { maxWidth: `${100 / steps.length}%` }]}
    >
      <View style={[styles.pill, { borderColor: colors.line }]}>
        <Icon name={kind === "extend" ? "plus" : "minus"} size={10} />
        <Text variant="caption" lang={passage.lang} numberOfLines={1} style={styles.label}>
          {text}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <View style={[styles.row, isRightToLeft(passage.lang) && styles.reversed]}>
      {steps.filter((step) => step.edge === "start").map(renderStep)}
      <View style={styles.spacer} />
      {steps.filter((step) => step.edge === "end").map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  spacer: { flexGrow: 1 },
  reversed: { flexDirection: "row-reverse" },
  touchTarget: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: 999,
  },
  label: { flexShrink: 1 },
});
