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

/** 60 s at 256 kbit/s, plus headers. */
const MAX_AUDIO_BYTES = 2_000_000;

/** The app stops its recorder from a timer, which fires late on a busy device. */
const DURATION_TOLERANCE_MS = 3000;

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

async function readDurationMs(recording: File): Promise<number> {
  const { parseBlob } = await import("music-metadata");
  const metadata = await parseBlob(recording, { duration: true }).catch(() => undefined);
  if (metadata?.format.duration === undefined) throw new AppError("transcription_failed");
  return metadata.format.duration * 1000;
}

async function validateRecording(recording: File): Promise<void> {
  if (recording.size === 0) throw new AppError("no_speech");
  const isTooLong =
    recording.size > MAX_AUDIO_BYTES ||
    (await readDurationMs(recording)) > MAX_AUDIO_DURATION_MS + DURATION_TOLERANCE_MS;
  if (isTooLong) throw new AppError("audio_too_long");
}

export async function transcribeAudio(
  transcriber: Transcriber,
  { userId, input }: AuthenticatedCall<typeof transcribeContract>,
): Promise<ContractOutput<typeof transcribeContract>> {
  const recording = createRecordingFile(input.audio_base64, input.mime_type);
  await validateRecording(recording);

  const transcript = await runWithAllowance(userId, () =>
    transcriber.transcribeRecording(recording, input.lang),
  );
  if (transcript === "") throw new AppError("no_speech");
  // A minute of fast speech can exceed the limit of a message, which `chat` would refuse.
  return { text: truncateText(transcript, MAX_MESSAGE_CHARACTERS) };
}
