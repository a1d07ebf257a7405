import type { VIDEO_ERROR_CODES } from "@/core/contracts/video";

import type { ErrorMessages } from "./ErrorMessages";

export const VIDEO_ERROR_MESSAGES: ErrorMessages<typeof VIDEO_ERROR_CODES> = {
  video_no_captions: "No captions for this video",
};
