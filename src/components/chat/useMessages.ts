import { sortMessages } from "@/core/chat/thread";
import type { Message } from "@/core/records/types";
import { useChildRecords } from "@/src/hooks/useRecords";

/** Oldest first; undefined while they load. */
export function useMessages(conversationId: string): Message[] | undefined {
  const records = useChildRecords("messages", conversationId);
  return records && sortMessages(records);
}
