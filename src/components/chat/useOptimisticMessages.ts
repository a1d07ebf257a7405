import { startTransition, useOptimistic } from "react";

import { messageFieldsSchema } from "@/core/records/conversation";
import type { Conversation, Message } from "@/core/records/types";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { addTurn, type NewTurn } from "@/src/services/chat/turns";
import { createId } from "@/src/storage/ids";

import { useMessages } from "./useMessages";

type OptimisticMessages = {
  messages: Message[] | undefined;
  /** Resolves to false, after reporting the failure, if the turn could not be stored. */
  sendText: (text: string) => Promise<boolean>;
};

function createOptimisticTurn(
  { user_id, formality }: Conversation,
  { id, ...fields }: NewTurn,
): Message {
  const now = Date.now();
  return {
    ...messageFieldsSchema.parse({
      ...fields,
      role: "user",
      formality,
      status: "pending",
      created_at: now,
    }),
    id,
    user_id,
    deleted: false,
    updated_at: now,
    field_times: {},
    revision: 0,
  };
}

function appendUnlessStored(messages: Message[] | undefined, turn: Message): Message[] | undefined {
  return !messages || messages.some(({ id }) => id === turn.id) ? messages : [...messages, turn];
}

/** Shows a typed turn in the frame of the press, while the store is still writing it to disk. */
export function useOptimisticMessages(conversation: Conversation): OptimisticMessages {
  const { store } = useSession();
  const write = useWrite();
  const [messages, showTurn] = useOptimistic(useMessages(conversation.id), appendUnlessStored);

  const sendText = (text: string): Promise<boolean> => {
    const turn = {
      id: createId(),
      conversation_id: conversation.id,
      text: text.trim(),
      audio_url: null,
    };
    const saving = write((transaction) => addTurn(store, transaction, turn));
    startTransition(async () => {
      showTurn(createOptimisticTurn(conversation, turn));
      await saving;
    });
    return saving;
  };

  return { messages, sendText };
}
