/** UTF-16 offsets into a text; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export function sliceRange(text: string, range: TextRange): string {
  return text.slice(range.start, range.end);
}

export function areRangesOverlapping(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the range of every match of `pattern`, which must have the `g` flag. */
export function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function containsOffset(range: TextRange, offset: number): boolean {
  return range.start <= offset && offset < range.end;
}
