import { expect, getButton, test } from "@/test/e2e/support/app";
import {
  chooseMenuAction,
  createNumberedPages,
  expectPage,
  startReading,
} from "@/test/e2e/support/reader";

function getBookmarkRow(page) {
  return page.getByRole("button", { name: /Page 3.*Subjunctive.*Texto de la página 3/ });
}

test.beforeEach(async ({ page, learner }) => {
  await startReading(page, learner, createNumberedPages(10), { current_page: 3 });
  await getButton(page, "Add bookmark").click();
  await getButton(page, "Add note").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Subjunctive");
  await getButton(page, "Done").click();
});

test("the list shows a bookmark's note and snippet, and jumps to it", async ({ page }) => {
  await getButton(page, "Next page").click();

  await chooseMenuAction(page, "Bookmarks");
  await getBookmarkRow(page).click();

  await expectPage(page, 3, 10);
});

test("Undo restores a removed bookmark with its note", async ({ page }) => {
  await chooseMenuAction(page, "Bookmarks");
  await getButton(page, "Remove bookmark on page 3").click();
  await expect(page.getByText("No bookmarks yet")).toBeVisible();

  await getButton(page, "Undo").click();

  await expect(getBookmarkRow(page)).toBeVisible();
});
