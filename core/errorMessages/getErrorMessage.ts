import { AppError, getErrorCode, type ErrorCode } from "../errors";
import { ACCOUNT_ERROR_MESSAGES } from "./account";
import type { ErrorMessages } from "./ErrorMessages";
import { EXERCISE_ERROR_MESSAGES } from "./exercises";
import { GENERAL_ERROR_MESSAGES } from "./general";
import { PDF_ERROR_MESSAGES } from "./pdf";
import { TUTOR_ERROR_MESSAGES } from "./tutor";
import { VIDEO_ERROR_MESSAGES } from "./video";

const ERROR_MESSAGES: ErrorMessages<ErrorCode[]> = {
  ...GENERAL_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...TUTOR_ERROR_MESSAGES,
  ...PDF_ERROR_MESSAGES,
  ...VIDEO_ERROR_MESSAGES,
  ...EXERCISE_ERROR_MESSAGES,
};

/** Returns what to tell the learner about any thrown value. */
export function getErrorMessage(error: unknown): string {
  const message = ERROR_MESSAGES[getErrorCode(error)];
  return typeof message === "string"
    ? message
    : message(error instanceof AppError ? error.params : {});
}
