import type { ChatInput } from "@/core/contracts/tutor";
import { AppError } from "@/core/errors";
import type { RecordKey } from "@/core/records/collections";
import { deriveReplyId } from "@/core/records/ids";
import type { CollectionRecord, Conversation, Message } from "@/core/records/types";
import { toLiveRecord } from "@/core/records/validation";
import { loadStoredRecords } from "@/functions/sync/recordQueries";

/** What is stored so far of one learner's turn and the reply to it. */
export type Exchange = {
  conversation: Conversation;
  turn: Message | undefined;
  reply: Message | undefined;
  /** The same records, in the form of a function's response. */
  records: CollectionRecord[];
};

export function getReplyId(input: ChatInput): string {
  return deriveReplyId(input.turn?.id ?? input.conversation_id);
}

export function isTurnChecked({ turn }: Exchange): boolean {
  return turn !== undefined && turn.verdict !== null && turn.verdict !== "unchecked";
}

/**
 * Loads the exchange in one round trip. Rejects with `not_found` if any part of it was deleted,
 * because a write would then revive a message that the learner has removed.
 */
export async function loadExchange(userId: string, input: ChatInput): Promise<Exchange> {
  const keys: RecordKey[] = [
    { collection: "conversations", id: input.conversation_id },
    { collection: "messages", id: getReplyId(input) },
  ];
  if (input.turn) keys.push({ collection: "messages", id: input.turn.id });

  const storedRecords = await loadStoredRecords(userId, keys);
  const [storedConversation, storedReply, storedTurn] = storedRecords;

  const conversation = toLiveRecord<"conversations">(storedConversation);
  if (!conversation || storedReply?.deleted || storedTurn?.deleted) throw new AppError("not_found");
  return {
    conversation,
    turn: toLiveRecord<"messages">(storedTurn),
    reply: toLiveRecord<"messages">(storedReply),
    records: storedRecords.flatMap((record, index) =>
      record ? [{ collection: keys[index].collection, record }] : [],
    ),
  };
}
