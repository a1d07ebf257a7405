import type { GENERAL_ERROR_CODES } from "../errors";
import type { ErrorMessages } from "./ErrorMessages";

export const GENERAL_ERROR_MESSAGES: ErrorMessages<typeof GENERAL_ERROR_CODES> = {
  unauthenticated: "Sign in again to continue.",
  session_revoked: "You were signed out to protect your account. Sign in again to continue.",
  account_deleted: "This account has been deleted.",
  invalid_input: "That couldn't be saved. Check what you entered and try again.",
  not_found: "That's no longer here. It may have been deleted on another device.",
  setting_missing: ({ name }) => `This feature isn't set up yet: the setting ${name} is missing.`,
  network_unavailable: "Verbena can't be reached. Check your connection and try again.",
  timeout: "That took too long. Try again.",
  storage_write_failed: "Not saved: your device may be out of space. Free some up and try again.",
  storage_format_unsupported:
    "Your data was saved by a newer version of Verbena. Update the app to open it.",
  internal: "Something went wrong. Try again in a moment.",
};
