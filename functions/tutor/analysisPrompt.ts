import { z } from "zod";

import type { ConversationContext } from "@/core/contracts/tutor";
import type { LanguageCode } from "@/core/languages";
import { MAX_FIX_COUNT } from "@/core/records/conversation";
import { getGrammarPatterns } from "@/core/tutor/grammar";
import type { Prompt } from "@/functions/ai/modelClient";
import { getLanguageName, QUOTED_DATA_RULE, quoteData } from "@/functions/ai/prompts";

import { requiredTextSchema } from "./modelText";
import type { LearnerTurn } from "./Tutor";

const UNLISTED_PATTERN_KEY = "other";
const MAX_CORRECT_PATTERN_COUNT = 3;

export type AnalysisOutput = {
  is_native_language: boolean;
  corrected: string;
  fixes: { pattern_key: string; label: string; explanation: string }[];
  correct_pattern_keys: string[];
  translation: string;
};

/**
 * `enum` and `maxItems` are metadata, so they constrain the model without failing the validation
 * of an otherwise usable answer. Without `maxItems`, a weak model repeats items to the token limit.
 */
export function createAnalysisSchema(lang: LanguageCode): z.ZodType<AnalysisOutput> {
  const patternKeys = getGrammarPatterns(lang).map(({ key }) => key);
  const fixSchema = z.object({
    pattern_key: z.string().meta({ enum: [...patternKeys, UNLISTED_PATTERN_KEY] }),
    label: z.string().trim(),
    explanation: z.string().trim(),
  });
  return z.object({
    is_native_language: z.boolean(),
    corrected: requiredTextSchema,
    fixes: z.array(fixSchema).meta({ maxItems: MAX_FIX_COUNT }),
    correct_pattern_keys: z
      .array(z.string().meta({ enum: patternKeys }))
      .meta({ maxItems: MAX_CORRECT_PATTERN_COUNT }),
    translation: requiredTextSchema,
  });
}

function buildSystemPrompt({ lang, native_lang, level }: ConversationContext): string {
  const language = getLanguageName(lang);
  const nativeLanguage = getLanguageName(native_lang);
  const patterns = getGrammarPatterns(lang).map(({ key, label }) => `${key} (${label})`);
  return [
    `You check one chat message from a learner of ${language} at level ${level}.`,
    "Fix only real errors, with the fewest possible edits. If the message is right, return it unchanged.",
    "Keep the learner's meaning, wording, register and regional variety. Do not improve the style.",
    QUOTED_DATA_RULE,
    `Pattern keys: ${patterns.join(", ")}.`,
    "Answer with one JSON object that has these keys, in this order:",
    `"is_native_language": true only if the message is mostly not in ${language}.`,
    `"corrected": the whole message with its errors fixed or, if it is not in ${language}, how to say it in ${language}.`,
    '"fixes": an array with one object per error that you fixed, which has these keys:',
    `  "pattern_key": one of the pattern keys, or "${UNLISTED_PATTERN_KEY}" for spelling and word choice.`,
    `  "label": the name of that pattern or kind of error, in ${nativeLanguage}.`,
    `  "explanation": why, in one short sentence of plain ${nativeLanguage}.`,
    `"correct_pattern_keys": an array of up to ${MAX_CORRECT_PATTERN_COUNT} pattern keys that the learner clearly used correctly.`,
    `"translation": the corrected message in ${nativeLanguage}.`,
  ].join("\n");
}

export function buildAnalysisPrompt(context: ConversationContext, turn: LearnerTurn): Prompt {
  const partnerMessage = context.history.findLast(({ role }) => role === "assistant");
  const lines = [`The conversation is in the ${context.formality} register.`];
  if (partnerMessage) lines.push(`The partner said: ${quoteData(partnerMessage.text)}`);
  if (turn.is_spoken) lines.push("The message was spoken: ignore its spelling and punctuation.");
  lines.push(`Message to check: ${quoteData(turn.text)}`);
  return {
    systemPrompt: buildSystemPrompt(context),
    turns: [{ role: "user", content: lines.join("\n") }],
  };
}
