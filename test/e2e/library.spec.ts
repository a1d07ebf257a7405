import { createBookmark, createItem, createPage, createWord } from "@/test/fixtures/records";

import { expect, getButton, getVisibleText, openTab, signIn, test } from "./support/app";

async function openLibrary(page, learner, recordChanges = () => {}) {
  await learner.seed(recordChanges);
  await signIn(page, learner);
  await openTab(page, "Library");
}

async function submitText(page, text) {
  await openTab(page, "Text");
  await getButton(page, "Import").click();
  await page.getByRole("textbox", { name: "Text" }).fill(text);
  await getButton(page, "Import text").click();
}

test("a tab lists only the items of its kind", async ({ page, learner }) => {
  await openLibrary(page, learner, (transaction) => {
    createItem(transaction, { title: "Un cuento" });
    createItem(transaction, { title: "Un libro", kind: "pdf" });
  });

  await openTab(page, "PDF");

  await expect(getVisibleText(page, "Un libro")).toBeVisible();
  await expect(getVisibleText(page, "Un cuento")).toBeHidden();
});

test("a long press leads to renaming an item", async ({ page, learner }) => {
  await openLibrary(page, learner, (transaction) => createItem(transaction));

  await page.getByRole("button", { name: "Un cuento" }).click({ delay: 700 });
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Title" }).fill("  Otro   cuento ");
  await getButton(page, "Save").click();

  await expect
    .poll(() => learner.getRecords("libraryItems"))
    .toMatchObject([{ title: "Otro cuento" }]);
});

test("deleting an item removes its pages and bookmarks, and keeps its words", async ({
  page,
  learner,
}) => {
  await openLibrary(page, learner, (transaction) => {
    const itemId = createItem(transaction);
    createPage(transaction, itemId, 1);
    createBookmark(transaction, itemId, 1);
    createWord(transaction, "faro", { source_item_id: itemId });
  });

  await getButton(page, "Rename or delete").click();
  await getButton(page, "Delete").click();
  await getButton(
    page.getByRole("dialog", { name: "Delete from your library?" }),
    "Delete",
  ).click();

  await expect(page.getByText("Your library is empty")).toBeVisible();
  await expect.poll(() => learner.getRecords("textPages")).toEqual([]);
  await expect.poll(() => learner.getRecords("bookmarks")).toEqual([]);
  expect(await learner.getRecords("words")).toHaveLength(1);
});

test("pasted text opens in the reader as clean prose, under a suggested title", async ({
  page,
  learner,
}) => {
  await openLibrary(page, learner);

  await submitText(
    page,
    "\uFEFFEl faro\r\n\r\n\r\nCada mañana bajaba al muelle con un amigo\r\nde la escuela.",
  );

  await expect(page.getByText("con un amigo de la escuela.")).toBeVisible();
  await expect
    .poll(() => learner.getRecords("libraryItems"))
    .toMatchObject([{ title: "El faro", lang: "es", page_count: 1 }]);
});

test("text past the limit is refused and stays in the field", async ({ page, learner }) => {
  await openLibrary(page, learner);

  await submitText(page, `${"hola ".repeat(20_000)}a`);

  await expect(page.getByText("A text can have up to 100,000 characters.")).toBeVisible();
  await expect(page.getByText("100,001 / 100,000")).toBeVisible();
});

test.describe("a learner of Japanese", () => {
  test.use({ profile: { target_lang: "ja" } });

  test("gets word boundaries for pasted text from the server", async ({ page, learner }) => {
    await openLibrary(page, learner);

    await submitText(page, "パンを食べませんでした。");

    await expect
      .poll(() => learner.getRecords("textPages"))
      .toMatchObject([{ tokens: expect.stringContaining("食べる") }]);
  });
});
