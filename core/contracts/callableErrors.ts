import { z } from "zod";

import { AppError, errorPayloadSchema, type ErrorCode } from "../errors";

const callableErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: errorPayloadSchema.optional().catch(undefined),
});

const TRANSPORT_ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  "functions/unauthenticated": "unauthenticated",
  "functions/deadline-exceeded": "timeout",
  "functions/unavailable": "network_unavailable",
  "auth/network-request-failed": "network_unavailable",
};

/** Converts a rejection of the Firebase callable SDK to the `AppError` that it stands for. */
export function decodeCallableError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  const parsed = callableErrorSchema.safeParse(error);
  if (!parsed.success) return new AppError("internal", {}, { cause: error });

  const { code, message, details } = parsed.data;
  if (details) return new AppError(details.code, details.params);

  // The SDK reports a failed connection as `internal`, with HTTP status 0 in the message.
  const isConnectionFailure = message.endsWith("[0]");
  const fallbackCode = isConnectionFailure ? "network_unavailable" : "internal";
  return new AppError(TRANSPORT_ERROR_CODES[code] ?? fallbackCode, {}, { cause: error });
}
