import { z } from "zod";

import { languageCodeSchema } from "../languages";
import { nativeLanguageCodeSchema } from "../nativeLanguages";
import type { Contract, ContractInput } from "./contract";
import { MAX_CUE_LENGTH } from "../records/library";
import { wordFieldsSchema } from "../records/word";

const meaningSchema = wordFieldsSchema.pick({
  translation: true,
  definition: true,
  base_form: true,
  reading: true,
  grammar_note: true,
});
export type Meaning = z.infer<typeof meaningSchema>;

export const lookUpWordContract = {
  name: "lookUpWord",
  timeoutSeconds: 40,
  input: wordFieldsSchema
    .pick({ lang: true, term: true, example: true })
    .extend({ native_lang: nativeLanguageCodeSchema }),
  /** `meaning` is null for a term that the dictionary does not know. */
  output: z.object({ meaning: meaningSchema.nullable() }),
} satisfies Contract;
export type LookupRequest = ContractInput<typeof lookUpWordContract>;

export const translateSentenceContract = {
  name: "translateSentence",
  timeoutSeconds: 40,
  input: z.strictObject({
    lang: languageCodeSchema,
    native_lang: nativeLanguageCodeSchema,
    text: z.string().trim().min(1).max(MAX_CUE_LENGTH),
  }),
  output: z.object({ translation: z.string() }),
} satisfies Contract;
export type TranslationRequest = ContractInput<typeof translateSentenceContract>;
