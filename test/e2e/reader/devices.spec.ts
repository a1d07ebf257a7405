import { expect, getButton, signIn, test } from "@/test/e2e/support/app";
import {
  createNumberedPages,
  expectPage,
  getPageView,
  getWord,
  loadItem,
  openDocument,
  seedDocument,
  seedPages,
  startReading,
} from "@/test/e2e/support/reader";
import { getWordSheet } from "@/test/e2e/support/words";

async function signInAndDisconnect(page, learner) {
  // One response holds these few records, so they are all stored once Home shows.
  await signIn(page, learner);
  await page.context().setOffline(true);
}

test("a stale device that turns nothing follows the newer position", async ({ page, learner }) => {
  const itemId = await seedDocument(learner, createNumberedPages(50), { current_page: 5 });
  await signInAndDisconnect(page, learner);
  await learner.seed((transaction) =>
    transaction.update("libraryItems", itemId, { current_page: 40, progress: 0.8 }),
  );
  await openDocument(page);
  await expectPage(page, 5, 50);

  await page.context().setOffline(false);

  await expectPage(page, 40, 50);
  await expect
    .poll(() => loadItem(learner))
    .toMatchObject({ current_page: 40, last_opened_at: expect.any(Number) });
});

test("a synced document can be read and its words saved offline", async ({ page, learner }) => {
  await seedDocument(learner, ["猫がいます。", "パンを食べませんでした。"], { lang: "ja" });
  await signInAndDisconnect(page, learner);

  await openDocument(page);
  await getButton(page, "Next page").click();
  await expect(getButton(page, "Make exercises")).toBeDisabled();
  await getWord(page, "食べませんでした").click();

  await expect(getWordSheet(page)).toContainText("食べる");
  await expect(getWordSheet(page)).toContainText("Saved to Words");
});

test("a page of a processing PDF appears when it arrives", async ({ page, learner }) => {
  const fields = { kind: "pdf", status: "processing", page_count: 2 };
  const itemId = await startReading(page, learner, ["Primera."], fields);
  await getButton(page, "Next page").click();
  await expect(page.getByText("Preparing this page…")).toBeVisible();

  await seedPages(learner, itemId, ["Segunda."], { firstPageNumber: 2 });

  await expect(getPageView(page)).toHaveText("Segunda.");
});

test("rotating while a document opens does not write its position", async ({ page, learner }) => {
  await seedDocument(learner, createNumberedPages(10), { current_page: 5 });
  await signIn(page, learner);

  await Promise.all([openDocument(page), page.setViewportSize({ width: 844, height: 390 })]);
  await page.setViewportSize({ width: 390, height: 844 });

  await expectPage(page, 5, 10);
  await expect.poll(() => loadItem(learner)).toHaveProperty("field_times.last_opened_at");
  expect(await loadItem(learner)).not.toHaveProperty("field_times.current_page");
});

test("a link shows its page without moving the saved position", async ({ page, learner }) => {
  const itemId = await seedDocument(learner, createNumberedPages(10), { current_page: 8 });
  await signIn(page, learner);

  await page.goto(`/read/${itemId}?page=2`);

  await expectPage(page, 2, 10);
  await expect
    .poll(() => loadItem(learner))
    .toMatchObject({ current_page: 8, last_opened_at: expect.any(Number) });
});
