import { expect, test } from "vitest";

import { parseVideoLink } from "@/core/video/links/parseVideoLink";
import { createPeerTubeSite } from "@/functions/video/sites/peerTubeSite";
import { createStubFetcher } from "@/test/doubles/stubFetcher";

const ORIGIN = "https://tube.test";
const VIDEO_PATH = "/api/v1/videos/7";
const CAPTIONS_PATH = `${VIDEO_PATH}/captions`;
const PLAYLIST_URL = `${ORIGIN}/master.m3u8`;
const VIDEO = {
  uuid: "9c9de5e8-0a1e-484a-b099-e80766180a6d",
  shortUUID: "kkGMgK9ZtnKfYAgnEtQxbv",
  name: "Au jardin",
  duration: 12,
};

function createFile(resolution, hasAudio = true) {
  return { fileUrl: `${ORIGIN}/${resolution}.mp4`, resolution: { id: resolution }, hasAudio };
}

function fetchVideo(responses) {
  const fetchText = createStubFetcher({
    [VIDEO_PATH]: [200, VIDEO],
    [CAPTIONS_PATH]: [200, { data: [] }],
    ...responses,
  });
  return createPeerTubeSite(fetchText).fetchVideo(parseVideoLink(`${ORIGIN}/videos/watch/7`).link);
}

test("reads the title, duration and canonical URL", async () => {
  expect(await fetchVideo()).toMatchObject({
    title: "Au jardin",
    durationMs: 12_000,
    url: `${ORIGIN}/w/${VIDEO.shortUUID}`,
  });
});

test("lists the tracks of current and older servers", async () => {
  const data = [
    { language: { id: "fr" }, automaticallyGenerated: true, fileUrl: "https://cdn.test/fr.vtt" },
    { language: { id: "zh-Hant" }, captionPath: "/zh.vtt" },
  ];

  const { tracks } = await fetchVideo({ [CAPTIONS_PATH]: [200, { data }] });

  expect(tracks).toEqual([
    { languageTag: "fr", isAutomatic: true, url: "https://cdn.test/fr.vtt" },
    { languageTag: "zh-Hant", isAutomatic: false, url: `${ORIGIN}/zh.vtt` },
  ]);
});

test.each([
  [
    "HLS and the file closest to 720p",
    {
      streamingPlaylists: [
        { playlistUrl: PLAYLIST_URL, files: [createFile(2160), createFile(480)] },
      ],
    },
    { adaptive_url: PLAYLIST_URL, file_url: `${ORIGIN}/480.mp4` },
  ],
  [
    "only HLS when audio and video are separate files",
    {
      streamingPlaylists: [
        { playlistUrl: PLAYLIST_URL, files: [createFile(720, false), createFile(0)] },
      ],
    },
    { adaptive_url: PLAYLIST_URL, file_url: PLAYLIST_URL },
  ],
  [
    "only a file when there is no HLS",
    { files: [createFile(360)] },
    { adaptive_url: `${ORIGIN}/360.mp4`, file_url: `${ORIGIN}/360.mp4` },
  ],
])("plays %s", async (_name, streams, expectedPlayback) => {
  const { playback } = await fetchVideo({ [VIDEO_PATH]: [200, { ...VIDEO, ...streams }] });

  expect(playback).toMatchObject(expectedPlayback);
});

test.each([
  [404, { detail: "Video not found" }, "video_gone"],
  [401, { detail: "Authentication is required" }, "video_private"],
  [403, { code: "video_requires_password" }, "video_private"],
  [403, "<html>Firewall</html>", "video_site_refused"],
  [429, "Too many requests", "video_site_refused"],
  [502, "Bad gateway", "video_site_unreachable"],
  [404, "<html>Another kind of site</html>", "video_link_unsupported"],
  [200, "<html>Another kind of site</html>", "video_link_unsupported"],
])("reports status %i with %j as %s", async (status, body, code) => {
  await expect(fetchVideo({ [VIDEO_PATH]: [status, body] })).rejects.toMatchObject({ code });
});

test("rejects a stream that is not a web address", async () => {
  const files = [{ ...createFile(360), fileUrl: "file:///video.mp4" }];

  await expect(fetchVideo({ [VIDEO_PATH]: [200, { ...VIDEO, files }] })).rejects.toMatchObject({
    code: "video_link_unsupported",
  });
});
