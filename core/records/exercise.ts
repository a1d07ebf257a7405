import { z } from "zod";

import { languageCodeSchema } from "../languages";
import { idSchema, timestampSchema } from "./fields";

export const ITEMS_PER_SET = 10;
export const MAX_RESPONSE_LENGTH = 400;

export const EXERCISE_TYPES = [
  "gap_fill",
  "reading_comp",
  "listening_comp",
  "word_order",
  "starred",
  "reading_match",
  "info_extract",
  "grammar",
] as const;
export const exerciseTypeSchema = z.enum(EXERCISE_TYPES);
export type ExerciseType = z.infer<typeof exerciseTypeSchema>;

export const exerciseSetFieldsSchema = z.strictObject({
  lang: languageCodeSchema,
  source_kind: z.enum(["words", "item", "grammar"]),
  /** The id of the library item or of the grammar pattern. */
  source_id: idSchema.nullable().default(null),
  types: z.array(exerciseTypeSchema).min(1).max(EXERCISE_TYPES.length),
  /** JSON, so that items are validated only when their set is opened: see `parseItems`. */
  items: z.string().max(60_000),
  created_at: timestampSchema,
});

/** A wrong answer to the item at `index`. `response` is empty if the item was skipped. */
export const missSchema = z.strictObject({
  index: z.int().nonnegative(),
  response: z.string().max(MAX_RESPONSE_LENGTH),
});

export const exerciseAttemptFieldsSchema = z.strictObject({
  set_id: idSchema,
  correct: z.int().nonnegative(),
  total: z.int().positive(),
  misses: z.array(missSchema).max(ITEMS_PER_SET).default([]),
  finished_at: timestampSchema,
});
