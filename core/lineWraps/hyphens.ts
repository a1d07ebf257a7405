import { getAdjacentPairs, getMatchRatio } from "../arrays";
import type { LanguageCode } from "../languages";

export const LINE_END_HYPHEN = /[\p{L}\p{M}\p{N}][-\u2010\u00AD]$/u;

const WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;
const SOFT_HYPHEN = "\u00AD";

/** The conjunction after a suspended hyphen, as in "Ein- und Ausgang". */
const CONJUNCTIONS: Partial<Record<LanguageCode, RegExp>> = {
  de: /^(und|oder|bzw|sowie)$/,
  nl: /^(en|of)$/,
};

/** Productive compounds, which a document may contain only once. */
const COMPOUND_PATTERNS: Partial<Record<LanguageCode, RegExp>> = {
  en: /^(well|self|half|(twen|thir|for|fif|six|seven|eigh|nine)ty)-(?!ish|less|ness)/,
  fr: /-(t|je|ils?|elles?|nous|vous|moi|toi|lui|mêmes?|là|être)$|^(est-ce|au-de|(après|celui|celle|ceux|demi)-)/,
  pt: /-lhes?$|(ou|am|em|[aei]r)-(me|se)$|[áêô]-l[oa]s?$|-feira$/,
  ru: /^(кое-|из-(за|под)$|по-.+(ому|ему|ски)$)|-(либо|нибудь)$|^(кто|что|где|как.*|когда|куда|почему)-то$/,
};

type Split = { head: string; tail: string };

function getWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

function getSplit(line: string, nextLine: string): Split {
  return { head: getWords(line).at(-1) ?? "", tail: getWords(nextLine).at(0) ?? "" };
}

/** Returns the words of `lines`, without the halves of those split at a line end. */
function collectVocabulary(lines: string[]): Set<string> {
  const vocabulary = new Set<string>();
  let startsWithTail = false;
  for (const line of lines) {
    const endsWithHead = LINE_END_HYPHEN.test(line);
    const words = getWords(line).slice(startsWithTail ? 1 : 0, endsWithHead ? -1 : undefined);
    words.forEach((word) => vocabulary.add(word));
    startsWithTail = endsWithHead;
  }
  return vocabulary;
}

/**
 * Returns a function that gives the replacement of a line-end hyphen: "" if it only splits a word,
 * or "-" if it belongs to a compound. The document's own `lines` serve as the dictionary.
 */
export function createHyphenResolver(
  lines: string[],
  lang: LanguageCode | undefined,
): (line: string, nextLine: string) => string {
  const splits = getAdjacentPairs(lines)
    .filter(([line]) => LINE_END_HYPHEN.test(line))
    .map((pair) => getSplit(...pair));
  // Most texts have no split, and collecting their words is slow.
  const vocabulary = collectVocabulary(splits.length > 0 ? lines : []);
  const isKnownWord = ({ head, tail }: Split): boolean => vocabulary.has(head + tail);
  const usesHyphenation = getMatchRatio(splits, isKnownWord) > 0.2;

  const isCompound = ({ head, tail }: Split): boolean =>
    vocabulary.has(`${head}-${tail}`) ||
    (lang && COMPOUND_PATTERNS[lang]?.test(`${head}-${tail}`)) ||
    (!usesHyphenation &&
      ((head + tail).includes("-") || (vocabulary.has(head) && vocabulary.has(tail))));

  return (line, nextLine) => {
    const split = getSplit(line, nextLine);
    // Typesetters split words only between two letters of the same case.
    const canBeSplitWord = /\p{Ll}.\n\p{Ll}|\p{Lu}{2}.\n\p{Lu}{2}/u.test(`${line}\n${nextLine}`);
    if (line.endsWith(SOFT_HYPHEN) || (canBeSplitWord && isKnownWord(split))) return "";
    if (lang && CONJUNCTIONS[lang]?.test(split.tail)) return "- ";
    return !canBeSplitWord || isCompound(split) ? "-" : "";
  };
}
