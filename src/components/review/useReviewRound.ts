import { useRef, useState } from "react";

import type { Word } from "@/core/records/types";
import { getReviewState } from "@/core/scheduling/leitner";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { playAnswerHaptic } from "@/src/services/haptics";
import { recordWordReview } from "@/src/services/studyProgress";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** `word` is as it was before the answer, which is what Undo restores. */
export type ReviewAnswer = { word: Word; knew: boolean };

type ReviewRoundState = {
  /** Undefined once every card is answered. */
  currentWord: Word | undefined;
  answers: ReviewAnswer[];
  submitAnswer: (knew: boolean) => Promise<void>;
  undoLastAnswer: () => Promise<void>;
};

export function useReviewRound(words: Word[]): ReviewRoundState {
  const { store } = useSession();
  const write = useWrite();
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);
  const isSaving = useRef(false);
  const currentWord = words.at(answers.length);

  /** Advances at once, and back again if the write fails. A second tap is ignored until then. */
  const saveAnswers = async (
    nextAnswers: ReviewAnswer[],
    recordChanges: (transaction: StoreTransaction) => unknown,
  ): Promise<void> => {
    if (isSaving.current) return;
    isSaving.current = true;
    setAnswers(nextAnswers);
    if (!(await write(recordChanges))) setAnswers(answers);
    isSaving.current = false;
  };

  const submitAnswer = async (knew: boolean): Promise<void> => {
    if (!currentWord) return;
    playAnswerHaptic(knew);
    await saveAnswers([...answers, { word: currentWord, knew }], (transaction) =>
      recordWordReview(store, transaction, currentWord.id, knew),
    );
  };

  const undoLastAnswer = async (): Promise<void> => {
    const word = answers.at(-1)?.word;
    if (!word) return;
    await saveAnswers(answers.slice(0, -1), (transaction) =>
      transaction.update("words", word.id, getReviewState(word)),
    );
  };

  return { currentWord, answers, submitAnswer, undoLastAnswer };
}
