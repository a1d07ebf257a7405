export type ExerciseGenerator = object;
