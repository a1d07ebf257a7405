import type { ErrorCode } from "@/core/errors";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;
const MAX_REFUSAL_COUNT = 4;

/** The request never reached the tutor, so it is retried without limit. */
const DELIVERY_ERROR_CODES: ErrorCode[] = [
  "network_unavailable",
  "unauthenticated",
  "session_revoked",
  "storage_write_failed",
];

const TRANSIENT_REFUSAL_CODES: ErrorCode[] = [
  "ai_unavailable",
  "ai_invalid_response",
  "timeout",
  "internal",
];

/**
 * Returns the delay before the next attempt at a turn, or undefined if the turn has failed.
 * `errorCodes` has one code for each attempt so far.
 */
export function getRetryDelayMs(errorCodes: readonly ErrorCode[]): number | undefined {
  const refusalCodes = errorCodes.filter((code) => !DELIVERY_ERROR_CODES.includes(code));
  const isRetryable =
    refusalCodes.length < MAX_REFUSAL_COUNT &&
    refusalCodes.every((code) => TRANSIENT_REFUSAL_CODES.includes(code));
  if (!isRetryable) return undefined;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (errorCodes.length - 1), MAX_RETRY_DELAY_MS);
}
