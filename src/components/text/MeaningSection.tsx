import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { MeaningText } from "@/src/components/words/MeaningText";

import { describeLookup, type MeaningLookup } from "./useMeaningLookup";

type MeaningSectionProps = {
  lookup: MeaningLookup;
  /** Absent while the word is not saved. */
  onAddMeaning?: () => void;
};

export function MeaningSection({ lookup, onAddMeaning }: MeaningSectionProps): ReactElement {
  const description = describeLookup(lookup);
  useAnnouncement(lookup.status === "loading" ? null : description);

  if (lookup.status === "found") {
    return (
      <View aria-live="polite" style={styles.meaning}>
        <MeaningText meaning={lookup.meaning} />
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.status}>
      <Text color={lookup.status === "failed" ? "bad" : "muted"}>{description}</Text>
      {lookup.status === "failed" && (
        <Button label="Try again" variant="text" onPress={lookup.retry} />
      )}
      {lookup.status !== "loading" && onAddMeaning && (
        <Button label="Add a meaning" variant="text" onPress={onAddMeaning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: 6 },
  status: {
    minHeight: 28,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 16,
  },
});
