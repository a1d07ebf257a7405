import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { Message } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

import { useTurnActions } from "../useTurnActions";
import { Bubble, BubbleActions } from "./Bubble";
import { StatusLabel } from "./StatusLabel";

type TurnFailureProps = {
  /** A failed turn, or a sent turn whose analysis failed. */
  turn: Message;
  /** Undefined if the failure predates this launch of the app. */
  error: unknown;
};

export function TurnFailure({ turn, error }: TurnFailureProps): ReactElement {
  const { retryTurn, deleteTurn } = useTurnActions(turn.conversation_id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSent = turn.status === "sent";
  const errorMessage = error === undefined ? undefined : getErrorMessage(error);
  useAnnouncement(errorMessage);

  return (
    <Bubble variant="feedback">
      {isSent ? (
        <StatusLabel icon="question-circle" label="Not checked" />
      ) : (
        <StatusLabel icon="exclamation-circle" label="Failed to send" color="bad" />
      )}
      {errorMessage ? (
        <Text variant="caption" color="muted" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      <BubbleActions>
        <Button
          label={isSent ? "Retry check" : "Retry"}
          variant="text"
          onPress={() => retryTurn(turn)}
          style={styles.button}
        />
        {!isSent && (
          <Button
            label="Delete"
            variant="text"
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.button}
          />
        )}
      </BubbleActions>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this message?"
          message="Your partner hasn't answered it."
          confirmLabel="Delete"
          onConfirm={() => deleteTurn(turn)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12 },
});
