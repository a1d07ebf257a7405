import { readFile } from "node:fs/promises";

import { expect, getButton, getVisibleText, test } from "../support/app";
import { getField, getWordRows, openWordList } from "../support/words";

const WORDS = {
  árbol: { translation: "tree", box: 3, score: 45, reviews: 7, lapses: 1 },
  gato: { translation: "cat", starred: true },
  Katze: { lang: "de", translation: "cat", box: 3 },
};

test("search and filters narrow the list", async ({ page, learner }) => {
  await openWordList(page, learner, WORDS);

  await getField(page, "Search words").fill("arbol");
  await expect(getWordRows(page)).toHaveAccessibleName("árbol, tree, box 3, score 45");
  await getField(page, "Search words").fill("CAT");
  await expect(getWordRows(page)).toContainText(["gato", "Katze"]);
  await page.getByRole("checkbox", { name: "Starred" }).click();
  await expect(getWordRows(page)).toHaveText([/gato/]);
  await page.getByRole("radio", { name: "Box 3" }).click();
  await expect(page.getByText("No matching words")).toBeVisible();

  await getButton(page, "Show all words").click();
  await getButton(page, "Language: All languages").click();
  await page.getByRole("radio", { name: "German" }).click();
  await expect(getWordRows(page)).toHaveText([/Katze/]);
});

test("a long list scrolls to its end while the browser is never idle", async ({
  page,
  learner,
}) => {
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });
  const words = Array.from({ length: 60 }, (_, index) => [
    `palabra ${index}`,
    { translation: "word" },
  ]);
  await openWordList(page, learner, Object.fromEntries(words));
  await getWordRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("palabra 59")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test("a typed word gets a suggested translation", async ({ page, learner }) => {
  await openWordList(page, learner);

  await getButton(page, "Type your first word").click();
  await getField(page, "Word or phrase").fill(" caballo ");
  await getButton(page, "Use horse").click();
  await getButton(page, "Save").click();

  await expect(getWordRows(page)).toHaveAccessibleName("caballo, horse, box 1, score 0");
});

test("a duplicate, typed or made by an edit, opens the existing word", async ({
  page,
  learner,
}) => {
  await openWordList(page, learner, WORDS);

  await getButton(page, "Add a word").click();
  await getField(page, "Word or phrase").fill("GATO");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "gato" })).toBeVisible();

  await getButton(page, "Edit").click();
  await getField(page, "Word or phrase").fill("Árbol");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "árbol" })).toBeVisible();

  await getButton(page, "Back").click();
  await expect(getWordRows(page)).toHaveText([/árbol/, /gato/, /Katze/]);
});

test("an edited term keeps its progress", async ({ page, learner }) => {
  await openWordList(page, learner, { árbol: WORDS.árbol });

  await getWordRows(page).click();
  await getButton(page, "Star").click();
  await getButton(page, "Edit").click();
  await getField(page, "Word or phrase").fill("árboles");
  await getField(page, "Translation").fill("trees");
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Box 3 of 5")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getWordRows(page)).toHaveAccessibleName("árboles, trees, box 3, score 45, starred");
});

test("a word is deleted after a confirmation", async ({ page, learner }) => {
  await openWordList(page, learner, { gato: WORDS.gato });

  await getWordRows(page).click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete word").click();

  await expect(getVisibleText(page, "No words yet")).toBeVisible();
  await expect.poll(() => learner.getRecords("words")).toEqual([]);
});

test("the listed words are exported as CSV", async ({ page, learner }) => {
  await openWordList(page, learner, WORDS);
  const downloadPromise = page.waitForEvent("download");

  await getField(page, "Search words").fill("tree");
  await getButton(page, "Export").click();
  await page.getByRole("button", { name: "CSV for a spreadsheet" }).click();

  const csv = await readFile(await (await downloadPromise).path(), "utf8");
  expect(csv.split("\r\n").slice(1)).toEqual(['"árbol","tree",,,"Spanish",3,45']);
});
