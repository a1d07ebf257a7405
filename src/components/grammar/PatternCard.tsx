import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { GrammarPattern } from "@/core/records/types";
import { formatNumber } from "@/core/text/format";
import { TouchableCard } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import type { TouchableProps } from "@/src/components/ui/Touchable";

type PatternCardProps = Pick<TouchableProps, "disabled" | "onPress"> & { pattern: GrammarPattern };

export function PatternCard({ pattern, ...props }: PatternCardProps): ReactElement {
  const { label, correct, wrong, example, lang } = pattern;

  return (
    <TouchableCard
      {...props}
      accessibilityHint="Starts exercises for this pattern"
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {!props.disabled && (
          <Text variant="captionStrong" color="ink">
            Practise
          </Text>
        )}
        {!props.disabled && <Icon name="chevron-right" size={12} />}
      </View>
      {example ? (
        <Text variant="reading" lang={lang} numberOfLines={3}>
          {example}
        </Text>
      ) : null}
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={correct / Math.max(1, correct + wrong)} label="Right answers" />
      </View>
      <View style={styles.counts}>
        <Text
          variant="captionStrong"
          color={correct > 0 ? "ink" : "muted"}
        >{`${formatNumber(correct)} right`}</Text>
        <Text variant="captionStrong" color="muted">{`${formatNumber(wrong)} wrong`}</Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flex: 1 },
  bar: { marginTop: 6 },
  counts: { flexDirection: "row", justifyContent: "space-between" },
});
