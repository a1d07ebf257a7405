import type { TextPage } from "@/core/records/types";
import type { TextRange } from "@/core/text/ranges";
import { toSearchKey } from "@/core/text/searchKey";

type IndexedPage = { pageNumber: number; text: string; key: string };

/** `keyRange` refers to the page's search key, whose offsets can differ from those of its text. */
export type SearchMatch = { page: IndexedPage; keyRange: TextRange };

export type PageRange = { pageNumber: number; range: TextRange };

/** Collapses whitespace too, so that a phrase matches across a line break. */
function createKey(text: string): string {
  return toSearchKey(text).replace(/\s+/g, " ");
}

export function buildSearchIndex(pages: readonly TextPage[]): IndexedPage[] {
  return pages
    .map(({ page_no, text }) => ({ pageNumber: page_no, text, key: createKey(text) }))
    .sort((a, b) => a.pageNumber - b.pageNumber);
}

/** Returns every occurrence of `query` in reading order, ignoring case and accents. */
export function findMatches(index: IndexedPage[], query: string): SearchMatch[] {
  const queryKey = createKey(query).trim();
  if (!queryKey) return [];

  const matches: SearchMatch[] = [];
  for (const page of index) {
    let start = page.key.indexOf(queryKey);
    while (start >= 0) {
      const end = start + queryKey.length;
      matches.push({ page, keyRange: { start, end } });
      start = page.key.indexOf(queryKey, end);
    }
  }
  return matches;
}

/** Binary search for the longest prefix of `text` whose key is at most `keyOffset` long. */
function toTextOffset(text: string, keyOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (createKey(text.slice(0, middle)).length <= keyOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Separate from `findMatches`, so that only the matches on screen pay for it. */
export function locateMatch({ page, keyRange }: SearchMatch): PageRange {
  const start = toTextOffset(page.text, keyRange.start);
  const end = toTextOffset(page.text, keyRange.end);
  return { pageNumber: page.pageNumber, range: { start, end } };
}
