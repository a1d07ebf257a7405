import { createServer, type Server } from "node:http";

import sirv from "sirv";

import { deriveId } from "@/core/records/ids";

import { renderIndexPage, renderWatchPage } from "./sampleSitePages";
import { RATE_LIMITED_PATH, SAMPLE_VIDEOS, type SampleVideo } from "./sampleVideos";

const MEDIA_DIRECTORY = "dev/video/media";

type SiteResponse = { status: number; contentType: string; body: string };

function createHtmlResponse(body: string): SiteResponse {
  return { status: 200, contentType: "text/html", body };
}

function createJsonResponse(value: object, status = 200): SiteResponse {
  return { status, contentType: "application/json", body: JSON.stringify(value) };
}

function createVideoRoutes(origin: string, video: SampleVideo): Record<string, SiteResponse> {
  const { id, captionPath } = video;
  return {
    [`/w/${id}`]: createHtmlResponse(renderWatchPage(video)),
    [`/api/v1/videos/${id}`]: createJsonResponse({
      uuid: deriveId("sampleVideo", id),
      shortUUID: id,
      name: video.title,
      duration: video.durationSeconds,
      files: [{ fileUrl: `${origin}${video.videoPath}`, resolution: { id: 540 } }],
    }),
    [`/api/v1/videos/${id}/captions`]: createJsonResponse({
      data: captionPath ? [{ language: { id: "fr" }, fileUrl: `${origin}${captionPath}` }] : [],
    }),
  };
}

function createResponse({ origin, pathname }: URL): SiteResponse {
  if (pathname === "/") return createHtmlResponse(renderIndexPage(origin));
  if (pathname === RATE_LIMITED_PATH)
    return createJsonResponse({ detail: "Too many requests" }, 429);

  const videoResponse = Object.values(SAMPLE_VIDEOS)
    .map((video) => createVideoRoutes(origin, video)[pathname])
    .find((response) => response !== undefined);
  return videoResponse ?? createJsonResponse({ detail: "Not found" }, 404);
}

/** Serves the sample videos through the part of PeerTube's API that the import uses. */
export function startSampleSite(port: number, host: string): Server {
  const serveMedia = sirv(MEDIA_DIRECTORY);
  return createServer((request, response) =>
    serveMedia(request, response, () => {
      const url = new URL(`http://${request.headers.host}${request.url}`);
      const { status, contentType, body } = createResponse(url);
      response.writeHead(status, { "content-type": contentType }).end(body);
    }),
  ).listen(port, host);
}
