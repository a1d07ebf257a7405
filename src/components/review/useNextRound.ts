import type { Word } from "@/core/records/types";
import { getDueWords, getEarliestDueTime } from "@/core/scheduling/dueWords";
import { useNow } from "@/src/hooks/useNow";
import { useRecords } from "@/src/hooks/useRecords";

const ROUND_SIZE = 20;

type NextRound = { words: Word[]; nextDueTime: number | undefined };

/** Reads every word after each write, so it is not for use while a round is in progress. */
export function useNextRound(conversationId: string | undefined): NextRound {
  const allWords = useRecords("words");
  const words = conversationId
    ? allWords.filter((word) => word.source_conversation_id === conversationId)
    : allWords;
  return {
    words: getDueWords(words, useNow()).slice(0, ROUND_SIZE),
    nextDueTime: getEarliestDueTime(words),
  };
}
