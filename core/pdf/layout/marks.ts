import { getHorizontalGap } from "./boxes";
import type { Fragment, Glyph } from "./types";

// In ems.
const MAX_MARK_RISE = 0.85;
const MAX_VOWEL_MARK_OVERHANG = 0.3;
const MAX_NEIGHBOR_DISTANCE = 1.5;
const MAX_SUPERSCRIPT_SIZE = 0.85;
const MIN_SUPERSCRIPT_RISE = 0.2;

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const ARABIC_MARKS = /^ ?[\u064B-\u065F\u0670]+$/;
const MARKED_ARABIC_LETTER = /\p{L}[\u064B-\u065F\u0670]/u;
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
  const maxOverhang = COMBINING_ACCENTS.has(mark.text) ? 0 : MAX_VOWEL_MARK_OVERHANG;

  return letters
    .filter((letter) => getRise(letter) < MAX_MARK_RISE && getOverhang(letter) < maxOverhang)
    .sort((a, b) => getOverhang(a) + getRise(a) - getOverhang(b) - getRise(b))
    .at(0);
}

function appendMark(text: string, mark: Glyph): string {
  const accent = COMBINING_ACCENTS.get(mark.text);
  return accent ? text.replace("ı", "i") + accent : text + mark.text.trim();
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

function isRaisedAbove(glyph: Glyph, neighbor: Glyph): boolean {
  const rise = (neighbor.baseline - glyph.baseline) / glyph.fontSize;
  const distance = getHorizontalGap(glyph, neighbor) / glyph.fontSize;
  return rise > 0 && rise < MAX_MARK_RISE && distance < MAX_NEIGHBOR_DISTANCE;
}

/** A letter that is drawn together with its vowel mark can report the baseline of the mark. */
export function alignMarkedLetters(glyphs: Glyph[]): Glyph[] {
  const isMarked = (glyph: Glyph): boolean => MARKED_ARABIC_LETTER.test(glyph.text);
  if (!glyphs.some(isMarked)) return glyphs;

  const unmarkedGlyphs = glyphs.filter((glyph) => !isMarked(glyph));
  return glyphs.map((glyph) => {
    const neighbor = isMarked(glyph) && unmarkedGlyphs.find((other) => isRaisedAbove(glyph, other));
    return neighbor ? { ...glyph, baseline: neighbor.baseline } : glyph;
  });
}

/** Keeps a footnote's number from becoming a part of the word before it. */
export function convertSuperscriptDigits(glyphs: Glyph[], line: Fragment): Glyph[] {
  return glyphs.map((glyph) => {
    const isSuperscript =
      glyph.fontSize < MAX_SUPERSCRIPT_SIZE * line.fontSize &&
      line.baseline - glyph.baseline > MIN_SUPERSCRIPT_RISE * line.fontSize &&
      /^\d$/.test(glyph.text);
    return isSuperscript ? { ...glyph, text: SUPERSCRIPT_DIGITS[Number(glyph.text)] } : glyph;
  });
}
