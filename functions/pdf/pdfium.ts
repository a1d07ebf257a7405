import { readFile } from "node:fs/promises";

import type { WrappedPdfiumModule } from "@embedpdf/pdfium";

import { AppError } from "../../core/errors";

const PASSWORD_ERROR_CODE = 4;

export type PdfiumDocument = { library: WrappedPdfiumModule; fileAccess: number; handle: number };

/** Returns an FPDF_FILEACCESS that reads from `bytes`, which avoids a second copy of the file. */
function createFileAccess({ pdfium }: WrappedPdfiumModule, bytes: Uint8Array): number {
  const readBlock = (_param: number, offset: number, output: number, length: number): number => {
    pdfium.HEAPU8.set(bytes.subarray(offset, offset + length), output);
    return length;
  };
  const fields = Uint32Array.of(bytes.length, pdfium.addFunction(readBlock, "iiiii"), 0);
  const pointer = pdfium.wasmExports.malloc(fields.byteLength);
  pdfium.HEAPU8.set(new Uint8Array(fields.buffer), pointer);
  return pointer;
}

function loadDocument(library: WrappedPdfiumModule, fileAccess: number): PdfiumDocument {
  const handle = library.FPDF_LoadCustomDocument(fileAccess, "");
  if (!handle) {
    const needsPassword = library.FPDF_GetLastError() === PASSWORD_ERROR_CODE;
    throw new AppError(needsPassword ? "pdf_password" : "pdf_damaged");
  }
  return { library, fileAccess, handle };
}

/**
 * Opens a file in a WebAssembly instance of its own, so that a malformed file cannot affect the
 * next one. The garbage collector frees the instance together with all its allocations.
 */
export async function openPdfiumDocument(bytes: Uint8Array): Promise<PdfiumDocument> {
  const { init } = await import("@embedpdf/pdfium");
  const wasmFile = await readFile(require.resolve("@embedpdf/pdfium/pdfium.wasm"));
  const library = await init({ wasmBinary: wasmFile.buffer });
  library.PDFiumExt_Init();

  return loadDocument(library, createFileAccess(library, bytes));
}

/** Frees the images of the pages read so far, which PDFium keeps until a document is closed. */
export function reopenPdfiumDocument({
  library,
  fileAccess,
  handle,
}: PdfiumDocument): PdfiumDocument {
  library.FPDF_CloseDocument(handle);
  return loadDocument(library, fileAccess);
}

export function readMetadataTitle({ library, handle }: PdfiumDocument): string {
  const byteCount = library.FPDF_GetMetaText(handle, "Title", 0, 0);
  if (byteCount === 0) return "";

  const pointer = library.pdfium.wasmExports.malloc(byteCount);
  library.FPDF_GetMetaText(handle, "Title", pointer, byteCount);
  return library.pdfium.UTF16ToString(pointer);
}
