import type { ErrorMessages } from "./ErrorMessages";
import type { ACCOUNT_ERROR_CODES } from "../contracts/account";
import { formatCount } from "../text/format";

function formatDelay(minuteCount: number): string {
  return minuteCount < 60
    ? formatCount(minuteCount, "minute")
    : formatCount(Math.ceil(minuteCount / 60), "hour");
}

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages<typeof ACCOUNT_ERROR_CODES> = {
  invalid_credentials: "That email and password do not match.",
  email_in_use: "This address already has an account. Go back to sign in, or to get a code.",
  weak_password: "That password is too easy to guess. Choose a stronger one.",
  account_disabled: "This account has been suspended.",
  too_many_attempts: "Too many tries. Wait a little, then try again.",
  too_many_code_requests: ({ retry_after_minutes }) =>
    `Too many codes were requested. Try again in ${formatDelay(Number(retry_after_minutes))}.`,
  code_incorrect: ({ remaining_attempts }) =>
    remaining_attempts === 0
      ? "That code isn't right, and that was the last try. Ask for a new code."
      : `That code isn't right. ${formatCount(Number(remaining_attempts), "try", "tries")} left.`,
  code_expired: "That code is no longer valid. Ask for a new one.",
  mail_failed: "The email couldn't be sent. Check the address and try again.",
};
