import { z } from "zod";

import { languageCodeSchema } from "../languages";
import { counterSchema, createOptionalTextSchema, idSchema, timestampSchema } from "./fields";

export const MAX_TERM_LENGTH = 200;
export const MAX_TRANSLATION_LENGTH = 500;
export const MAX_DEFINITION_LENGTH = 1000;
export const MAX_EXAMPLE_LENGTH = 1000;
export const MAX_READING_LENGTH = 500;
export const MAX_GRAMMAR_NOTE_LENGTH = 200;
export const BOX_COUNT = 5;

export const wordFieldsSchema = z.strictObject({
  lang: languageCodeSchema,
  term: z.string().min(1).max(MAX_TERM_LENGTH),
  /** Empty until the look-up has succeeded. */
  translation: z.string().max(MAX_TRANSLATION_LENGTH).default(""),
  definition: createOptionalTextSchema(MAX_DEFINITION_LENGTH),
  base_form: createOptionalTextSchema(MAX_TERM_LENGTH),
  reading: createOptionalTextSchema(MAX_READING_LENGTH),
  /** Part of speech and inflection, such as "verb, imperfect". */
  grammar_note: createOptionalTextSchema(MAX_GRAMMAR_NOTE_LENGTH),
  example: createOptionalTextSchema(MAX_EXAMPLE_LENGTH),
  source_item_id: idSchema.nullable().default(null),
  /** A page number in a document, or a cue's `start_ms` in a video. */
  source_position: z.int().nonnegative().nullable().default(null),
  source_conversation_id: idSchema.nullable().default(null),
  box: z.int().min(1).max(BOX_COUNT).default(1),
  score: z.int().min(0).max(100).default(0),
  starred: z.boolean().default(false),
  due_at: timestampSchema,
  reviews: counterSchema,
  lapses: counterSchema,
  created_at: timestampSchema,
});
