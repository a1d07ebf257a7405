import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeLookup } from "@/src/components/text/useMeaningLookup";
import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import type { TermSuggestion } from "./useTermSuggestion";

type SuggestionRowProps = { suggestion: TermSuggestion; onAccept: (translation: string) => void };

function getLabel(suggestion: TermSuggestion): string {
  if (suggestion.status === "duplicate") return "Already in Words";
  return suggestion.status === "found" ? "Suggested" : describeLookup(suggestion);
}

export function SuggestionRow({ suggestion, onAccept }: SuggestionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const label = getLabel(suggestion);
  const translation = suggestion.status === "found" ? suggestion.meaning.translation : "";
  useAnnouncement(suggestion.status === "loading" ? null : `${label} ${translation}`);

  return (
    <View aria-live="polite" style={styles.row}>
      <Text variant="caption" color="muted" style={!translation && styles.shrinkable}>
        {label}
      </Text>
      {translation ? (
        <Chip
          label={translation}
          aria-label={`Use ${translation}`}
          variant="tinted"
          onPress={() => onAccept(translation)}
          style={styles.shrinkable}
        />
      ) : null}
      {suggestion.status === "failed" && (
        <Button label="Try again" variant="text" onPress={suggestion.retry} />
      )}
      {suggestion.status === "duplicate" && (
        <Button
          label="Open"
          variant="text"
          onPress={() => navigation.replace("WordDetail", { wordId: suggestion.word.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginTop: -6,
  },
  shrinkable: { flexShrink: 1 },
});
