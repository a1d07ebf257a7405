import { z } from "zod";

import { ACCOUNT_ERROR_CODES } from "./contracts/account";
import { EXERCISE_ERROR_CODES } from "./contracts/exercises";
import { PDF_ERROR_CODES } from "./contracts/pdf";
import { TUTOR_ERROR_CODES } from "./contracts/tutor";
import { VIDEO_ERROR_CODES } from "./contracts/video";

export const GENERAL_ERROR_CODES = [
  "unauthenticated",
  "session_revoked",
  "account_deleted",
  "invalid_input",
  "not_found",
  "setting_missing",
  "network_unavailable",
  "timeout",
  "storage_write_failed",
  "storage_format_unsupported",
  "internal",
] as const;

/** The part of an error that crosses the network. The app owns the wording for each code. */
export const errorPayloadSchema = z.object({
  code: z.enum([
    ...GENERAL_ERROR_CODES,
    ...ACCOUNT_ERROR_CODES,
    ...TUTOR_ERROR_CODES,
    ...PDF_ERROR_CODES,
    ...VIDEO_ERROR_CODES,
    ...EXERCISE_ERROR_CODES,
  ]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type ErrorCode = z.infer<typeof errorPayloadSchema>["code"];
export type ErrorParams = z.infer<typeof errorPayloadSchema>["params"];

/** An expected failure. `params` reach the app and the logs, so they never hold a learner's text. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(params)}`, options);
    this.name = "AppError";
    this.code = code;
    this.params = params;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "internal";
}
