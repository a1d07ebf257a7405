import { z } from "zod";

import { AppError, type ErrorCode } from "../errors";

const authErrorSchema = z.object({ code: z.string() });

const AUTH_ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  // These three share a code, so that the message does not reveal whether an account exists.
  "auth/invalid-credential": "invalid_credentials",
  "auth/user-not-found": "invalid_credentials",
  "auth/wrong-password": "invalid_credentials",
  "auth/email-already-in-use": "email_in_use",
  "auth/weak-password": "weak_password",
  "auth/password-does-not-meet-requirements": "weak_password",
  "auth/user-disabled": "account_disabled",
  "auth/too-many-requests": "too_many_attempts",
  "auth/invalid-refresh-token": "unauthenticated",
  "auth/invalid-user-token": "unauthenticated",
  "auth/user-token-expired": "unauthenticated",
  "auth/network-request-failed": "network_unavailable",
};

/** Converts a rejection of the Firebase Auth SDK to the `AppError` that it stands for. */
export function decodeAuthError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  const authCode = authErrorSchema.safeParse(error).data?.code ?? "";
  return new AppError(AUTH_ERROR_CODES[authCode] ?? "internal", {}, { cause: error });
}
