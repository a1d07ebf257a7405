import type { LanguageCode } from "@/core/languages";

export type Transcriber = {
  /** Returns an empty string if `recording` holds no speech. */
  transcribeRecording(recording: File, lang: LanguageCode): Promise<string>;
};
