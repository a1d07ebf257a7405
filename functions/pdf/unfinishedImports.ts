import { isPdfImportStalled } from "@/core/pdf/importRules";
import type { CollectionRecord } from "@/core/records/types";
import { loadRecord } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";

import { deleteParts, type Upload } from "./stagedParts";

export async function cancelPdfImport(upload: Upload): Promise<CollectionRecord[]> {
  await deleteParts(upload);
  return runRecordTransaction(upload.userId, (transaction) =>
    transaction.delete("libraryItems", upload.itemId),
  );
}

export function failPdfImport({ userId, itemId }: Upload): Promise<CollectionRecord[]> {
  return runRecordTransaction(userId, (transaction) =>
    transaction.update("libraryItems", itemId, {
      status: "failed",
      failure_code: "pdf_interrupted",
    }),
  );
}

/** The server decides, because a device may have a wrong clock or an outdated copy of the item. */
export async function expirePdfImport(upload: Upload): Promise<CollectionRecord[]> {
  const item = await loadRecord(upload.userId, "libraryItems", upload.itemId);
  return item && isPdfImportStalled(item, Date.now()) ? failPdfImport(upload) : [];
}
