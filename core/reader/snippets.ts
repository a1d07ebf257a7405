import { truncateText } from "@/core/text/characters";
import { sliceRange, type TextRange } from "@/core/text/ranges";

const SNIPPET_LENGTH = 200;
// Short enough that a match in full-width characters still falls within a row's two lines.
const LEADING_CHARACTER_COUNT = 20;
const PARTIAL_FIRST_WORD = /^\S*\s+/;

type MatchSnippet = { before: string; match: string; after: string };

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, " ");
}

export function createPageSnippet(text: string): string {
  const ellipsis = text.length > SNIPPET_LENGTH ? "…" : "";
  return toSingleLine(truncateText(text, SNIPPET_LENGTH)) + ellipsis;
}

function createLeadingContext(text: string): string {
  const context = [...text].slice(-LEADING_CHARACTER_COUNT).join("");
  return toSingleLine(context === text ? text : `…${context.replace(PARTIAL_FIRST_WORD, "")}`);
}

export function createMatchSnippet(text: string, range: TextRange): MatchSnippet {
  return {
    before: createLeadingContext(text.slice(0, range.start)),
    match: toSingleLine(sliceRange(text, range)),
    after: createPageSnippet(text.slice(range.end)),
  };
}
