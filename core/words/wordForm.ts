import { z } from "zod";

import {
  MAX_DEFINITION_LENGTH,
  MAX_EXAMPLE_LENGTH,
  MAX_READING_LENGTH,
  MAX_TERM_LENGTH,
  MAX_TRANSLATION_LENGTH,
} from "@/core/records/word";
import { formatNumber } from "@/core/text/format";

import { cleanTerm } from "./terms";

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

function createOptionalInputSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export const wordFormSchema = z.object({
  term: z
    .string()
    .transform(cleanTerm)
    .pipe(createTextSchema(MAX_TERM_LENGTH).regex(/[\p{L}\p{N}]/u, "Type a word or a phrase.")),
  /** May be empty: the meaning is then looked up. */
  translation: createTextSchema(MAX_TRANSLATION_LENGTH),
  reading: createOptionalInputSchema(MAX_READING_LENGTH),
  definition: createOptionalInputSchema(MAX_DEFINITION_LENGTH),
  example: createOptionalInputSchema(MAX_EXAMPLE_LENGTH),
});

export type WordFormInput = z.input<typeof wordFormSchema>;
export type WordFormValues = z.output<typeof wordFormSchema>;

export function toWordFormInput(word?: WordFormValues): WordFormInput {
  return {
    term: word?.term ?? "",
    translation: word?.translation ?? "",
    reading: word?.reading ?? "",
    definition: word?.definition ?? "",
    example: word?.example ?? "",
  };
}
