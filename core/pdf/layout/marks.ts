import type { Glyph } from "./types";

const ARABIC_MARKS = /^[\u064B-\u065F\u0670]+$/;
const LETTER = /\p{L}/u;

/** TeX draws an accented letter as two overlapping glyphs. */
const COMBINING_ACCENTS = new Map([
  ["`", "\u0300"],
  ["´", "\u0301"],
  ["ˆ", "\u0302"],
  ["˜", "\u0303"],
  ["˘", "\u0306"],
  ["˙", "\u0307"],
  ["¨", "\u0308"],
  ["¸", "\u0327"],
  ["˛", "\u0328"],
]);

function isMark({ text }: Glyph): boolean {
  return COMBINING_ACCENTS.has(text) || ARABIC_MARKS.test(text);
}

/** Returns the letter under the centre of `mark`. */
function findBase(mark: Glyph, letters: Glyph[]): Glyph | undefined {
  const markCenter = (mark.left + mark.right) / 2;
  const getOverhang = (letter: Glyph): number =>
    Math.max(letter.left - markCenter, markCenter - letter.right) / letter.fontSize;
  const getRise = (letter: Glyph): number =>
    Math.abs(letter.baseline - mark.baseline) / letter.fontSize;
  const maxOverhang = COMBINING_ACCENTS.has(mark.text) ? 0 : 0.3;

  return letters
    .filter((letter) => getRise(letter) < 0.8 && getOverhang(letter) < maxOverhang)
    .sort((a, b) => getOverhang(a) + getRise(a) - getOverhang(b) - getRise(b))
    .at(0);
}

function appendMark(text: string, mark: Glyph): string {
  const accent = COMBINING_ACCENTS.get(mark.text);
  return accent ? text.replace("ı", "i") + accent : text + mark.text;
}

/** Merges separately drawn accents and Arabic vowel marks into the letters that carry them. */
export function attachMarks(glyphs: Glyph[]): Glyph[] {
  const marks = glyphs.filter(isMark);
  if (marks.length === 0) return glyphs;

  const letters = glyphs.filter((glyph) => LETTER.test(glyph.text) && !isMark(glyph));
  const markedTexts = new Map<Glyph, string>();
  const attachedMarks = new Set<Glyph>();
  for (const mark of marks) {
    const base = findBase(mark, letters);
    if (!base) continue;
    markedTexts.set(base, appendMark(markedTexts.get(base) ?? base.text, mark));
    attachedMarks.add(mark);
  }
  return glyphs
    .filter((glyph) => !attachedMarks.has(glyph))
    .map((glyph) => ({ ...glyph, text: markedTexts.get(glyph) ?? glyph.text }));
}
