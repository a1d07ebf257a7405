import type { Message } from "@/core/records/types";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useWrite } from "@/src/hooks/useWrite";
import { addTurn, deleteTurnAndReply, requeueTurn } from "@/src/services/chat/turns";
import type { FinishedRecording } from "@/src/services/recorder";
import { deleteRecording, saveRecording } from "@/src/services/recordings";
import { createId } from "@/src/storage/ids";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** Each action reports its own failure. A boolean result is whether the turn was stored. */
type TurnActions = {
  sendText: (text: string) => Promise<boolean>;
  sendRecording: (recording: FinishedRecording) => Promise<void>;
  /** Replaces `turn` and its reply with a new turn that keeps the recording. */
  resendTurn: (turn: Message, text: string) => Promise<boolean>;
  retryTurn: (turn: Message) => Promise<boolean>;
  deleteTurn: (turn: Message) => Promise<void>;
};

export function useTurnActions(conversationId: string): TurnActions {
  const { store } = useSession();
  const { showError } = useToast();
  const write = useWrite();

  const appendTurn = (transaction: StoreTransaction, text: string, audioUrl: string | null): void =>
    addTurn(store, transaction, {
      id: createId(),
      conversation_id: conversationId,
      text: text.trim(),
      audio_url: audioUrl,
    });

  return {
    sendText: (text) => write((transaction) => appendTurn(transaction, text, null)),

    sendRecording: async (recording) => {
      const name = await saveRecording(store, conversationId, recording).catch(showError);
      if (name) await write((transaction) => appendTurn(transaction, "", name));
    },

    resendTurn: (turn, text) =>
      write((transaction) => {
        // After a double press, the first write has already replaced `turn`.
        if (!store.getRecord("messages", turn.id)) return;
        deleteTurnAndReply(transaction, turn);
        appendTurn(transaction, text, turn.audio_url);
      }),

    retryTurn: (turn) => write((transaction) => requeueTurn(store, transaction, turn)),

    deleteTurn: async (turn) => {
      const isDeleted = await write((transaction) => deleteTurnAndReply(transaction, turn));
      if (isDeleted && turn.audio_url)
        await deleteRecording(store, turn.audio_url).catch(showError);
    },
  };
}
