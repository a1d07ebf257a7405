import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { ExampleText } from "@/src/components/words/ExampleText";
import { useProfile, useRecord } from "@/src/hooks/useRecords";

export function CardMeaning({ wordId }: { wordId: string }): ReactElement | null {
  const { native_lang } = useProfile();
  // Read from the store, because the meaning can arrive after the round has begun.
  const word = useRecord("words", wordId);
  const sourceItem = useRecord("libraryItems", word?.source_item_id);
  const sourceConversation = useRecord("conversations", word?.source_conversation_id);
  const source = sourceItem ?? sourceConversation;
  if (!word) return null;

  return (
    <View style={styles.meaning}>
      <Divider />
      <View style={styles.translation}>
        {word.reading ? (
          <Text color="muted" lang={word.lang} isCentered>
            {word.reading}
          </Text>
        ) : null}
        {word.translation ? (
          <Text variant="title" lang={native_lang} isCentered style={styles.translationText}>
            {word.translation}
          </Text>
        ) : (
          <Text color="muted" isCentered>
            No meaning yet. You can add one in Words.
          </Text>
        )}
      </View>
      <ExampleText word={word} isCentered />
      {source && (
        <Text variant="caption" color="muted" lang={source.lang} isCentered>
          {source.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { alignSelf: "stretch", gap: 6, marginTop: 16 },
  translation: { marginTop: 18, marginBottom: 10 },
  translationText: { fontSize: 24, lineHeight: 32 },
});
