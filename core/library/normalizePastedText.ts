import type { LanguageCode } from "@/core/languages";
import { createWrapRemover } from "@/core/lineWraps/wrapRemoval";

import { separateIndentedParagraphs, unwrapLines } from "./hardWrap";

const LINE_BREAKS = /\r\n|[\r\v\u0085\u2028]/g;
const PARAGRAPH_BREAKS = /[\f\u2029]/g;
const SOFT_HYPHEN_BREAKS = /\u00AD\n/g;
const CONTROL_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
/** Soft hyphens, zero-width spaces, byte order marks and image placeholders. Joiners are kept. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF\uFFFC]/g;
/** The reader takes the direction from the item's language. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const SPACE_RUNS = /[ \t\u00A0]{2,}|\t/g;

/** Returns clean prose, with paragraphs separated by one blank line. */
export function normalizePastedText(pastedText: string, lang?: LanguageCode): string {
  const lines = pastedText
    .replace(LINE_BREAKS, "\n")
    .replace(PARAGRAPH_BREAKS, "\n\n")
    .replace(SOFT_HYPHEN_BREAKS, "-\n")
    .replace(CONTROL_CHARACTERS, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DIRECTION_MARKS, "")
    .normalize("NFC")
    .split("\n");
  const trimmedLines = separateIndentedParagraphs(lines).map((line) =>
    line.trim().replace(SPACE_RUNS, " "),
  );

  const blocks = trimmedLines
    .join("\n")
    .trim()
    .split(/\n{2,}/);
  const removeWrap = createWrapRemover(trimmedLines, lang);
  return blocks.map((block) => unwrapLines(block.split("\n"), removeWrap)).join("\n\n");
}
