import { expect, test } from "vitest";

import { extractPdfPages } from "@/functions/pdf/extractPdfPages";
import { createLockedPdf, createScannedPdf, createTextPdf } from "@/test/fixtures/pdfFiles";

test.each([
  ["a scan", createScannedPdf, "pdf_no_text"],
  ["a file with a password", createLockedPdf, "pdf_password"],
  ["a file that is not a PDF", async () => Buffer.from("<html></html>"), "pdf_wrong_type"],
  ["a truncated file", async () => (await createTextPdf(["Hola."])).subarray(0, 99), "pdf_damaged"],
])("rejects %s", async (_name, createFile, code) => {
  await expect(extractPdfPages(await createFile(), "es")).rejects.toMatchObject({ code });
});

test("returns an empty text for the scanned page of a partly scanned file", async () => {
  const bytes = await createTextPdf(["", "Hola."], { imageByteCount: 1000 });

  expect(await extractPdfPages(bytes, "es")).toEqual(["", "Hola."]);
});
