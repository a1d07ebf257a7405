import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FORMALITY_LABELS, type Formality } from "@/core/formality";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

export function FormalityMarker({ formality }: { formality: Formality }): ReactElement {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.line }]} />;
  return (
    <View style={styles.row}>
      {line}
      <Text variant="captionStrong" color="muted">
        {`${FORMALITY_LABELS[formality]} from here on`}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingTop: 16, paddingBottom: 4 },
  line: { flex: 1, height: 1 },
});
