import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { Conversation } from "@/core/records/types";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { useTheme } from "@/src/theme/ThemeProvider";

import { ConversationRow } from "./ConversationRow";

type DeletableConversationRowProps = {
  conversation: Conversation;
  /** Shows a delete button, as the alternative to the swipe. */
  isEditing: boolean;
  onDelete: () => void;
};

export function DeletableConversationRow({
  conversation,
  isEditing,
  onDelete,
}: DeletableConversationRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // In a browser, a swipe with a mouse ends in a click, which would open the conversation.
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => (
        <View style={[styles.swipeAction, { backgroundColor: colors.badTint }]}>
          <Icon name="trash-alt" size={18} color="bad" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      <View style={[styles.row, { backgroundColor: colors.card }]}>
        <View style={styles.summary}>
          <ConversationRow
            conversation={conversation}
            disabled={isSwiping}
            isTimeHidden={isEditing}
          />
        </View>
        {isEditing && (
          <IconButton
            icon="trash-alt"
            label={`Delete ${conversation.title}`}
            color="bad"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  deleteButton: { marginLeft: -8, marginRight: 8 },
  swipeAction: { width: 96, alignItems: "center", justifyContent: "center" },
});
