import { z } from "zod";

import { containsTerm } from "../../text/termRanges";
import { defineExerciseRules } from "../ExerciseRules";
import { optionsSchema } from "../fields";
import { areTextsDistinct } from "../options";
import { scrambleValues } from "../shuffle";

/** Returns the response for the meanings given to the texts, in the order of the texts. */
export function joinMeanings(meanings: string[]): string {
  return meanings.join("\n");
}

export const READING_MATCH_RULES = defineExerciseRules({
  draftSchema: z.object({
    pairs: z.array(z.object({ text: z.string(), meaning: z.string() })),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    texts: optionsSchema,
    /** `meanings` are in the order of `texts`, and `options` are the same, scrambled. */
    meanings: optionsSchema,
    options: optionsSchema,
  }),

  buildContent({ pairs }, { random }) {
    const meanings = pairs.map(({ meaning }) => meaning.trim());
    const texts = pairs.map(({ text }) => text);
    return { texts, meanings, options: scrambleValues(meanings, random) };
  },

  findDefect({ texts, meanings }, lang) {
    const isUnambiguous = areTextsDistinct(texts, lang) && areTextsDistinct(meanings, lang);
    return isUnambiguous ? undefined : "options_not_distinct";
  },

  isTermTested: ({ texts }, term, lang) => texts.some((text) => containsTerm(text, term, lang)),

  gradeResponse: ({ meanings }, response) =>
    response === joinMeanings(meanings) ? "correct" : "incorrect",

  summarizeContent: ({ texts, meanings }) => ({
    question: "",
    solution: texts.map((text, index) => ({ text, meaning: meanings[index] })),
  }),
});
