import { z } from "zod";

import { sortMessages } from "@/core/chat/thread";
import type { Conversation, Message } from "@/core/records/types";
import { findRecordingEntry } from "@/src/services/recordingIndex";
import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** Messages load per conversation, so this index tells the queue where pending turns are. */
export const QUEUED_CONVERSATION_IDS: LocalValue<string[]> = {
  key: "queued-conversation-ids",
  schema: z.array(z.string()),
  defaultValue: [],
};

export type ChatJob = {
  /** The id of `turn`, or of the conversation for its opening. */
  id: string;
  conversation: Conversation;
  /** Absent when the partner is asked to open the conversation. */
  turn?: Message;
};

export function enqueueConversation(
  store: RecordStore,
  transaction: StoreTransaction,
  conversationId: string,
): void {
  const ids = new Set(store.getLocalValue(QUEUED_CONVERSATION_IDS)).add(conversationId);
  transaction.setLocalValue(QUEUED_CONVERSATION_IDS, [...ids]);
}

export function dequeueConversation(
  store: RecordStore,
  transaction: StoreTransaction,
  conversationId: string,
): void {
  const ids = store.getLocalValue(QUEUED_CONVERSATION_IDS).filter((id) => id !== conversationId);
  transaction.setLocalValue(QUEUED_CONVERSATION_IDS, ids);
}

/** Only the device that recorded a spoken turn can have it transcribed. */
export function isAwaitingOtherDevice(store: RecordStore, turn: Message): boolean {
  return turn.status === "pending" && !turn.text && !findRecordingEntry(store, turn.audio_url);
}

function isDeliverable(store: RecordStore, turn: Message): boolean {
  return turn.status === "pending" && !isAwaitingOtherDevice(store, turn);
}

/** Returns the opening of an empty conversation, else the oldest turn that this device can deliver. */
export function findNextJob(store: RecordStore, conversationId: string): ChatJob | undefined {
  const conversation = store.getRecord("conversations", conversationId);
  const messages = store.getChildRecords("messages", conversationId);
  if (!conversation || !messages) return undefined;
  if (messages.length === 0) return { id: conversationId, conversation };

  const turn = sortMessages(messages.filter((message) => isDeliverable(store, message))).at(0);
  return turn && { id: turn.id, conversation, turn };
}

/** Queues what this device is not delivering yet: a failed opening, or another device's turn. */
export async function resumeConversation(
  store: RecordStore,
  conversationId: string,
): Promise<void> {
  await store.loadChildRecords("messages", conversationId);
  const job = findNextJob(store, conversationId);
  if (!job) return;

  const { last_message_at, created_at } = job.conversation;
  const isAwaitingDownload = !job.turn && last_message_at > created_at;
  if (isAwaitingDownload) return;
  await store.write((transaction) => enqueueConversation(store, transaction, conversationId));
}
