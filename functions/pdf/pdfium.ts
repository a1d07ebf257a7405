import { readFile } from "node:fs/promises";

import type { WrappedPdfiumModule } from "@embedpdf/pdfium";

import { AppError } from "@/core/errors";

const PASSWORD_ERROR_CODE = 4;

export type PdfiumDocument = { library: WrappedPdfiumModule; handle: number };

/**
 * Opens a file in a WebAssembly instance of its own, so that a malformed file cannot affect the
 * next one. The garbage collector frees the instance together with all its allocations.
 */
export async function openPdfiumDocument(bytes: Uint8Array): Promise<PdfiumDocument> {
  const { init } = await import("@embedpdf/pdfium");
  const wasmFile = await readFile(require.resolve("@embedpdf/pdfium/pdfium.wasm"));
  const library = await init({ wasmBinary: wasmFile.buffer });
  library.PDFiumExt_Init();

  const pointer = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, pointer);
  const handle = library.FPDF_LoadMemDocument(pointer, bytes.length, "");
  if (!handle) {
    const needsPassword = library.FPDF_GetLastError() === PASSWORD_ERROR_CODE;
    throw new AppError(needsPassword ? "pdf_password" : "pdf_damaged");
  }
  return { library, handle };
}

export function readMetadataTitle({ library, handle }: PdfiumDocument): string {
  const byteCount = library.FPDF_GetMetaText(handle, "Title", 0, 0);
  if (byteCount === 0) return "";

  const pointer = library.pdfium.wasmExports.malloc(byteCount);
  library.FPDF_GetMetaText(handle, "Title", pointer, byteCount);
  return library.pdfium.UTF16ToString(pointer);
}
