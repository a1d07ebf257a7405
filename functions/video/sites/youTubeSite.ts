import { z } from "zod";

import { parseJson } from "@/core/parseJson";
import type { VideoLink } from "@/core/video/links/VideoLink";
import { getOptionalSetting } from "@/functions/platform/settings";
import type { TextFetcher } from "@/functions/video/guardedFetcher";
import type { Video, VideoSite } from "@/functions/video/VideoSite";

import { getResponseText } from "./responses";
import { fetchPlayerInfo } from "./youTubePlayerApi";

const YOUTUBE_ORIGIN = "https://www.youtube.com";

const oEmbedSchema = z.object({ title: z.string() });

/** Returns the operator's proxy for a request to YouTube, and undefined for any other `url`. */
export function getYouTubeProxyUrl(url: URL): string | undefined {
  return url.origin === YOUTUBE_ORIGIN ? getOptionalSetting("YOUTUBE_PROXY_URL") : undefined;
}

/** Requests json3, the one format in which automatic captions do not repeat each line. */
function createTrackUrl(baseUrl: string): string {
  const url = new URL(baseUrl, YOUTUBE_ORIGIN);
  url.searchParams.set("fmt", "json3");
  // `xosf` adds on-screen positioning to the text.
  url.searchParams.delete("xosf");
  return url.href;
}

async function fetchVideo(fetchText: TextFetcher, link: VideoLink): Promise<Video> {
  const { basic_info, captions } = await fetchPlayerInfo(fetchText, link.videoId);
  return {
    url: link.url,
    title: basic_info.title ?? null,
    durationMs: basic_info.duration ? basic_info.duration * 1000 : null,
    playback: { kind: "youtube", video_id: link.videoId },
    tracks: (captions?.caption_tracks ?? []).map((track) => ({
      languageTag: track.language_code,
      isAutomatic: track.kind === "asr",
      url: createTrackUrl(track.base_url),
    })),
  };
}

/** The oEmbed endpoint is separate from the player API. Returns null if it fails as well. */
async function fetchOEmbedTitle(fetchText: TextFetcher, link: VideoLink): Promise<string | null> {
  const query = new URLSearchParams({ url: link.url, format: "json" });
  const response = await fetchText(`${YOUTUBE_ORIGIN}/oembed?${query}`).catch(() => null);
  return (response && parseJson(response.text, oEmbedSchema)?.title) ?? null;
}

export function createYouTubeSite(fetchText: TextFetcher): VideoSite {
  return {
    acceptsLink: (link) => link.site === "youtube",
    fetchVideo: (link) => fetchVideo(fetchText, link),
    describeRefusedVideo: async (link) => ({
      title: await fetchOEmbedTitle(fetchText, link),
      playback: { kind: "youtube", video_id: link.videoId },
    }),
    fetchCaptions: async (track) => getResponseText(await fetchText(track.url)),
  };
}
