import type { LanguageCode } from "@/core/languages";
import type { TextRange } from "@/core/text/ranges";
import { findTermRanges } from "@/core/text/termRanges";

const INFLECTED_ENDING = /(?<=.)\p{Script=Hiragana}$/u;

/** Finds a term in its example sentence. An inflected Japanese word is found by its stem. */
export function findTermRange(
  example: string,
  term: string,
  lang: LanguageCode,
): TextRange | undefined {
  const stem = term.replace(INFLECTED_ENDING, "");
  return findTermRanges(example, term, lang).at(0) ?? findTermRanges(example, stem, lang).at(0);
}
