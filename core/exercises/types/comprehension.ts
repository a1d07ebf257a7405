import { z } from "zod";

import { containsTerm } from "../../text/termRanges";
import { defineExerciseRules } from "../ExerciseRules";
import { optionsSchema, passageSchema, phraseSchema } from "../fields";
import { buildOptions, findChoiceDefect, gradeChoice } from "../options";

/** Reading and listening comprehension differ only in how the passage is presented. */
export const COMPREHENSION_RULES = defineExerciseRules({
  draftSchema: z.object({
    passage: z.string(),
    question: z.string(),
    answer: z.string(),
    distractors: z.array(z.string()),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    passage: passageSchema,
    question: phraseSchema,
    options: optionsSchema,
    answer: phraseSchema,
  }),

  buildContent: ({ passage, question, answer, distractors }, { random }) => ({
    passage,
    question,
    options: buildOptions(answer, distractors, random),
    answer,
  }),

  findDefect: findChoiceDefect,
  isTermTested: ({ passage }, term, lang) => containsTerm(passage, term, lang),
  gradeResponse: gradeChoice,
  summarizeContent: ({ question, answer }) => ({ question, solution: [{ text: answer }] }),
});
