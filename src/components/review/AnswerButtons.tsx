import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getIntervalDays, getNextBox } from "@/core/scheduling/leitner";
import { formatDaysAhead } from "@/core/text/format";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { CARD_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

const CHOICES = [
  { knew: false, label: "Didn't know", background: "fill", foreground: "onFill" },
  { knew: true, label: "Knew", background: "onFill", foreground: "fill" },
] as const;

type AnswerButtonsProps = { box: number; onAnswer: (knew: boolean) => void };

export function AnswerButtons({ box, onAnswer }: AnswerButtonsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {CHOICES.map(({ knew, label, background, foreground }) => (
        <Touchable
          key={label}
          onPress={() => onAnswer(knew)}
          style={[
            styles.button,
            { backgroundColor: colors[background], borderColor: colors.onFill },
          ]}
        >
          <Text variant="heading" color={foreground} isCentered>
            {label}
          </Text>
          <Text variant="caption" color={foreground} isCentered>
            {formatDaysAhead(getIntervalDays(getNextBox(box, knew)))}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  button: {
    flex: 1,
    minHeight: 68,
    justifyContent: "center",
    padding: 8,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});
