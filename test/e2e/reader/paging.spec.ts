import { expect, getButton, test } from "@/test/e2e/support/app";
import {
  chooseMenuAction,
  createNumberedPages,
  expectPage,
  getPageView,
  getWord,
  loadItem,
  startReading,
  swipePage,
} from "@/test/e2e/support/reader";
import { getWordSheet } from "@/test/e2e/support/words";

test.use({ hasTouch: true });

test("buttons, arrow keys and swipes turn the page", async ({ page, learner }) => {
  await startReading(page, learner, createNumberedPages(10));
  await expect(getButton(page, "Previous page")).toBeDisabled();

  await getButton(page, "Next page").click();
  await page.keyboard.press("ArrowRight");
  await swipePage(page, "left");
  await expectPage(page, 4, 10);
  await swipePage(page, "right");

  await expect(getPageView(page)).toHaveText("Texto de la página 3.");
  await expect.poll(() => loadItem(learner)).toMatchObject({ current_page: 3, progress: 0.3 });
});

test("the adjacent pages are not in the focus order", async ({ page, learner }) => {
  await startReading(page, learner, createNumberedPages(5), { current_page: 3 });
  await expect(page.getByText("Texto de la página 4.")).toBeAttached();

  await getButton(page, "More").focus();
  await page.keyboard.press("Tab");
  await expect(getButton(getPageView(page), "Choose a word")).toBeFocused();
  await page.keyboard.press("Tab");

  await expect(page.getByRole("slider", { name: "Page" })).toBeFocused();
});

test("a short drag over a word neither turns the page nor saves it", async ({ page, learner }) => {
  await startReading(page, learner, ["Electroencefalografista.", "Fin."]);

  await getWord(page, "Electroencefalografista").hover({ position: { x: 100, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(90, 96, { steps: 6 });
  await page.mouse.up();

  await expectPage(page, 1, 2);
  await expect(getWordSheet(page)).toBeHidden();
});

test("the slider jumps to a page and offers the way back", async ({ page, learner }) => {
  await startReading(page, learner, createNumberedPages(10), { current_page: 2 });
  const slider = page.getByRole("slider", { name: "Page" });

  await slider.dragTo(slider, { sourcePosition: { x: 90, y: 20 }, steps: 5 });
  await expect(getPageView(page)).toHaveText("Texto de la página 5.");
  await getButton(page, "Back to 2").click();

  await expectPage(page, 2, 10);
});

test("search opens the page of a match and scrolls to it", async ({ page, learner }) => {
  const longPage = `${"Llovía sobre el puerto.\n\n".repeat(40)}Allí había un árbol.`;
  await startReading(page, learner, ["Uno.", "Dos.", longPage, "Cuatro."]);

  await chooseMenuAction(page, "Search");
  await page.getByRole("textbox", { name: "Search this document" }).fill("ARBOL");
  await page.getByRole("button", { name: /Page 3.*árbol/ }).click();

  await expectPage(page, 3, 4);
  await expect(getWord(page, "árbol")).toBeInViewport();
});
