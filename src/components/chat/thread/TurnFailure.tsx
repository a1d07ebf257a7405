import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { Message } from "@/core/records/types";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

import { useTurnActions } from "../useTurnActions";
import { Bubble, BubbleActions, BubbleButton } from "./Bubble";
import { DeleteTurnButton } from "./DeleteTurnButton";
import { StatusLabel } from "./StatusLabel";

type TurnFailureProps = {
  /** A failed turn, or a sent turn whose analysis failed. */
  turn: Message;
  /** Undefined if the failure predates this launch of the app. */
  error: unknown;
};

export function TurnFailure({ turn, error }: TurnFailureProps): ReactElement {
  const { retryTurn } = useTurnActions(turn.conversation_id);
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
        <BubbleButton label={isSent ? "Retry check" : "Retry"} onPress={() => retryTurn(turn)} />
        {!isSent && <DeleteTurnButton turn={turn} />}
      </BubbleActions>
    </Bubble>
  );
}
