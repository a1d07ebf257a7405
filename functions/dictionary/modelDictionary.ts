import { z } from "zod";

import type { Meaning } from "@/core/contracts/dictionary";
import { AppError } from "@/core/errors";
import {
  MAX_DEFINITION_LENGTH,
  MAX_GRAMMAR_NOTE_LENGTH,
  MAX_READING_LENGTH,
  MAX_TERM_LENGTH,
  MAX_TRANSLATION_LENGTH,
} from "@/core/records/word";
import { truncateText } from "@/core/text/characters";
import type { ModelClient } from "@/functions/ai/modelClient";
import { quoteData } from "@/functions/ai/prompts";

import type { Dictionary } from "./Dictionary";
import { buildLookupPrompt, buildTranslationPrompt } from "./dictionaryPrompts";

const REQUEST_OPTIONS = { temperature: 0, timeoutMs: 30_000 };

const lookupResponseSchema = z.object({
  base_form: z.string(),
  grammar_note: z.string(),
  translation: z.string(),
  definition: z.string(),
  reading: z.string(),
});
const translationResponseSchema = z.object({ translation: z.string() });

function toOptionalText(text: string, maxLength: number): string | null {
  return truncateText(text.trim(), maxLength) || null;
}

function toMeaning(response: z.infer<typeof lookupResponseSchema>): Meaning | null {
  const translation = toOptionalText(response.translation, MAX_TRANSLATION_LENGTH);
  if (!translation) return null;
  return {
    translation,
    definition: toOptionalText(response.definition, MAX_DEFINITION_LENGTH),
    base_form: toOptionalText(response.base_form, MAX_TERM_LENGTH),
    reading: toOptionalText(response.reading, MAX_READING_LENGTH),
    grammar_note: toOptionalText(response.grammar_note, MAX_GRAMMAR_NOTE_LENGTH),
  };
}

export function createModelDictionary(modelClient: ModelClient): Dictionary {
  return {
    async lookUpWord(request) {
      const sentenceLine = request.example ? `Sentence: ${quoteData(request.example)}\n` : "";
      const response = await modelClient.completeJson({
        ...REQUEST_OPTIONS,
        schemaName: "word_lookup",
        schema: lookupResponseSchema,
        systemPrompt: buildLookupPrompt(request),
        turns: [{ role: "user", content: `${sentenceLine}Term: ${quoteData(request.term)}` }],
        maxTokens: 600,
      });
      return toMeaning(response);
    },

    async translateSentence(request) {
      const response = await modelClient.completeJson({
        ...REQUEST_OPTIONS,
        schemaName: "sentence_translation",
        schema: translationResponseSchema,
        systemPrompt: buildTranslationPrompt(request),
        turns: [{ role: "user", content: quoteData(request.text) }],
        maxTokens: 400 + 2 * request.text.length,
      });
      const translation = response.translation.trim();
      if (!translation) throw new AppError("ai_invalid_response");
      return translation;
    },
  };
}
