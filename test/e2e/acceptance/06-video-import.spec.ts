import { expect, getButton, test } from "@/test/e2e/support/app";
import {
  expectVideoState,
  getCurrentCue,
  openVideoImport,
  submitLink,
} from "@/test/e2e/support/lesson";
import { CAPTIONED_LINK, CAPTIONED_TITLE } from "@/test/harness/sampleVideos";

test.use({ profile: { target_lang: "fr" } });

test("Acceptance 6: Video import", async ({ page, learner }) => {
  await openVideoImport(page, learner);
  await submitLink(page, CAPTIONED_LINK);

  await expect(page.getByRole("heading", { name: CAPTIONED_TITLE })).toBeVisible();
  expect(await learner.getRecords("libraryItems")).toMatchObject([
    { kind: "video", status: "ready" },
  ]);

  await getButton(page, "Go to 0:12").click();

  await expectVideoState(page, { currentTime: 12 });
  await expect(getCurrentCue(page)).toContainText("On commence par le fromager.");
});
