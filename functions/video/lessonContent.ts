import { AppError, getErrorCode } from "@/core/errors";
import type { LanguageCode } from "@/core/languages";
import type { Cue } from "@/core/video/cues";
import type { VideoLink } from "@/core/video/links/VideoLink";

import { parseCaptions } from "./captions/parseCaptions";
import { selectTrack } from "./captions/selectTrack";
import type { Video, VideoSite } from "./VideoSite";

/** What a UTF-8 decoder emits for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = "\uFFFD";

/** For an import with an attached caption file, which does not depend on the site's tracks. */
export async function fetchVideoOrFallback(site: VideoSite, link: VideoLink): Promise<Video> {
  try {
    return await site.fetchVideo(link);
  } catch (error) {
    if (getErrorCode(error) !== "video_site_refused") throw error;
    const { title, playback } = await site.describeRefusedVideo(link);
    return { url: link.url, title, playback, durationMs: null, tracks: [] };
  }
}

export async function fetchCues(site: VideoSite, video: Video, lang: LanguageCode): Promise<Cue[]> {
  const cues = await parseCaptions(await site.fetchCaptions(selectTrack(video.tracks, lang)));
  // The site listed this track, so an empty body or a challenge page is a refusal.
  if (cues.length === 0) throw new AppError("video_site_refused");
  return cues;
}

export async function parseCaptionFile(content: string): Promise<Cue[]> {
  const cues = await parseCaptions(content);
  if (cues.length === 0 || content.includes(REPLACEMENT_CHARACTER)) {
    throw new AppError("video_caption_file_invalid");
  }
  return cues;
}
