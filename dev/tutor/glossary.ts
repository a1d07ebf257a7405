import { FORMALITIES } from "@/core/formality";
import { LANGUAGE_CODES, type LanguageCode } from "@/core/languages";
import { sliceRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";
import type { Glossary, LanguageGlossary } from "@/dev/dictionary/Glossary";

import { getLearnerLines, getLineText, TUTOR_SCRIPTS, type ScriptLine } from "./tutorScripts";

function getSentences(text: string, lang: LanguageCode): string[] {
  return splitSentences(text, lang).map((range) => sliceRange(text, range));
}

/** Pairs each sentence of `line`, in every register, with that sentence of its translation. */
function pairSentences(line: ScriptLine, lang: LanguageCode): string[][] {
  const translations = getSentences(line.translation, "en");
  return FORMALITIES.flatMap((formality) =>
    getSentences(getLineText(line, formality), lang).map((sentence, index) => [
      sentence,
      translations[index],
    ]),
  );
}

function createLanguageGlossary(lang: LanguageCode): LanguageGlossary {
  const { questions, words } = TUTOR_SCRIPTS[lang];
  const lines = [...questions, ...getLearnerLines(lang)];
  return {
    words,
    sentences: Object.fromEntries(lines.flatMap((line) => pairSentences(line, lang))),
  };
}

/** The words and sentences of the stand-in tutor's scripts. */
export const TUTOR_GLOSSARY: Glossary = Object.fromEntries(
  LANGUAGE_CODES.map((lang) => [lang, createLanguageGlossary(lang)]),
);
