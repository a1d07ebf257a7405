import { z } from "zod";

import { formalitySchema } from "../formality";
import { languageCodeSchema } from "../languages";
import {
  counterSchema,
  createOptionalTextSchema,
  encodedTokensSchema,
  idSchema,
  timestampSchema,
} from "./fields";

export const MAX_TOPIC_LENGTH = 200;
export const MAX_STORED_TEXT_LENGTH = 4000;
export const MAX_FIX_COUNT = 20;
const MAX_PATTERN_COUNT = 100;
export const MAX_FIX_LABEL_LENGTH = 200;
export const MAX_FIX_EXPLANATION_LENGTH = 500;

export const conversationFieldsSchema = z.strictObject({
  lang: languageCodeSchema,
  formality: formalitySchema,
  topic: createOptionalTextSchema(MAX_TOPIC_LENGTH),
  title: z.string().min(1).max(MAX_TOPIC_LENGTH),
  /** The library item that the conversation is about. */
  source_item_id: idSchema.nullable().default(null),
  last_message_at: timestampSchema,
  created_at: timestampSchema,
});

const fixSchema = z.strictObject({
  /** A key from the language's closed pattern list; null for spelling or word choice. */
  pattern_key: z.string().max(64).nullable(),
  /** `label` and `explanation` are in the learner's native language. */
  label: z.string().max(MAX_FIX_LABEL_LENGTH),
  explanation: z.string().max(MAX_FIX_EXPLANATION_LENGTH),
});
export type Fix = z.infer<typeof fixSchema>;

export const messageFieldsSchema = z.strictObject({
  conversation_id: idSchema,
  role: z.enum(["user", "assistant"]),
  /** Empty while a spoken turn awaits transcription. */
  text: z.string().max(MAX_STORED_TEXT_LENGTH),
  text_tokens: encodedTokensSchema,
  /** The formality in force when the turn was taken. */
  formality: formalitySchema,
  audio_url: createOptionalTextSchema(2000),
  /**
   * Outcome of the analysis of a learner's turn; null until it has run.
   * With `native_language`, `correction` holds the turn in the target language.
   */
  verdict: z
    .enum(["correct", "corrected", "native_language", "unchecked"])
    .nullable()
    .default(null),
  correction: createOptionalTextSchema(MAX_STORED_TEXT_LENGTH),
  correction_tokens: encodedTokensSchema,
  fixes: z.array(fixSchema).max(MAX_FIX_COUNT).default([]),
  /** Only the server uses it, to reverse the counts of a deleted turn. Release 1.0.0 omitted it. */
  correct_pattern_keys: z.array(z.string().max(64)).max(MAX_PATTERN_COUNT).optional(),
  translation: createOptionalTextSchema(MAX_STORED_TEXT_LENGTH),
  status: z.enum(["pending", "sent", "failed"]),
  created_at: timestampSchema,
});

export const grammarPatternFieldsSchema = z.strictObject({
  lang: languageCodeSchema,
  key: z.string().min(1).max(64),
  label: z.string().min(1).max(200),
  correct: counterSchema,
  wrong: counterSchema,
  last_seen: timestampSchema,
  example: z.string().max(MAX_STORED_TEXT_LENGTH),
});
