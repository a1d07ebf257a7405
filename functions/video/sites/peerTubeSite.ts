import { z } from "zod";

import { AppError } from "@/core/errors";
import { parseJson } from "@/core/parseJson";
import type { VideoLink } from "@/core/video/links/VideoLink";
import { webUrlSchema, type Playback } from "@/core/video/playback";
import type { TextFetcher, TextResponse } from "@/functions/video/guardedFetcher";
import type { CaptionTrack, Video, VideoSite } from "@/functions/video/VideoSite";

import { getResponseText } from "./responses";

const PREFERRED_RESOLUTION = 720;

const filesSchema = z
  .array(
    z.object({
      fileUrl: webUrlSchema,
      /** The height in pixels; 0 for audio only. */
      resolution: z.object({ id: z.number() }),
      hasAudio: z.boolean().default(true),
    }),
  )
  .default([]);

const videoSchema = z.object({
  uuid: z.guid(),
  shortUUID: z.string().regex(/^\w+$/).optional(),
  name: z.string(),
  /** In seconds. */
  duration: z.int32().nonnegative(),
  files: filesSchema,
  streamingPlaylists: z
    .array(z.object({ playlistUrl: webUrlSchema, files: filesSchema }))
    .default([]),
});

const captionListSchema = z.object({
  data: z.array(
    z.object({
      language: z.object({ id: z.string() }),
      automaticallyGenerated: z.boolean().default(false),
      fileUrl: z.string().nullish(),
      /** Older servers send only this path. */
      captionPath: z.string().nullish(),
    }),
  ),
});

type PeerTubeVideo = z.infer<typeof videoSchema>;

function parseVideoResponse(response: TextResponse): PeerTubeVideo {
  // PeerTube reports errors as JSON. Any other body comes from a firewall or from other software.
  const isJson = parseJson(response.text, z.object({})) !== undefined;
  if (isJson && [401, 403].includes(response.status)) throw new AppError("video_private");
  if ([400, 404, 410].includes(response.status)) {
    throw new AppError(isJson ? "video_gone" : "video_link_unsupported");
  }
  const video = parseJson(getResponseText(response), videoSchema);
  if (!video) throw new AppError("video_link_unsupported");
  return video;
}

function parseTracksResponse(response: TextResponse, origin: string): CaptionTrack[] {
  const captionList = parseJson(getResponseText(response), captionListSchema);
  if (!captionList) throw new AppError("video_site_refused");
  return captionList.data.map(({ language, automaticallyGenerated, fileUrl, captionPath }) => ({
    languageTag: language.id,
    isAutomatic: automaticallyGenerated,
    url: fileUrl ?? `${origin}${captionPath ?? ""}`,
  }));
}

function selectPlayback({ files, streamingPlaylists }: PeerTubeVideo): Playback | null {
  const getDistance = (resolution: number): number => Math.abs(resolution - PREFERRED_RESOLUTION);
  const fileUrl = [...files, ...streamingPlaylists.flatMap((playlist) => playlist.files)]
    .filter(({ hasAudio, resolution }) => hasAudio && resolution.id > 0)
    .sort((a, b) => getDistance(a.resolution.id) - getDistance(b.resolution.id))
    .at(0)?.fileUrl;
  const adaptiveUrl = streamingPlaylists.at(0)?.playlistUrl ?? fileUrl;
  if (!adaptiveUrl) return null;
  return { kind: "stream", adaptive_url: adaptiveUrl, file_url: fileUrl ?? adaptiveUrl };
}

async function fetchVideo(fetchText: TextFetcher, link: VideoLink): Promise<Video> {
  const { origin } = new URL(link.url);
  const apiUrl = `${origin}/api/v1/videos/${link.videoId}`;
  const video = parseVideoResponse(await fetchText(apiUrl));
  return {
    url: `${origin}/w/${video.shortUUID ?? video.uuid}`,
    title: video.name,
    durationMs: video.duration * 1000,
    playback: selectPlayback(video),
    tracks: parseTracksResponse(await fetchText(`${apiUrl}/captions`), origin),
  };
}

export function createPeerTubeSite(fetchText: TextFetcher): VideoSite {
  return {
    acceptsLink: (link) => link.site === "peertube",
    fetchVideo: (link) => fetchVideo(fetchText, link),
    describeRefusedVideo: async () => ({ title: null, playback: null }),
    fetchCaptions: async (track) => getResponseText(await fetchText(track.url)),
  };
}
