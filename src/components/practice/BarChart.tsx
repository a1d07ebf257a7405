import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount, formatNumber } from "@/core/text/format";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;

type Bar = { label: string; wordCount: number; icon?: ReactNode };

export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...bars.map((bar) => bar.wordCount));

  return (
    <Card style={styles.chart}>
      {bars.map(({ label, wordCount, icon }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${formatCount(wordCount, "word")}`}
          style={styles.column}
        >
          <Text
            variant="captionStrong"
            color={wordCount > 0 ? "text" : "muted"}
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(wordCount)}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (wordCount / maxCount) * MAX_BAR_HEIGHT),
                backgroundColor: wordCount > 0 ? colors.graphic : colors.line,
              },
            ]}
          />
          {icon}
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: 8,
    paddingVertical: 14,
  },
  column: { flex: 1, alignItems: "center", gap: 4 },
  bar: { width: "62%", maxWidth: 44, marginBottom: 2, borderRadius: 6 },
  label: { fontSize: 12, lineHeight: 16 },
});
