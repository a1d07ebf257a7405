import { getBoundingBox, getHorizontalGap, splitAtGaps } from "./boxes";
import type { Box, Fragment } from "./types";
import {
  getAdjacentPairs,
  getMatchRatio,
  getMedian,
  getQuantile,
  groupConsecutive,
} from "../../arrays";
import { SENTENCE_END } from "../../writingSystems";

// In ems.
const MAX_LINE_SPACING = 2.2;
export const MIN_COLUMN_WIDTH = 8;

const MIN_WRAPPED_LINE_COUNT = 3;

/** Fragments drawn one below the other, such as a paragraph or a table cell. */
type Block = Box & { fragments: Fragment[]; drawIndex: number };

function continuesBlock(previous: Fragment, fragment: Fragment): boolean {
  const spacing = (fragment.baseline - previous.baseline) / fragment.fontSize;
  return (
    spacing > 0 &&
    spacing < MAX_LINE_SPACING &&
    Math.abs(fragment.fontSize - previous.fontSize) < 1 &&
    getHorizontalGap(previous, fragment) < 0
  );
}

function getLineWidths(column: Block[]): number[] {
  return column
    .flatMap((block) => block.fragments)
    .map(({ left, right, fontSize }) => (right - left) / fontSize);
}

function isWideColumn(column: Block[]): boolean {
  const widths = getLineWidths(column);
  return widths.length > 1 && getQuantile(widths, 0.75) >= MIN_COLUMN_WIDTH;
}

/** Distinguishes prose that is drawn one line at a time from the cells of a table. */
function hasWrappedLines(column: Block[]): boolean {
  const widths = getLineWidths(column);
  const endsSentence = ({ fragments }: Block): boolean =>
    SENTENCE_END.test(fragments[0].glyphs.map((glyph) => glyph.text).join(""));
  return (
    widths.length >= MIN_WRAPPED_LINE_COUNT &&
    widths.length < 1.5 * column.length &&
    getMedian(widths) > 0.8 * getQuantile(widths, 1) &&
    getMatchRatio(column, endsSentence) <= 0.5
  );
}

function isDrawnRowByRow(columns: Block[][]): boolean {
  const columnIndexes = columns
    .flatMap((column, columnIndex) => column.map(({ drawIndex }) => ({ drawIndex, columnIndex })))
    .sort((a, b) => a.drawIndex - b.drawIndex)
    .map(({ columnIndex }) => columnIndex);
  return groupConsecutive(columnIndexes, (a, b) => a === b).length > columns.length;
}

function areProseColumns(columns: Block[][]): boolean {
  const wideColumns = columns.filter(isWideColumn);
  return (
    wideColumns.length > 1 && (!isDrawnRowByRow(wideColumns) || wideColumns.every(hasWrappedLines))
  );
}

function areDrawnSeparately(upper: Block[], lower: Block[]): boolean {
  const upperIndexes = upper.map((block) => block.drawIndex);
  const lowerIndexes = lower.map((block) => block.drawIndex);
  return (
    Math.max(...upperIndexes) < Math.min(...lowerIndexes) ||
    Math.max(...lowerIndexes) < Math.min(...upperIndexes)
  );
}

/**
 * Splits at the widest gap between two bands. Gaps inside columns can line up by chance, so a gap
 * that the drawing order does not cross back over is preferred.
 */
function splitAtWidestGap(bands: Block[][]): Block[][] {
  const splitBefore = (index: number): [Block[], Block[]] => [
    bands.slice(0, index).flat(),
    bands.slice(index).flat(),
  ];
  const gaps = getAdjacentPairs(bands.map(getBoundingBox))
    .map(([upper, lower], index) => ({ index: index + 1, height: lower.top - upper.bottom }))
    .sort((a, b) => b.height - a.height);
  const gap = gaps.find(({ index }) => areDrawnSeparately(...splitBefore(index))) ?? gaps[0];
  return splitBefore(gap.index);
}

/** A recursive XY-cut. Blocks that no cut separates keep their drawing order. */
function sortBlocks(blocks: Block[]): Block[] {
  const columns = splitAtGaps(blocks, ({ left, right }) => [left, right]);
  if (areProseColumns(columns)) return columns.flatMap(sortBlocks);

  const bands = splitAtGaps(blocks, ({ top, bottom }) => [top, bottom]);
  if (bands.length > 1) return splitAtWidestGap(bands).flatMap(sortBlocks);

  return [...blocks].sort((a, b) => a.drawIndex - b.drawIndex);
}

/** Sorts from top to bottom, with columns of prose one after the other and tables row by row. */
export function sortInReadingOrder(fragments: Fragment[]): Fragment[] {
  const blocks = groupConsecutive(fragments, continuesBlock).map((run, drawIndex) => ({
    ...getBoundingBox(run),
    fragments: run,
    drawIndex,
  }));
  return sortBlocks(blocks).flatMap((block) => block.fragments);
}
