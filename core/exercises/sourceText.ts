import type { LanguageCode } from "../languages";
import { truncateText } from "../text/characters";
import { sliceRange, type TextRange } from "../text/ranges";
import { splitSentences } from "../text/sentences";

/** Each item's prompt quotes one passage, and an excerpt has about one passage for each item. */
export const MAX_SOURCE_PASSAGE_LENGTH = 280;
const EXCERPT_LENGTH = 2400;

/** Returns the page or cue at `currentIndex`, and as many neighbours as fill an excerpt. */
export function selectExcerpt(texts: string[], currentIndex: number): string[] {
  let start = currentIndex;
  let end = currentIndex + 1;
  const hasNeighbours = (): boolean => start > 0 || end < texts.length;
  while (hasNeighbours() && texts.slice(start, end).join("").length < EXCERPT_LENGTH) {
    start = Math.max(0, start - 1);
    end += 1;
  }
  return texts.slice(start, end);
}

/** Groups consecutive sentences. A sentence longer than a passage is truncated. */
export function splitPassages(text: string, lang: LanguageCode): string[] {
  const passages: TextRange[] = [];
  for (const sentence of splitSentences(text, lang)) {
    const passage = passages.at(-1);
    if (passage && sentence.end - passage.start <= MAX_SOURCE_PASSAGE_LENGTH) {
      passage.end = sentence.end;
    } else {
      passages.push(sentence);
    }
  }
  return passages.map((range) => truncateText(sliceRange(text, range), MAX_SOURCE_PASSAGE_LENGTH));
}
