import { parseItems } from "@/core/exercises/items";
import { createExerciseSet } from "@/test/fixtures/exercises";

import { expect, getButton, openTab, signIn } from "./app";

/** Signs in and follows a row of the Practice tab: "Exercises", "Grammar" or "Past exercises". */
export async function openPracticeScreen(page, learner, title) {
  await signIn(page, learner);
  await openTab(page, "Practice");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

export function getSetCard(page) {
  return page.getByRole("button", { name: /^My \w+ words/ });
}

/** Stores a set of `items` and opens it from Past exercises. */
export async function openSet(page, learner, items, setFields) {
  await learner.seed((transaction) => createExerciseSet(transaction, items, setFields));
  await openPracticeScreen(page, learner, "Past exercises");
  await getSetCard(page).click();
}

/** Waits until the generated set is open, and returns its items. */
export async function waitForGeneratedItems(page, learner) {
  await expect(page.getByText("1 / 10")).toBeVisible();
  const [set] = await learner.getRecords("exerciseSets");
  return parseItems(set.items);
}

function getTileBank(page) {
  return page.getByRole("group", { name: "Words to place" });
}

export async function placeTiles(page, words) {
  for (const word of words) await getButton(getTileBank(page), word).first().click();
}

/** Gives the right answer to the item on screen. */
export async function answerItem(page, { type, content }) {
  switch (type) {
    case "word_order":
      await placeTiles(page, content.words);
      return getButton(page, "Check").click();
    case "reading_match":
      for (const meaning of content.meanings) await getButton(page, meaning).click();
      return getButton(page, "Check").click();
    case "starred":
    case "grammar":
      await page.getByRole("textbox").fill(content.answer);
      return getButton(page, "Check").click();
    default:
      return getButton(page, content.answer).click();
  }
}

export function getFeedback(page) {
  return page.getByRole("alert").filter({ hasText: /^(Correct|Not quite)/ });
}
