import { MAX_PDF_BYTE_COUNT, PDF_PART_BYTE_COUNT, processPdfContract } from "../contracts/pdf";
import { AppError } from "../errors";
import type { LibraryItem } from "../records/types";

/** PDF viewers accept this many bytes of anything before the signature. */
const SIGNATURE_SEARCH_LENGTH = 1024;

export function validatePdfSize(byteCount: number): void {
  if (byteCount > MAX_PDF_BYTE_COUNT) throw new AppError("pdf_too_large");
}

export function validatePdfSignature(bytes: Uint8Array): void {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_SEARCH_LENGTH));
  if (!header.includes("%PDF-")) throw new AppError("pdf_wrong_type");
}

export function getPartOffsets(byteCount: number): number[] {
  const partCount = Math.ceil(byteCount / PDF_PART_BYTE_COUNT);
  return Array.from({ length: partCount }, (_, index) => index * PDF_PART_BYTE_COUNT);
}

/** The `MediaStore` key of an item's original file. */
export function getPdfFileKey(itemId: string): string {
  return `${itemId}.pdf`;
}

/** Whether an item is still processing although its `processPdf` call must have timed out. */
export function isPdfImportStalled(item: LibraryItem, now: number): boolean {
  const deadline = item.created_at + processPdfContract.timeoutSeconds * 1000;
  return item.kind === "pdf" && item.status === "processing" && now > deadline;
}
