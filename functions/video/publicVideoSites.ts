import { createGuardedFetcher } from "./guardedFetcher";
import { createPeerTubeSite } from "./sites/peerTubeSite";
import { createYouTubeSite, getYouTubeProxyUrl } from "./sites/youTubeSite";
import type { VideoSite } from "./VideoSite";

/** A new site is one entry here, plus its link parser in `core/video/links`. */
export function createPublicVideoSites(): VideoSite[] {
  return [
    createYouTubeSite(createGuardedFetcher({ getProxyUrl: getYouTubeProxyUrl })),
    createPeerTubeSite(createGuardedFetcher()),
  ];
}
