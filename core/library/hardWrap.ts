import { LINE_END_HYPHEN } from "@/core/lineWraps/hyphens";
import { getFirstWord, type RemoveWrap } from "@/core/lineWraps/wrapRemoval";
import { SENTENCE_END } from "@/core/writingSystems";

// Wrap widths in columns. Shorter lines are verse or lists; longer ones are whole paragraphs.
const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 140;
const MAX_VERSE_WIDTH = 56;
/** Text copied from a proportional font is not wrapped at an exact column. */
const FULL_LINE_RATIO = 0.85;

const WIDE_CHARACTERS = /[\u2E80-\uD7A3\uFF01-\uFF60]+/g;
const PUNCTUATION_END = /(?!-)\p{P}$/u;
const UPPERCASE_START = /^\P{L}*\p{Lu}/u;
const DIALOGUE_START = /^(?:[—–"“„«»‘「『]|[\p{L}\p{M} ]{1,20}[:：])/u;
const LIST_ITEM_START = /^(?:[-*•] |\d{1,2}[.)] )/;
const INDENTED_START = /^(?:[\t\u3000]|\s{2})/;

/** Returns the width of `text` in columns, where a CJK character takes two. */
export function measureWidth(text: string): number {
  const wideCount = text.length - text.replace(WIDE_CHARACTERS, "").length;
  return text.length + wideCount;
}

function isVerse(lines: string[], width: number): boolean {
  if (lines.some((line) => LINE_END_HYPHEN.test(line))) return false;

  const areAllCapitalized = lines.every((line) => UPPERCASE_START.test(line));
  if (width > MAX_VERSE_WIDTH) return areAllCapitalized && lines.length >= 4;

  const brokenLines = lines.slice(0, -1);
  const punctuatedCount = brokenLines.filter((line) => PUNCTUATION_END.test(line)).length;
  return areAllCapitalized || punctuatedCount * 2 >= brokenLines.length;
}

/** A break is a wrap if the next word would not have fitted, and nothing new starts after it. */
function isWrapBreak(line: string, nextLine: string, width: number): boolean {
  if (LIST_ITEM_START.test(nextLine)) return false;
  if (SENTENCE_END.test(line) && DIALOGUE_START.test(nextLine)) return false;

  return measureWidth(`${line} ${getFirstWord(nextLine)}`) > width * FULL_LINE_RATIO;
}

/** Inserts a blank line before each paragraph that only a first-line indent marks. */
export function separateIndentedParagraphs(lines: string[]): string[] {
  return lines.flatMap((line, index) => {
    if (index === 0 || !INDENTED_START.test(line)) return line;
    const previousLine = lines[index - 1];
    const isParagraphEnd =
      !INDENTED_START.test(previousLine) && SENTENCE_END.test(previousLine.trimEnd());
    return isParagraphEnd ? ["", line] : line;
  });
}

/** Joins a block of non-empty lines into prose. Verse, lists and dialogue keep their line breaks. */
export function unwrapLines(lines: string[], removeWrap: RemoveWrap): string {
  const width = lines.reduce((maximum, line) => Math.max(maximum, measureWidth(line)), 0);
  if (width > MAX_WRAP_WIDTH) return lines.join("\n\n");

  const hasOnlyWholeSentences = lines.slice(0, -1).every((line) => SENTENCE_END.test(line));
  if (width < MIN_WRAP_WIDTH || hasOnlyWholeSentences || isVerse(lines, width))
    return lines.join("\n");

  const connectedLines = lines.map((line, index) => {
    const nextLine = lines.at(index + 1);
    if (nextLine === undefined) return line;
    return isWrapBreak(line, nextLine, width) ? removeWrap(line, nextLine) : `${line}\n`;
  });
  return connectedLines.join("");
}
