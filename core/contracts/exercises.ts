import { z } from "zod";

import { languageCodeSchema } from "../languages";
import type { Contract } from "./contract";
import { exerciseSetFieldsSchema } from "../records/exercise";
import { idSchema } from "../records/fields";
import { collectionRecordsSchema } from "../records/validation";

export const EXERCISE_ERROR_CODES = ["source_too_small", "no_starred_words"] as const;

const exerciseSourceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("words"), lang: languageCodeSchema }),
  z.object({ kind: z.literal("item"), id: idSchema }),
  z.object({ kind: z.literal("grammar"), id: idSchema }),
]);
export type ExerciseSource = z.infer<typeof exerciseSourceSchema>;

/** Generates and stores an exercise set. The source is read on the server, so sync first. */
export const generateExercisesContract = {
  name: "generateExercises",
  timeoutSeconds: 300,
  input: z.object({ source: exerciseSourceSchema, types: exerciseSetFieldsSchema.shape.types }),
  chunk: z.object({ ready_count: z.int() }),
  output: z.object({ set_id: idSchema, records: collectionRecordsSchema }),
} satisfies Contract;

export type ExerciseRequest = z.infer<typeof generateExercisesContract.input>;
