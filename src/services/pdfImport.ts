import { fromByteArray } from "base64-js";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import {
  cancelPdfImportContract,
  PDF_PART_BYTE_COUNT,
  processPdfContract,
  uploadPdfPartContract,
} from "@/core/contracts/pdf";
import { AppError, getErrorCode } from "@/core/errors";
import type { LanguageCode } from "@/core/languages";
import { getPartOffsets } from "@/core/pdf/importRules";
import type { CollectionRecord } from "@/core/records/types";
import type { RecordStore } from "@/src/storage/RecordStore";

import type { SyncEngine } from "./SyncEngine";

const UPLOAD_RETRY_DELAYS_MS = [300, 1500];
const CLEANUP_RETRY_DELAYS_MS = [2000, 10_000, 60_000, 600_000];

export type PdfFile = { name: string; bytes: Uint8Array };

type Dependencies = { api: FunctionsClient; store: RecordStore; syncEngine: SyncEngine };

type PdfImportRequest = {
  itemId: string;
  lang: LanguageCode;
  file: PdfFile;
  signal: AbortSignal;
  /** Receives the fraction of the file that the server has acknowledged. */
  onProgress: (progress: number) => void;
};

function isConnectionFailure(error: unknown): boolean {
  return ["network_unavailable", "timeout"].includes(getErrorCode(error));
}

/** Repeats `call` after a connection failure, once for each of `delaysMs`. */
async function callWithRetries<T>(call: () => Promise<T>, delaysMs: number[]): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (delaysMs.length === 0 || !isConnectionFailure(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, delaysMs[0]));
    return callWithRetries(call, delaysMs.slice(1));
  }
}

async function uploadPart(
  api: FunctionsClient,
  itemId: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const input = { item_id: itemId, offset, base64: fromByteArray(bytes) };
  try {
    await callWithRetries(() => api.call(uploadPdfPartContract, input), UPLOAD_RETRY_DELAYS_MS);
  } catch (error) {
    throw isConnectionFailure(error) ? new AppError("pdf_upload_incomplete") : error;
  }
}

async function uploadFile(api: FunctionsClient, request: PdfImportRequest): Promise<void> {
  const { bytes } = request.file;
  for (const offset of getPartOffsets(bytes.length)) {
    const part = bytes.subarray(offset, offset + PDF_PART_BYTE_COUNT);
    await uploadPart(api, request.itemId, offset, part);
    if (request.signal.aborted) return;
    request.onProgress((offset + part.length) / bytes.length);
  }
}

/** Resolves to the item and its first pages, while the server continues with the other pages. */
function startProcessing(
  { api, syncEngine }: Dependencies,
  { itemId, lang, file }: PdfImportRequest,
): Promise<CollectionRecord[]> {
  const input = { item_id: itemId, lang, file_name: file.name, byte_count: file.bytes.length };
  return new Promise((resolve, reject) => {
    api
      .stream(processPdfContract, input, ({ records }) => resolve(records))
      .catch(reject)
      .finally(() => syncEngine.requestSync());
  });
}

/** Both the outbox entry and the call delete the item. Only the outbox entry survives a restart. */
async function discardImport({ api, store }: Dependencies, itemId: string): Promise<void> {
  await Promise.allSettled([
    store.write((transaction) => transaction.delete("libraryItems", itemId)),
    // If this fails, the staged parts expire on the server instead.
    callWithRetries(
      () => api.call(cancelPdfImportContract, { item_id: itemId }),
      CLEANUP_RETRY_DELAYS_MS,
    ),
  ]);
}

/**
 * Resolves once the item is in the store. After a failure or an abort there is no item, on the
 * device or on the server.
 */
export async function importPdf(
  dependencies: Dependencies,
  request: PdfImportRequest,
): Promise<void> {
  const { itemId, signal } = request;
  try {
    await uploadFile(dependencies.api, request);
    if (signal.aborted) return discardImport(dependencies, itemId);

    const records = await startProcessing(dependencies, request);
    if (signal.aborted) return discardImport(dependencies, itemId);

    await dependencies.store.applyServerRecords(records);
  } catch (error) {
    void discardImport(dependencies, itemId);
    throw error;
  }
}
