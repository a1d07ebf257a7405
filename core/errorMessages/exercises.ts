import type { EXERCISE_ERROR_CODES } from "@/core/contracts/exercises";

import type { ErrorMessages } from "./ErrorMessages";

export const EXERCISE_ERROR_MESSAGES: ErrorMessages<typeof EXERCISE_ERROR_CODES> = {
  source_too_small: "Add more words first",
  no_starred_words: "Star a word first, or choose other exercise types.",
};
