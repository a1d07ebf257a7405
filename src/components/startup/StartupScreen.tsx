import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOX_COUNT } from "@/core/records/word";
import { Petals } from "@/src/components/ui/Petals";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";

/** Continues the splash screen while the account opens. */
export function StartupScreen({ message }: { message?: string }): ReactElement {
  return (
    <Screen>
      <View style={styles.content}>
        <Petals filledCount={BOX_COUNT} size={104} />
        <Text color="muted" role="status" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  message: { position: "absolute", top: "50%", marginTop: 72 },
});
