import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOX_COUNT } from "@/core/records/word";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";

export function Wordmark({ caption }: { caption: string }): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Petals filledCount={BOX_COUNT} size={104} />
      <Text variant="display" role="heading" style={styles.name}>
        Verbena
      </Text>
      <Text color="muted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: "center", marginBottom: 20 },
  name: { marginTop: 4, fontSize: 38, lineHeight: 48 },
});
