import { readFileSync } from "node:fs";

import { parseCaptions } from "@/functions/video/captions/parseCaptions";
import { saveLesson } from "@/functions/video/lessonRecords";
import {
  CAPTION_FILE_PATH,
  CAPTIONED_LINK,
  CAPTIONED_TITLE,
  VIDEO_FILE_URL,
} from "@/test/harness/sampleVideos";

import { expect, getButton, openTab, signIn } from "./app";

const SAMPLE_PLAYBACK = { kind: "stream", adaptive_url: VIDEO_FILE_URL, file_url: VIDEO_FILE_URL };

/** Saves the sample lesson, which has a cue every four seconds, and returns its item id. */
export async function createLesson(learner, { lang = "fr", cues, ...videoFields } = {}) {
  const video = {
    url: CAPTIONED_LINK,
    title: CAPTIONED_TITLE,
    durationMs: 60_000,
    playback: SAMPLE_PLAYBACK,
    ...videoFields,
  };
  const lessonCues = cues ?? (await parseCaptions(readFileSync(CAPTION_FILE_PATH, "utf8")));
  return (await saveLesson(learner.userId, video, lang, lessonCues)).item_id;
}

export function getLessonCard(page, title = CAPTIONED_TITLE) {
  return page.getByRole("button", { name: title });
}

export function getCurrentCue(page) {
  return page.getByTestId("current-cue");
}

export function getTranscript(page) {
  return page.getByRole("region", { name: "Transcript" });
}

export async function openLesson(page, learner, lessonOptions) {
  await createLesson(learner, lessonOptions);
  await signIn(page, learner);
  await getLessonCard(page, lessonOptions?.title).click();
  await expect(getCurrentCue(page)).toBeVisible();
}

export async function openVideoImport(page, learner) {
  await signIn(page, learner);
  await openTab(page, "Library");
  await getButton(page, "Import").click();
}

export async function submitLink(page, link) {
  await page.getByRole("textbox", { name: "Video link" }).fill(link);
  await getButton(page, "Import video").click();
}

/** Waits until the `<video>` element has finished seeking and has the `expectedState`. */
export async function expectVideoState(page, expectedState) {
  const readState = ({ currentTime, paused, playbackRate, seeking }) => ({
    currentTime,
    paused,
    playbackRate,
    seeking,
  });
  await expect
    .poll(() => page.locator("video").evaluate(readState))
    .toMatchObject({ seeking: false, ...expectedState });
}
