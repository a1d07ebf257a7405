/**
 * - `mixed`: the default of vertical text, with CJK upright and Latin script sideways.
 * - `combined`: upright together in one cell (tate-chu-yoko).
 * - `upright`: upright, one character per cell.
 */
type Orientation = "mixed" | "combined" | "upright";

type OrientedRun = { text: string; orientation: Orientation };

const ASCII_RUN = /([!-~]+)/;
const COMBINED_RUN = /^(?:\d{1,2}|[!?]{1,2})$/;
const UPRIGHT_RUN = /^(?:\d{3,4}|[A-Z]{2,4})$/;
const LEADING_BRACKET_OR_SPACE = /^[\p{Ps}\p{Pi}\s]/u;
// prettier-ignore
const VERTICAL_PUNCTUATION: Record<string, string> = {
  ".": "。", ",": "、", "“": "『", "”": "』", "‘": "「", "’": "」",
};
const HORIZONTAL_PUNCTUATION = /[“”‘’]|(?<!\.)[.,](?![\d.]) ?/g;

function getOrientation(run: string): Orientation {
  if (COMBINED_RUN.test(run)) return "combined";
  return UPRIGHT_RUN.test(run) ? "upright" : "mixed";
}

/** Splits off the short numbers, years and acronyms that stand upright in vertical text. */
export function splitByOrientation(text: string): OrientedRun[] {
  return text
    .split(ASCII_RUN)
    .filter(Boolean)
    .map((run) => ({ text: run, orientation: getOrientation(run) }));
}

/** Korean is typed with Western punctuation, which has no vertical glyphs. Numbers keep theirs. */
export function convertKoreanPunctuation(text: string): string {
  return text.replace(HORIZONTAL_PUNCTUATION, (match) => VERTICAL_PUNCTUATION[match.trim()]);
}

/** Prose is indented. Dialogue, which opens with a bracket, and verse are not. */
export function shouldIndent(paragraph: string): boolean {
  return !LEADING_BRACKET_OR_SPACE.test(paragraph) && !paragraph.includes("\n");
}
