import { BOXES } from "./leitner";
import type { Word } from "../records/types";

type BoxedWord = Pick<Word, "box">;

export function countWordsByBox(words: readonly BoxedWord[]): { box: number; count: number }[] {
  return BOXES.map((box) => ({ box, count: words.filter((word) => word.box === box).length }));
}

/** Rounded to a whole box; 0 without words. */
export function getAverageBox(words: readonly BoxedWord[]): number {
  if (words.length === 0) return 0;
  return Math.round(words.reduce((sum, word) => sum + word.box, 0) / words.length);
}
