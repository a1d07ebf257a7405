import { z } from "zod";

import { isUnspacedLanguage, type LanguageCode } from "../../languages";
import { containsTerm } from "../../text/termRanges";
import { defineExerciseRules } from "../ExerciseRules";
import { alternativesSchema, phraseSchema } from "../fields";
import { scrambleValues } from "../shuffle";
import { getAnswerKey } from "../typedAnswers";

const MIN_TILE_COUNT = 3;
const MAX_TILE_COUNT = 12;

/** Ignores all punctuation, which tiles may or may not carry. */
function getOrderKey(text: string, lang: LanguageCode): string {
  return getAnswerKey(text, lang).replace(/\p{P}/gu, "");
}

/** Returns the response for tiles placed in this order. */
export function joinTiles(tiles: string[], lang: LanguageCode): string {
  return tiles.join(isUnspacedLanguage(lang) ? "" : " ");
}

export const WORD_ORDER_RULES = defineExerciseRules({
  draftSchema: z.object({
    sentence: z.string(),
    words: z.array(z.string()),
    alternatives: z.array(z.string()),
    meaning: z.string(),
    explanation: z.string(),
  }),
  contentSchema: z.object({
    meaning: phraseSchema,
    sentence: phraseSchema,
    alternatives: alternativesSchema,
    /** `words` are in the order of the sentence, and `tiles` are the same, scrambled. */
    words: z.array(phraseSchema),
    tiles: z.array(phraseSchema).max(MAX_TILE_COUNT),
  }),

  buildContent({ meaning, sentence, alternatives, words: draftWords }, { lang, random }) {
    const words = draftWords.map((word) => word.trim()).filter((word) => getOrderKey(word, lang));
    return { meaning, sentence, alternatives, words, tiles: scrambleValues(words, random) };
  },

  findDefect({ sentence, words }, lang) {
    if (new Set(words).size < MIN_TILE_COUNT) return "invalid_fields";
    const makesSentence = getOrderKey(joinTiles(words, lang), lang) === getOrderKey(sentence, lang);
    return makesSentence ? undefined : "tiles_differ_from_sentence";
  },

  isTermTested: ({ sentence }, term, lang) => containsTerm(sentence, term, lang),

  gradeResponse({ sentence, alternatives }, response, lang) {
    const orderKeys = [sentence, ...alternatives].map((text) => getOrderKey(text, lang));
    return orderKeys.includes(getOrderKey(response, lang)) ? "correct" : "incorrect";
  },

  summarizeContent: ({ meaning, sentence }) => ({
    question: meaning,
    solution: [{ text: sentence }],
  }),
});
