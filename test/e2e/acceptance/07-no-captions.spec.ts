import { expect, getVisibleText, test } from "@/test/e2e/support/app";
import { openVideoImport, submitLink } from "@/test/e2e/support/lesson";
import { UNCAPTIONED_LINK } from "@/test/harness/sampleVideos";

test("Acceptance 7: No captions", async ({ page, learner }) => {
  await openVideoImport(page, learner);
  await submitLink(page, UNCAPTIONED_LINK);

  await expect(getVisibleText(page, "No captions for this video")).toBeVisible();
  expect(await learner.getRecords("libraryItems")).toEqual([]);
  expect(await learner.getRecords("transcriptCues")).toEqual([]);
});
