import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";

import { containsOffset, sliceRange, type TextRange } from "./ranges";
import { sliceReading } from "./readings";
import type { Token } from "./tokens";

/** Read aloud, found by a search, or added or removed by a correction. */
export type HighlightKind = "spoken" | "match" | "added" | "removed";

/** A `removed` highlight has an empty range, at which its `text` is inserted. */
export type Highlight = TextRange & { kind: HighlightKind; text?: string };

/** An occurrence of a saved word or phrase. */
export type SavedMark = TextRange & { box: number };

/** A run of text that is drawn in one style. It is plain JSON, so it can be sent to a WebView. */
export type TextSpan = TextRange & {
  text: string;
  /** Whether the span is a word, or a part of one. `start` is the offset to select. */
  isWord: boolean;
  isSelected: boolean;
  /** Hiragana for the whole span, or one space-separated pinyin syllable per character. */
  reading?: string;
  /** The Leitner box of the saved word or phrase that the span belongs to. */
  box?: number;
  highlight?: HighlightKind;
};

type SpanLayers = {
  text: string;
  lang: LanguageCode;
  /** The part of `text` to draw. All ranges are offsets into the whole `text`. */
  range: TextRange;
  tokens: Token[];
  marks: SavedMark[];
  selectedRange: TextRange | null;
  highlights: Highlight[];
};

/** Returns a React key that stays the same while the spans around `span` change. */
export function getSpanKey({ start, end }: TextSpan): string {
  return `${start}-${end}`;
}

/** Returns a search of ordered, disjoint `ranges` that is linear in total over rising offsets. */
function createRangeCursor<R extends TextRange>(ranges: R[]): (offset: number) => R | undefined {
  let index = 0;
  return (offset) => {
    while (index < ranges.length && ranges[index].end <= offset) index += 1;
    return index < ranges.length && ranges[index].start <= offset ? ranges[index] : undefined;
  };
}

function splitAtEdges(range: TextRange, innerRanges: TextRange[]): TextRange[] {
  const edges = innerRanges
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => containsOffset(range, offset));
  const offsets = [...new Set([range.start, ...edges, range.end])].sort((a, b) => a - b);
  return offsets.slice(1).map((end, index) => ({ start: offsets[index], end }));
}

/** Returns the removed text, and a space if it would otherwise run into its replacement. */
function createRemovedSpans({ start, text = "" }: Highlight, layers: SpanLayers): TextSpan[] {
  const insertedSpan = { start, end: start, isWord: false, isSelected: false };
  const removedSpan: TextSpan = { ...insertedSpan, text, highlight: "removed" };
  const isReplaced = layers.highlights.some(
    (other) => other.kind === "added" && other.start === start,
  );
  return isReplaced && !isUnspacedLanguage(layers.lang)
    ? [removedSpan, { ...insertedSpan, text: " " }]
    : [removedSpan];
}

/** Cuts the text wherever a word, a saved mark, the selection or a highlight starts or ends. */
export function prepareSpans(layers: SpanLayers): TextSpan[] {
  const { text, lang, range, tokens, marks, selectedRange, highlights } = layers;
  const findToken = createRangeCursor(tokens);
  const findMark = createRangeCursor(marks);
  const innerRanges = [...tokens, ...marks, ...highlights, selectedRange ?? range];

  const spans = splitAtEdges(range, innerRanges).map((spanRange): TextSpan => {
    const { start, end } = spanRange;
    const token = findToken(start);
    return {
      start,
      end,
      text: sliceRange(text, spanRange),
      isWord: token !== undefined,
      isSelected: selectedRange !== null && containsOffset(selectedRange, start),
      reading: token && sliceReading(text, lang, token, spanRange),
      box: findMark(start)?.box,
      highlight: highlights.findLast((highlight) => containsOffset(highlight, start))?.kind,
    };
  });
  const removedSpans = highlights
    .filter(({ kind }) => kind === "removed")
    .flatMap((highlight) => createRemovedSpans(highlight, layers));
  return [...removedSpans, ...spans].sort((a, b) => a.start - b.start || a.end - b.end);
}
