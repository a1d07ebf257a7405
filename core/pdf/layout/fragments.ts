import { getBoundingBox, getHorizontalGap, splitAtGaps } from "./boxes";
import type { Fragment, Glyph } from "./types";
import { getAdjacentPairs, getMedian, groupConsecutive } from "../../arrays";

// In ems.
const MAX_BASELINE_SHIFT = 0.55;
const MAX_WORD_GAP = 0.9;
const MIN_CELL_GAP = 2.5;
const MAX_LIST_MARKER_WIDTH = 2;
const ASCENT = 0.7;
const DESCENT = 0.15;

type Positioned = Glyph | Fragment;

/** Superscripts and subscripts share the baseline of their line. */
export function sharesBaseline(first: Positioned, second: Positioned): boolean {
  const fontSize = Math.max(first.fontSize, second.fontSize);
  return Math.abs(first.baseline - second.baseline) < MAX_BASELINE_SHIFT * fontSize;
}

export function isSpace(glyph: Glyph): boolean {
  return glyph.text === " ";
}

function createFragment(glyphs: Glyph[]): Fragment {
  const visibleGlyphs = glyphs.filter((glyph) => !isSpace(glyph));
  const { left, right } = getBoundingBox(visibleGlyphs);
  const baseline = getMedian(visibleGlyphs.map((glyph) => glyph.baseline));
  const fontSize = getMedian(visibleGlyphs.map((glyph) => glyph.fontSize));
  // The heights that fonts declare often overlap the neighbouring lines.
  const top = baseline - ASCENT * fontSize;
  const bottom = baseline + DESCENT * fontSize;
  return { glyphs, left, right, top, bottom, baseline, fontSize };
}

function isAdjacent(first: Positioned, second: Positioned): boolean {
  const maxGap = MAX_WORD_GAP * Math.max(first.fontSize, second.fontSize);
  return sharesBaseline(first, second) && getHorizontalGap(first, second) < maxGap;
}

export function getGlyphs(fragments: Fragment[]): Glyph[] {
  return fragments.flatMap((fragment) => fragment.glyphs);
}

export function groupFragments(glyphs: Glyph[]): Fragment[] {
  return groupConsecutive(glyphs, isAdjacent)
    .filter((run) => !run.every(isSpace))
    .map(createFragment);
}

/** Distinguishes cells from a list marker before its item, and from loosely justified words. */
export function isTableRow(row: Fragment[]): boolean {
  return getAdjacentPairs(row).some(
    ([cell, nextCell]) =>
      cell.right - cell.left > MAX_LIST_MARKER_WIDTH * cell.fontSize &&
      getHorizontalGap(cell, nextCell) > MIN_CELL_GAP * cell.fontSize &&
      !isSpace(cell.glyphs[cell.glyphs.length - 1]),
  );
}

/** Rejoins a line that was drawn in pieces, for example with furigana in between. */
export function mergeFragments(fragments: Fragment[]): Fragment[] {
  return groupConsecutive(fragments, isAdjacent).map((run) =>
    run.length === 1 ? run[0] : createFragment(getGlyphs(run)),
  );
}

/**
 * Sorts vertical text by position alone, tier by tier, because PDFium reorders its lines as if
 * they were horizontal.
 */
export function sortVerticalFragments(fragments: Fragment[]): Fragment[] {
  const minTierGap = MAX_WORD_GAP * getMedian(fragments.map((fragment) => fragment.fontSize));
  return splitAtGaps(fragments, ({ left, right }) => [left, right], minTierGap)
    .map((tier) => tier.sort((a, b) => a.baseline - b.baseline))
    .flatMap((tier) => groupConsecutive(tier, sharesBaseline))
    .flatMap((row) => row.sort((a, b) => a.left - b.left));
}
