import type { LanguageCode } from "@/core/languages";

import { countCharacters } from "./characters";
import type { TextRange } from "./ranges";
import type { Token } from "./tokens";

const TRAILING_HIRAGANA = /\p{Script=Hiragana}*$/u;

/** Returns the reading of the part of `token` inside `range`. Only pinyin can be divided. */
export function sliceReading(
  text: string,
  lang: LanguageCode,
  token: Token,
  range: TextRange,
): string | undefined {
  if (range.start <= token.start && token.end <= range.end) return token.reading;
  if (lang !== "zh") return undefined;

  const startIndex = countCharacters(text.slice(token.start, range.start));
  const endIndex = countCharacters(text.slice(token.start, range.end));
  return token.reading?.split(" ").slice(startIndex, endIndex).join(" ");
}

/** Derives the reading of a Japanese base form from that of its inflected `surface`. */
export function getLemmaReading(surface: string, reading: string, lemma: string): string {
  const getEnding = (word: string): string => word.match(TRAILING_HIRAGANA)?.[0] ?? "";
  const stemReading = reading.slice(0, reading.length - getEnding(surface).length);
  // 来る is the one verb whose kanji changes its sound: きます, こない, くる.
  if (lemma.endsWith("来る") && !lemma.endsWith("出来る")) return `${stemReading.slice(0, -1)}くる`;
  return stemReading + getEnding(lemma);
}
