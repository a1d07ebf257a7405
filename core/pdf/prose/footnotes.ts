import { getBodyFontSize } from "./bodyFontSize";
import { groupConsecutive } from "../../arrays";
import type { Line } from "../layout/types";

const MAX_FOOTNOTE_SIZE_RATIO = 0.9;

/** In ems. The text moves back up by less than this between the cells of a table row. */
const MIN_COLUMN_HEIGHT = 12;

/** Moves the footnotes under each column to the end, so that they interrupt no sentence. */
export function moveFootnotesLast(lines: Line[]): Line[] {
  const maxFootnoteSize = MAX_FOOTNOTE_SIZE_RATIO * getBodyFontSize(lines);
  const columns = groupConsecutive(
    lines,
    (previous, line) => previous.baseline - line.baseline < MIN_COLUMN_HEIGHT * line.fontSize,
  );
  const footnotes = new Set(
    columns.flatMap((column) =>
      column.slice(column.findLastIndex((line) => line.fontSize > maxFootnoteSize) + 1),
    ),
  );
  return [...lines.filter((line) => !footnotes.has(line)), ...footnotes];
}
