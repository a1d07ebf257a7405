import { z } from "zod";

import { containsTerm } from "../../text/termRanges";
import { defineExerciseRules } from "../ExerciseRules";
import { alternativesSchema, phraseSchema } from "../fields";
import { getExactKey, gradeTypedAnswer } from "../typedAnswers";

function matchesExactly(text: string, answers: string[]): boolean {
  return answers.map(getExactKey).includes(getExactKey(text));
}

export const APPLIED_GRAMMAR_RULES = defineExerciseRules({
  draftSchema: z.object({
    instruction: z.string(),
    sentence: z.string(),
    answer: z.string(),
    alternatives: z.array(z.string()),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    instruction: phraseSchema,
    sentence: phraseSchema,
    answer: phraseSchema,
    alternatives: alternativesSchema,
  }),

  buildContent: (draft) => draft,

  findDefect: ({ sentence, answer, alternatives }) =>
    matchesExactly(sentence, [answer, ...alternatives]) ? "answer_equals_sentence" : undefined,

  isTermTested: ({ answer }, term, lang) => containsTerm(answer, term, lang),

  /** Case, spaces or accents are not forgiven when they are the very thing to fix. */
  gradeResponse({ sentence, answer, alternatives }, response, lang) {
    const answers = [answer, ...alternatives];
    if (matchesExactly(response, answers)) return "correct";

    const unchangedVerdict = gradeTypedAnswer(sentence, answers, lang);
    const verdict = gradeTypedAnswer(response, answers, lang);
    return unchangedVerdict === "correct" || verdict === unchangedVerdict ? "incorrect" : verdict;
  },

  summarizeContent: ({ instruction, answer }) => ({
    question: instruction,
    solution: [{ text: answer }],
  }),
});
