import type { VideoSiteId } from "@/core/video/links/VideoLink";

import { createGuardedFetcher } from "./guardedFetcher";
import { createPeerTubeSite } from "./sites/peerTubeSite";
import { createYouTubeSite, getYouTubeProxyUrl } from "./sites/youTubeSite";
import type { VideoSite } from "./VideoSite";

export function createPublicVideoSites(): VideoSite[] {
  const sites: Record<VideoSiteId, VideoSite> = {
    youtube: createYouTubeSite(createGuardedFetcher({ getProxyUrl: getYouTubeProxyUrl })),
    peertube: createPeerTubeSite(createGuardedFetcher()),
  };
  return Object.values(sites);
}
