import { z } from "zod";

import { containsTerm } from "../../text/termRanges";
import { defineExerciseRules } from "../ExerciseRules";
import { optionalPhraseSchema, phraseSchema } from "../fields";
import { findChoiceDefect, gradeChoice } from "../options";

/** The options are the lines of a notice, menu or passage, so they keep their order. */
export const INFO_EXTRACT_RULES = defineExerciseRules({
  draftSchema: z.object({
    title: z.string(),
    lines: z.array(z.string()),
    question: z.string(),
    answer: z.string(),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    title: optionalPhraseSchema,
    question: phraseSchema,
    options: z.array(phraseSchema).min(3).max(6),
    answer: phraseSchema,
  }),

  buildContent({ title, lines, question, answer }, { lang }) {
    // A draft may quote only the fact, which is enough if a single line holds it.
    const matchingLines = lines.filter((line) => containsTerm(line, answer, lang));
    const answerLine = matchingLines.length === 1 ? matchingLines[0] : answer;
    return { title, question, options: lines, answer: answerLine };
  },

  findDefect: findChoiceDefect,
  isTermTested: ({ answer }, term, lang) => containsTerm(answer, term, lang),
  gradeResponse: gradeChoice,
  summarizeContent: ({ question, answer }) => ({ question, solution: [{ text: answer }] }),
});
