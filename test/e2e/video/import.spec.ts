import { expect, getButton, getVisibleText, test } from "@/test/e2e/support/app";
import {
  createLesson,
  getCurrentCue,
  openVideoImport,
  submitLink,
} from "@/test/e2e/support/lesson";
import { CAPTION_FILE_PATH, CAPTIONED_LINK, REFUSED_LINK } from "@/test/harness/sampleVideos";

test("captions in another language are offered", async ({ page, learner }) => {
  await openVideoImport(page, learner);
  await submitLink(page, CAPTIONED_LINK);
  await expect(page.getByText("This video has captions, but not in Spanish.")).toBeVisible();

  await getButton(page, "Import in French").click();

  await expect(getVisibleText(page, "French · 0%")).toBeVisible();
});

test("a caption file completes an import that the site refused", async ({ page, learner }) => {
  await openVideoImport(page, learner);
  await submitLink(page, REFUSED_LINK);
  await getButton(page, "Import in French").click();
  await expect(page.getByText("The video site refused")).toBeVisible();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Attach a caption file" }).click();
  await (await fileChooser).setFiles(CAPTION_FILE_PATH);

  await expect(getCurrentCue(page)).toContainText("Aujourd’hui, c’est dimanche.");
  await expect(getVisibleText(page, "French · 0%")).toBeVisible();
});

test("the same link opens the existing lesson", async ({ page, learner }) => {
  const itemId = await createLesson(learner);
  await openVideoImport(page, learner);

  await submitLink(page, CAPTIONED_LINK);

  await expect(page.getByText("Already in your library")).toBeVisible();
  await expect(page).toHaveURL(`/lessons/${itemId}`);
});
