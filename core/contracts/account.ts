export const ACCOUNT_ERROR_CODES = ["invalid_credentials"] as const;
