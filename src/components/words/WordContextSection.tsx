import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LibraryItem, Word } from "@/core/records/types";
import { formatDuration } from "@/core/text/format";
import { Icon } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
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

  const linkProps = {
    titleLang: lang,
    numberOfLines: 2,
    trailing: <Icon name="chevron-right" size={14} color="muted" />,
  };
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
          <ListRow
            {...linkProps}
            title={item.title}
            subtitle={formatPosition(item, source_position)}
            leading={<IconBadge icon={item.kind === "video" ? "play" : "book-open"} />}
            onPress={() => openLibraryItem(navigation, item, source_position ?? undefined)}
          />
        )}
        {conversation && (
          <ListRow
            {...linkProps}
            title={conversation.title}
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
