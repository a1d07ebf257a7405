import { useState, type ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";

import { useTurnActions } from "../useTurnActions";
import { BubbleButton } from "./Bubble";

/** For a turn that has no reply. */
export function DeleteTurnButton({ turn }: { turn: Message }): ReactElement {
  const { deleteTurn } = useTurnActions(turn.conversation_id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <BubbleButton label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this message?"
          message="Your partner hasn't answered it."
          confirmLabel="Delete"
          onConfirm={() => deleteTurn(turn)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
