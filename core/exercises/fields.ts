import { z } from "zod";

export const MAX_PHRASE_LENGTH = 200;
const MAX_PASSAGE_LENGTH = 800;

/** A sentence, a question or an option. */
export const phraseSchema = z.string().trim().min(1).max(MAX_PHRASE_LENGTH);
export const optionalPhraseSchema = z.string().trim().max(MAX_PHRASE_LENGTH);
export const passageSchema = z.string().trim().min(1).max(MAX_PASSAGE_LENGTH);
export const optionsSchema = z.array(phraseSchema).min(3).max(4);
/** Further right answers. */
export const alternativesSchema = z
  .array(optionalPhraseSchema)
  .max(6)
  .overwrite((texts) => texts.filter(Boolean));
