import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ITEMS_PER_SET } from "@/core/records/exercise";
import { BOX_COUNT } from "@/core/records/word";
import { Petals } from "@/src/components/ui/Petals";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useTheme } from "@/src/theme/ThemeProvider";

const TITLE = "Making your exercises";

export function GenerationProgress({ readyCount }: { readyCount: number }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(TITLE);

  return (
    <ScrollContent contentContainerStyle={styles.container}>
      <Petals filledCount={Math.floor((readyCount / ITEMS_PER_SET) * BOX_COUNT)} size={96} />
      <Text variant="title" role="heading" aria-live="polite" isCentered>
        {TITLE}
      </Text>
      <View style={styles.status}>
        <ActivityIndicator color={colors.graphic} aria-label="Loading" />
        <Text variant="label" color="ink">{`${readyCount} of ${ITEMS_PER_SET} ready`}</Text>
      </View>
      <Text color="muted" isCentered style={styles.note}>
        You don't have to wait here. You'll find the set in Past exercises.
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  status: { flexDirection: "row", alignItems: "center", gap: 8 },
  note: { maxWidth: 300 },
});
