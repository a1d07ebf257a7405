import * as logger from "firebase-functions/logger";
import { z } from "zod";

import { AppError } from "@/core/errors";
import { toModelFailure } from "@/functions/ai/modelFailure";
import { createServerConnection } from "@/functions/ai/serverConnection";

import { isSilenceTranscript } from "./silencePhrases";
import type { Transcriber } from "./Transcriber";

const TRANSCRIPTION_TIMEOUT_MS = 80_000;

// whisper.cpp reports errors under HTTP 200, as a body without `text`.
const transcriptionSchema = z.object({ text: z.string() });

export function createModelTranscriber(): Transcriber {
  return {
    async transcribeRecording(recording, lang) {
      const { client, model } = await createServerConnection("SPEECH");
      try {
        const response = await client.audio.transcriptions.create(
          { file: recording, model, language: lang, response_format: "json" },
          { signal: AbortSignal.timeout(TRANSCRIPTION_TIMEOUT_MS) },
        );
        const transcript = transcriptionSchema.parse(response).text.replace(/\s+/g, " ").trim();
        return isSilenceTranscript(transcript) ? "" : transcript;
      } catch (error) {
        logger.warn("Transcription failed", { httpStatus: toModelFailure(error).httpStatus });
        throw new AppError("transcription_failed");
      }
    },
  };
}
