import { useState } from "react";

import type { Word } from "@/core/records/types";
import { getReviewState } from "@/core/scheduling/leitner";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { playAnswerHaptic } from "@/src/services/haptics";
import { recordWordReview } from "@/src/services/studyProgress";

/** `word` is as it was before the answer, which is what Undo restores. */
export type ReviewAnswer = { word: Word; knew: boolean };

type ReviewRoundState = {
  /** Undefined once every card is answered. */
  currentWord: Word | undefined;
  answers: ReviewAnswer[];
  submitAnswer: (knew: boolean) => Promise<void>;
  undoLastAnswer: () => Promise<void>;
};

/** The card changes at once, and changes back if the write fails. */
export function useReviewRound(words: Word[]): ReviewRoundState {
  const { store } = useSession();
  const write = useWrite();
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);
  const currentWord = words.at(answers.length);

  const submitAnswer = async (knew: boolean): Promise<void> => {
    if (!currentWord) return;
    playAnswerHaptic(knew);
    setAnswers([...answers, { word: currentWord, knew }]);
    const isSaved = await write((transaction) =>
      recordWordReview(store, transaction, currentWord.id, knew),
    );
    if (!isSaved) setAnswers((latestAnswers) => latestAnswers.slice(0, answers.length));
  };

  const undoLastAnswer = async (): Promise<void> => {
    const word = answers.at(-1)?.word;
    if (!word) return;
    setAnswers(answers.slice(0, -1));
    const isSaved = await write((transaction) =>
      transaction.update("words", word.id, getReviewState(word)),
    );
    if (!isSaved) setAnswers(answers);
  };

  return { currentWord, answers, submitAnswer, undoLastAnswer };
}
