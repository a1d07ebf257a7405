import type { VIDEO_ERROR_CODES } from "../contracts/video";
import { languageCodeSchema, LANGUAGES } from "../languages";
import type { ErrorMessages } from "./ErrorMessages";
import { VIDEO_SITE_NAMES } from "../video/links/VideoLink";

const SITE_NAMES = Object.values(VIDEO_SITE_NAMES);

export const VIDEO_ERROR_MESSAGES: ErrorMessages<typeof VIDEO_ERROR_CODES> = {
  video_link_invalid: `Paste the link of a ${SITE_NAMES.join(" or ")} video.`,
  video_link_incomplete:
    "This link doesn't lead to a video. Open the video and copy its whole link.",
  video_link_playlist: "That's a playlist. Open one of its videos and use that video's link.",
  video_link_channel: "That's a channel. Open one of its videos and use that video's link.",
  video_link_unsupported: `That site isn't supported. Links to ${SITE_NAMES.join(" and ")} videos work.`,
  video_no_captions: "No captions for this video",
  video_other_languages: ({ lang }) =>
    `This video has captions, but not in ${LANGUAGES[languageCodeSchema.parse(lang)].name}.`,
  video_private: "This video is private. Public and unlisted videos work.",
  video_gone: "This video isn't there any more. Check the link, or pick another video.",
  video_age_restricted: "This video is age-restricted, so it only plays on its own site.",
  video_restricted: "This video is only for members, or only for some countries.",
  video_site_refused: "The video site refused to send the captions. You can try again later.",
  video_site_unreachable: "The video site can't be reached. Check the link, or try again later.",
  video_captions_too_large:
    "These captions are too long. A lesson takes up to 5,000 lines, or a 2 MB file.",
  video_caption_file_invalid:
    "That file can't be read. Choose an SRT or WebVTT file saved as UTF-8.",
};
