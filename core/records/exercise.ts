import { z } from "zod";

import { languageCodeSchema } from "@/core/languages";

import { idSchema, timestampSchema } from "./fields";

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
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const exerciseSetFieldsSchema = z.strictObject({
  lang: languageCodeSchema,
  source_kind: z.enum(["words", "item", "grammar"]),
  source_id: idSchema.nullable().default(null),
  types: z.array(z.enum(EXERCISE_TYPES)).min(1).max(EXERCISE_TYPES.length),
  /** JSON, because Firestore cannot store nested arrays. */
  items: z.string().max(60_000),
  created_at: timestampSchema,
});

export const exerciseAttemptFieldsSchema = z.strictObject({
  set_id: idSchema,
  correct: z.int().nonnegative(),
  total: z.int().positive(),
  finished_at: timestampSchema,
});
