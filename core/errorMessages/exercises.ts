import type { ErrorMessages } from "./ErrorMessages";
import type { EXERCISE_ERROR_CODES } from "../contracts/exercises";

export const EXERCISE_ERROR_MESSAGES: ErrorMessages<typeof EXERCISE_ERROR_CODES> = {
  source_too_small: "Add more words first",
  no_starred_words: "Star a word first, or choose other exercise types.",
};
