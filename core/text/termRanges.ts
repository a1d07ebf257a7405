import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";

import { findRanges, sliceRange, type TextRange } from "./ranges";
import { termKey } from "./termKey";
import { hasLetter } from "./tokens";

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;
const CHARACTER = /[\p{L}\p{N}]\p{M}*/gu;
const INFLECTED_ENDING = /(?<=.)\p{Script=Hiragana}$/u;

/** Korean is compared by character too, because its particles attach to the end of a word. */
function splitUnits(text: string, lang: LanguageCode): (TextRange & { key: string })[] {
  const pattern = isUnspacedLanguage(lang) || lang === "ko" ? CHARACTER : WORD;
  return findRanges(text, pattern).map((range) => ({
    ...range,
    key: termKey(sliceRange(text, range), lang),
  }));
}

/** Finds `term` in `text` as whole words, in any letter case and ignoring punctuation. */
export function findTermRanges(text: string, term: string, lang: LanguageCode): TextRange[] {
  const termKeys = splitUnits(term, lang).map(({ key }) => key);
  const textKey = termKey(text, lang);
  // Most texts lack the term, and this check is much cheaper than splitting them.
  if (termKeys.length === 0 || !termKeys.every((key) => textKey.includes(key))) return [];

  const units = splitUnits(text, lang);
  return units.flatMap(({ start }, index) => {
    const isMatch = termKeys.every((key, offset) => units.at(index + offset)?.key === key);
    const isInsideWord = lang === "ko" && hasLetter(text.charAt(start - 1));
    return isMatch && !isInsideWord ? { start, end: units[index + termKeys.length - 1].end } : [];
  });
}

export function containsTerm(text: string, term: string, lang: LanguageCode): boolean {
  return findTermRanges(text, term, lang).length > 0;
}

/** Finds the first occurrence of `term`. An inflected Japanese word is found by its stem. */
export function findTermOrStem(
  text: string,
  term: string,
  lang: LanguageCode,
): TextRange | undefined {
  const stem = term.replace(INFLECTED_ENDING, "");
  return findTermRanges(text, term, lang).at(0) ?? findTermRanges(text, stem, lang).at(0);
}
