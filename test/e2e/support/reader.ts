import { randomUUID } from "node:crypto";

import { createEncodedTokens } from "@/functions/text/tokenize";
import { createItem } from "@/test/fixtures/records";

import { expect, getButton, getVisibleText, openTab, signIn } from "./app";

export const TRANSPARENT = "rgba(0, 0, 0, 0)";

export function createNumberedPages(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => `Texto de la página ${index + 1}.`);
}

export async function seedPages(learner, itemId, pageTexts, { lang = "es", firstPageNumber = 1 }) {
  const pageTokens = await Promise.all(pageTexts.map((text) => createEncodedTokens(text, lang)));
  await learner.seed((transaction) => {
    pageTexts.forEach((text, index) => {
      const position = { item_id: itemId, page_no: firstPageNumber + index };
      transaction.create("textPages", randomUUID(), {
        ...position,
        text,
        tokens: pageTokens[index],
      });
    });
  });
}

export async function seedDocument(learner, pageTexts, fields = {}) {
  const itemId = randomUUID();
  await learner.seed((transaction) => {
    createItem(transaction, { page_count: pageTexts.length, ...fields }, itemId);
  });
  await seedPages(learner, itemId, pageTexts, fields);
  return itemId;
}

export function getItemCard(page, title = "Un cuento") {
  return page.getByRole("button", { name: title });
}

export async function openDocument(page, title) {
  await openTab(page, "Library");
  await getItemCard(page, title).click();
  await expect(getPageView(page)).toBeVisible();
}

/** Seeds a document, signs in and opens it from Home. */
export async function startReading(page, learner, pageTexts, fields = {}) {
  const itemId = await seedDocument(learner, pageTexts, fields);
  await signIn(page, learner);
  await getItemCard(page, fields.title).click();
  await expect(getPageView(page)).toBeVisible();
  await expect(page.getByText("Downloading this page…")).toBeHidden();
  return itemId;
}

export function getPageView(page) {
  return page.getByTestId("reader-page");
}

export function getWord(page, text) {
  return getPageView(page).getByText(text, { exact: true });
}

export async function expectPage(page, pageNumber, pageCount) {
  await expect(getVisibleText(page, `Page ${pageNumber} of ${pageCount}`)).toBeVisible();
}

export async function loadItem(learner) {
  const [item] = await learner.getRecords("libraryItems");
  return item;
}

export async function chooseMenuAction(page, name) {
  await getButton(page, "More").click();
  await getButton(page.getByRole("dialog", { name: "Menu" }), name).click();
}

/** Moves a finger across the page towards the `"left"` or the `"right"`. */
export async function swipePage(page, direction) {
  const session = await page.context().newCDPSession(page);
  const path = [100, 150, 200, 250, 300];
  if (direction === "left") path.reverse();
  for (const [index, x] of path.entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: 96 }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
