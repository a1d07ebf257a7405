import { z } from "zod";

import { clozeSchema, createCloze } from "../cloze";
import { defineExerciseRules } from "../ExerciseRules";
import { phraseSchema } from "../fields";
import { gradeTypedAnswer } from "../typedAnswers";

/** The answer is the learner's starred word itself, so a generator only describes it. */
export const STARRED_RULES = defineExerciseRules({
  draftSchema: z.object({ clue: z.string(), sentence: z.string(), explanation: z.string() }),
  contentSchema: z.object({
    clue: phraseSchema,
    cloze: clozeSchema.nullable(),
    answer: phraseSchema,
  }),

  buildContent({ clue, sentence }, { lang, term }) {
    const answer = term ?? "";
    const cloze = createCloze(sentence, answer, lang);
    return { clue, cloze: cloze.hidden ? cloze : null, answer };
  },

  findDefect: () => undefined,
  isTermTested: () => true,
  gradeResponse: ({ answer }, response, lang) => gradeTypedAnswer(response, [answer], lang),
  summarizeContent: ({ clue, answer }) => ({ question: clue, solution: [{ text: answer }] }),
});
