import type { PDFDocumentLoadingTask, PDFDocumentProxy } from "pdfjs-dist";

/** The web build ships none of the data files of pdf.js. Text that needs a CMap file is not drawn. */
function createBinaryDataFactory(onCMapMissing: () => void): object {
  return class {
    fetch({ kind, filename }: { kind: string; filename: string }): Promise<never> {
      if (kind === "cMapUrl") onCMapMissing();
      return Promise.reject(new Error(`The pdf.js resource "${filename}" is not bundled`));
    }
  };
}

/** pdf.js is large, so it loads on first use. */
export async function startLoadingPdf(
  url: string,
  onCMapMissing: () => void,
): Promise<PDFDocumentLoadingTask> {
  const [pdfjs] = await Promise.all([
    import("pdfjs-dist/legacy/build/pdf.mjs"),
    // With its worker module imported, pdf.js runs on the main thread and needs no worker URL.
    // @ts-expect-error The worker module has no type declarations.
    import("pdfjs-dist/legacy/build/pdf.worker.mjs"),
  ]);
  return pdfjs.getDocument({
    url,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    BinaryDataFactory: createBinaryDataFactory(onCMapMissing),
  });
}

export async function renderPdfPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  canvasWidth: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: canvasWidth / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = "100%";
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
