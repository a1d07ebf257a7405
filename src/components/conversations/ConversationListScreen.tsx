import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Conversation } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { RecycledCell } from "@/src/components/ui/listCells";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { RowGroupItem } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { TabHeader } from "@/src/components/ui/TabHeader";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useRecords } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { DeletableConversationRow } from "./DeletableConversationRow";

export function ConversationListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const write = useWrite();
  const [isEditing, setIsEditing] = useState(false);
  const [conversationToDelete, setConversationToDelete] = useState<Conversation>();
  const records = useRecords("conversations");
  const conversations = [...records].sort((a, b) => b.last_message_at - a.last_message_at);

  const deleteConversation = ({ id }: Conversation): void => {
    setConversationToDelete(undefined);
    if (records.length === 1) setIsEditing(false);
    void write((transaction) => transaction.delete("conversations", id));
  };

  return (
    <Screen>
      <TabHeader title="Chats">
        {records.length > 0 && (
          <Button
            label={isEditing ? "Done" : "Edit"}
            variant="text"
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </TabHeader>
      {records.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="comments"
            title="No conversations yet"
            message="Talk about anything, by voice or keyboard. Each sentence is corrected and translated as you go."
          />
        </ScrollContent>
      ) : (
        <FlashList
          data={conversations}
          CellRendererComponent={RecycledCell}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={records.length}>
              {/* The key keeps a recycled row from inheriting another's swipe position. */}
              <DeletableConversationRow
                key={item.id}
                conversation={item}
                isEditing={isEditing}
                onDelete={() => setConversationToDelete(item)}
              />
            </RowGroupItem>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      <View style={styles.footer}>
        <OfflineBanner message="A new conversation needs a connection." />
        <Button
          label="New conversation"
          icon="plus"
          disabled={!isOnline}
          onPress={() => navigation.navigate("NewConversation")}
        />
      </View>
      {conversationToDelete && (
        <ConfirmDialog
          title="Delete this conversation?"
          message={`“${conversationToDelete.title}” and its recordings will be removed. The words you saved stay in Words.`}
          confirmLabel="Delete"
          onConfirm={() => deleteConversation(conversationToDelete)}
          onCancel={() => setConversationToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
