const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Counts Unicode code points, which is the unit of every limit shown to learners. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Truncates to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}
