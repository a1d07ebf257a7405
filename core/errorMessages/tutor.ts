import type { ErrorMessages } from "./ErrorMessages";
import type { TUTOR_ERROR_CODES } from "../contracts/tutor";

export const TUTOR_ERROR_MESSAGES: ErrorMessages<typeof TUTOR_ERROR_CODES> = {
  ai_unavailable: "The AI isn't answering right now. Try again in a moment.",
  ai_request_rejected: "The AI server turned this request down. Try again later.",
  ai_invalid_response: "The AI's answer came back incomplete. Try again.",
  allowance_exceeded: "You've used today's AI allowance. It starts again tomorrow.",
  message_too_long: "A message can have up to 1,000 characters.",
  audio_too_long: "A recording can last up to 60 seconds.",
  no_speech: "We didn't hear anything. Try again a little closer to the microphone.",
  transcription_failed: "We couldn't turn that recording into text.",
};
