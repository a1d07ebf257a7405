import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LibraryItem, Word } from "@/core/records/types";
import { formatDuration } from "@/core/text/format";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { SpeakButton } from "@/src/components/ui/SpeakButton";
import { useRecord } from "@/src/hooks/useRecords";
import { openLibraryItem } from "@/src/navigation/openLibraryItem";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { ExampleText } from "./ExampleText";

function formatPosition(item: LibraryItem, position: number | null): string | undefined {
  if (position === null) return undefined;
  return item.kind === "video" ? `At ${formatDuration(position)}` : `Page ${position}`;
}

/** The word's sentence, and a link to where it was met unless that has been deleted. */
export function WordContextSection({ word }: { word: Word }): ReactElement | null {
  const { example, lang, source_position } = word;
  const navigation = useAppNavigation();
  const item = useRecord("libraryItems", word.source_item_id);
  const conversation = useRecord("conversations", word.source_conversation_id);
  if (!example && !item && !conversation) return null;

  return (
    <>
      <SectionTitle>In context</SectionTitle>
      <RowGroup>
        {example ? (
          <View style={styles.exampleRow}>
            <ExampleText word={word} style={styles.example} />
            <SpeakButton text={example} lang={lang} label="Listen to the sentence" />
          </View>
        ) : null}
        {item && (
          <NavigationRow
            title={item.title}
            titleLang={lang}
            numberOfLines={2}
            subtitle={formatPosition(item, source_position)}
            leading={<IconBadge icon={item.kind === "video" ? "play" : "book-open"} />}
            onPress={() => openLibraryItem(navigation, item, source_position ?? undefined)}
          />
        )}
        {conversation && (
          <NavigationRow
            title={conversation.title}
            titleLang={lang}
            numberOfLines={2}
            subtitle="Conversation"
            leading={<IconBadge icon="comments" />}
            onPress={() => navigation.navigate("Chat", { conversationId: conversation.id })}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  exampleRow: {
    flexDirection: "row",
    gap: 4,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 6,
  },
  example: { flex: 1, paddingVertical: 8 },
});
