import { getAdjacentPairs, getQuantile, groupConsecutive } from "../../arrays";
import { LINE_END_HYPHEN } from "../../lineWraps/hyphens";
import { getFirstWord } from "../../lineWraps/wrapRemoval";
import { SENTENCE_END } from "../../writingSystems";
import { getHorizontalGap } from "../layout/boxes";
import { MIN_COLUMN_WIDTH } from "../layout/readingOrder";
import type { Line } from "../layout/types";

// In ems.
const MAX_LINE_SPACING = 2.6;
const MIN_PARAGRAPH_SPACING = 0.25;
const ALIGNMENT_TOLERANCE = 0.15;
const MIN_INDENT = 0.8;
const MIN_CENTERED_INSET = 3.5;

const MAX_FONT_SIZE_RATIO = 1.12;

/** The right margin at a line is the furthest end among this many lines on each side. */
const MARGIN_LINE_COUNT = 6;

const BULLET = /^([•◦▪■□●○◆◇❒▶►‣※①-⑳]|\p{Ll}\) )/u;
const NUMBER_OR_DASH = /^(\(?\p{Nd}{1,2}[.)] |[-–—*](?!\p{Ll}))/u;
const CONTENTS_ENTRY_END = / … \p{Nd}+$/u;
const LOWERCASE_START = /^[("“«¿¡]?\p{Ll}/u;

/** Chinese and Japanese have no letter case, but a comma or a particle shows an open clause. */
const OPEN_CLAUSE_END = /[、，はがをにのとでもへてら]$/;

/** How a line follows the previous one: only a "wrap" was made by the typesetter. */
export type LineBreak = "wrap" | "line" | "paragraph";

type ColumnLine = Line & { isColumnStart: boolean; isIndented: boolean; rightMargin: number };

function isInSameColumn(previous: Line, line: Line): boolean {
  return line.baseline > previous.baseline && getHorizontalGap(previous, line) < 4 * line.fontSize;
}

function measureColumn(lines: Line[]): ColumnLine[] {
  const getNeighbors = (index: number, count: number): Line[] =>
    lines.slice(Math.max(index - count, 0), index + count + 1);

  return lines.map((line, index) => ({
    ...line,
    isColumnStart: index === 0,
    isIndented: getNeighbors(index, 1).some(
      (neighbor) => line.left - neighbor.left > MIN_INDENT * line.fontSize,
    ),
    rightMargin: Math.max(...getNeighbors(index, MARGIN_LINE_COUNT).map(({ right }) => right)),
  }));
}

function getLineSpacing(previous: Line, line: Line): number {
  return (line.baseline - previous.baseline) / line.fontSize;
}

function hasSameFontSize(first: Line, second: Line): boolean {
  const ratio = first.fontSize / second.fontSize;
  return Math.max(ratio, 1 / ratio) < MAX_FONT_SIZE_RATIO;
}

/** Whether the first word of `line` would have fitted at the end of `previous`. */
function endsEarly(previous: ColumnLine, line: Line): boolean {
  const wordWidth = ((line.right - line.left) / line.text.length) * getFirstWord(line.text).length;
  return previous.rightMargin - previous.right > 1.2 * wordWidth + 1.2 * line.fontSize;
}

function isNarrow(line: Line): boolean {
  return line.right - line.left < MIN_COLUMN_WIDTH * line.fontSize;
}

function areCentered(previous: Line, line: Line): boolean {
  const leftInset = (line.left - previous.left) / line.fontSize;
  const rightInset = (previous.right - line.right) / line.fontSize;
  return leftInset > MIN_CENTERED_INSET && Math.abs(leftInset - rightInset) < ALIGNMENT_TOLERANCE;
}

/** Justified lines share their right margin, even where a picture narrows the column. */
function areJustified(previous: Line, line: Line): boolean {
  return (
    !isNarrow(previous) &&
    Math.abs(previous.right - line.right) < ALIGNMENT_TOLERANCE * line.fontSize
  );
}

function continuesSentence(previous: Line, line: Line): boolean {
  return LOWERCASE_START.test(line.text) || OPEN_CLAUSE_END.test(previous.text);
}

function classifyBreak(previous: ColumnLine, line: ColumnLine, maxSpacing: number): LineBreak {
  if (!hasSameFontSize(previous, line) || BULLET.test(line.text)) return "paragraph";
  if (getLineSpacing(previous, line) > maxSpacing) return "paragraph";
  if (LINE_END_HYPHEN.test(previous.text)) return "wrap";
  if (line.isTableRow || CONTENTS_ENTRY_END.test(previous.text)) return "line";

  const endsTableCell = line.isColumnStart && isNarrow(previous);
  const isDeliberate = endsEarly(previous, line) || endsTableCell || areCentered(previous, line);
  if (SENTENCE_END.test(previous.text)) {
    return isDeliberate || line.isIndented || NUMBER_OR_DASH.test(line.text) ? "paragraph" : "wrap";
  }
  if (NUMBER_OR_DASH.test(previous.text) && NUMBER_OR_DASH.test(line.text)) return "line";
  if (continuesSentence(previous, line) || areJustified(previous, line)) return "wrap";
  return isDeliberate ? "line" : "wrap";
}

/** Classifies the break between each line of a page and the next. */
export function classifyLineBreaks(lines: Line[]): LineBreak[] {
  const pairs = getAdjacentPairs(groupConsecutive(lines, isInSameColumn).flatMap(measureColumn));
  const stackedPairs = pairs.filter(
    ([previous, line]) => getLineSpacing(previous, line) > 0.9 && hasSameFontSize(previous, line),
  );

  return pairs.map(([previous, line]) => {
    const spacings = stackedPairs
      .filter(([other]) => hasSameFontSize(other, line))
      .map((pair) => getLineSpacing(...pair));
    const normalSpacing = Math.min(getQuantile(spacings, 0.3), MAX_LINE_SPACING);
    return classifyBreak(previous, line, normalSpacing + MIN_PARAGRAPH_SPACING);
  });
}
