import { areRangesOverlapping, findRanges, type TextRange } from "@/core/text/ranges";
import type { TextSpan } from "@/core/text/spans";

const PARAGRAPH = /[^\n]+(?:\n[^\n]+)*/g;

export type SpanParagraph = { range: TextRange; spans: TextSpan[] };

/** A blank line ends a paragraph. Single line breaks, as in verse, stay inside it. */
export function splitParagraphs(text: string): TextRange[] {
  return findRanges(text, PARAGRAPH);
}

function clipSpan(span: TextSpan, range: TextRange): TextSpan {
  const start = Math.max(span.start, range.start);
  const end = Math.min(span.end, range.end);
  return { ...span, start, end, text: span.text.slice(start - span.start, end - span.start) };
}

/** Punctuation around a blank line is one span, which is divided between its two paragraphs. */
export function groupSpansByParagraph(text: string, spans: TextSpan[]): SpanParagraph[] {
  return splitParagraphs(text).map((range) => ({
    range,
    spans: spans
      .filter((span) => areRangesOverlapping(span, range))
      .map((span) => clipSpan(span, range)),
  }));
}
