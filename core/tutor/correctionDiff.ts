import { diffArrays } from "diff";

import { isUnspacedLanguage, type LanguageCode } from "../languages";
import { findRanges, sliceRange, type TextRange } from "../text/ranges";

export type DiffSegment = {
  kind: "unchanged" | "removed" | "added";
  text: string;
  /** UTF-16 offsets into the corrected text. They are equal for a removed segment. */
  start: number;
  end: number;
};

/** A run of changed units between two unchanged ones. */
type Hunk = {
  originalIndex: number;
  correctedIndex: number;
  removedCount: number;
  addedCount: number;
};

/** Replaces `removedText` with the range from `start` to `end` of the corrected text. */
type Edit = { removedText: string; start: number; end: number };

const WORD_UNITS = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}\p{Cf}]|['’-](?=\p{L}))*|\S/gu;
// Particles of several kana and words in Latin script are compared whole.
const CHARACTER_UNITS = /から|まで|より|だけ|しか|けど|[\p{Script=Latin}\d]+|\S\p{M}*/gu;

/** Keyboards differ in apostrophes and character width, neither of which is an error. */
function getUnitKeys(text: string, units: TextRange[]): string[] {
  return units.map((unit) => sliceRange(text, unit).normalize("NFKC").replaceAll("’", "'"));
}

function findHunks(originalKeys: string[], correctedKeys: string[]): Hunk[] {
  const hunks: Hunk[] = [{ originalIndex: 0, correctedIndex: 0, removedCount: 0, addedCount: 0 }];
  for (const { added, removed, count } of diffArrays(originalKeys, correctedKeys)) {
    const hunk = hunks[hunks.length - 1];
    if (removed) hunk.removedCount += count;
    else if (added) hunk.addedCount += count;
    else {
      hunks.push({
        originalIndex: hunk.originalIndex + hunk.removedCount + count,
        correctedIndex: hunk.correctedIndex + hunk.addedCount + count,
        removedCount: 0,
        addedCount: 0,
      });
    }
  }
  return hunks.filter(({ removedCount, addedCount }) => removedCount + addedCount > 0);
}

/** Returns the range of `count` units from `index`, with the whitespace on both sides. */
function getPaddedRange(text: string, units: TextRange[], index: number, count: number): TextRange {
  return { start: units[index - 1]?.end ?? 0, end: units[index + count]?.start ?? text.length };
}

/** Returns an edit without the leading and trailing whitespace that both texts have. */
function createEdit(paddedRemovedText: string, paddedAddedText: string, paddedStart: number): Edit {
  let texts = [paddedRemovedText, paddedAddedText];
  if (texts.every((text) => /^\s/.test(text))) texts = texts.map((text) => text.trimStart());
  const start = paddedStart + paddedAddedText.length - texts[1].length;
  if (texts.every((text) => /\s$/.test(text))) texts = texts.map((text) => text.trimEnd());

  const [removedText, addedText] = texts;
  return { removedText, start, end: start + addedText.length };
}

/** Whitespace is not a unit, because matched spaces would outweigh matched words. */
function findEdits(original: string, corrected: string, lang: LanguageCode): Edit[] {
  const unitPattern = isUnspacedLanguage(lang) ? CHARACTER_UNITS : WORD_UNITS;
  const originalUnits = findRanges(original, unitPattern);
  const correctedUnits = findRanges(corrected, unitPattern);
  const hunks = findHunks(
    getUnitKeys(original, originalUnits),
    getUnitKeys(corrected, correctedUnits),
  );

  return hunks.map(({ originalIndex, removedCount, correctedIndex, addedCount }) => {
    const removedRange = getPaddedRange(original, originalUnits, originalIndex, removedCount);
    const addedRange = getPaddedRange(corrected, correctedUnits, correctedIndex, addedCount);
    return createEdit(
      sliceRange(original, removedRange),
      sliceRange(corrected, addedRange),
      addedRange.start,
    );
  });
}

/** Compares by word, or by character and particle in Chinese and Japanese. */
export function diffCorrection(
  original: string,
  corrected: string,
  lang: LanguageCode,
): DiffSegment[] {
  const createSegment = (kind: DiffSegment["kind"], start: number, end: number): DiffSegment => ({
    kind,
    text: corrected.slice(start, end),
    start,
    end,
  });

  const segments: DiffSegment[] = [];
  let offset = 0;
  for (const { removedText, start, end } of findEdits(original, corrected, lang)) {
    segments.push(
      createSegment("unchanged", offset, start),
      { kind: "removed", text: removedText, start, end: start },
      createSegment("added", start, end),
    );
    offset = end;
  }
  segments.push(createSegment("unchanged", offset, corrected.length));
  return segments.filter((segment) => segment.text !== "");
}
