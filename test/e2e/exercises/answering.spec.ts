import { deriveWordId } from "@/core/records/ids";
import { buildDraft, DRAFTS } from "@/test/fixtures/exercises";
import { createWord } from "@/test/fixtures/records";

import { expect, getButton, getVisibleText, test } from "../support/app";
import { answerItem, getFeedback, getSetCard, openSet } from "../support/exercises";

/** Saves `term` in box 2, and opens a set with one item of each of `types` that tests it. */
async function openSetForWord(page, learner, types, term = "faro") {
  await learner.seed((transaction) => createWord(transaction, term, { box: 2 }));
  const word = { id: deriveWordId(learner.userId, "es", term), term };
  const items = types.map((type) => buildDraft(type, {}, { word }).item);
  await openSet(page, learner, items);
  return items;
}

test("a correct answer counts as Knew, once even after a double click", async ({
  page,
  learner,
}) => {
  await openSetForWord(page, learner, ["gap_fill"]);

  await getButton(page, "faro").dblclick();

  await expect(getFeedback(page)).toContainText("faro moves up to box 3");
  await expect.poll(() => learner.getRecords("words")).toMatchObject([{ box: 3, reviews: 1 }]);
});

test("an incorrect answer is explained, and the word is unchanged", async ({ page, learner }) => {
  await openSetForWord(page, learner, ["gap_fill"]);

  await getButton(page, "gato").click();

  await expect(getButton(page, "faro, right answer")).toBeVisible();
  await expect(getFeedback(page)).toContainText(DRAFTS.gap_fill.explanation);
  await expect.poll(() => learner.getRecords("profiles")).toMatchObject([{ streak: 1 }]);
  expect(await learner.getRecords("words")).toMatchObject([{ box: 2, lapses: 0 }]);
});

test("the chosen option stays above the feedback on a small phone", async ({ page, learner }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const [item] = await openSetForWord(page, learner, ["reading_comp"]);
  const lastOption = page.getByRole("button", { name: item.content.options.at(-1) });

  await lastOption.click();

  await expect(getFeedback(page)).toBeVisible();
  await expect(lastOption).toBeInViewport({ ratio: 1 });
});

test("a typed answer without its accent is accepted and pointed out", async ({ page, learner }) => {
  await openSetForWord(page, learner, ["starred"], "árbol");

  await page.getByRole("textbox", { name: "The word in Spanish" }).fill(" Arbol. ");
  await page.keyboard.press("Enter");

  await expect(getFeedback(page)).toContainText(/Correct, but mind the accent.*Right answerárbol/);
});

test("a set can be finished with the keyboard alone", async ({ page, learner }) => {
  const [gapFill, grammar] = await openSetForWord(page, learner, ["gap_fill", "grammar"]);
  await expect(getButton(page, "faro")).toBeVisible();

  await page.keyboard.press(`${gapFill.content.options.indexOf("faro") + 1}`);
  await expect(getFeedback(page)).toBeVisible();
  await page.keyboard.press("Enter");
  await page.getByRole("textbox").fill(grammar.content.answer);
  await page.keyboard.press("Enter");
  await expect(getFeedback(page)).toBeVisible();
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "2 of 2 right" })).toBeVisible();
});

test("without a voice, the hidden passage can be read", async ({ page, learner }) => {
  await openSetForWord(page, learner, ["listening_comp"]);
  const passage = page.getByText(DRAFTS.listening_comp.passage);
  await expect(getButton(page, "Play slowly")).toBeVisible();
  await expect(passage).toBeHidden();

  await getButton(page, "Play").click();

  await expect(passage).toBeVisible();
});

test("an unfinished set resumes at its next item after a restart", async ({ page, learner }) => {
  const items = await openSetForWord(page, learner, ["gap_fill", "grammar"]);
  await getButton(page, "I don't know").click();
  await expect(getFeedback(page)).toBeVisible();

  await page.reload();
  await answerItem(page, items[1]);
  await getButton(page, "See results").click();

  await expect(page.getByRole("heading", { name: "1 of 2 right" })).toBeVisible();
});

test("offline, a stored set can be finished, and its result lists the misses", async ({
  page,
  learner,
  context,
}) => {
  const items = await openSetForWord(page, learner, ["info_extract", "reading_comp"]);
  await context.setOffline(true);

  await answerItem(page, items[0]);
  await getButton(page, "Continue").click();
  await getButton(page, "Para dormir").click();
  await getButton(page, "See results").click();

  await expect(getVisibleText(page, "Para ver los barcos")).toBeVisible();
  await expect(getVisibleText(page, "Para dormir")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(getSetCard(page)).toContainText("1 of 2 right");
});

test("a second try keeps the earlier score", async ({ page, learner }) => {
  await openSetForWord(page, learner, ["gap_fill"]);
  await getButton(page, "gato").click();
  await getButton(page, "See results").click();

  await getButton(page, "Try again").click();
  await getButton(page, "faro").click();
  await getButton(page, "See results").click();

  await expect(page.getByRole("heading", { name: "1 of 1 right" })).toBeVisible();
  await expect(getVisibleText(page, "0 of 1 right")).toBeVisible();
});

test("a set is deleted after confirmation", async ({ page, learner }) => {
  await openSetForWord(page, learner, ["gap_fill"]);
  await getButton(page, "Close").click();

  await getButton(page, "Delete My Spanish words").click();
  await getButton(page, "Delete").click();

  await expect(page.getByRole("heading", { name: "No exercises yet" })).toBeVisible();
  await expect.poll(() => learner.getRecords("exerciseSets")).toEqual([]);
});
