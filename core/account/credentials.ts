import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;
const MAX_UNNORMALIZED_CODE_LENGTH = 32;
const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;
const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

/** The digits 0 to 9 as Arabic, Persian, Hindi and full-width keypads type them. */
const LOCALIZED_DIGITS = ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "०१२३४५६७८९", "０１２３４５６７８９"].join(
  "",
);

function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, "").replace(/\D/g, (character) => {
    const index = LOCALIZED_DIGITS.indexOf(character);
    return index === -1 ? character : String(index % 10);
  });
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address.")
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const codeSchema = z
  .string()
  .max(MAX_UNNORMALIZED_CODE_LENGTH, { error: INVALID_CODE_MESSAGE, abort: true })
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});
