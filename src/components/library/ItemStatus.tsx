import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { getFailureMessage } from "@/core/library/items";
import type { LibraryItem } from "@/core/records/types";
import { formatPercent } from "@/core/text/format";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

export function ItemStatus({ item }: { item: LibraryItem }): ReactElement {
  const { colors } = useTheme();

  switch (item.status) {
    case "processing":
      return (
        <View style={styles.row}>
          <ActivityIndicator color={colors.graphic} aria-hidden />
          <Text variant="caption" color="muted">
            Preparing…
          </Text>
        </View>
      );
    case "failed":
      return (
        <View style={styles.row}>
          <Icon name="exclamation-circle" size={14} color="bad" />
          <Text variant="caption" color="bad" style={styles.flexible}>
            {getFailureMessage(item)}
          </Text>
        </View>
      );
    case "ready":
      return (
        <View style={styles.row}>
          <View aria-hidden style={styles.flexible}>
            <ProgressBar progress={item.progress} label="Progress" />
          </View>
          <Text variant="caption" color="muted" style={styles.percentage}>
            {formatPercent(item.progress)}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 6 },
  flexible: { flex: 1 },
  percentage: { minWidth: 40, textAlign: "right" },
});
