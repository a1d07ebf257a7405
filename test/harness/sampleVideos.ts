import { getSampleVideoUrl, SAMPLE_VIDEOS } from "@/dev/video/sampleVideos";

import { SAMPLE_SITE_URL } from "./environment";

export const CAPTIONED_TITLE = SAMPLE_VIDEOS.captioned.title;
export const CAPTIONED_LINK = getSampleVideoUrl(SAMPLE_SITE_URL, SAMPLE_VIDEOS.captioned);
export const UNCAPTIONED_LINK = getSampleVideoUrl(SAMPLE_SITE_URL, SAMPLE_VIDEOS.uncaptioned);
export const REFUSED_LINK = getSampleVideoUrl(SAMPLE_SITE_URL, SAMPLE_VIDEOS.refused);
export const VIDEO_FILE_URL = `${SAMPLE_SITE_URL}${SAMPLE_VIDEOS.captioned.videoPath}`;
export const CAPTION_FILE_PATH = `dev/video/media${SAMPLE_VIDEOS.captioned.captionPath}`;
