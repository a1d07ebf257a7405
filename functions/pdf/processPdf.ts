import type { ContractInput } from "@/core/contracts/contract";
import type { processPdfContract } from "@/core/contracts/pdf";
import { AppError } from "@/core/errors";
import { getPdfFileKey } from "@/core/pdf/importRules";
import { hasReadableText } from "@/core/pdf/prose/composePages";
import { choosePdfTitle } from "@/core/pdf/title";
import { deriveId } from "@/core/records/ids";
import { MAX_PAGE_LENGTH } from "@/core/records/library";
import type { CollectionRecord, NewFields } from "@/core/records/types";
import { truncateText } from "@/core/text/characters";
import { loadStoredRecords } from "@/functions/sync/recordQueries";
import { runRecordTransaction, type RecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

import { openPdf, type PdfDocument } from "./extractPdfPages";
import { consumeUpload } from "./stagedParts";
import { failPdfImport } from "./unfinishedImports";

/** The reader opens after the first batch. A batch also fits Firestore's 10 MiB for a commit. */
const BATCH_PAGE_COUNT = 25;

type ProcessPdfInput = ContractInput<typeof processPdfContract>;
type PdfImport = ProcessPdfInput & { userId: string; pdf: PdfDocument };
type RecordsListener = (records: CollectionRecord[]) => void;
type ItemState = Pick<
  NewFields<"libraryItems">,
  "status" | "failure_code" | "page_count" | "file_key"
>;

/** Rejects with `not_found` after a cancellation, because a create would revive the item. */
async function createItem(
  transaction: RecordTransaction,
  pdfImport: PdfImport,
  state: ItemState,
): Promise<void> {
  const itemKey = { collection: "libraryItems", id: pdfImport.item_id } as const;
  const [storedItem] = await loadStoredRecords(pdfImport.userId, [itemKey]);
  if (storedItem?.deleted) throw new AppError("not_found");

  transaction.create("libraryItems", pdfImport.item_id, {
    kind: "pdf",
    title: choosePdfTitle(pdfImport.pdf.metadataTitle, pdfImport.file_name),
    lang: pdfImport.lang,
    created_at: transaction.now,
    ...state,
  });
}

async function createPageBatch(
  transaction: RecordTransaction,
  { item_id, lang }: PdfImport,
  pageTexts: string[],
  startIndex: number,
): Promise<void> {
  const endIndex = Math.min(startIndex + BATCH_PAGE_COUNT, pageTexts.length);
  for (let index = startIndex; index < endIndex; index++) {
    const text = truncateText(pageTexts[index], MAX_PAGE_LENGTH);
    transaction.create("textPages", deriveId("textPage", item_id, index + 1), {
      item_id,
      page_no: index + 1,
      text,
      tokens: await createEncodedTokens(text, lang),
    });
  }
}

async function saveRemainingPages(pdfImport: PdfImport): Promise<void> {
  const { userId, item_id, pdf } = pdfImport;
  try {
    const pageTexts = await pdf.extractPages(pdf.pageCount);
    for (let index = BATCH_PAGE_COUNT; index < pdf.pageCount; index += BATCH_PAGE_COUNT) {
      await runRecordTransaction(userId, (transaction) =>
        createPageBatch(transaction, pdfImport, pageTexts, index),
      );
    }
    await runRecordTransaction(userId, (transaction) =>
      transaction.update("libraryItems", item_id, { status: "ready" }),
    );
  } catch (error) {
    await failPdfImport({ userId, itemId: item_id });
    throw error;
  }
}

async function saveItem(pdfImport: PdfImport, onItemCreated: RecordsListener): Promise<void> {
  const { userId, item_id, pdf } = pdfImport;
  const firstPageTexts = await pdf.extractPages(BATCH_PAGE_COUNT);
  if (!hasReadableText(firstPageTexts) && !hasReadableText(await pdf.extractPages(pdf.pageCount))) {
    const records = await runRecordTransaction(userId, (transaction) =>
      createItem(transaction, pdfImport, { status: "failed", failure_code: "pdf_no_text" }),
    );
    onItemCreated(records);
    return;
  }

  const hasRemainingPages = pdf.pageCount > BATCH_PAGE_COUNT;
  const records = await runRecordTransaction(userId, async (transaction) => {
    await createItem(transaction, pdfImport, {
      status: hasRemainingPages ? "processing" : "ready",
      page_count: pdf.pageCount,
      file_key: getPdfFileKey(item_id),
    });
    await createPageBatch(transaction, pdfImport, firstPageTexts, 0);
  });
  onItemCreated(records);
  if (hasRemainingPages) await saveRemainingPages(pdfImport);
}

/**
 * Turns an upload into a library item, and passes it to `onItemCreated` with its first pages.
 * A scan becomes a failed item. A file that is refused for any other reason leaves no record.
 */
export function processPdf(
  userId: string,
  input: ProcessPdfInput,
  onItemCreated: RecordsListener,
): Promise<void> {
  return consumeUpload({ userId, itemId: input.item_id }, input.byte_count, async (bytes) => {
    const pdf = await openPdf(bytes, input.lang);
    await saveItem({ ...input, userId, pdf }, onItemCreated);
  });
}
