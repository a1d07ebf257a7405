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

const MAX_PART_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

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

async function uploadPart(
  api: FunctionsClient,
  itemId: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const input = { item_id: itemId, offset, base64: fromByteArray(bytes) };
  for (let attempt = 1; ; attempt++) {
    try {
      await api.call(uploadPdfPartContract, input);
      return;
    } catch (error) {
      if (!["network_unavailable", "timeout"].includes(getErrorCode(error))) throw error;
      if (attempt === MAX_PART_ATTEMPT_COUNT) throw new AppError("pdf_upload_incomplete");
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS * attempt));
    }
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

/**
 * Resolves once the item is in the store. After a failure or an abort there is no item, on the
 * device or on the server.
 */
export async function importPdf(
  dependencies: Dependencies,
  request: PdfImportRequest,
): Promise<void> {
  const { api, store } = dependencies;
  // Without a connection this fails, and the staged parts expire instead.
  const discardImport = (): Promise<void> =>
    api
      .call(cancelPdfImportContract, { item_id: request.itemId })
      .then(({ records }) => store.applyServerRecords(records))
      .catch(() => undefined);

  try {
    await uploadFile(api, request);
    const records = request.signal.aborted ? [] : await startProcessing(dependencies, request);
    await (request.signal.aborted ? discardImport() : store.applyServerRecords(records));
  } catch (error) {
    void discardImport();
    throw error;
  }
}
