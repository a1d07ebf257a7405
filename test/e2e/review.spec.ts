import { expect, getButton, getVisibleText, openTab, test } from "./support/app";
import { DAY_MS, getAnswerButton, openReviewWithWords } from "./support/review";

test("Undo restores the word's schedule", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: { box: 4 }, gato: {} });

  await getAnswerButton(page, "Didn't know").click();
  await getButton(page, "Undo").click();

  await expect(page.getByRole("heading", { name: "faro" })).toBeVisible();
  await expect
    .poll(async () => (await learner.getRecords("words")).find(({ term }) => term === "faro"))
    .toMatchObject({ box: 4, lapses: 0, field_times: { box: expect.any(Number) } });
});

test("a backlog is reviewed by keyboard in rounds of 20", async ({ page, learner }) => {
  const terms = Array.from({ length: 23 }, (_, index) => `palabra ${index}`);
  await openReviewWithWords(page, learner, Object.fromEntries(terms.map((term) => [term, {}])));

  for (let cardNumber = 1; cardNumber <= 20; cardNumber++) {
    await expect(getVisibleText(page, `${cardNumber} / 20`)).toBeVisible();
    await page.keyboard.press("ArrowRight");
  }
  await getButton(page, "Review 3 more").click();

  await expect(getVisibleText(page, "1 / 3")).toBeVisible();
});

test("a review shows in the streak and the Practice charts", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: { box: 2 } });

  await getAnswerButton(page, "Knew").click();
  await getButton(page, "Done").click();

  await expect(page.getByRole("img", { name: "Streak: 1 day" })).toBeVisible();
  await openTab(page, "Practice");
  await expect(page.getByRole("img", { name: "Box 3: 1 word" })).toBeVisible();
});

test("with nothing due, Review says when the next word is", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: { due_at: Date.now() + 4 * DAY_MS } });

  await expect(page.getByText("Your next word is due in 4 days.")).toBeVisible();
});

test("on a full disk the learner is told, and the card stays", async ({ page, learner }) => {
  await openReviewWithWords(page, learner, { faro: {}, gato: {} });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });

  await getAnswerButton(page, "Knew").click();

  await expect(page.getByText("Not saved: your device may be out of space.")).toBeVisible();
  await expect(page.getByRole("heading", { name: "faro" })).toBeVisible();
});
