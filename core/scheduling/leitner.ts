import { millisecondsInDay } from "date-fns/constants";

import type { Word } from "../records/types";
import { BOX_COUNT } from "../records/word";

export const BOXES = [1, 2, 3, 4, 5];

const INTERVAL_DAYS_BY_BOX: Record<number, number> = { 1: 1, 2: 2, 3: 4, 4: 8, 5: 16 };

/** The fields that a review changes. They are always written together. */
export type ReviewState = Pick<Word, "box" | "score" | "due_at" | "reviews" | "lapses">;

export function getReviewState({ box, score, due_at, reviews, lapses }: ReviewState): ReviewState {
  return { box, score, due_at, reviews, lapses };
}

export function getIntervalDays(box: number): number {
  return INTERVAL_DAYS_BY_BOX[box];
}

export function getNextBox(box: number, knew: boolean): number {
  return knew ? Math.min(box + 1, BOX_COUNT) : 1;
}

/** score = round(100 × (box − 1) / 4 × max(0.5, 1 − lapses × 0.1)) */
export function calculateScore(box: number, lapses: number): number {
  // In whole tenths, because 0.1 has no exact binary form and would round halves downwards.
  const lapseFactorTenths = Math.max(5, 10 - lapses);
  return Math.round((25 * (box - 1) * lapseFactorTenths) / 10);
}

export function reviewWord<W extends ReviewState>(word: W, knew: boolean, now: number): W {
  const box = getNextBox(word.box, knew);
  const lapses = knew ? word.lapses : word.lapses + 1;
  return {
    ...word,
    box,
    lapses,
    reviews: word.reviews + 1,
    score: calculateScore(box, lapses),
    due_at: now + getIntervalDays(box) * millisecondsInDay,
  };
}
