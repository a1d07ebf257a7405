import { getAdjacentPairs, getMatchRatio } from "../../arrays";
import { HANGUL_SYLLABLE } from "../../writingSystems";
import type { Line } from "../layout/types";

const SYLLABLE_PAIR = /([가-힣])(?=( ?)([가-힣]))/g;

/** Particles and verb endings, which never start a word. */
const SUFFIX =
  /^(은|는|을|를|가|의|에|에서|에게|으로|로|와|과|도|고|며|면|다|다고|라고|요|서|게|지|니다|습니다|니까|었다|였다|았다)(?![가-힣])/;

const CLOSING_MARK_END = /[)\]”’」』]$/;

/** Syllables that mostly end a word. */
const WORD_END = /([은는을를이가의에로와과도고며면다요게한된할던]|[에해어아]서)$/;

/** The odds that a wrap splits a word, before the document's own spacing is considered. */
const PRIOR_SPLIT_ODDS = { afterWordEnd: 0.3, otherwise: 3 };

/** Below this ratio of wraps inside a word, a document is taken to wrap only between words. */
const MIN_WORD_SPLIT_RATIO = 0.35;

type SpacingCounts = { spaced: number; joined: number };

/** Counts the spaces after each syllable ("가_"), before it ("_가") and within each pair. */
function countSpacings(lines: Line[]): Map<string, SpacingCounts> {
  const countsByContext = new Map<string, SpacingCounts>();
  for (const { text } of lines) {
    for (const [, first, space, second] of text.matchAll(SYLLABLE_PAIR)) {
      for (const context of getContexts(first, second)) {
        const counts = countsByContext.get(context) ?? { spaced: 0, joined: 0 };
        counts[space ? "spaced" : "joined"] += 1;
        countsByContext.set(context, counts);
      }
    }
  }
  return countsByContext;
}

function getContexts(first: string, second: string): string[] {
  return [`${first}_`, `_${second}`, first + second];
}

/** Joined syllables are about twice as frequent as spaced ones. The constant smooths small counts. */
function getLikelihoodRatio({ joined, spaced }: SpacingCounts): number {
  return (joined / 2 + 0.25) / (spaced + 0.25);
}

/** A particle also attaches to a closing bracket or quote. */
function canSplitWord(line: Line, nextLine: Line): boolean {
  // Stricter than the paragraph check, which lets a slightly larger heading join its paragraph.
  if (Math.round(line.fontSize - nextLine.fontSize) !== 0) return false;
  if (CLOSING_MARK_END.test(line.text)) return SUFFIX.test(nextLine.text);
  return HANGUL_SYLLABLE.test(line.text.slice(-1)) && HANGUL_SYLLABLE.test(nextLine.text[0]);
}

/**
 * Korean separates words with spaces, but may wrap after any syllable. Returns a function that
 * tells whether a wrap splits a word, judging by how the document spaces the same syllables.
 */
export function createKoreanSplitDetector(lines: Line[]): (line: Line, nextLine: Line) => boolean {
  const wraps = getAdjacentPairs(lines).filter((pair) => canSplitWord(...pair));
  if (getMatchRatio(wraps, ([line]) => line.hasTrailingSpace) > 0.25) {
    return (line, nextLine) => canSplitWord(line, nextLine) && !line.hasTrailingSpace;
  }

  const countsByContext = countSpacings(lines);
  const isLikelySplit = (line: Line, nextLine: Line): boolean => {
    const priorOdds = PRIOR_SPLIT_ODDS[WORD_END.test(line.text) ? "afterWordEnd" : "otherwise"];
    const splitOdds = getContexts(line.text.slice(-1), nextLine.text[0])
      .flatMap((context) => countsByContext.get(context) ?? [])
      .reduce((odds, counts) => odds * getLikelihoodRatio(counts), priorOdds);
    return SUFFIX.test(nextLine.text) || splitOdds > 1;
  };
  const splitsWords = getMatchRatio(wraps, (pair) => isLikelySplit(...pair)) > MIN_WORD_SPLIT_RATIO;
  return (line, nextLine) =>
    splitsWords && canSplitWord(line, nextLine) && isLikelySplit(line, nextLine);
}
