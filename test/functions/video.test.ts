import { beforeEach, describe, expect, test } from "vitest";

import {
  addVideoLinkContract,
  getTargetLanguageContract,
  importVideoContract,
} from "@/core/contracts/video";
import { getTokens } from "@/core/text/tokens";
import { MAX_CUE_COUNT } from "@/core/video/cues";
import { SAMPLE_SITE_URL } from "@/test/harness/environment";
import { createClient, createLearner } from "@/test/harness/learner";
import {
  CAPTIONED_LINK,
  CAPTIONED_TITLE,
  REFUSED_LINK,
  UNCAPTIONED_LINK,
} from "@/test/harness/sampleVideos";

let learner;
let api;

function importVideo(input) {
  return api.call(importVideoContract, { link: CAPTIONED_LINK, lang: "fr", ...input });
}

function createSrt(text) {
  return `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`;
}

function createJson3(cueCount) {
  const createEvent = (_, index) => ({
    tStartMs: index * 1000,
    segs: [{ utf8: `ligne ${index}` }],
  });
  return JSON.stringify({ events: Array.from({ length: cueCount }, createEvent) });
}

beforeEach(async () => {
  learner = await createLearner();
  ({ api } = await learner.createSignedInClient());
});

describe("importVideo", () => {
  test("returns the cues, and saves them with a ready item", async () => {
    const { item_id, cues } = await importVideo();

    expect(cues[3]).toEqual({
      start_ms: 12_000,
      end_ms: 14_300,
      text: "On commence par le fromager.",
    });
    expect(await learner.getRecords("transcriptCues")).toHaveLength(cues.length);
    expect(await learner.getRecords("libraryItems")).toMatchObject([
      { id: item_id, kind: "video", status: "ready", title: CAPTIONED_TITLE, duration_ms: 60_000 },
    ]);
  });

  test.each([
    ["video_no_captions", { link: UNCAPTIONED_LINK }],
    ["video_site_refused", { link: REFUSED_LINK }],
    ["video_gone", { link: `${SAMPLE_SITE_URL}/w/404` }],
    ["video_link_playlist", { link: `${SAMPLE_SITE_URL}/w/p/1` }],
    ["video_other_languages", { lang: "de" }],
    ["video_caption_file_invalid", { captions: "not captions" }],
    ["video_caption_file_invalid", { captions: createSrt("caf\uFFFD") }],
    ["video_captions_too_large", { captions: createJson3(MAX_CUE_COUNT + 1) }],
  ])("saves nothing when it fails with %s", async (code, input) => {
    await expect(importVideo(input)).rejects.toMatchObject({ code });

    expect(await learner.getRecords("libraryItems")).toEqual([]);
    expect(await learner.getRecords("transcriptCues")).toEqual([]);
  });

  test("returns the existing item for another form of the link, in any language", async () => {
    const { item_id } = await importVideo();

    const result = await importVideo({ link: `See ${SAMPLE_SITE_URL}/videos/embed/1`, lang: "de" });

    expect(result).toEqual({ status: "duplicate", item_id });
  });

  test("saves one item for concurrent imports of a link", async () => {
    const [first, second] = await Promise.all([importVideo(), importVideo()]);

    expect(second.item_id).toBe(first.item_id);
    expect(await learner.getRecords("libraryItems")).toHaveLength(1);
  });

  test("imports a video again after its item was deleted", async () => {
    const { item_id } = await importVideo();
    await learner.seed((transaction) => transaction.delete("libraryItems", item_id));

    expect(await importVideo()).toMatchObject({ status: "added" });
  });

  test("does not treat another learner's item as a duplicate", async () => {
    await importVideo();
    ({ api } = await (await createLearner()).createSignedInClient());

    expect(await importVideo()).toMatchObject({ status: "added" });
  });

  test("stores the word boundaries of Japanese cues", async () => {
    await importVideo({
      link: REFUSED_LINK,
      lang: "ja",
      captions: createSrt("パンを食べました。"),
    });

    const [{ text, tokens }] = await learner.getRecords("transcriptCues");
    expect(getTokens(text, "ja", tokens).at(-1)).toMatchObject({ lemma: "食べる" });
  });
});

describe("the extension's functions", () => {
  const input = { link: CAPTIONED_LINK, lang: "fr" };

  test("addVideoLink saves the same item as importVideo", async () => {
    const result = await api.call(addVideoLinkContract, input);

    expect(result).toEqual({ status: "added", title: CAPTIONED_TITLE });
    expect(await importVideo()).toMatchObject({ status: "duplicate" });
  });

  test("addVideoLink rejects a signed-out caller", async () => {
    await expect(createClient().api.call(addVideoLinkContract, input)).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test("getTargetLanguage returns the profile's target language", async () => {
    expect(await api.call(getTargetLanguageContract, {})).toEqual({ lang: "es" });
  });
});
