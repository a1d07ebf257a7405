import { z } from "zod";

import type { LanguageCode } from "../languages";
import { MAX_PHRASE_LENGTH } from "./fields";
import { findTermRanges } from "../text/termRanges";

const fragmentSchema = z.string().max(MAX_PHRASE_LENGTH);

/** A sentence with one hidden part. */
export const clozeSchema = z.object({
  before: fragmentSchema,
  hidden: fragmentSchema,
  after: fragmentSchema,
});
export type Cloze = z.infer<typeof clozeSchema>;

/** `hidden` is empty unless `answer` occurs exactly once, since a repeat would reveal it. */
export function createCloze(sentence: string, answer: string, lang: LanguageCode): Cloze {
  // Models often write the gap themselves, although they are asked for the whole sentence.
  const text = sentence.trim().replace(/_{2,}/g, () => answer.trim());
  const ranges = findTermRanges(text, answer, lang);
  const { start, end } = ranges.length === 1 ? ranges[0] : { start: 0, end: 0 };
  return { before: text.slice(0, start), hidden: text.slice(start, end), after: text.slice(end) };
}

export function formatCloze({ before, hidden, after }: Cloze): string {
  return before + hidden + after;
}
