import { expect, getButton, openTab, test } from "../support/app";
import { getField, getWordRows, getWordSheet, openReader } from "../support/words";

const TEXT = "El caballo relincha.";

function tapWord(page, word) {
  return page.getByText(word, { exact: true }).click();
}

test("a word saved offline gets its meaning after reconnecting", async ({ page, learner }) => {
  await openReader(page, learner, TEXT);
  await page.context().setOffline(true);

  await tapWord(page, "caballo");
  await expect(getWordSheet(page)).toContainText("when you're back online");
  await expect(getWordSheet(page)).toContainText("Saved to Words");
  await getButton(getWordSheet(page), "Close").click();
  await page.context().setOffline(false);

  await expect
    .poll(() => learner.getRecords("words"))
    .toMatchObject([{ term: "caballo", translation: "horse", example: TEXT }]);
});

test("a failed look-up is reported, and retried in the background", async ({ page, learner }) => {
  await openReader(page, learner, TEXT);
  await page.route("**/lookUpWord", (route) => route.abort());
  await tapWord(page, "caballo");
  await expect(getButton(getWordSheet(page), "Try again")).toBeVisible();

  await page.unroute("**/lookUpWord");

  await expect(getWordSheet(page)).toContainText("horse");
});

test("the learner types the meaning of an unknown word", async ({ page, learner }) => {
  await openReader(page, learner, TEXT);

  await tapWord(page, "relincha");
  await expect(getWordSheet(page)).toContainText("No meaning found.");
  await getButton(page, "Add a meaning").click();
  await getField(page, "Translation").fill("neighs");
  await getButton(page, "Save").click();

  await expect(getWordSheet(page)).toContainText("neighs");
});

test("a word is selected and the sheet closed with the keyboard alone", async ({
  page,
  learner,
}) => {
  await openReader(page, learner, TEXT, { caballo: { translation: "steed" } });

  await getButton(page, "Choose a word").press("Enter");
  await getButton(page, "caballo").press("Enter");
  await expect(getWordSheet(page)).toContainText("Already in Words");
  await page.keyboard.press("Tab");
  await expect(getButton(getWordSheet(page), "Listen")).toBeFocused();
  await page.keyboard.press("Escape");

  await expect(getWordSheet(page)).toBeHidden();
  await expect(getButton(page, "Choose a word")).toBeFocused();
});

test("a saved phrase links back to where it was met", async ({ page, learner }) => {
  await openReader(page, learner, TEXT);
  await tapWord(page, "caballo");
  await getButton(page, "Add El to the selection").click();
  await getButton(page, "Back").click();

  await openTab(page, "Words");
  await expect(getWordRows(page)).toHaveText([/El caballo/]);
  await getWordRows(page).click();
  await getButton(page, "Un cuento Page 1").click();

  await expect(page).toHaveURL(/\/read\//);
});
