import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOX_COUNT } from "@/core/records/word";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";
import { useIsShortWindow } from "@/src/components/ui/useIsShortWindow";

export function Wordmark({ caption }: { caption: string }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.wordmark, isShortWindow && styles.compact]}>
      <View style={[styles.lockup, isShortWindow && styles.inlineLockup]}>
        <Petals filledCount={BOX_COUNT} size={isShortWindow ? 48 : 104} />
        <Text variant="display" role="heading" style={styles.name}>
          Verbena
        </Text>
      </View>
      <Text color="muted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: "center", marginBottom: 20 },
  compact: { gap: 4, marginBottom: 4 },
  lockup: { alignItems: "center", rowGap: 4, columnGap: 10 },
  inlineLockup: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  name: { fontSize: 38, lineHeight: 48 },
});
