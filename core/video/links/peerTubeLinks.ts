import type { LinkResult } from "./VideoLink";

const VIDEO_PATH_PATTERN = /^\/(?:w|videos\/watch|videos\/embed)\/([\da-z-]*)(?:\/?$|;)/i;
const PLAYLIST_PATH_PATTERN = /^\/(w\/p|videos\/watch\/playlist|video-playlists)\//i;
const CHANNEL_PATH_PATTERN = /^\/(video-channels\/|(c|a|accounts)\/[^/]+(\/video[\w-]*)?\/?$)/i;
/** A UUID, a short UUID or a number. */
const ID_PATTERN = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|[\da-z]{21,22}|\d{1,10})$/i;

/** PeerTube runs on any host, so only the path identifies its links. */
export function parsePeerTubeLink({ host, pathname }: URL): LinkResult | undefined {
  if (PLAYLIST_PATH_PATTERN.test(pathname)) return { errorCode: "video_link_playlist" };
  if (CHANNEL_PATH_PATTERN.test(pathname)) return { errorCode: "video_link_channel" };

  const videoId = pathname.match(VIDEO_PATH_PATTERN)?.[1];
  if (videoId === undefined) return undefined;
  if (!ID_PATTERN.test(videoId)) return { errorCode: "video_link_incomplete" };
  return { link: { site: "peertube", videoId, url: `https://${host}/w/${videoId}` } };
}
