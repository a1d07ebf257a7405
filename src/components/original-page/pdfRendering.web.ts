import type { PDFDocumentLoadingTask, PDFDocumentProxy } from "pdfjs-dist";

/** In device pixels: sharp in the widest column, and when a phone's browser zooms in. */
const CANVAS_WIDTH = 1600;

/** pdf.js is large, so it loads on first use. */
export async function startLoadingPdf(url: string): Promise<PDFDocumentLoadingTask> {
  const [pdfjs] = await Promise.all([
    import("pdfjs-dist/legacy/build/pdf.mjs"),
    // With its worker module imported, pdf.js runs on the main thread and needs no worker URL.
    // @ts-expect-error The worker module has no type declarations.
    import("pdfjs-dist/legacy/build/pdf.worker.mjs"),
  ]);
  return pdfjs.getDocument({ url, verbosity: pdfjs.VerbosityLevel.ERRORS });
}

export async function renderPdfPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = "100%";
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
