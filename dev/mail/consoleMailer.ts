import type { Mailer } from "@/functions/account/Mailer";

/** Prints each mail in the terminal instead of sending it. */
export function createConsoleMailer(): Mailer {
  return {
    async send({ to, subject, text }) {
      console.log(`Mail to ${to}: ${subject}\n${text}`);
    },
  };
}
