import { createWord } from "@/test/fixtures/records";

import { expect, getButton, signIn, test } from "../support/app";
import { getAnswerButton, waitForReviewedWord } from "../support/review";

test("Acceptance 12: Offline", async ({ page, context, learner }) => {
  await learner.seed((transaction) => createWord(transaction, "gato"));
  await signIn(page, learner);
  await context.setOffline(true);

  await expect(getButton(page, "New conversation")).toBeDisabled();
  await getButton(page, "Review").click();
  await getAnswerButton(page, "Knew").click();
  await expect(page.getByText("You knew 1 of 1 word.")).toBeVisible();

  await context.setOffline(false);
  expect(await waitForReviewedWord(learner)).toMatchObject({ box: 2 });
});
