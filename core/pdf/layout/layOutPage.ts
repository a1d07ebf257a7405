import { boxesOverlap, getBoundingBox, mirrorBox } from "./boxes";
import {
  getGlyphs,
  groupFragments,
  isTableRow,
  mergeFragments,
  sharesBaseline,
  sortVerticalFragments,
} from "./fragments";
import { createLineText, detectPageStyle, type PageStyle } from "./lineText";
import { alignMarkedLetters, attachMarks, convertSuperscriptDigits } from "./marks";
import { normalizeLineText } from "./normalizeText";
import {
  findHorizontalGlyphs,
  hasAngle,
  isVerticalText,
  rotateUpright,
  transposeVerticalGlyph,
} from "./orientation";
import { sortInReadingOrder } from "./readingOrder";
import { removeRuby } from "./ruby";
import type { Box, Fragment, Glyph, GlyphPage, Line, PageLayout } from "./types";
import { groupConsecutive } from "../../arrays";

type GetPagePosition = (box: Box) => Pick<Line, "pageTop" | "pageBottom">;

function createLine(row: Fragment[], style: PageStyle, getPagePosition: GetPagePosition): Line {
  const box = getBoundingBox(row);
  const [longestFragment] = [...row].sort((a, b) => b.glyphs.length - a.glyphs.length);
  const cells = [...row].sort((a, b) => a.left - b.left);
  const text = createLineText(convertSuperscriptDigits(getGlyphs(cells), longestFragment), style);
  return {
    text: normalizeLineText(text),
    hasTrailingSpace: text.endsWith(" "),
    isTableRow: isTableRow(cells),
    left: box.left,
    right: box.right,
    baseline: longestFragment.baseline,
    fontSize: longestFragment.fontSize,
    ...getPagePosition(box),
  };
}

function createLines(
  fragments: Fragment[],
  style: PageStyle,
  getPagePosition: GetPagePosition,
): Line[] {
  return groupConsecutive(sortInReadingOrder(fragments), sharesBaseline)
    .map((row) => createLine(row, style, getPagePosition))
    .filter((line) => line.text !== "");
}

function layOutHorizontalText(glyphs: Glyph[], bounds: Box): Line[] {
  // Text at another angle is a watermark, a stamp in the margin or a label in a chart.
  const uprightGlyphs = glyphs.filter((glyph) => hasAngle(glyph, 0));
  const textGlyphs = attachMarks(alignMarkedLetters(uprightGlyphs));
  const style = detectPageStyle(textGlyphs);
  // A cropped page still holds the text that was cut away, such as the other half of a spread.
  const visibleFragments = groupFragments(textGlyphs).filter((box) => boxesOverlap(box, bounds));
  const fragments = mergeFragments(removeRuby(visibleFragments));
  return createLines(style.isRightToLeft ? fragments.map(mirrorBox) : fragments, style, (box) => ({
    pageTop: box.top - bounds.top,
    pageBottom: box.bottom - bounds.top,
  }));
}

function layOutVerticalText(glyphs: Glyph[], bounds: Box): Line[] {
  // Latin words lie on their side in a vertical line.
  const textGlyphs = glyphs.filter((glyph) => hasAngle(glyph, 0) || hasAngle(glyph, 90));
  const fragments = removeRuby(groupFragments(textGlyphs.map(transposeVerticalGlyph)));
  return createLines(
    mergeFragments(sortVerticalFragments(fragments)),
    detectPageStyle(glyphs),
    (box) => ({
      pageTop: box.left - bounds.top,
      pageBottom: box.right - bounds.top,
    }),
  );
}

function layOutVerticalPage({ glyphs, bounds }: GlyphPage): Line[] {
  const horizontalGlyphs = findHorizontalGlyphs(glyphs);
  const captions = layOutHorizontalText([...horizontalGlyphs], bounds);
  const bodyLines = layOutVerticalText(
    glyphs.filter((glyph) => !horizontalGlyphs.has(glyph)),
    bounds,
  );
  const isAboveBody = (caption: Line): boolean =>
    bodyLines.every((line) => caption.pageTop < line.pageBottom);
  return [
    ...captions.filter(isAboveBody),
    ...bodyLines,
    ...captions.filter((caption) => !isAboveBody(caption)),
  ];
}

/** Turns the glyphs of a page into lines of text in reading order. */
export function layOutPage(drawnPage: GlyphPage): PageLayout {
  const page = rotateUpright(drawnPage);
  const lines = isVerticalText(page.glyphs)
    ? layOutVerticalPage(page)
    : layOutHorizontalText(page.glyphs, page.bounds);
  return { lines, height: page.bounds.bottom - page.bounds.top };
}
