import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getTurnLengthError } from "@/core/chat/turnText";
import { MAX_MESSAGE_CHARACTERS } from "@/core/contracts/tutor";
import { countCharacters } from "@/core/text/characters";
import { formatNumber } from "@/core/text/format";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

const VISIBILITY_THRESHOLD = 0.9 * MAX_MESSAGE_CHARACTERS;

/** Appears near the limit. Longer text is never truncated: it only cannot be sent. */
export function CharacterCounter({ text }: { text: string }): ReactElement | null {
  const characterCount = countCharacters(text.trim());
  const error = getTurnLengthError(text);
  useAnnouncement(error);

  if (characterCount < VISIBILITY_THRESHOLD) return null;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="bad" aria-live="polite" style={styles.error}>
        {error}
      </Text>
      <Text variant="captionStrong" color={error ? "bad" : "muted"}>
        {`${formatNumber(characterCount)} / ${formatNumber(MAX_MESSAGE_CHARACTERS)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 8 },
  error: { flex: 1 },
});
