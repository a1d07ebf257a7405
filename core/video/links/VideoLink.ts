/** The sites that lessons can be imported from. */
export const VIDEO_SITE_NAMES = { youtube: "YouTube", peertube: "PeerTube" };

export type VideoSiteId = keyof typeof VIDEO_SITE_NAMES;

export type VideoLink = {
  site: VideoSiteId;
  videoId: string;
  /** An https address rebuilt from the host and `videoId` alone. */
  url: string;
};

export type LinkErrorCode =
  | "video_link_invalid"
  | "video_link_incomplete"
  | "video_link_playlist"
  | "video_link_channel"
  | "video_link_unsupported";

export type LinkResult =
  { link: VideoLink; errorCode?: undefined } | { link?: undefined; errorCode: LinkErrorCode };

/** Returns undefined for a `url` that does not belong to the parser's site. */
export type LinkParser = (url: URL) => LinkResult | undefined;
