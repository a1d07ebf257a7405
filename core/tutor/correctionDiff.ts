import { diffArrays } from "diff";

import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";

export type DiffSegment = {
  kind: "unchanged" | "removed" | "added";
  text: string;
  /** UTF-16 offsets into the corrected text. They are equal for a removed segment. */
  start: number;
  end: number;
};

/** Replaces `removedText` with the range from `start` to `end` of the corrected text. */
type Edit = { removedText: string; start: number; end: number };

const WORD_UNITS = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}\p{Cf}]|['’-](?=\p{L}))*|\s+|./gsu;
// Particles of several kana and words in Latin script are compared whole.
const CHARACTER_UNITS = /から|まで|より|だけ|しか|けど|[\p{Script=Latin}\d]+|\s+|.\p{M}*/gsu;

function splitUnits(text: string, lang: LanguageCode): string[] {
  return text.match(isUnspacedLanguage(lang) ? CHARACTER_UNITS : WORD_UNITS) ?? [];
}

/** Keyboards differ in apostrophes, character width and spacing, none of which is an error. */
function normalizeUnit(unit: string): string {
  return unit.normalize("NFKC").replaceAll("’", "'").trim();
}

function findEdits(original: string, corrected: string, lang: LanguageCode): Edit[] {
  const originalUnits = splitUnits(original, lang);
  const correctedUnits = splitUnits(corrected, lang);
  const changes = diffArrays(originalUnits.map(normalizeUnit), correctedUnits.map(normalizeUnit));

  const edits: Edit[] = [];
  let offset = 0;
  for (const { added, removed, count } of changes) {
    const originalText = added ? "" : originalUnits.splice(0, count).join("");
    const correctedText = removed ? "" : correctedUnits.splice(0, count).join("");
    const start = offset;
    offset += correctedText.length;
    if (!added && !removed) continue;

    const previousEdit = edits.at(-1);
    const gapText = corrected.slice(previousEdit?.end, start);
    // Edits that only whitespace separates read better as one replaced phrase.
    if (previousEdit && gapText.trim() === "") {
      previousEdit.removedText += gapText + originalText;
      previousEdit.end = offset;
    } else {
      edits.push({ removedText: originalText, start, end: offset });
    }
  }
  return edits;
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
