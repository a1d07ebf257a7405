import { z } from "zod";

import { formalitySchema } from "../formality";
import { languageCodeSchema } from "../languages";
import { levelSchema } from "../levels";
import { nativeLanguageCodeSchema } from "../nativeLanguages";
import { counterSchema } from "./fields";

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export const profileFieldsSchema = z.strictObject({
  native_lang: nativeLanguageCodeSchema,
  target_lang: languageCodeSchema,
  level: levelSchema,
  default_formality: formalitySchema.default("polite"),
  tts_rate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).default(1),
  /** Local time as HH:mm. */
  reminder_time: z.iso.time({ precision: -1 }).nullable().default(null),
  streak: counterSchema,
  /** The learner's local date of the last study activity. */
  last_active: z.iso.date().nullable().default(null),
});
