import { z } from "zod";

import type { Verdict } from "@/core/exercises/ExerciseRules";
import type { ExerciseItem } from "@/core/exercises/items";
import { MAX_RESPONSE_LENGTH, missSchema } from "@/core/records/exercise";
import type { Word } from "@/core/records/types";
import { truncateText } from "@/core/text/characters";
import { createId } from "@/src/storage/ids";
import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

import { recordStudyActivity, recordWordReview } from "./studyProgress";

const progressSchema = z.object({
  answeredCount: z.int().nonnegative(),
  misses: z.array(missSchema),
});
type SetProgress = z.infer<typeof progressSchema>;

const EMPTY_PROGRESS: SetProgress = { answeredCount: 0, misses: [] };

/** An unfinished attempt. It stays on this device, so that the set reopens at its next item. */
export function defineSetProgress(setId: string): LocalValue<SetProgress> {
  return {
    key: `exercise-progress/${setId}`,
    schema: progressSchema,
    defaultValue: EMPTY_PROGRESS,
  };
}

export type GradedResponse = { response: string; verdict: Verdict };

type ItemAnswer = GradedResponse & { setId: string; items: ExerciseItem[]; index: number };

/** Saves an answer, and after the last one the attempt. Returns the word that counted as Knew. */
export function recordExerciseAnswer(
  store: RecordStore,
  transaction: StoreTransaction,
  { setId, items, index, response, verdict }: ItemAnswer,
): Word | undefined {
  const progress = defineSetProgress(setId);
  const isMiss = verdict === "incorrect";
  const misses = [...store.getLocalValue(progress).misses];
  if (isMiss) misses.push({ index, response: truncateText(response, MAX_RESPONSE_LENGTH) });

  if (index + 1 < items.length) {
    transaction.setLocalValue(progress, { answeredCount: index + 1, misses });
  } else {
    transaction.removeLocalValue(progress);
    transaction.create("exerciseAttempts", createId(), {
      set_id: setId,
      correct: items.length - misses.length,
      total: items.length,
      misses,
      finished_at: transaction.now,
    });
  }

  const wordId = items[index].word_id;
  if (wordId && !isMiss) return recordWordReview(store, transaction, wordId, true);
  recordStudyActivity(store, transaction);
  return undefined;
}

export function deleteExerciseSet(transaction: StoreTransaction, setId: string): void {
  transaction.delete("exerciseSets", setId);
  transaction.removeLocalValue(defineSetProgress(setId));
}
