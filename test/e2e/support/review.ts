import { createWord } from "@/test/fixtures/records";

import { expect, getButton, signIn } from "./app";

export const DAY_MS = 86_400_000;

/** Signs in with the given due words, by term, and opens Review. They come up in that order. */
export async function openReviewWithWords(page, learner, fieldsByTerm) {
  await learner.seed((transaction) => {
    Object.entries(fieldsByTerm).forEach(([term, fields], index) =>
      createWord(transaction, term, { due_at: index, ...fields }),
    );
  });
  await signIn(page, learner);
  await getButton(page, "Review").click();
}

export function getAnswerButton(page, label) {
  return page.getByRole("button", { name: new RegExp(`^${label}`) });
}

/** Waits until the server has the learner's only word with a review, and returns it. */
export async function waitForReviewedWord(learner) {
  await expect.poll(() => learner.getRecords("words")).toMatchObject([{ reviews: 1 }]);
  const [word] = await learner.getRecords("words");
  return word;
}
