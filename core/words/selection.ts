import type { Word } from "@/core/records/types";
import { MAX_EXAMPLE_LENGTH, MAX_TERM_LENGTH, MAX_READING_LENGTH } from "@/core/records/word";
import { truncateText } from "@/core/text/characters";
import { containsOffset, sliceRange, type TextRange } from "@/core/text/ranges";
import { getLemmaReading, sliceReading } from "@/core/text/readings";
import { splitSentences } from "@/core/text/sentences";
import { getTokensInRange, type Token, type TokenizedText } from "@/core/text/tokens";

import { cleanTerm } from "./terms";

const MAX_CONTEXT_LENGTH = (MAX_EXAMPLE_LENGTH - MAX_TERM_LENGTH) / 2;

/** Where a word was met: an item with a page number or a cue's `start_ms`, or a conversation. */
type WordSource = Partial<
  Pick<Word, "source_item_id" | "source_position" | "source_conversation_id">
>;

/** A page, a cue, a message or its correction. `id` is unique among the passages of a screen. */
export type Passage = TokenizedText & { id: string; source: WordSource };

/** What is saved for a selection. `example` is the sentence around it. */
export type SelectedTerm = { term: string; reading: string | null; example: string };

/** A step that adds `text` to one edge of a selection, or removes it, giving `range`. */
export type SelectionStep = {
  kind: "extend" | "shrink";
  edge: "start" | "end";
  text: string;
  range: TextRange;
};

/** Returns the sentence around `range`, cut at words if it is too long for an example. */
function getContextRange(source: TokenizedText, range: TextRange): TextRange {
  const sentences = splitSentences(source.text, source.lang);
  const sentence = sentences.find((candidate) => containsOffset(candidate, range.start)) ?? range;
  if (sentence.end - sentence.start <= MAX_EXAMPLE_LENGTH) return sentence;

  const tokens = getTokensInRange(source, sentence).filter(
    ({ start, end }) =>
      start >= range.start - MAX_CONTEXT_LENGTH && end <= range.end + MAX_CONTEXT_LENGTH,
  );
  return { start: (tokens.at(0) ?? range).start, end: (tokens.at(-1) ?? range).end };
}

function getTermAndReading(
  { text, lang }: TokenizedText,
  range: TextRange,
  tokens: Token[],
): { term: string; reading?: string } {
  const surface = sliceRange(text, range);
  const word = tokens.find(({ start, end }) => start === range.start && end === range.end);
  if (word?.lemma) {
    const reading = word.reading && getLemmaReading(surface, word.reading, word.lemma);
    return { term: word.lemma, reading };
  }
  const readings = tokens.map((token) => sliceReading(text, lang, token, range));
  return { term: surface, reading: readings.every(Boolean) ? readings.join(" ") : undefined };
}

/** The term is the text as selected, or the base form of a whole Japanese word. */
export function describeSelection(source: TokenizedText, range: TextRange): SelectedTerm {
  const { term, reading } = getTermAndReading(source, range, getTokensInRange(source, range));
  const sentence = sliceRange(source.text, getContextRange(source, range));
  return {
    term: truncateText(cleanTerm(term), MAX_TERM_LENGTH),
    reading: reading ? truncateText(reading, MAX_READING_LENGTH) : null,
    example: truncateText(sentence, MAX_EXAMPLE_LENGTH),
  };
}

/**
 * Returns the possible steps in reading order. A selection extends by words within its sentence.
 * It shrinks by words too, but by characters in Japanese and Chinese.
 */
export function getSelectionSteps(source: TokenizedText, range: TextRange): SelectionStep[] {
  const { start, end } = range;
  const words = getTokensInRange(source, getContextRange(source, range));
  const previousWord = words.findLast((word) => word.start < start);
  const nextWord = words.find((word) => word.end > end);
  const units = getTokensInRange({ ...source, encodedTokens: null }, range);

  const candidates = [
    { kind: "extend", edge: "start", offset: previousWord?.start },
    { kind: "shrink", edge: "start", offset: units.at(1)?.start },
    { kind: "shrink", edge: "end", offset: units.at(-2)?.end },
    { kind: "extend", edge: "end", offset: nextWord?.end },
  ] as const;

  return candidates
    .flatMap(({ kind, edge, offset }) => {
      if (offset === undefined) return [];
      const text = source.text.substring(offset, range[edge]).trim();
      return { kind, edge, text, range: { start, end, [edge]: offset } };
    })
    .filter((step) => step.range.end - step.range.start <= MAX_TERM_LENGTH);
}
