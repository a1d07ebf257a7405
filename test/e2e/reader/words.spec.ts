import { expect, getButton, test } from "@/test/e2e/support/app";
import { getWord, startReading, TRANSPARENT } from "@/test/e2e/support/reader";
import { getWordSheet } from "@/test/e2e/support/words";

test("a saved word is marked on later pages, unless marks are off", async ({ page, learner }) => {
  await startReading(page, learner, ["Un faro.", "El Faro."]);
  await getWord(page, "faro").click();

  await page.keyboard.press("ArrowRight");
  await expect(getWordSheet(page)).toBeHidden();
  await expect(getWord(page, "Faro")).not.toHaveCSS("background-color", TRANSPARENT);
  await getButton(page, "Reader settings").click();
  await page.getByRole("switch", { name: "Mark saved words" }).click();

  await expect(getWord(page, "Faro")).toHaveCSS("background-color", TRANSPARENT);
});

const LAYOUTS = [
  { name: "Spanish", word: "muelle", text: `${"Llovía.\n\n".repeat(30)}Un muelle.`, fields: {} },
  { name: "Korean", word: "등대", text: `${"비.\n\n".repeat(30)}저 등대.`, fields: { lang: "ko" } },
  {
    name: "vertical Japanese",
    word: "灯台",
    text: `${"雨と".repeat(14)}灯台。`,
    fields: { lang: "ja", theme: "light", vertical: true },
  },
];

for (const { name, word, text, fields } of LAYOUTS) {
  test(`a ${name} word at the bottom stays visible above the sheet`, async ({ page, learner }) => {
    await startReading(page, learner, [text, text], fields);
    await getWord(page, word).scrollIntoViewIfNeeded();
    await expect(getWord(page, word)).toBeInViewport();

    await getWord(page, word).click();

    await expect(getWordSheet(page)).toContainText("Saved to Words");
    await expect(async () => {
      const wordBox = await getWord(page, word).boundingBox();
      const sheetBox = await getWordSheet(page).boundingBox();
      expect(wordBox.y + wordBox.height).toBeLessThan(sheetBox.y);
    }).toPass({ timeout: 20_000 });
    await expect(getWord(page, word)).toBeInViewport();
  });
}
