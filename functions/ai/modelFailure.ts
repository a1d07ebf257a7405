import { z } from "zod";

import type { ErrorCode } from "@/core/errors";

export const ERROR_CODES_BY_FAILURE = {
  transient: "ai_unavailable",
  rejected: "ai_request_rejected",
  schema_rejected: "ai_request_rejected",
  context_overflow: "ai_request_rejected",
  token_limit: "ai_invalid_response",
  invalid_content: "ai_invalid_response",
} satisfies Record<string, ErrorCode>;

export type FailureKind = keyof typeof ERROR_CODES_BY_FAILURE;

/** The cause of one failed attempt. It holds no response text, so it is safe to log. */
export class ModelFailure extends Error {
  readonly kind: FailureKind;
  readonly httpStatus: number | undefined;

  constructor(kind: FailureKind, httpStatus?: number) {
    super(`Model request failed: kind=${kind}, httpStatus=${httpStatus}`);
    this.name = "ModelFailure";
    this.kind = kind;
    this.httpStatus = httpStatus;
  }
}

const httpErrorSchema = z.object({ status: z.int(), message: z.string(), code: z.unknown() });

// Servers share no error codes for these two cases, only vocabulary.
const CONTEXT_OVERFLOW_MESSAGE = /context[ _](size|length|window)/i;
const SCHEMA_REJECTED_MESSAGE = /response_format|schema/i;

function getFailureKind({ status, message, code }: z.infer<typeof httpErrorSchema>): FailureKind {
  if (CONTEXT_OVERFLOW_MESSAGE.test(message)) return "context_overflow";
  if (SCHEMA_REJECTED_MESSAGE.test(message)) return "schema_rejected";
  if (code === "insufficient_quota") return "rejected";
  return status === 408 || status === 429 || status >= 500 ? "transient" : "rejected";
}

/** An SDK error without an HTTP status is a lost connection, a timeout or an error event. */
export function toModelFailure(error: unknown): ModelFailure {
  if (error instanceof ModelFailure) return error;
  const httpError = httpErrorSchema.safeParse(error).data;
  return httpError
    ? new ModelFailure(getFailureKind(httpError), httpError.status)
    : new ModelFailure("transient");
}
