import { createPattern } from "@/test/fixtures/exercises";

import { expect, getButton, getVisibleText, test } from "../support/app";
import { openPracticeScreen, waitForGeneratedItems } from "../support/exercises";

test.beforeEach(async ({ page, learner }) => {
  await learner.seed((transaction) => {
    createPattern(transaction, "particle_wo", {
      lang: "ja",
      wrong: 2,
      example: "パンを食べます。",
    });
    createPattern(transaction, "preterite", { correct: 8, wrong: 1, example: "Ayer fui al cine." });
    createPattern(transaction, "ser_estar", {
      correct: 1,
      wrong: 4,
      example: "Hoy estoy muy cansado.",
    });
  });
  await openPracticeScreen(page, learner, "Grammar");
});

test("patterns are listed by language, weakest first", async ({ page }) => {
  await expect(page.getByRole("button", { name: "Practise" })).toHaveText([
    /Ser and estar.*Hoy estoy muy cansado\.1 right4 wrong/,
    /Preterite.*Ayer fui al cine\.8 right1 wrong/,
    /パンを食べます。0 right2 wrong/,
  ]);
});

test("tapping a pattern starts applied-grammar exercises for it", async ({ page }) => {
  await page.getByRole("button", { name: "Ser and estar" }).click();

  await expect(getVisibleText(page, "Fix the mistake: Ser and estar")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Your version" })).toHaveValue(
    "Hoy soy muy cansado.",
  );
});

test("a failed generation can be tried again", async ({ page, learner }) => {
  await page.route("**/generateExercises", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Preterite" }).click();

  await getButton(page, "Try again").click();

  expect(await waitForGeneratedItems(page, learner)).toHaveLength(10);
});
