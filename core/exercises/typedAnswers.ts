import type { LanguageCode } from "../languages";
import type { Verdict } from "./ExerciseRules";
import { toSearchKey } from "../text/searchKey";
import { termKey } from "../text/termKey";

const END_PUNCTUATION = /^[\p{P}\s]+|[\p{P}\s]+$/gu;
const WHITESPACE = /\s+/g;
const ARABIC_VOWEL_MARKS = /[\u064B-\u0652\u0670]/g;

/** Keeps letter case and the spaces between words. */
export function getExactKey(text: string): string {
  return text.normalize("NFC").replace(END_PUNCTUATION, "").replace(WHITESPACE, " ");
}

/** Equal for texts that differ only in letter case, spaces, end punctuation or optional marks. */
export function getAnswerKey(text: string, lang: LanguageCode): string {
  return termKey(text, lang)
    .replace(END_PUNCTUATION, "")
    .replace(WHITESPACE, "")
    .replace(ARABIC_VOWEL_MARKS, "");
}

function removeAccents(answerKey: string): string {
  // Search folds й to и, but as an answer мои is another word than мой.
  return answerKey.split("й").map(toSearchKey).join("й");
}

export function gradeTypedAnswer(response: string, answers: string[], lang: LanguageCode): Verdict {
  const responseKey = getAnswerKey(response, lang);
  const answerKeys = answers.map((answer) => getAnswerKey(answer, lang));
  if (answerKeys.includes(responseKey)) return "correct";
  const differsInAccents = answerKeys.map(removeAccents).includes(removeAccents(responseKey));
  return differsInAccents ? "accent_mismatch" : "incorrect";
}
