export const VIDEO_ERROR_CODES = ["video_no_captions"] as const;
