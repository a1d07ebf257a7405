import type { ACCOUNT_ERROR_CODES } from "@/core/contracts/account";

import type { ErrorMessages } from "./ErrorMessages";

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages<typeof ACCOUNT_ERROR_CODES> = {
  invalid_credentials: "That email and password do not match.",
};
