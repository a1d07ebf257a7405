import { stubYouTubeIframeApi } from "@/test/doubles/youTubeIframeApi";
import { expect, getButton, getVisibleText, test } from "@/test/e2e/support/app";
import {
  expectVideoState,
  getCurrentCue,
  getLessonCard,
  getTranscript,
  openLesson,
} from "@/test/e2e/support/lesson";

const YOUTUBE_LESSON = { playback: { kind: "youtube", video_id: "aB3_-xYz012" } };

function tapWord(page, word) {
  return getTranscript(page).getByText(word, { exact: true }).click();
}

test("the highlight and the progress follow the player", async ({ page, learner }) => {
  await openLesson(page, learner);
  await getButton(page, "Next line").click();
  await expectVideoState(page, { currentTime: 4 });

  await page.locator("video").evaluate((video) => (video.currentTime = 50));

  await expect(getCurrentCue(page)).toContainText("Je prends une baguette");
  await expect(getCurrentCue(page)).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, "French · 83%")).toBeVisible();
});

test("tapping a line beside its words seeks a paused video", async ({ page, learner }) => {
  await openLesson(page, learner);
  await getButton(page, "Go to 0:40").click();
  await expectVideoState(page, { currentTime: 40 });

  const cueRow = getButton(page, "Go to 0:28").locator("..");
  await cueRow.click({ position: { x: 200, y: 4 } });

  await expectVideoState(page, { currentTime: 28, paused: true });
  await expect(getCurrentCue(page)).toContainText("Il a vingt-quatre mois.");
});

test("scrolling away offers a way back to the current line", async ({ page, learner }) => {
  await openLesson(page, learner);
  await getTranscript(page).hover();
  await page.mouse.wheel(0, 600);
  await expect(getCurrentCue(page)).not.toBeInViewport();

  await getButton(page, "Back to current line").click();

  await expect(getCurrentCue(page)).toBeInViewport();
});

test("tapping a word pauses the video and offers to save it", async ({ page, learner }) => {
  await openLesson(page, learner);
  await getButton(page, "Play").click();
  await expect(getVisibleText(page, "French · 0%")).toBeHidden();

  await tapWord(page, "pleut");

  const wordSheet = page.getByRole("dialog", { name: "Word" });
  await expectVideoState(page, { paused: true });
  await expect(wordSheet).toContainText("rains");
  await getButton(wordSheet, "Save").click();
  await expect
    .poll(() => learner.getRecords("words"))
    .toMatchObject([{ term: "pleut", source_position: 16_000 }]);
});

test("a replayed line plays at the chosen speed and pauses at its end", async ({
  page,
  learner,
}) => {
  await openLesson(page, learner);
  await getButton(page, "Go to 0:12").click();
  await page.getByRole("switch", { name: "Auto-pause" }).click();
  await getButton(page, "Speed: 1×").click();
  await page.getByRole("radio", { name: "1.5×" }).click();

  await getButton(page, "Replay line").click();

  await expectVideoState(page, {
    paused: true,
    playbackRate: 1.5,
    currentTime: expect.closeTo(14.3, 1),
  });
  await expect(getCurrentCue(page)).toContainText("On commence par le fromager.");
});

test("the position is kept, and shows as the card's progress", async ({ page, learner }) => {
  await openLesson(page, learner);
  await getButton(page, "Go to 0:12").click();
  await getButton(page, "Back").click();
  await expect(getLessonCard(page)).toContainText("20%");

  await page.reload();
  await getLessonCard(page).click();

  await expectVideoState(page, { currentTime: 12 });
});

test("offline, the transcript still reads and saves words", async ({ page, context, learner }) => {
  await openLesson(page, learner);
  await context.setOffline(true);
  await expect(getButton(page, "Speak line")).toBeVisible();
  await expect(getButton(page, "Make exercises")).toBeDisabled();

  await tapWord(page, "quartier");
  await getButton(page, "Save").click();

  await expect(page.getByText("Saved to Words")).toBeVisible();
});

test("YouTube playback starts at the current line", async ({ page, learner }) => {
  await stubYouTubeIframeApi(page);
  await openLesson(page, learner, YOUTUBE_LESSON);
  await expect(getButton(page, "Play")).toBeVisible();

  await getButton(page, "Go to 0:12").click();
  await getButton(page, "Play").click();

  await expect(getButton(page, "Pause")).toBeVisible();
  expect(await page.evaluate(() => window.youTubePlayer.currentTime)).toBe(12);
});
