import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
} from "firebase-admin/firestore";

import { PDF_PART_BYTE_COUNT } from "@/core/contracts/pdf";
import { AppError } from "@/core/errors";
import { getPartOffsets, validatePdfSize } from "@/core/pdf/importRules";
import { deleteDocuments, getDatabase } from "@/functions/platform/firebase";

/** Firestore's TTL policy removes the parts of an abandoned upload after this time. */
const PART_TTL_MS = 6 * 60 * 60 * 1000;

export type Upload = { userId: string; itemId: string };

function getPartsRef(userId: string): CollectionReference {
  return getDatabase().collection("uploads").doc(userId).collection("pdfParts");
}

function getPartRef({ userId, itemId }: Upload, offset: number): DocumentReference {
  return getPartsRef(userId).doc(`${itemId}-${offset}`);
}

export async function stagePart(upload: Upload, offset: number, bytes: Buffer): Promise<void> {
  await getPartRef(upload, offset).set({
    item_id: upload.itemId,
    bytes,
    expires_at: Timestamp.fromMillis(Date.now() + PART_TTL_MS),
  });
}

export function deleteParts({ userId, itemId }: Upload): Promise<void> {
  return deleteDocuments(getPartsRef(userId).where("item_id", "==", itemId));
}

/** Loads one part at a time, so that the file is in memory only once. */
async function assembleParts(upload: Upload, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
  validatePdfSize(byteCount);
  const bytes = new Uint8Array(new ArrayBuffer(byteCount, { maxByteLength: byteCount }));
  for (const offset of getPartOffsets(byteCount)) {
    const part: Buffer | undefined = (await getPartRef(upload, offset).get()).get("bytes");
    const expectedLength = Math.min(PDF_PART_BYTE_COUNT, byteCount - offset);
    if (part?.length !== expectedLength) throw new AppError("pdf_upload_incomplete");
    bytes.set(part, offset);
  }
  return bytes;
}

/** Passes the uploaded file to `processFile`. Its parts are deleted, even if some are missing. */
export async function consumeUpload(
  upload: Upload,
  byteCount: number,
  processFile: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const bytes = await assembleParts(upload, byteCount).finally(() => deleteParts(upload));
  try {
    await processFile(bytes);
  } finally {
    // Left to the garbage collector, the file would still be in memory during the next import.
    bytes.buffer.resize(0);
  }
}
