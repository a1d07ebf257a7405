import { truncate, writeFile } from "node:fs/promises";

import { MAX_PDF_BYTE_COUNT } from "@/core/contracts/pdf";
import { expect, getButton, getVisibleText, openTab, signIn, test } from "@/test/e2e/support/app";
import { chooseFile, choosePdf, openPdfImport } from "@/test/e2e/support/pdf";
import { createPageTexts, createScannedPdf, createTextPdf } from "@/test/fixtures/pdfFiles";
import { FUNCTIONS_URL } from "@/test/harness/environment";

const UPLOAD_URL = `${FUNCTIONS_URL}/uploadPdfPart`;
const SERVER_TIMEOUT = { timeout: 30_000 };

test.beforeEach(async ({ page, learner }) => {
  await signIn(page, learner);
  await openPdfImport(page);
});

test("a long PDF opens on its first page, and its last page follows", async ({ page }) => {
  await choosePdf(page, await createTextPdf(createPageTexts(40)));
  await expect(page.getByTestId("reader-page")).toContainText("página 1.", SERVER_TIMEOUT);

  await page.getByRole("slider", { name: "Page" }).press("End");

  await expect(page.getByTestId("reader-page")).toContainText("página 40.", SERVER_TIMEOUT);
});

test("a file over the limit and a file that is not a PDF are refused without an upload", async ({
  page,
}) => {
  await page.route(UPLOAD_URL, (route) => route.abort());
  const largeFilePath = test.info().outputPath("large.pdf");
  await writeFile(largeFilePath, "%PDF-1.7");
  await truncate(largeFilePath, MAX_PDF_BYTE_COUNT + 1);

  await chooseFile(page, largeFilePath);
  await expect(page.getByRole("alert")).toContainText("larger than 50 MB");

  await choosePdf(page, "Solo texto.");
  await expect(page.getByRole("alert")).toContainText("This file isn't a PDF");
});

test("a scan fails with No readable text, in the form and in the Library", async ({ page }) => {
  await choosePdf(page, await createScannedPdf());
  await expect(page.getByRole("alert")).toContainText("No readable text", SERVER_TIMEOUT);

  await getButton(page, "Back").click();
  await openTab(page, "Library");

  await expect(getVisibleText(page, "No readable text")).toBeVisible();
});

test("Cancel stops an upload whose progress counts the parts received", async ({
  page,
  learner,
}) => {
  const heldRoutes = [];
  await page.route(UPLOAD_URL, (route) =>
    route.request().postDataJSON().data.offset === 0 ? route.continue() : heldRoutes.push(route),
  );
  await choosePdf(page, await createTextPdf(["Hola."], { imageByteCount: 3_000_000 }));
  await expect(getVisibleText(page, "30%")).toBeVisible(SERVER_TIMEOUT);
  await expect.poll(() => heldRoutes.length).toBe(1);

  await getButton(page, "Cancel").click();

  await expect(getButton(page, "Choose a PDF")).toBeEnabled();
  await Promise.all([
    page.waitForResponse(`${FUNCTIONS_URL}/cancelPdfImport`),
    heldRoutes[0].continue(),
  ]);
  expect(heldRoutes).toHaveLength(1);
  expect(await learner.getRecords("libraryItems")).toEqual([]);
});

test("a cut-off upload says so and can be tried again", async ({ page }) => {
  await page.route(UPLOAD_URL, (route) => route.abort());
  await choosePdf(page, await createTextPdf(["Hola."]));
  await expect(page.getByRole("alert")).toContainText("The upload was cut off");

  await page.unroute(UPLOAD_URL);
  await getButton(page, "Try again").click();

  await expect(page.getByTestId("reader-page")).toContainText("Hola.", SERVER_TIMEOUT);
});
