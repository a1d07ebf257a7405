import { getNextTurnTime } from "@/core/chat/thread";
import { AppError } from "@/core/errors";
import { deriveReplyId } from "@/core/records/ids";
import type { Message } from "@/core/records/types";
import { recordStudyActivity } from "@/src/services/studyProgress";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

import { enqueueConversation } from "./queuedConversations";

export type NewTurn = Pick<Message, "id" | "conversation_id" | "text" | "audio_url">;

/** Appends a pending turn for the queue to deliver. The conversation's messages must be loaded. */
export function addTurn(
  store: RecordStore,
  transaction: StoreTransaction,
  { id, ...fields }: NewTurn,
): void {
  const conversation = store.getRecord("conversations", fields.conversation_id);
  const messages = store.getChildRecords("messages", fields.conversation_id);
  if (!conversation || !messages) throw new AppError("not_found");

  const createdAt = getNextTurnTime(messages, transaction.now);
  transaction.create("messages", id, {
    ...fields,
    role: "user",
    formality: conversation.formality,
    status: "pending",
    created_at: createdAt,
  });
  transaction.update("conversations", conversation.id, { last_message_at: createdAt });
  enqueueConversation(store, transaction, conversation.id);
  recordStudyActivity(store, transaction);
}

/** Queues `turn` again. The server repeats only what is missing: its reply or its analysis. */
export function requeueTurn(
  store: RecordStore,
  transaction: StoreTransaction,
  turn: Message,
): void {
  transaction.update("messages", turn.id, { status: "pending" });
  enqueueConversation(store, transaction, turn.conversation_id);
}

export function deleteTurnAndReply(transaction: StoreTransaction, turn: Message): void {
  transaction.delete("messages", turn.id);
  transaction.delete("messages", deriveReplyId(turn.id));
}

/** Replaces `turn` and its reply with a new turn that keeps the recording. */
export function replaceTurn(
  store: RecordStore,
  transaction: StoreTransaction,
  turn: Message,
  replacement: Pick<NewTurn, "id" | "text">,
): void {
  const { id, conversation_id, audio_url } = turn;
  // After a double press, the first write has already replaced `turn`.
  if (!store.getRecord("messages", id)) return;
  deleteTurnAndReply(transaction, turn);
  addTurn(store, transaction, { ...replacement, conversation_id, audio_url });
}
