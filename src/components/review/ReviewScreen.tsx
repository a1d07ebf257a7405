import { useState, type ReactElement } from "react";

import type { Word } from "@/core/records/types";
import { getDueWords, getEarliestDueTime } from "@/core/scheduling/dueWords";
import { useNow } from "@/src/hooks/useNow";
import { useRecords } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";

import { NothingDueScreen } from "./NothingDueScreen";
import { ReviewRound } from "./ReviewRound";

const ROUND_SIZE = 20;

export function ReviewScreen({ route }: ScreenProps<"Review">): ReactElement {
  const conversationId = route.params?.conversationId;
  const allWords = useRecords("words");
  const words = conversationId
    ? allWords.filter((word) => word.source_conversation_id === conversationId)
    : allWords;
  const dueWords = getDueWords(words, useNow());
  // A round keeps its words, although each answer removes one from `dueWords`.
  const [roundWords, setRoundWords] = useState<Word[]>([]);
  const startRound = (): void => setRoundWords(dueWords.slice(0, ROUND_SIZE));

  if (roundWords.length === 0) {
    if (dueWords.length > 0) startRound();
    return <NothingDueScreen nextDueTime={getEarliestDueTime(words)} />;
  }
  return (
    <ReviewRound
      key={`${roundWords[0].id}/${roundWords[0].reviews}`}
      words={roundWords}
      nextRoundSize={Math.min(dueWords.length, ROUND_SIZE)}
      onStartNextRound={startRound}
    />
  );
}
