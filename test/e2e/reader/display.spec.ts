import AxeBuilder from "@axe-core/playwright";

import { expect, getButton, test } from "@/test/e2e/support/app";
import {
  createNumberedPages,
  expectPage,
  getPageView,
  getWord,
  startReading,
  swipePage,
} from "@/test/e2e/support/reader";

const VERTICAL_JAPANESE = { lang: "ja", theme: "cream", vertical: true };

test.use({ hasTouch: true });

test("each theme colours the page and its sheets accessibly", async ({ page, learner }) => {
  const textColors = {
    Light: "rgb(27, 25, 34)",
    Dark: "rgb(218, 215, 223)",
    Sepia: "rgb(67, 50, 31)",
    Cream: "rgb(46, 42, 34)",
  };
  await startReading(page, learner, createNumberedPages(2));
  await getButton(page, "Reader settings").click();

  for (const [name, color] of Object.entries(textColors)) {
    await page.getByRole("radio", { name }).click();
    await expect(getWord(page, "Texto")).toHaveCSS("color", color);
    await expect(page.getByText("Font size")).toHaveCSS("color", color);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(["wcag2a", "wcag2aa"])
      .analyze();
    expect(violations).toEqual([]);
  }
});

test("Arabic runs right to left and pages leftwards", async ({ page, learner }) => {
  const fields = { lang: "ar", title: "درس 3!" };
  await startReading(page, learner, ["كتب الولد.", "قرأت البنت.", "انتهى."], fields);
  await expect(page.getByRole("heading", { name: "درس 3!" })).toHaveCSS("direction", "rtl");
  await expect(getWord(page, "كتب")).toHaveCSS("direction", "rtl");

  await page.keyboard.press("ArrowLeft");
  await swipePage(page, "right");

  await expectPage(page, 3, 3);
});

test("vertical Japanese has its own glyphs and numerals", async ({ page, learner }) => {
  await startReading(page, learner, ["「はい、コーヒー。」12月3日"], VERTICAL_JAPANESE);

  await expect(getPageView(page)).toHaveAttribute("lang", "ja");
  await expect(getWord(page, "コーヒー")).toHaveCSS("writing-mode", "vertical-rl");
  const numberBox = await getWord(page, "12").boundingBox();
  const kanjiBox = await getWord(page, "月").boundingBox();
  expect(numberBox.height).toBeCloseTo(kanjiBox.height, 0);
});

test("a swipe shows a vertical page's last columns before it turns", async ({ page, learner }) => {
  const longPage = `${"猫がいます。\n\n".repeat(9)}おわり`;
  await startReading(page, learner, [longPage, "犬"], VERTICAL_JAPANESE);
  const lastParagraph = getPageView(page).getByRole("paragraph").last();
  await expect(lastParagraph).not.toBeInViewport();

  await swipePage(page, "right");
  await expect(lastParagraph).toBeInViewport();
  await expectPage(page, 1, 2);
  await swipePage(page, "right");

  await expectPage(page, 2, 2);
});

test("furigana can be switched on", async ({ page, learner }) => {
  await startReading(page, learner, ["骨を直す"], { lang: "ja" });
  await expect(getPageView(page)).toHaveText("骨を直す");

  await getButton(page, "Reader settings").click();
  await page.getByRole("switch", { name: "Furigana" }).click();

  await expect(getPageView(page).locator("rt")).toHaveText(["ほね", "なお"]);
});

test("a scanned page says so, and can be swiped past", async ({ page, learner }) => {
  await startReading(page, learner, ["", "Texto."], { kind: "pdf" });
  await expect(page.getByText("No readable text on this page")).toBeVisible();

  await swipePage(page, "left");

  await expect(getPageView(page)).toHaveText("Texto.");
});
