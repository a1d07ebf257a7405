import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/src/theme/ThemeProvider";

import { Text } from "./Text";

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.graphic} aria-label="Loading" />
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 20 },
});
