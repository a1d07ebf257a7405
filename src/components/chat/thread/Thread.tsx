import { useState, type ReactElement, type Ref } from "react";
import { FlatList, StyleSheet } from "react-native";

import { buildThread, type ThreadItem } from "@/core/chat/thread";
import type { Conversation, Message } from "@/core/records/types";

import { ConversationOpening } from "./ConversationOpening";
import { FormalityMarker } from "./FormalityMarker";
import { LearnerTurn } from "./LearnerTurn";
import { PartnerTurn } from "./PartnerTurn";

/** Keeps older messages still while they are read, and follows new ones from the bottom. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

type ThreadProps = {
  conversation: Conversation;
  /** Oldest first. */
  messages: Message[];
  /** Raises the thread, to keep a selected word above the word sheet. */
  bottomInset: number;
  ref: Ref<FlatList<ThreadItem>>;
};

export function Thread({ conversation, messages, bottomInset, ref }: ThreadProps): ReactElement {
  const [lastTimeAtMount] = useState(messages.at(-1)?.created_at ?? 0);
  const latestTurnId = messages.findLast(({ role }) => role === "user")?.id;

  const renderItem = ({ item }: { item: ThreadItem }): ReactElement => {
    if (item.kind === "formality_change") return <FormalityMarker formality={item.formality} />;
    const { message } = item;
    if (message.role === "assistant") return <PartnerTurn message={message} />;
    return (
      <LearnerTurn
        turn={message}
        isLatest={message.id === latestTurnId}
        isAnimated={message.created_at > lastTimeAtMount}
      />
    );
  };

  return (
    // Inverted, so that it opens at the newest message and stays there as a reply streams in.
    <FlatList
      ref={ref}
      inverted
      data={buildThread(messages, conversation.formality).reverse()}
      renderItem={renderItem}
      ListFooterComponent={
        <ConversationOpening conversationId={conversation.id} isEmpty={messages.length === 0} />
      }
      ListFooterComponentStyle={styles.opening}
      initialNumToRender={8}
      windowSize={5}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: bottomInset }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14, paddingVertical: 14 },
  opening: { gap: 4 },
});
