import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { z } from "zod";

import { CODE_LIFETIME_MINUTES } from "@/core/account/credentials";
import { languageCodeSchema, type LanguageCode } from "@/core/languages";
import { parseJson } from "@/core/parseJson";

const LANGUAGE_KEY = "language";
const CODE_REQUEST_KEY = "code-request";

const codeRequestSchema = z.object({ email: z.string(), expiresAt: z.number() });

export function loadLanguage(): LanguageCode | undefined {
  return languageCodeSchema.safeParse(localStorage.getItem(LANGUAGE_KEY)).data;
}

export function saveLanguage(lang: LanguageCode): void {
  localStorage.setItem(LANGUAGE_KEY, lang);
}

/** Returns the address to which a code that is still valid was sent, or null. */
export function loadCodeRecipient(): string | null {
  const request = parseJson(localStorage.getItem(CODE_REQUEST_KEY) ?? "", codeRequestSchema);
  return request && request.expiresAt > Date.now() ? request.email : null;
}

/** Stored because the popup closes when the learner switches to their inbox. */
export function saveCodeRecipient(email: string): void {
  const expiresAt = Date.now() + minutesToMilliseconds(CODE_LIFETIME_MINUTES);
  localStorage.setItem(CODE_REQUEST_KEY, JSON.stringify({ email, expiresAt }));
}

export function clearStoredState(): void {
  localStorage.clear();
}
