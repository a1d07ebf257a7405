import { generateExercisesContract } from "@/core/contracts/exercises";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import type { ExerciseGenerator } from "./ExerciseGenerator";
import { generateExerciseSet } from "./generateExerciseSet";

export function createExerciseFunctions(generator: ExerciseGenerator): Record<string, Callable> {
  return {
    generateExercises: defineCallable(generateExercisesContract, ({ userId, input, sendChunk }) =>
      generateExerciseSet(generator, userId, input, (ready_count) => sendChunk({ ready_count })),
    ),
  };
}
