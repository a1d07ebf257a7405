import { useEffect, useRef, useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { buildThread, type ThreadItem } from "@/core/chat/thread";
import type { Conversation, Message } from "@/core/records/types";
import { InvertedCell } from "@/src/components/ui/listCells";

import { ConversationOpening } from "./ConversationOpening";
import { FormalityMarker } from "./FormalityMarker";
import { LearnerTurn } from "./LearnerTurn";
import { PartnerTurn } from "./PartnerTurn";

type ThreadProps = {
  conversation: Conversation;
  /** Oldest first. */
  messages: Message[];
  /** Raises the thread, to keep a selected word above the word sheet. */
  bottomInset: number;
};

export function Thread({ conversation, messages, bottomInset }: ThreadProps): ReactElement {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const latestTurnId = messages.findLast(({ role }) => role === "user")?.id;
  const [latestTurnIdAtMount] = useState(latestTurnId);
  const newTurnId = latestTurnId === latestTurnIdAtMount ? undefined : latestTurnId;

  useEffect(() => {
    if (newTurnId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newTurnId]);

  const renderItem = ({ item }: { item: ThreadItem }): ReactElement => {
    if ("newFormality" in item) return <FormalityMarker formality={item.newFormality} />;
    if (item.role === "assistant") return <PartnerTurn message={item} />;
    return (
      <LearnerTurn turn={item} isLatest={item.id === latestTurnId} isNew={item.id === newTurnId} />
    );
  };

  return (
    // Inverted, so that it opens at the newest message and stays there as a reply streams in.
    <FlatList
      ref={listRef}
      inverted
      data={buildThread(messages, conversation.formality).reverse()}
      renderItem={renderItem}
      CellRendererComponent={InvertedCell}
      ListFooterComponent={
        <ConversationOpening conversationId={conversation.id} isEmpty={messages.length === 0} />
      }
      ListFooterComponentStyle={styles.opening}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: bottomInset }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: 14 },
  opening: { gap: 8 },
});
