import type { ConversationContext } from "@/core/contracts/tutor";
import type { LanguageCode } from "@/core/languages";
import {
  MAX_FIX_COUNT,
  MAX_FIX_EXPLANATION_LENGTH,
  MAX_FIX_LABEL_LENGTH,
  type Fix,
} from "@/core/records/conversation";
import { truncateText } from "@/core/text/characters";
import { diffCorrection } from "@/core/tutor/correctionDiff";
import { findGrammarPattern } from "@/core/tutor/grammar";

import type { AnalysisOutput } from "./analysisPrompt";
import { UNCHECKED_ANALYSIS, type Analysis, type LearnerTurn } from "./Tutor";

const FINAL_FULL_STOP = /[.。।]$/;
const PUNCTUATION_AND_SPACES = /[\p{P}\s]/gu;

/**
 * Removes what is never the learner's error: the letter case and punctuation of a transcript, and
 * the initial capital and final full stop that people omit in a chat.
 */
function normalizeText(text: string, isSpoken: boolean, lang: LanguageCode): string {
  if (isSpoken) return text.replace(PUNCTUATION_AND_SPACES, "").toLocaleLowerCase(lang);
  return text
    .replace(FINAL_FULL_STOP, "")
    .replace(/\p{L}/u, (firstLetter) => firstLetter.toLocaleLowerCase(lang));
}

function hasRealEdits(turn: LearnerTurn, corrected: string, lang: LanguageCode): boolean {
  const segments = diffCorrection(
    normalizeText(turn.text, turn.is_spoken, lang),
    normalizeText(corrected, turn.is_spoken, lang),
    lang,
  );
  return segments.some(({ kind }) => kind !== "unchanged");
}

function toFix(output: AnalysisOutput["fixes"][number], context: ConversationContext): Fix {
  const pattern = findGrammarPattern(context.lang, output.pattern_key);
  const label = pattern && context.native_lang === "en" ? pattern.label : output.label;
  return {
    pattern_key: pattern?.key ?? null,
    label: truncateText(label, MAX_FIX_LABEL_LENGTH),
    explanation: truncateText(output.explanation, MAX_FIX_EXPLANATION_LENGTH),
  };
}

/** Derives the verdict from the edits that the model made, whatever fixes it claims. */
export function interpretAnalysis(
  output: AnalysisOutput,
  context: ConversationContext,
  turn: LearnerTurn,
): Analysis {
  const { corrected, translation, correct_pattern_keys: correctPatternKeys } = output;
  const isEdited = hasRealEdits(turn, corrected, context.lang);

  if (output.is_native_language) {
    // An echo of the learner's own words neither translates nor checks them.
    if (!isEdited) return UNCHECKED_ANALYSIS;
    return { ...UNCHECKED_ANALYSIS, verdict: "native_language", correction: corrected };
  }
  if (!isEdited) {
    return { verdict: "correct", correction: null, fixes: [], translation, correctPatternKeys };
  }
  const fixes = output.fixes.slice(0, MAX_FIX_COUNT).map((fix) => toFix(fix, context));
  return { verdict: "corrected", correction: corrected, fixes, translation, correctPatternKeys };
}
