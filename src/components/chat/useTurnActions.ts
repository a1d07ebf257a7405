import type { Message } from "@/core/records/types";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useWrite } from "@/src/hooks/useWrite";
import { deleteTurnAndReply, replaceTurn, requeueTurn } from "@/src/services/chat/turns";
import type { FinishedRecording } from "@/src/services/recorder";
import { addSpokenTurn, deleteRecording } from "@/src/services/recordings";
import { createId } from "@/src/storage/ids";

/** Each action reports its own failure. */
type TurnActions = {
  sendRecording: (recording: FinishedRecording) => void;
  resendTurn: (turn: Message, text: string) => void;
  retryTurn: (turn: Message) => void;
  deleteTurn: (turn: Message) => void;
};

export function useTurnActions(conversationId: string): TurnActions {
  const { store } = useSession();
  const { showError } = useToast();
  const write = useWrite();

  return {
    sendRecording: ({ uri }) => addSpokenTurn(store, conversationId, uri).catch(showError),
    resendTurn: (turn, text) =>
      write((transaction) =>
        replaceTurn(store, transaction, turn, { id: createId(), text: text.trim() }),
      ),
    retryTurn: (turn) => write((transaction) => requeueTurn(store, transaction, turn)),
    deleteTurn: async (turn) => {
      const isDeleted = await write((transaction) => deleteTurnAndReply(transaction, turn));
      if (isDeleted && turn.audio_url) {
        await deleteRecording(store, turn.audio_url).catch(showError);
      }
    },
  };
}
