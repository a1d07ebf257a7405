import { expect, getButton, openTab, signIn, test } from "../support/app";
import { DAY_MS, getAnswerButton, waitForReviewedWord } from "../support/review";

test("Acceptance 1: Review move-up", async ({ page, learner }) => {
  await signIn(page, learner);
  await openTab(page, "Words");
  await getButton(page, "Add a word").click();
  await page.getByRole("textbox", { name: "Word or phrase" }).fill("gato");
  await getButton(page, "Save").click();

  await openTab(page, "Home");
  await getButton(page, "Review").click();
  await getAnswerButton(page, "Knew").click();

  const word = await waitForReviewedWord(learner);
  expect(word).toMatchObject({ term: "gato", box: 2, due_at: word.field_times.box + 2 * DAY_MS });
});
