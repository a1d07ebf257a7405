import { expect, test } from "../support/app";
import { getAnswerButton, openReviewWithWords, waitForReviewedWord } from "../support/review";

test("Acceptance 2: Review reset", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: { box: 4, lapses: 2 } });

  await getAnswerButton(page, "Didn't know").click();

  expect(await waitForReviewedWord(learner)).toMatchObject({ box: 1, lapses: 3 });
});
