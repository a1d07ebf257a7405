import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LibraryItem } from "@/core/records/types";
import { formatDuration, formatPercent } from "@/core/text/format";
import { TouchableCard } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { openLibraryItem } from "@/src/navigation/openLibraryItem";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

function formatPosition(item: LibraryItem): string {
  if (item.kind !== "video") return `Page ${item.current_page} of ${item.page_count}`;
  const position = formatDuration(item.position_ms);
  return item.duration_ms ? `${position} of ${formatDuration(item.duration_ms)}` : position;
}

export function ContinueCard({ item }: { item: LibraryItem }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ThemeProvider lang={item.lang}>
      <TouchableCard onPress={() => openLibraryItem(navigation, item)} style={styles.card}>
        <View style={styles.row}>
          <Text variant="title" lang={item.lang} numberOfLines={2} style={styles.title}>
            {item.title}
          </Text>
          <Icon name="play" color="text" />
        </View>
        <View aria-hidden style={styles.progress}>
          <ProgressBar progress={item.progress} label="Progress" />
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="muted">
            {formatPosition(item)}
          </Text>
          <Text variant="caption" color="muted">
            {formatPercent(item.progress)}
          </Text>
        </View>
      </TouchableCard>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  title: { flexShrink: 1, minWidth: 0 },
  progress: { marginTop: 6 },
});
