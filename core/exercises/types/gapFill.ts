import { z } from "zod";

import { clozeSchema, createCloze, formatCloze } from "../cloze";
import { defineExerciseRules } from "../ExerciseRules";
import { optionalPhraseSchema, optionsSchema, phraseSchema } from "../fields";
import { buildOptions, findChoiceDefect, gradeChoice } from "../options";
import { getAnswerKey } from "../typedAnswers";

export const GAP_FILL_RULES = defineExerciseRules({
  draftSchema: z.object({
    sentence: z.string(),
    answer: z.string(),
    distractors: z.array(z.string()),
    hint: z.string(),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    cloze: clozeSchema,
    hint: optionalPhraseSchema,
    options: optionsSchema,
    answer: phraseSchema,
  }),

  buildContent: ({ sentence, answer, distractors, hint }, { lang, random }) => ({
    cloze: createCloze(sentence, answer, lang),
    hint,
    options: buildOptions(answer, distractors, random),
    answer,
  }),

  findDefect(content, lang) {
    const { before, hidden, after } = content.cloze;
    const hasContext = getAnswerKey(before + after, lang) !== "";
    return hidden && hasContext ? findChoiceDefect(content, lang) : "answer_not_once_in_sentence";
  },

  isTermTested: ({ answer }, term, lang) => getAnswerKey(answer, lang) === getAnswerKey(term, lang),
  gradeResponse: gradeChoice,
  summarizeContent: ({ hint, cloze }) => ({
    question: hint,
    solution: [{ text: formatCloze(cloze) }],
  }),
});
