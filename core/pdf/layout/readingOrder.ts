import { getQuantile, groupConsecutive } from "../arrays";
import { getBoundingBox, getHorizontalGap, splitAtGaps } from "./boxes";
import type { Box, Fragment } from "./types";

// In ems.
const MAX_LINE_SPACING = 2.2;
const MIN_COLUMN_WIDTH = 8;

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

function splitAtGutters(blocks: Block[]): Block[][] {
  return splitAtGaps(blocks, ({ left, right }) => [left, right]);
}

/** Distinguishes a column of prose from list markers or a column of a table. */
function isProseColumn(blocks: Block[]): boolean {
  const widths = blocks
    .flatMap((block) => block.fragments)
    .map(({ left, right, fontSize }) => (right - left) / fontSize);
  return widths.length > 1 && getQuantile(widths, 0.6) >= MIN_COLUMN_WIDTH;
}

function getFirstDrawIndex(blocks: Block[]): number {
  return blocks.reduce((index, block) => Math.min(index, block.drawIndex), Infinity);
}

/** A section is a run of horizontal bands with a common gutter. */
function continuesSection(_previous: Block[], band: Block[], section: Block[][]): boolean {
  const blocks = section.flat();
  // A second column can start above the first, next to a picture, but is drawn after it.
  const isInColumns =
    splitAtGutters(blocks).length > 1 || getFirstDrawIndex(band) < getFirstDrawIndex(blocks);
  return isInColumns && splitAtGutters([...blocks, ...band]).length > 1;
}

function sortBlocks(blocks: Block[]): Block[] {
  const bands = splitAtGaps(blocks, ({ top, bottom }) => [top, bottom]);
  return groupConsecutive(bands, continuesSection).flatMap((section) => {
    const columns = splitAtGutters(section.flat());
    return columns.filter(isProseColumn).length > 1
      ? columns.flatMap(sortBlocks)
      : section.flatMap((band) => band.sort((a, b) => a.drawIndex - b.drawIndex));
  });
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
