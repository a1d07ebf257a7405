import { randomBytes } from "node:crypto";

import { drawImage, degrees, PDFDocument, PDFHexString } from "pdf-lib";

const A5_SIZE = [420, 595];
const TEXT_OPTIONS = { x: 50, y: 520, size: 11, lineHeight: 15, maxWidth: 320 };

async function createDocument(pageTexts, title) {
  const document = await PDFDocument.create();
  if (title) document.setTitle(title);
  for (const text of pageTexts) {
    // pdf-lib drops a line that is empty, but keeps one with a space.
    document.addPage(A5_SIZE).drawText(text.replaceAll("\n\n", "\n \n"), TEXT_OPTIONS);
  }
  return document;
}

/** Draws a square of grey noise, which no compression can shrink. */
function drawNoise(page, byteCount) {
  const { context } = page.doc;
  const sideLength = Math.floor(Math.sqrt(byteCount));
  const image = context.stream(randomBytes(sideLength ** 2), {
    Subtype: "Image",
    Width: sideLength,
    Height: sideLength,
    ColorSpace: "DeviceGray",
    BitsPerComponent: 8,
  });
  const name = page.node.newXObject("Image", context.register(image));
  const transform = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };
  page.pushOperators(...drawImage(name, { x: 50, y: 20, width: 60, height: 60, ...transform }));
}

/** Returns a PDF with one page for each Latin text, and pictures of `imageByteCount` in total. */
export async function createTextPdf(pageTexts, { title = "", imageByteCount = 0 } = {}) {
  const document = await createDocument(pageTexts, title);
  if (imageByteCount > 0) {
    document.getPages().forEach((page) => drawNoise(page, imageByteCount / pageTexts.length));
  }
  return Buffer.from(await document.save());
}

export function createScannedPdf() {
  return createTextPdf([""], { imageByteCount: 10_000 });
}

/** Returns a PDF whose encryption dictionary does not accept the empty password. */
export async function createLockedPdf() {
  const document = await createDocument(["Secreto."], "");
  const passwordHash = PDFHexString.of("ab".repeat(32));
  const { context } = document;
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: "Standard", V: 1, R: 2, P: -4, O: passwordHash, U: passwordHash }),
  );
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

export function createPageTexts(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => `Esta es la página ${index + 1}.`);
}
