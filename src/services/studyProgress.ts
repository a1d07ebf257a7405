import type { Word } from "@/core/records/types";
import { getReviewState, reviewWord } from "@/core/scheduling/leitner";
import { advanceStreak } from "@/core/scheduling/streak";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** Counts today for the streak. Part of each review, exercise answer, chat turn and page turn. */
export function recordStudyActivity(store: RecordStore, transaction: StoreTransaction): void {
  const profile = store.getRecords("profiles").at(0);
  const streakState = profile && advanceStreak(profile, transaction.now);
  if (streakState) transaction.update("profiles", profile.id, streakState);
}

/** Returns the reviewed word, or undefined if it has been deleted. */
export function recordWordReview(
  store: RecordStore,
  transaction: StoreTransaction,
  wordId: string,
  knew: boolean,
): Word | undefined {
  recordStudyActivity(store, transaction);
  const word = store.getRecord("words", wordId);
  if (!word) return undefined;

  const reviewedWord = reviewWord(word, knew, transaction.now);
  transaction.update("words", wordId, getReviewState(reviewedWord));
  return reviewedWord;
}
