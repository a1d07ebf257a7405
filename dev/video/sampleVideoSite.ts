import { getRequiredSetting } from "@/functions/platform/settings";
import type { TextResponse } from "@/functions/video/guardedFetcher";
import { createPeerTubeSite } from "@/functions/video/sites/peerTubeSite";
import type { VideoSite } from "@/functions/video/VideoSite";

function getSiteUrl(): URL {
  return new URL(getRequiredSetting("SAMPLE_SITE_URL"));
}

/** Keeps only the path of `url`, so that nothing but the sample site can be addressed. */
function toSampleSiteUrl(url: string): string {
  return `${getSiteUrl().origin}${new URL(url).pathname}`;
}

function isSampleSiteUrl(url: string): boolean {
  const { hostname, port } = new URL(url);
  const siteUrl = getSiteUrl();
  return port === siteUrl.port && [siteUrl.hostname, "localhost", "127.0.0.1"].includes(hostname);
}

async function fetchFromSampleSite(url: string): Promise<TextResponse> {
  const response = await fetch(toSampleSiteUrl(url));
  return { status: response.status, text: await response.text() };
}

/** The release PeerTube client, with a fetcher of its own because the release one refuses loopback. */
export function createSampleVideoSite(): VideoSite {
  const site = createPeerTubeSite(fetchFromSampleSite);
  return {
    ...site,
    acceptsLink: (link) => isSampleSiteUrl(link.url),
    fetchVideo: async (link) => {
      const video = await site.fetchVideo(link);
      return { ...video, url: toSampleSiteUrl(video.url) };
    },
  };
}
