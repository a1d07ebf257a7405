import { unwrapLines } from "./hardWrap";

const LINE_BREAKS = /\r\n|[\r\v\u0085\u2028]/g;
const PARAGRAPH_BREAKS = /[\f\u2029]/g;
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\uFEFF\u200B]/gu;

/** Returns clean prose, with paragraphs separated by one blank line. */
export function normalizePastedText(pastedText: string): string {
  const trimmedLines = pastedText
    .replace(LINE_BREAKS, "\n")
    .replace(PARAGRAPH_BREAKS, "\n\n")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[ \t]{2,}|\t/g, " ")
    .normalize("NFC")
    .split("\n")
    .map((line) => line.trim());

  const blocks = trimmedLines
    .join("\n")
    .trim()
    .split(/\n{2,}/);
  return blocks.map((block) => unwrapLines(block.split("\n"))).join("\n\n");
}
