import type { LanguageCode } from "@/core/languages";
import { sliceRange, type TextRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";

import { measureWidth } from "./hardWrap";

// One phone screen at the default font size, in columns.
const LINE_WIDTH = 36;
const PAGE_CAPACITY = LINE_WIDTH * 20;
/** A page at least this full ends with its paragraph, rather than splitting the next one. */
const MIN_PAGE_FILL = 0.6;

/** Matches up to half a page, ending at a space where there is one. */
const FRAGMENT_PATTERN = /.{1,360}(?=\s|$)|.{1,360}\p{M}{0,8}/gu;

function measureText(text: string): number {
  return text
    .split("\n")
    .reduce(
      (size, line) => size + Math.ceil((measureWidth(line) || 1) / LINE_WIDTH) * LINE_WIDTH,
      0,
    );
}

/** Returns the units that a page break may not split: sentences, or fragments of an overlong one. */
function splitIntoUnits(text: string, lang: LanguageCode): TextRange[] {
  return splitSentences(text, lang).flatMap((sentence) => {
    const sentenceText = sliceRange(text, sentence);
    if (measureWidth(sentenceText) <= PAGE_CAPACITY) return sentence;
    return Array.from(sentenceText.matchAll(FRAGMENT_PATTERN), ({ index, 0: fragment }) => ({
      start: sentence.start + index,
      end: sentence.start + index + fragment.length,
    }));
  });
}

/** Returns the index at which a full page ends: its last paragraph break if late enough, else its end. */
function findPageEnd(text: string, page: TextRange): number {
  const pageText = sliceRange(text, page);
  const paragraphEnd = pageText.lastIndexOf("\n\n");
  const endsWithParagraph = text.startsWith("\n\n", page.end);
  return !endsWithParagraph && paragraphEnd >= pageText.length * MIN_PAGE_FILL
    ? page.start + paragraphEnd
    : page.end;
}

/** Cuts normalized text into pages of about one screen, at paragraph or sentence ends. */
export function paginateText(text: string, lang: LanguageCode): string[] {
  const pages: string[] = [];
  const page: TextRange = { start: 0, end: 0 };

  for (const unit of splitIntoUnits(text, lang)) {
    const wouldOverflow = measureText(text.slice(page.start, unit.end).trim()) > PAGE_CAPACITY;
    if (wouldOverflow && page.end > page.start) {
      const pageEnd = findPageEnd(text, page);
      pages.push(text.slice(page.start, pageEnd).trim());
      page.start = pageEnd;
    }
    page.end = unit.end;
  }
  return [...pages, sliceRange(text, page).trim()];
}
