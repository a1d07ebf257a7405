import { createWord } from "@/test/fixtures/records";

import { expect, getButton, getVisibleText, test } from "../support/app";
import { openPracticeScreen } from "../support/exercises";

test("Acceptance 10: Too few words", async ({ page, learner }) => {
  await learner.seed((transaction) =>
    ["gato", "faro", "muelle"].forEach((term) => createWord(transaction, term)),
  );
  await openPracticeScreen(page, learner, "Exercises");
  await expect(getVisibleText(page, "3 Spanish words")).toBeVisible();

  await getButton(page, "Make 10 exercises").click();

  await expect(getVisibleText(page, "Add more words first")).toBeVisible();
  expect(await learner.getRecords("exerciseSets")).toEqual([]);
});
