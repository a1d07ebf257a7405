import type { ContractOutput } from "@/core/contracts/contract";
import {
  MAX_AUDIO_DURATION_MS,
  MAX_MESSAGE_CHARACTERS,
  type transcribeContract,
} from "@/core/contracts/tutor";
import { AppError } from "@/core/errors";
import { truncateText } from "@/core/text/characters";
import { runWithAllowance } from "@/functions/ai/allowance";
import type { AuthenticatedCall } from "@/functions/platform/callable";

import type { Transcriber } from "./Transcriber";

/** Bounds a recording whose `duration_ms` is understated: 60 s at 256 kbit/s, plus headers. */
const MAX_AUDIO_BYTES = 2_000_000;

const EXTENSIONS_BY_MEDIA_TYPE = new Map([
  ["audio/mp4", "m4a"],
  ["audio/m4a", "m4a"],
  ["audio/x-m4a", "m4a"],
  ["audio/webm", "webm"],
  ["audio/ogg", "ogg"],
  ["audio/wav", "wav"],
]);

/** Speech servers select their decoder by the file name's extension. */
function createRecordingFile(audioBase64: string, mimeType: string): File {
  const mediaType = mimeType.split(";")[0].trim().toLowerCase();
  const extension = EXTENSIONS_BY_MEDIA_TYPE.get(mediaType);
  if (!extension) throw new AppError("invalid_input", { field: "mime_type" });
  const bytes = Buffer.from(audioBase64, "base64");
  return new File([bytes], `recording.${extension}`, { type: mediaType });
}

export async function transcribeAudio(
  transcriber: Transcriber,
  { userId, input }: AuthenticatedCall<typeof transcribeContract>,
): Promise<ContractOutput<typeof transcribeContract>> {
  const recording = createRecordingFile(input.audio_base64, input.mime_type);
  if (input.duration_ms > MAX_AUDIO_DURATION_MS || recording.size > MAX_AUDIO_BYTES) {
    throw new AppError("audio_too_long");
  }
  if (recording.size === 0) throw new AppError("no_speech");

  const transcript = await runWithAllowance(userId, () =>
    transcriber.transcribeRecording(recording, input.lang),
  );
  if (transcript === "") throw new AppError("no_speech");
  // A minute of fast speech can exceed the limit of a message, which `chat` would refuse.
  return { text: truncateText(transcript, MAX_MESSAGE_CHARACTERS) };
}
