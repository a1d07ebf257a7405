import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { gradeItem, type ExerciseItem } from "@/core/exercises/items";
import type { ExerciseSet, Word } from "@/core/records/types";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import {
  defineSetProgress,
  recordExerciseAnswer,
  type GradedResponse,
} from "@/src/services/exerciseProgress";
import { playAnswerHaptic } from "@/src/services/haptics";

/** `knownWord` is the item's word after the answer counted as Knew. */
export type Feedback = GradedResponse & { knownWord: Word | undefined };

type ActiveAttemptState = {
  index: number;
  /** Undefined until the item at `index` is answered. */
  feedback: Feedback | undefined;
  submitResponse: (response: string) => Promise<void>;
  showNextItem: () => void;
};

export function useActiveAttempt(set: ExerciseSet, items: ExerciseItem[]): ActiveAttemptState {
  const { store } = useSession();
  const { showError } = useToast();
  const [index, setIndex] = useState(
    () => store.getLocalValue(defineSetProgress(set.id)).answeredCount,
  );
  const [feedback, setFeedback] = useState<Feedback>();
  const submittedIndex = useRef<number>(undefined);

  const showFeedback = (nextFeedback: Feedback): void => {
    playAnswerHaptic(nextFeedback.verdict !== "incorrect");
    Keyboard.dismiss();
    setFeedback(nextFeedback);
  };

  /** Shows feedback only once the answer is saved. A second tap on the same item is ignored. */
  const submitResponse = async (response: string): Promise<void> => {
    if (submittedIndex.current === index) return;
    submittedIndex.current = index;

    const verdict = gradeItem(items[index], response, set.lang);
    const answer = { setId: set.id, items, index, response, verdict };
    await store
      .write((transaction) => recordExerciseAnswer(store, transaction, answer))
      .then(
        (knownWord) => showFeedback({ response, verdict, knownWord }),
        (error: unknown) => {
          submittedIndex.current = undefined;
          showError(error);
        },
      );
  };

  const showNextItem = (): void => {
    setIndex(index + 1);
    setFeedback(undefined);
  };

  return { index, feedback, submitResponse, showNextItem };
}
