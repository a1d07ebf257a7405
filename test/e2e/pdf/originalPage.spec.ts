import { expect, getButton, signIn, test } from "@/test/e2e/support/app";
import { importPdf } from "@/test/e2e/support/pdf";
import { createPageTexts, createTextPdf } from "@/test/fixtures/pdfFiles";
import { createItem } from "@/test/fixtures/records";

/** Counts the files in the database of the dev entry's MediaStore. */
function countStoredFiles(page) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open("verbena-media"));
    return awaitResult(database.transaction("files").objectStore("files").count());
  });
}

function hasDarkPixels(canvas) {
  const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  return data.some((value, index) => index % 4 === 0 && value < 100 && data[index + 3] > 0);
}

test("Original page draws the page that is open in the reader", async ({ page, learner }) => {
  await signIn(page, learner);
  await importPdf(page, await createTextPdf(createPageTexts(3)));
  await getButton(page, "Next page").click();

  await getButton(page, "More").click();
  await page.getByText("Original page").click();

  const canvas = page.getByRole("img", { name: "Original page 2" }).locator("canvas");
  expect(await canvas.evaluate(hasDarkPixels)).toBe(true);
});

test("Original page says when the file is on another device", async ({ page, learner }) => {
  const [{ record: item }] = await learner.seed((transaction) =>
    createItem(transaction, { kind: "pdf", file_key: "elsewhere.pdf" }),
  );
  await signIn(page, learner);

  await page.goto(`/original/${item.id}/1`);

  await expect(page.getByText("The original is on another device")).toBeVisible();
});

test("deleting the item on another device deletes the file on this one", async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await importPdf(page, await createTextPdf(createPageTexts(2)));
  expect(await countStoredFiles(page)).toBe(1);

  const [item] = await learner.getRecords("libraryItems");
  await learner.seed((transaction) => transaction.delete("libraryItems", item.id));
  await page.reload();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
