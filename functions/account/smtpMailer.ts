import { AppError } from "@/core/errors";
import { logError } from "@/functions/platform/logging";
import { getRequiredSetting } from "@/functions/platform/settings";

import type { Mailer } from "./Mailer";

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(): Mailer {
  return {
    async send(mail) {
      const url = getRequiredSetting("SMTP_URL");
      const from = getRequiredSetting("MAIL_FROM");
      const { createTransport } = await import("nodemailer");
      try {
        const transport = createTransport({
          url,
          connectionTimeout: SMTP_TIMEOUT_MS,
          greetingTimeout: SMTP_TIMEOUT_MS,
          socketTimeout: SMTP_TIMEOUT_MS,
        });
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        logError("The server in SMTP_URL did not accept a mail", error);
        throw new AppError("mail_failed");
      }
    },
  };
}
