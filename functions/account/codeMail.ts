import { CODE_LIFETIME_MINUTES } from "@/core/account/credentials";

import type { Mail } from "./Mailer";

export function createCodeMail(email: string, code: string): Mail {
  const paragraphs = [
    `Your Verbena code is ${code}`,
    `Enter it within ${CODE_LIFETIME_MINUTES} minutes. It works once. Don't share it with anyone.`,
    "If you didn't ask for a code, you can ignore this email.",
  ];
  return { to: email, subject: "Your Verbena code", text: paragraphs.join("\n\n") };
}
