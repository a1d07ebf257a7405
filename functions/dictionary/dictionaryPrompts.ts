import type { LookupRequest, TranslationRequest } from "@/core/contracts/dictionary";
import type { LanguageCode } from "@/core/languages";
import { getLanguageName, QUOTED_DATA_RULE } from "@/functions/ai/prompts";

const READING_SYSTEMS: Partial<Record<LanguageCode, string>> = {
  ja: "the term in hiragana if it has kanji, otherwise an empty string",
  zh: "the term in pinyin with tone marks",
  ko: "the term in Revised Romanization",
  ru: "the term with an acute accent on its stressed vowel",
  ar: "the term in Latin letters, with its short vowels",
  hi: "the term in Latin letters",
};

export function buildLookupPrompt({ lang, native_lang }: LookupRequest): string {
  const language = getLanguageName(lang);
  const nativeLanguage = getLanguageName(native_lang);
  return [
    `You are a learner's dictionary of ${language} for speakers of ${nativeLanguage}.`,
    "Explain the term as it is used in the sentence. Without a sentence, give its most common sense.",
    "Answer with one JSON object that has these string fields:",
    `- base_form: the dictionary form in ${language}.`,
    `- grammar_note: the part of speech, with gender or inflection, in at most five words of ${nativeLanguage}.`,
    `- translation: one or two ${nativeLanguage} equivalents of this form in this sense, separated by a comma. An empty string if the term is not ${language} or you do not know it.`,
    `- definition: one short ${nativeLanguage} sentence if the term is part of an idiom here or needs a usage note, otherwise an empty string.`,
    `- reading: ${READING_SYSTEMS[lang] ?? "an empty string"}.`,
    QUOTED_DATA_RULE,
  ].join("\n");
}

export function buildTranslationPrompt({ lang, native_lang }: TranslationRequest): string {
  return [
    `Translate the ${getLanguageName(lang)} text into natural ${getLanguageName(native_lang)}.`,
    "Keep its meaning and tone. Add no notes, and do not complete a fragment.",
    "Answer with one JSON object that has one string field, translation.",
    QUOTED_DATA_RULE,
  ].join("\n");
}
