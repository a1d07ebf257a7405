import { createItem, createPage, createWord } from "@/test/fixtures/records";

import { expect, openTab, signIn } from "./app";

export function getWordRows(page) {
  return page.getByRole("button", { name: /, box \d, score/ });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getWordSheet(page) {
  return page.getByRole("dialog", { name: "Word", exact: true });
}

/** `words` holds the fields of each word by term, newest first. */
function createWords(transaction, words) {
  Object.entries(words).forEach(([term, fields], index) =>
    createWord(transaction, term, { created_at: transaction.now - index, ...fields }),
  );
}

export async function openWordList(page, learner, words = {}) {
  await learner.seed((transaction) => createWords(transaction, words));
  await signIn(page, learner);
  await openTab(page, "Words");
}

export async function openReader(page, learner, text, words = {}) {
  await learner.seed((transaction) => {
    createPage(
      transaction,
      createItem(transaction, { title: "Un cuento", page_count: 1 }),
      1,
      text,
    );
    createWords(transaction, words);
  });
  await signIn(page, learner);
  await openTab(page, "Library");
  await page.getByRole("button", { name: /^Un cuento/ }).click();
  await expect(page.getByText(text)).toBeVisible();
}

/** Holds the pointer on `word` until the word sheet opens, and returns the sheet. */
export async function holdWord(page, text, word) {
  const sheet = getWordSheet(page);
  await text.getByText(word, { exact: true }).hover();
  await page.mouse.down();
  await expect(sheet).toBeVisible();
  await page.mouse.up();
  return sheet;
}
