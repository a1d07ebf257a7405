import { z } from "zod";

import type { Contract } from "./contract";
import { codeSchema, emailSchema, newPasswordSchema } from "../account/credentials";

export const ACCOUNT_ERROR_CODES = [
  "invalid_credentials",
  "email_in_use",
  "weak_password",
  "account_disabled",
  "too_many_attempts",
  "too_many_code_requests",
  "code_incorrect",
  "code_expired",
  "mail_failed",
] as const;

export const requestSignInCodeContract = {
  name: "requestSignInCode",
  timeoutSeconds: 45,
  input: z.object({ email: emailSchema }),
  output: z.object({}),
} satisfies Contract;

export const signInWithCodeContract = {
  name: "signInWithCode",
  timeoutSeconds: 45,
  input: z.object({
    email: emailSchema,
    code: codeSchema,
    /** Resets the password and ends every other session. */
    new_password: newPasswordSchema.nullish(),
  }),
  output: z.object({
    /** For `signInWithCustomToken`. */
    token: z.string(),
    /** True if the account had a password from before its address was confirmed. */
    was_password_removed: z.boolean(),
  }),
} satisfies Contract;

export const confirmEmailContract = {
  name: "confirmEmail",
  timeoutSeconds: 45,
  input: z.object({ code: codeSchema }),
  output: z.object({}),
} satisfies Contract;

export const deleteAccountContract = {
  name: "deleteAccount",
  timeoutSeconds: 540,
  input: z.object({}),
  output: z.object({}),
} satisfies Contract;

/** Public, because the device that asks has lost its session. User ids are not guessable. */
export const getAccountStatusContract = {
  name: "getAccountStatus",
  timeoutSeconds: 45,
  input: z.object({ user_id: z.string().regex(/^[A-Za-z0-9-]{1,128}$/) }),
  output: z.object({ is_deleted: z.boolean() }),
} satisfies Contract;

export const getAllowanceContract = {
  name: "getAllowance",
  timeoutSeconds: 45,
  input: z.object({}),
  output: z.object({ used_count: z.int(), limit: z.int() }),
} satisfies Contract;
