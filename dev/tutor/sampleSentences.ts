import type { LanguageCode } from "@/core/languages";

import { TUTOR_SCRIPTS } from "./tutorScripts";

/** Returns sentences with mistakes that the stand-in tutor's rules correct. */
export function getSampleSentences(lang: LanguageCode): string[] {
  return TUTOR_SCRIPTS[lang].sampleMistakes;
}
