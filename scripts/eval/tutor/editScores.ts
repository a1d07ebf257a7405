import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";
import { diffCorrection } from "@/core/tutor/correctionDiff";

import type { CorrectionCase } from "./dataset";

const BETA = 0.5;
// Apostrophes and hyphens belong to words.
const PUNCTUATION_AND_SPACES = /(?:(?!['’-])[\p{P}\s])+/gu;

export type EditCounts = { matched: number; proposed: number; expected: number };

/** Punctuation is not scored, because references are inconsistent about it. */
function removePunctuation(text: string, lang: LanguageCode): string {
  return text.replace(PUNCTUATION_AND_SPACES, isUnspacedLanguage(lang) ? "" : " ").trim();
}

/** Returns one key per edit, made of its offset in `source` and the text removed and added there. */
function getEditKeys(source: string, target: string, lang: LanguageCode): string[] {
  const segments = diffCorrection(
    removePunctuation(source, lang),
    removePunctuation(target, lang),
    lang,
  );
  const keys: string[] = [];
  let sourceOffset = 0;
  for (const [index, { kind, text }] of segments.entries()) {
    const isReplacement = kind === "added" && segments[index - 1]?.kind === "removed";
    if (isReplacement) keys[keys.length - 1] += ` added ${text}`;
    else if (kind !== "unchanged") keys.push(`${sourceOffset} ${kind} ${text}`);
    if (kind !== "added") sourceOffset += text.length;
  }
  return keys;
}

/** F0.5 weighs precision twice as much as recall. It is 1 if no edit is proposed or expected. */
export function computeFScore({ matched, proposed, expected }: EditCounts): number {
  if (proposed + expected === 0) return 1;
  return ((1 + BETA ** 2) * matched) / (BETA ** 2 * expected + proposed);
}

/** Counts the edits of `hypothesis` against the reference that gives it the best score. */
export function countEdits(
  { lang, text, references }: CorrectionCase,
  hypothesis: string,
): EditCounts {
  const proposedKeys = getEditKeys(text, hypothesis, lang);
  const countsByReference = references.map((reference) => {
    const expectedKeys = getEditKeys(text, reference, lang);
    const matched = proposedKeys.filter((key) => expectedKeys.includes(key)).length;
    return { matched, proposed: proposedKeys.length, expected: expectedKeys.length };
  });
  return countsByReference.toSorted(
    (first, second) =>
      computeFScore(second) - computeFScore(first) || first.expected - second.expected,
  )[0];
}

export function sumEditCounts(counts: EditCounts[]): EditCounts {
  const sumField = (field: keyof EditCounts): number =>
    counts.reduce((total, count) => total + count[field], 0);
  return {
    matched: sumField("matched"),
    proposed: sumField("proposed"),
    expected: sumField("expected"),
  };
}
