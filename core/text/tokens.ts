import { isUnspacedLanguage, type LanguageCode } from "../languages";
import { areRangesOverlapping, findRanges, sliceRange, type TextRange } from "./ranges";

/** A tappable word. Spaces, punctuation, emoji and bare numbers are not tokens. */
export type Token = TextRange & {
  /** The base form of a Japanese word that can be inflected. */
  lemma?: string;
  /** Hiragana for the whole of a word that has kanji, or one space-separated pinyin per hanzi. */
  reading?: string;
};

// Unicode classes the tatweel as a letter, but on its own it is a dash.
const LETTER = /(?!\u0640)\p{L}/u;
// Soft hyphens and joiners are invisible parts of a word.
const WORD_PART = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}\u00AD\u200C\u200D\u2060]*`;
const HYPHEN = String.raw`[-\u2010\u2011]`;
// Spanish and German keyboards often give an acute accent or an opening quote for an apostrophe.
const APOSTROPHE = String.raw`['\u00B4\u2018\u2019]`;
const WORD = `${WORD_PART}(?:(?:${HYPHEN}|${APOSTROPHE})${WORD_PART})*`;
const UNSPACED_LETTER = String.raw`[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]`;
const CHARACTER_OR_FOREIGN_WORD = String.raw`${UNSPACED_LETTER}\p{M}*|(?:(?!${UNSPACED_LETTER})[\p{L}\p{N}]\p{M}*)+`;

const DEFAULT_PATTERN = new RegExp(WORD, "gu");
const CHARACTER_PATTERN = new RegExp(CHARACTER_OR_FOREIGN_WORD, "gu");
const LANGUAGE_PATTERNS: Partial<Record<LanguageCode, RegExp>> = {
  // French elides a closed set of words, so "aujourd'hui" stays whole. Italian elides any word.
  fr: new RegExp(`(?:[cçdjlmnst]|(?:jus|lors|puis|quoi)?qu)${APOSTROPHE}(?=\\p{L})|${WORD}`, "giu"),
  it: new RegExp(`${WORD_PART}(?:${HYPHEN}${WORD_PART})*(?:${APOSTROPHE}(?=\\p{L}))?`, "gu"),
  ja: CHARACTER_PATTERN,
  zh: CHARACTER_PATTERN,
};

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

/** Encodes ordered tokens as `gap,length,reading,lemma|...`, omitting empty values. */
export function encodeTokens(tokens: Token[]): string {
  return tokens
    .map(({ start, end, reading, lemma }, index) => {
      const gap = start - (tokens[index - 1]?.end ?? 0);
      return [gap || "", end - start, reading, lemma].join(",").replace(/,+$/, "");
    })
    .join("|");
}

function decodeTokens(encodedTokens: string): Token[] {
  let end = 0;
  return encodedTokens.split("|").map((encodedToken) => {
    const [gap, length, reading, lemma] = encodedToken.split(",");
    const start = end + Number(gap);
    end = start + Number(length);
    return { start, end, ...(lemma && { lemma }), ...(reading && { reading }) };
  });
}

/**
 * Returns the words of `text` in order. Japanese and Chinese use the `encodedTokens` stored with
 * the text, and have one token per character while that is null. Other languages ignore it.
 */
export function getTokens(text: string, lang: LanguageCode, encodedTokens: string | null): Token[] {
  if (encodedTokens && isUnspacedLanguage(lang)) {
    return decodeTokens(encodedTokens).filter((token) => token.end <= text.length);
  }
  return findRanges(text, LANGUAGE_PATTERNS[lang] ?? DEFAULT_PATTERN).filter((range) =>
    hasLetter(sliceRange(text, range)),
  );
}

/** A text with what is needed to find its words. */
export type TokenizedText = { text: string; lang: LanguageCode; encodedTokens: string | null };

/** Returns the words in `range`, with offsets into the whole text. */
export function getTokensInRange(
  { text, lang, encodedTokens }: TokenizedText,
  range: TextRange,
): Token[] {
  if (encodedTokens) {
    return getTokens(text, lang, encodedTokens).filter((token) =>
      areRangesOverlapping(token, range),
    );
  }
  return getTokens(sliceRange(text, range), lang, null).map(({ start, end }) => ({
    start: range.start + start,
    end: range.start + end,
  }));
}
