import type { Message } from "@/core/records/types";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useWrite } from "@/src/hooks/useWrite";
import { addTurn, deleteTurnAndReply, requeueTurn } from "@/src/services/chat/turns";
import type { FinishedRecording } from "@/src/services/recorder";
import { deleteRecording, saveRecording } from "@/src/services/recordings";
import { createId } from "@/src/storage/ids";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** Each action reports its own failure. */
type TurnActions = {
  sendRecording: (recording: FinishedRecording) => void;
  /** Replaces `turn` and its reply with a new turn that keeps the recording. */
  resendTurn: (turn: Message, text: string) => void;
  retryTurn: (turn: Message) => void;
  deleteTurn: (turn: Message) => void;
};

export function useTurnActions(conversationId: string): TurnActions {
  const { store } = useSession();
  const { showError } = useToast();
  const write = useWrite();

  const appendTurn = (
    transaction: StoreTransaction,
    fields: Pick<Message, "text" | "audio_url">,
  ): void =>
    addTurn(store, transaction, { ...fields, id: createId(), conversation_id: conversationId });

  return {
    sendRecording: async (recording) => {
      const name = await saveRecording(store, conversationId, recording).catch(showError);
      if (name)
        await write((transaction) => appendTurn(transaction, { text: "", audio_url: name }));
    },

    resendTurn: (turn, text) =>
      write((transaction) => {
        // After a double press, the first write has already replaced `turn`.
        if (!store.getRecord("messages", turn.id)) return;
        deleteTurnAndReply(transaction, turn);
        appendTurn(transaction, { text: text.trim(), audio_url: turn.audio_url });
      }),

    retryTurn: (turn) => write((transaction) => requeueTurn(store, transaction, turn)),

    deleteTurn: async (turn) => {
      const isDeleted = await write((transaction) => deleteTurnAndReply(transaction, turn));
      if (isDeleted && turn.audio_url) {
        await deleteRecording(store, turn.audio_url).catch(showError);
      }
    },
  };
}
