import type { ItemDraft } from "@/core/exercises/items";
import type { SourcePattern } from "@/core/exercises/planItems";
import { shuffleValues } from "@/core/exercises/shuffle";
import type { LanguageCode } from "@/core/languages";
import { findGrammarPattern } from "@/core/tutor/grammar";
import { applyErrorRules } from "@/dev/tutor/grammarRules";
import { RULE_SETS } from "@/dev/tutor/ruleSets";

import { EXERCISE_TEMPLATES } from "./exerciseTemplates";
import { getScriptedSentences } from "./usages";

const MISTAKE_MARKER = /\[(.*)>(.*)\]/;

type Mistake = { patternKey: string; sentence: string; answer: string; explanation: string };

/** Reverses the tutor's error rules on `answer`, keeping the results that they correct back to it. */
function deriveMistakes(answer: string, lang: LanguageCode): Mistake[] {
  const sentences = RULE_SETS[lang].errorRules
    .flatMap(({ replacements }) => Object.entries(replacements))
    .map(([mistakePattern, rightForm]) => {
      const [wrongForm] = mistakePattern.replace(/[()]/g, "").split("|");
      return rightForm ? answer.replace(rightForm, () => wrongForm) : answer;
    })
    .filter((sentence) => sentence !== answer);

  return sentences.flatMap((sentence) => {
    const { correctedText, fixes } = applyErrorRules(sentence, lang);
    const { pattern_key: patternKey, explanation = "" } = fixes.at(0) ?? {};
    return patternKey && correctedText === answer
      ? { patternKey, sentence, answer, explanation }
      : [];
  });
}

function explainFix(wrongForm: string, rightForm: string): string {
  if (!wrongForm) return `The sentence needs “${rightForm.trim()}”.`;
  if (!rightForm) return `Leave out “${wrongForm.trim()}”.`;
  return `Use “${rightForm}” here, not “${wrongForm}”.`;
}

function getDrills(lang: LanguageCode): Mistake[] {
  return Object.entries(EXERCISE_TEMPLATES[lang].drills).flatMap(([patternKey, drills]) =>
    drills.map((drill) => {
      const [before, wrongForm, rightForm, after] = drill.split(MISTAKE_MARKER);
      return {
        patternKey,
        sentence: before + wrongForm + after,
        answer: before + rightForm + after,
        explanation: explainFix(wrongForm, rightForm),
      };
    }),
  );
}

/**
 * Lists mistakes in `pattern` first, and those in the learner's own sentences before scripted
 * ones. A set can run out of the pattern, so each instruction names the one that it practises.
 */
export function writeGrammarDrafts(
  sourceSentence: string,
  pattern: SourcePattern | null,
  lang: LanguageCode,
): ItemDraft<"grammar">[] {
  const mistakes = [
    ...[pattern?.example ?? "", sourceSentence].flatMap((sentence) =>
      deriveMistakes(sentence, lang),
    ),
    ...shuffleValues(getDrills(lang), Math.random),
    ...getScriptedSentences(lang).flatMap((sentence) => deriveMistakes(sentence, lang)),
  ];
  const patternMistakes = mistakes.filter(({ patternKey }) => patternKey === pattern?.key);
  return [...patternMistakes, ...mistakes].map(({ patternKey, ...mistake }) => ({
    ...mistake,
    instruction: `Fix the mistake: ${findGrammarPattern(lang, patternKey)?.label}`,
    alternatives: [],
  }));
}
