import { expect, getButton, signIn, test } from "@/test/e2e/support/app";
import { getWord, openDocument, seedDocument } from "@/test/e2e/support/reader";

test("Acceptance 9: Vertical toggle", async ({ page, learner }) => {
  await seedDocument(learner, ["겨울이 왔다."], { lang: "ko", title: "김치" });
  await seedDocument(learner, ["The train left."], { lang: "en", title: "The Night Train" });
  const verticalToggle = page.getByRole("switch", { name: "Vertical text" });
  await signIn(page, learner);

  await openDocument(page, "김치");
  await getButton(page, "Reader settings").click();
  await verticalToggle.click();
  await expect(getWord(page, "겨울이")).toHaveCSS("writing-mode", "vertical-rl");
  await page.keyboard.press("Escape");
  await getButton(page, "Back").click();

  await openDocument(page, "The Night Train");
  await getButton(page, "Reader settings").click();
  await expect(page.getByText("Font size")).toBeVisible();
  await expect(verticalToggle).toBeHidden();
});
