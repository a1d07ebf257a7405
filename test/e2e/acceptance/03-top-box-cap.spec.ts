import { expect, test } from "../support/app";
import {
  DAY_MS,
  getAnswerButton,
  openReviewWithWords,
  waitForReviewedWord,
} from "../support/review";

test("Acceptance 3: Top box cap", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: { box: 5 } });

  await getAnswerButton(page, "Knew in 16 days").click();

  const word = await waitForReviewedWord(learner);
  expect(word).toMatchObject({ box: 5, due_at: word.field_times.due_at + 16 * DAY_MS });
});
