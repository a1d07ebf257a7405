import { joinInLogicalOrder } from "./bidi";
import { isSpace } from "./fragments";
import type { Glyph } from "./types";
import { getAdjacentPairs, getMatchRatio, getQuantile } from "../../arrays";
import { RIGHT_TO_LEFT_LETTER, UNSPACED_CHARACTER } from "../../writingSystems";

// In ems.
const MIN_WORD_GAP = 0.13;
const MIN_INFERRED_WORD_GAP = 0.04;
const MAX_LETTER_SPACING = 0.3;
const MIN_TAB_GAP = 1.5;

const IDEOGRAPHIC_SPACE = "\u3000";

/** A glyph's box in these scripts may cover only a part of its cluster, which leaves false gaps. */
const SHAPED_CHARACTER = /[\p{Script=Arabic}\p{Script=Devanagari}]/u;

export type PageStyle = {
  isRightToLeft: boolean;
  /** Some producers, such as TeX, draw no spaces and only leave gaps between words. */
  hasSpaceGlyphs: boolean;
};

function isRightToLeftLetter(glyph: Glyph): boolean {
  return RIGHT_TO_LEFT_LETTER.test(glyph.text);
}

function isMostlyRightToLeft(glyphs: Glyph[]): boolean {
  const letters = glyphs.filter((glyph) => /\p{L}/u.test(glyph.text));
  return getMatchRatio(letters, isRightToLeftLetter) > 0.5;
}

export function detectPageStyle(glyphs: Glyph[]): PageStyle {
  return {
    isRightToLeft: isMostlyRightToLeft(glyphs),
    hasSpaceGlyphs: getMatchRatio(glyphs, isSpace) > 0.07,
  };
}

function getGap(previous: Glyph, glyph: Glyph): number {
  return (glyph.originX - previous.right) / Math.max(previous.fontSize, glyph.fontSize);
}

/** Returns the space that the gap between two glyphs stands for, or "" if they are in one word. */
function getSeparator(
  previous: Glyph,
  glyph: Glyph,
  letterSpacing: number,
  style: PageStyle,
): string {
  const gap = getGap(previous, glyph) - letterSpacing;
  if (gap < (glyph.followsInferredSpace ? MIN_INFERRED_WORD_GAP : MIN_WORD_GAP)) return "";

  const pair = previous.text + glyph.text;
  const isUnspaced = UNSPACED_CHARACTER.test(pair);
  if (gap > MIN_TAB_GAP) return isUnspaced ? IDEOGRAPHIC_SPACE : " ";
  return isUnspaced || (style.hasSpaceGlyphs && SHAPED_CHARACTER.test(pair)) ? "" : " ";
}

function getLetterSpacing(glyphs: Glyph[]): number {
  const gaps = getAdjacentPairs(glyphs)
    .filter(([, glyph]) => glyph.text !== ".")
    .map(([previous, glyph]) => getGap(previous, glyph));
  if (gaps.length < 3) return 0;
  return Math.min(Math.max(getQuantile(gaps, 0.3), 0), MAX_LETTER_SPACING);
}

/** Returns the glyphs' texts, with a space for each gap between words. */
function insertSpaces(glyphs: Glyph[], style: PageStyle): string[] {
  const letterSpacing = getLetterSpacing(glyphs);
  const texts: string[] = [];
  glyphs.forEach((glyph, index) => {
    const separator = index > 0 && getSeparator(glyphs[index - 1], glyph, letterSpacing, style);
    if (separator) texts.push(separator);
    texts.push(glyph.text);
  });
  return texts;
}

export function createLineText(glyphs: Glyph[], style: PageStyle): string {
  const hasRightToLeftLetters = glyphs.some(isRightToLeftLetter);
  if (!style.isRightToLeft && !hasRightToLeftLetters) return insertSpaces(glyphs, style).join("");

  // The drawing order of right-to-left text differs between producers; its positions do not.
  const visualGlyphs = [...glyphs].sort((a, b) => a.left + a.right - b.left - b.right);
  const isRightToLeftLine = style.isRightToLeft
    ? hasRightToLeftLetters
    : isMostlyRightToLeft(glyphs);
  return joinInLogicalOrder(insertSpaces(visualGlyphs, style), isRightToLeftLine);
}
