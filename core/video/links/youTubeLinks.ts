import type { LinkResult } from "./VideoLink";

export const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;

const HOST_PATTERN = /^(\w+\.)?youtube(-nocookie|kids|education|\.googleapis)?\.com$/i;
const SHORT_HOST_PATTERN = /^(www\.)?youtu\.be$/i;
const VIDEO_PATH_PATTERN = /^\/(?:shorts|live|embed|watch|v|e)\/([^/&]+)/i;
// `videoseries` and `live_stream` have the length of a video id.
const PLAYLIST_PATH_PATTERN = /^\/(playlist|embed\/videoseries)/i;
const CHANNEL_PATH_PATTERN = /^\/(@|channel\/|c\/|user\/|embed\/live_stream)/i;

function findVideoId({ hostname, pathname, searchParams, hash }: URL): string | undefined {
  if (SHORT_HOST_PATTERN.test(hostname)) return pathname.split(/[/&]/)[1];
  return (
    pathname.match(VIDEO_PATH_PATTERN)?.[1] ??
    searchParams.get("v")?.split(/[?/]/)[0] ??
    hash.match(/^#!v=([^&]+)/)?.[1]
  );
}

export function parseYouTubeLink(url: URL): LinkResult | undefined {
  if (!HOST_PATTERN.test(url.hostname) && !SHORT_HOST_PATTERN.test(url.hostname)) return undefined;
  if (PLAYLIST_PATH_PATTERN.test(url.pathname)) return { errorCode: "video_link_playlist" };
  if (CHANNEL_PATH_PATTERN.test(url.pathname)) return { errorCode: "video_link_channel" };

  const videoId = findVideoId(url);
  if (!videoId && url.searchParams.has("list")) return { errorCode: "video_link_playlist" };
  if (!videoId || !YOUTUBE_ID_PATTERN.test(videoId)) return { errorCode: "video_link_incomplete" };
  return { link: { site: "youtube", videoId, url: `https://www.youtube.com/watch?v=${videoId}` } };
}
