import {
  cancelPdfImportContract,
  expirePdfImportContract,
  processPdfContract,
  uploadPdfPartContract,
} from "@/core/contracts/pdf";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import { processPdf } from "./processPdf";
import { stagePart } from "./stagedParts";
import { cancelPdfImport, expirePdfImport } from "./unfinishedImports";

export function createPdfFunctions(): Record<string, Callable> {
  return {
    uploadPdfPart: defineCallable(
      uploadPdfPartContract,
      async ({ userId, input }) => {
        const bytes = Buffer.from(input.base64, "base64");
        await stagePart({ userId, itemId: input.item_id }, input.offset, bytes);
        return {};
      },
      { memory: "512MiB", concurrency: 20 },
    ),
    processPdf: defineCallable(
      processPdfContract,
      async ({ userId, input, sendChunk }) => {
        await processPdf(userId, input, (records) => sendChunk({ records }));
        return {};
      },
      { memory: "1GiB", concurrency: 1 },
    ),
    cancelPdfImport: defineCallable(cancelPdfImportContract, async ({ userId, input }) => ({
      records: await cancelPdfImport({ userId, itemId: input.item_id }),
    })),
    expirePdfImport: defineCallable(expirePdfImportContract, async ({ userId, input }) => ({
      records: await expirePdfImport({ userId, itemId: input.item_id }),
    })),
  };
}
