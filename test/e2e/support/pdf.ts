import { expect, getButton } from "./app";

export async function openPdfImport(page) {
  await page.goto("/import?kind=pdf");
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a PDF").click();
  await (await fileChooser).setFiles(file);
}

export function choosePdf(page, bytes, name = "Cuentos.pdf") {
  return chooseFile(page, { name, mimeType: "application/pdf", buffer: Buffer.from(bytes) });
}

/** Imports a PDF from any signed-in screen, and waits for the reader. */
export async function importPdf(page, bytes, name) {
  await openPdfImport(page);
  await choosePdf(page, bytes, name);
  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible({ timeout: 60_000 });
}
