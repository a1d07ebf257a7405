import type { LanguageCode } from "../languages";
import type { ItemDefect, Verdict } from "./ExerciseRules";
import { shuffleValues, type Random } from "./shuffle";
import { getAnswerKey } from "./typedAnswers";

export const DISTRACTOR_COUNT = 3;

type Choice = { options: string[]; answer: string };

export function buildOptions(answer: string, distractors: string[], random: Random): string[] {
  return shuffleValues([answer, ...distractors.slice(0, DISTRACTOR_COUNT)], random);
}

export function areTextsDistinct(texts: string[], lang: LanguageCode): boolean {
  return new Set(texts.map((text) => getAnswerKey(text, lang))).size === texts.length;
}

export function findChoiceDefect(
  { options, answer }: Choice,
  lang: LanguageCode,
): ItemDefect | undefined {
  if (!areTextsDistinct(options, lang)) return "options_not_distinct";
  return options.includes(answer) ? undefined : "answer_not_among_options";
}

export function gradeChoice({ answer }: Choice, response: string): Verdict {
  return response === answer ? "correct" : "incorrect";
}
