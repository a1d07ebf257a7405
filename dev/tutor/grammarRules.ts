import type { LanguageCode } from "@/core/languages";
import type { Fix } from "@/core/records/conversation";
import { findGrammarPattern } from "@/core/tutor/grammar";

import { RULE_SETS, type ErrorRule } from "./ruleSets";

const LETTER = String.raw`[\p{L}\p{M}]`;
const WORD_BOUNDARY = `(?:(?<!${LETTER})|(?!${LETTER}))`;
const SENTENCE_DELIMITER = /[.!?¡¿。！？।؟]/;

/** JavaScript's `\b` knows only ASCII letters, so it is replaced with a Unicode boundary. */
function compilePattern(source: string): RegExp {
  return new RegExp(source.replaceAll(String.raw`\b`, WORD_BOUNDARY), "giu");
}

function capitalizeText(text: string, lang: LanguageCode): string {
  return text.charAt(0).toLocaleUpperCase(lang) + text.slice(1);
}

function applyErrorRule(text: string, rule: ErrorRule, lang: LanguageCode): string {
  let correctedText = text;
  for (const [mistake, replacement = ""] of Object.entries(rule.replacements)) {
    const pattern = compilePattern(`(?<=${rule.before})${mistake}(?=${rule.after})`);
    correctedText = correctedText.replace(pattern, (matchedText) => {
      const fixedText = matchedText.replace(compilePattern(`^${mistake}$`), replacement);
      return /^\p{Lu}/u.test(matchedText) ? capitalizeText(fixedText, lang) : fixedText;
    });
  }
  return correctedText;
}

export function createFix(lang: LanguageCode, patternKey: string, explanation: string): Fix {
  const pattern = findGrammarPattern(lang, patternKey);
  if (!pattern) throw new Error(`Unknown grammar pattern: lang=${lang}, patternKey=${patternKey}`);
  return { pattern_key: patternKey, label: pattern.label, explanation };
}

export function applyErrorRules(
  text: string,
  lang: LanguageCode,
): { correctedText: string; fixes: Fix[] } {
  let correctedText = text;
  const fixes: Fix[] = [];
  for (const rule of RULE_SETS[lang].errorRules) {
    const previousText = correctedText;
    correctedText = applyErrorRule(previousText, rule, lang);
    if (correctedText !== previousText)
      fixes.push(createFix(lang, rule.patternKey, rule.explanation));
  }
  return { correctedText, fixes };
}

/** Returns the pattern keys of `text` if each of its sentences has a known correct form. */
export function matchCorrectForms(text: string, lang: LanguageCode): string[] | undefined {
  const sentences = text
    .split(SENTENCE_DELIMITER)
    .map((sentence) => sentence.replace(/\s+/g, " ").trim())
    .filter((sentence) => sentence !== "");
  const forms = sentences.flatMap(
    (sentence) =>
      RULE_SETS[lang].correctForms.find(({ pattern }) =>
        compilePattern(`^(?:${pattern})$`).test(sentence),
      ) ?? [],
  );
  const isCorrect = forms.length > 0 && forms.length === sentences.length;
  return isCorrect ? forms.flatMap(({ patternKeys }) => patternKeys) : undefined;
}
