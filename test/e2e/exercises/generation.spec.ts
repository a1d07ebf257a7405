import { createItem, createPage, createWord } from "@/test/fixtures/records";

import { expect, getButton, test } from "../support/app";
import {
  answerItem,
  getFeedback,
  openPracticeScreen,
  waitForGeneratedItems,
} from "../support/exercises";

const TRANSLATIONS = { faro: "lighthouse", muelle: "dock", bolsillo: "pocket", gato: "cat" };

test("a learner makes a set from their words and answers all eight types", async ({
  page,
  learner,
}) => {
  await learner.seed((transaction) => {
    for (const [term, translation] of Object.entries(TRANSLATIONS)) {
      createWord(transaction, term, { translation, starred: term === "faro" });
    }
  });
  await openPracticeScreen(page, learner, "Exercises");
  await getButton(page, "Make 10 exercises").click();
  const items = await waitForGeneratedItems(page, learner);
  expect(new Set(items.map(({ type }) => type)).size).toBe(8);

  for (const item of items) {
    await answerItem(page, item);
    await expect(getFeedback(page)).toContainText("Correct");
    await getButton(page, item === items.at(-1) ? "See results" : "Continue").click();
  }

  await expect(page.getByRole("heading", { name: "10 of 10 right" })).toBeVisible();
  await expect
    .poll(() => learner.getRecords("exerciseAttempts"))
    .toMatchObject([{ correct: 10, total: 10 }]);
});

test("a learner picks a document and one type", async ({ page, learner }) => {
  await learner.seed((transaction) => {
    const itemId = createItem(transaction, { title: "El faro", page_count: 1 });
    createPage(transaction, itemId, 1, "Cada tarde Inés camina hasta el faro. ".repeat(6));
  });
  await openPracticeScreen(page, learner, "Exercises");
  await page.getByRole("radio", { name: "A lesson or document" }).click();
  await page.getByRole("radio", { name: "El faro" }).click();
  await getButton(page, "Clear all").click();
  await page.getByRole("checkbox", { name: "Reading comprehension" }).click();
  await getButton(page, "Make 10 exercises").click();

  await expect(page.getByText("Cada tarde Inés camina hasta el faro.")).toBeVisible();
  expect(await learner.getRecords("exerciseSets")).toMatchObject([
    { source_kind: "item", types: ["reading_comp"] },
  ]);
});

test("without starred words, that type is disabled and says why", async ({ page, learner }) => {
  await openPracticeScreen(page, learner, "Exercises");

  await expect(
    page.getByRole("checkbox", { name: "You have no starred Spanish words yet" }),
  ).toBeDisabled();
});

test("offline, generating is disabled with a notice", async ({ page, learner, context }) => {
  await openPracticeScreen(page, learner, "Exercises");

  await context.setOffline(true);

  await expect(page.getByText("Sets you already made still work.")).toBeVisible();
  await expect(getButton(page, "Make 10 exercises")).toBeDisabled();
});
