import { afterEach, expect, test, vi } from "vitest";

import { getAvailableLanguages } from "@/core/video/importErrors";
import { parseVideoLink } from "@/core/video/links/parseVideoLink";
import { fetchCues, fetchVideoOrFallback } from "@/functions/video/lessonContent";
import { createYouTubeSite, getYouTubeProxyUrl } from "@/functions/video/sites/youTubeSite";
import { createStubFetcher } from "@/test/doubles/stubFetcher";

const { link } = parseVideoLink("youtu.be/aB3_-xYz012");
const PLAYER_PATH = "/youtubei/v1/player";
const TRACK_PATH = "/api/timedtext";
const TRACK = { events: [{ tStartMs: 0, dDurationMs: 900, segs: [{ utf8: "Hola" }] }] };
const BOT_CHECK = {
  playabilityStatus: { status: "LOGIN_REQUIRED", reason: "Sign in to confirm you’re not a bot" },
};

function createPlayerResponse(...tracks) {
  const captionTracks = tracks.map(([languageCode, kind]) => ({
    baseUrl: `${TRACK_PATH}?lang=${languageCode}&fmt=srv3&xosf=1`,
    name: { simpleText: languageCode },
    languageCode,
    kind,
  }));
  return {
    playabilityStatus: { status: "OK" },
    videoDetails: { title: "El mercado", lengthSeconds: "90" },
    captions:
      tracks.length > 0 ? { playerCaptionsTracklistRenderer: { captionTracks } } : undefined,
  };
}

function createSite(responses) {
  const fetchText = createStubFetcher({
    [PLAYER_PATH]: [200, createPlayerResponse(["en"], ["es", "asr"], ["es-419"], ["sv"])],
    [TRACK_PATH]: [200, TRACK],
    ...responses,
  });
  const site = createYouTubeSite(fetchText);
  const importCues = async (lang = "es") => fetchCues(site, await site.fetchVideo(link), lang);
  return { site, fetchText, importCues };
}

afterEach(() => vi.unstubAllEnvs());

test("reads the title, duration and playback", async () => {
  expect(await createSite().site.fetchVideo(link)).toMatchObject({
    title: "El mercado",
    durationMs: 90_000,
    playback: { kind: "youtube", video_id: link.videoId },
  });
});

test("prefers a manual regional track to an automatic one, and requests json3", async () => {
  const { fetchText, importCues } = createSite();

  await importCues();

  expect(fetchText).toHaveBeenLastCalledWith(
    `https://www.youtube.com${TRACK_PATH}?lang=es-419&fmt=json3`,
  );
});

test("falls back to an automatic track", async () => {
  const { importCues } = createSite({ [PLAYER_PATH]: [200, createPlayerResponse(["es", "asr"])] });

  expect(await importCues()).toEqual([{ start_ms: 0, end_ms: 900, text: "Hola" }]);
});

test("offers the study languages that have captions when the requested one has none", async () => {
  const { importCues } = createSite();

  expect(await importCues("de").catch(getAvailableLanguages)).toEqual(["es", "en"]);
});

test.each([
  ["LOGIN_REQUIRED", "This video may be inappropriate for some users.", "video_age_restricted"],
  ["AGE_CHECK_REQUIRED", undefined, "video_age_restricted"],
  ["LOGIN_REQUIRED", "This video is private", "video_private"],
  ["ERROR", "This video is unavailable", "video_gone"],
  ["ERROR", "This application is not supported", "video_site_refused"],
  ["UNPLAYABLE", "Join this channel to get access", "video_restricted"],
  ["UNPLAYABLE", "This content isn't available, try again later.", "video_site_refused"],
])("reports the status %s (%s) as %s", async (status, reason, code) => {
  const { importCues } = createSite({
    [PLAYER_PATH]: [200, { playabilityStatus: { status, reason } }],
  });

  await expect(importCues()).rejects.toMatchObject({ code });
});

test("reports a playable video without tracks as having no captions", async () => {
  const { importCues } = createSite({ [PLAYER_PATH]: [200, createPlayerResponse()] });

  await expect(importCues()).rejects.toMatchObject({ code: "video_no_captions" });
});

test.each([
  ["a bot check", { [PLAYER_PATH]: [200, BOT_CHECK] }],
  ["status 429 from the player API", { [PLAYER_PATH]: [429, ""] }],
  ["status 429 for the track", { [TRACK_PATH]: [429, ""] }],
  ["an empty track", { [TRACK_PATH]: [200, ""] }],
  ["a challenge page instead of the track", { [TRACK_PATH]: [200, "<html>Sorry</html>"] }],
])("reports %s as a refusal", async (_name, responses) => {
  await expect(createSite(responses).importCues()).rejects.toMatchObject({
    code: "video_site_refused",
  });
});

test("retries a refused request as another client", async () => {
  const { site, fetchText } = createSite();
  fetchText.mockResolvedValueOnce({ status: 200, text: JSON.stringify(BOT_CHECK) });

  await site.fetchVideo(link);

  const clients = fetchText.mock.calls.map(([, { body }]) => JSON.parse(body).context.client);
  expect(clients).toMatchObject([{ clientName: "ANDROID" }, { clientName: "iOS" }]);
});

test.each([
  [[200, { title: "El mercado" }], "El mercado"],
  [[429, ""], null],
])("keeps a refused video playable when oEmbed answers %j", async (oEmbedResponse, title) => {
  const { site } = createSite({ [PLAYER_PATH]: [200, BOT_CHECK], "/oembed": oEmbedResponse });

  expect(await fetchVideoOrFallback(site, link)).toMatchObject({
    title,
    playback: { kind: "youtube", video_id: link.videoId },
  });
});

test("applies YOUTUBE_PROXY_URL to YouTube only", () => {
  vi.stubEnv("YOUTUBE_PROXY_URL", "http://proxy.test:3128");

  expect(getYouTubeProxyUrl(new URL(link.url))).toBe("http://proxy.test:3128");
  expect(getYouTubeProxyUrl(new URL("https://www.youtube.com.other.test/"))).toBeUndefined();
});
