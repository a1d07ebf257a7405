import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useProfile } from "@/src/hooks/useRecords";

import type { MeaningLookup } from "./useMeaningLookup";

type MeaningSectionProps = {
  lookup: MeaningLookup;
  /** Absent while the word is not saved. */
  onAddMeaning?: () => void;
};

function describeLookup(lookup: MeaningLookup): string {
  switch (lookup.status) {
    case "found":
      return lookup.meaning.translation;
    case "loading":
      return "Looking it up…";
    case "offline":
      return "The meaning will be filled in when you're back online.";
    case "unknown":
      return "No meaning found.";
    case "failed":
      return getErrorMessage(lookup.error);
  }
}

export function MeaningSection({ lookup, onAddMeaning }: MeaningSectionProps): ReactElement {
  const { native_lang } = useProfile();
  const description = describeLookup(lookup);
  useAnnouncement(lookup.status === "loading" ? null : description);

  if (lookup.status === "found") {
    return (
      <View aria-live="polite" style={styles.meaning}>
        <Text variant="title" lang={native_lang}>
          {description}
        </Text>
        {lookup.meaning.definition ? (
          <Text variant="caption" color="muted" lang={native_lang}>
            {lookup.meaning.definition}
          </Text>
        ) : null}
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
