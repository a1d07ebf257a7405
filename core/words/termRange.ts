import type { LanguageCode } from "@/core/languages";
import type { TextRange } from "@/core/text/ranges";
import { getTokens } from "@/core/text/tokens";

import { SavedWordIndex } from "./SavedWordIndex";

const INFLECTED_ENDING = /\p{Script=Hiragana}$/u;

/** Finds a term in its example sentence. An inflected Japanese word is found by its stem. */
export function findTermRange(
  example: string,
  term: string,
  lang: LanguageCode,
): TextRange | undefined {
  const findRange = (searchTerm: string): TextRange | undefined => {
    const index = new SavedWordIndex(lang);
    index.update([{ lang, term: searchTerm, box: 1 }]);
    return index.findMarks(example, getTokens(example, lang, null)).at(0);
  };
  return findRange(term) ?? findRange(term.replace(INFLECTED_ENDING, ""));
}
