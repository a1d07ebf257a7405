import type { Line } from "../layout/types";

/** Returns the font size of the median character, or 0 if there is no text. */
export function getBodyFontSize(lines: Line[]): number {
  let remainingLength = lines.reduce((length, line) => length + line.text.length, 0) / 2;
  for (const line of [...lines].sort((a, b) => a.fontSize - b.fontSize)) {
    remainingLength -= line.text.length;
    if (remainingLength < 0) return line.fontSize;
  }
  return 0;
}
