export const EXERCISE_ERROR_CODES = ["source_too_small"] as const;
