import { useLayoutEffect, useState, type ReactElement } from "react";

import type { Word } from "@/core/records/types";
import type { ScreenProps } from "@/src/navigation/routes";

import { NothingDueScreen } from "./NothingDueScreen";
import { ReviewRound } from "./ReviewRound";
import { useNextRound } from "./useNextRound";

export function ReviewScreen({ route }: ScreenProps<"Review">): ReactElement {
  const conversationId = route.params?.conversationId;
  // A round keeps its words, although each answer makes one of them no longer due.
  const [roundWords, setRoundWords] = useState<Word[]>();

  if (!roundWords) {
    return <FirstRoundLoader conversationId={conversationId} onStartRound={setRoundWords} />;
  }
  return (
    <ReviewRound
      key={`${roundWords[0].id}/${roundWords[0].reviews}`}
      words={roundWords}
      conversationId={conversationId}
      onStartNextRound={setRoundWords}
    />
  );
}

type FirstRoundLoaderProps = {
  conversationId: string | undefined;
  onStartRound: (words: Word[]) => void;
};

/** Starts the round as soon as a word is due, which can be after a sync or at midnight. */
function FirstRoundLoader({
  conversationId,
  onStartRound,
}: FirstRoundLoaderProps): ReactElement | null {
  const { words, nextDueTime } = useNextRound(conversationId);
  useLayoutEffect(() => {
    if (words.length > 0) onStartRound(words);
  }, [words, onStartRound]);
  return words.length > 0 ? null : <NothingDueScreen nextDueTime={nextDueTime} />;
}
