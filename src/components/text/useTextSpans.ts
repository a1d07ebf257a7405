import { useSyncExternalStore } from "react";

import { areRangesOverlapping, type TextRange } from "@/core/text/ranges";
import { prepareSpans, type Highlight, type SavedMark, type TextSpan } from "@/core/text/spans";
import { getTokensInRange, type Token } from "@/core/text/tokens";
import type { Passage } from "@/core/words/selection";
import { useStoreSelector } from "@/src/hooks/useRecords";

import { createMarksSelector } from "./savedMarks";
import type { WordSelection } from "./WordSelection";

export type TextSpanOptions = {
  passage: Passage;
  selection: WordSelection;
  /** The part of the passage to draw, such as one paragraph of a page. Defaults to all of it. */
  range?: TextRange;
  /** Offsets into the whole passage. Where two overlap, the later one is drawn. */
  highlights?: Highlight[];
  /** Defaults to true. */
  shouldMarkSavedWords?: boolean;
};

/** Keeps the tokens, and so the marks, when only the selection or a highlight changes. */
function useTokens({ text, lang, encodedTokens }: Passage, start: number, end: number): Token[] {
  "use memo";
  return getTokensInRange({ text, lang, encodedTokens }, { start, end });
}

function useSavedMarks({ text, lang }: Passage, tokens: Token[], isEnabled: boolean): SavedMark[] {
  return useStoreSelector(createMarksSelector(text, lang, isEnabled ? tokens : []));
}

/**
 * Returns the spans to draw, and re-renders only when a mark or the selection inside `range`
 * changes. A custom renderer reports a tap with `selection.select(passage, span.start)`.
 */
export function useTextSpans({
  passage,
  selection,
  range,
  highlights,
  shouldMarkSavedWords = true,
}: TextSpanOptions): TextSpan[] {
  const { id, text, lang } = passage;
  const start = range?.start ?? 0;
  const end = range?.end ?? text.length;

  const tokens = useTokens(passage, start, end);
  const marks = useSavedMarks(passage, tokens, shouldMarkSavedWords);
  const selectedRange = useSyncExternalStore(selection.subscribe, () => {
    const selectedWord = selection.getSelectedWord();
    if (selectedWord?.passage.id !== id) return null;
    return areRangesOverlapping(selectedWord.range, { start, end }) ? selectedWord.range : null;
  });

  return prepareSpans({
    text,
    lang,
    range: { start, end },
    tokens,
    marks,
    selectedRange,
    highlights: highlights ?? [],
  });
}
