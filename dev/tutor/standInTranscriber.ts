import type { Transcriber } from "@/functions/tutor/Transcriber";

import { getSampleSentences } from "./sampleSentences";

/** Ignores the audio, and answers with a sample sentence in the requested language. */
export function createStandInTranscriber(): Transcriber {
  return { transcribeRecording: async (_recording, lang) => getSampleSentences(lang)[0] };
}
