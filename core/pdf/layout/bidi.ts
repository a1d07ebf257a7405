import { RIGHT_TO_LEFT_LETTER } from "../../writingSystems";

// These match a string with one class per glyph: see `getBidiClass`.
const LEFT_TO_RIGHT_RUN = /L([^R]*[LD])?|D+(SD+)*/g;
const RIGHT_TO_LEFT_RUN = /R([^L]*R)?/g;

const OPENING_BRACKETS = "([{«";
const CLOSING_BRACKETS = ")]}»";
const REVERSED_OPENING_BRACKET = /(?<=^|\s)[)\]}»](?=[\p{L}\p{N}])/gu;
const REVERSED_CLOSING_BRACKET = /(?<=\S)[([{«](?=$|[\s.،؛:؟!])/g;

/** Right-to-left letter, Left-to-right letter, Digit, number Separator, or Neutral. */
function getBidiClass(text: string): string {
  if (RIGHT_TO_LEFT_LETTER.test(text)) return "R";
  if (/\p{L}/u.test(text)) return "L";
  if (/\p{N}/u.test(text)) return "D";
  return /[.,:/٫٬]/.test(text) ? "S" : "N";
}

function reorderRuns(
  texts: string[],
  runPattern: RegExp,
  reorderRun: (run: string[]) => string[],
): string[] {
  const reorderedTexts = [...texts];
  for (const match of texts.map(getBidiClass).join("").matchAll(runPattern)) {
    const run = texts.slice(match.index, match.index + match[0].length);
    reorderedTexts.splice(match.index, run.length, ...reorderRun(run));
  }
  return reorderedTexts;
}

function reorderRightToLeft(texts: string[]): string[] {
  return reorderRuns(texts, LEFT_TO_RIGHT_RUN, (run) => run.toReversed()).toReversed();
}

/** Files disagree on whether a mirrored bracket stands for its shape or its meaning. */
function orientBrackets(text: string): string {
  return text
    .replace(REVERSED_OPENING_BRACKET, (match) => OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(match)])
    .replace(
      REVERSED_CLOSING_BRACKET,
      (match) => CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(match)],
    );
}

/** Joins the texts of a line's glyphs, given from left to right, in the order they are read. */
export function joinInLogicalOrder(texts: string[], isRightToLeftLine: boolean): string {
  const logicalTexts = isRightToLeftLine
    ? reorderRightToLeft(texts)
    : reorderRuns(texts, RIGHT_TO_LEFT_RUN, reorderRightToLeft);
  return orientBrackets(logicalTexts.join(""));
}
