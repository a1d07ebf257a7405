import { z } from "zod";

import { languageCodeSchema } from "../languages";
import type { Contract } from "./contract";
import { idSchema } from "../records/fields";
import { collectionRecordsSchema } from "../records/validation";

export const PDF_ERROR_CODES = [
  "pdf_too_large",
  "pdf_too_many_pages",
  "pdf_wrong_type",
  "pdf_damaged",
  "pdf_password",
  "pdf_no_text",
  "pdf_upload_incomplete",
  "pdf_interrupted",
] as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_PDF_MEGABYTES = 50;
export const MAX_PDF_BYTE_COUNT = MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_PDF_PAGE_COUNT = 500;

/** Each part is staged as one Firestore document, which holds at most 1 MiB. */
export const PDF_PART_BYTE_COUNT = 900_000;

const itemInputSchema = z.object({ item_id: idSchema });
const recordsOutputSchema = z.object({ records: collectionRecordsSchema });

export const uploadPdfPartContract = {
  name: "uploadPdfPart",
  timeoutSeconds: 120,
  input: itemInputSchema.extend({
    offset: z.int().nonnegative().lt(MAX_PDF_BYTE_COUNT).multipleOf(PDF_PART_BYTE_COUNT),
    base64: z.base64().max((PDF_PART_BYTE_COUNT / 3) * 4),
  }),
  output: z.object({}),
} satisfies Contract;

export const processPdfContract = {
  name: "processPdf",
  timeoutSeconds: 300,
  input: itemInputSchema.extend({
    lang: languageCodeSchema,
    file_name: z.string().max(1000),
    byte_count: z.int().nonnegative(),
  }),
  /** Sent once, with the item and its first pages, as soon as the reader can open. */
  chunk: recordsOutputSchema,
  /** The other pages arrive by sync, because they can exceed the size limit of a response. */
  output: z.object({}),
} satisfies Contract;

/** Deletes the staged parts of an import and its item, which `processPdf` then cannot create. */
export const cancelPdfImportContract = {
  name: "cancelPdfImport",
  timeoutSeconds: 60,
  input: itemInputSchema,
  output: recordsOutputSchema,
} satisfies Contract;

/** Marks an item as failed if its `processPdf` call ended without finishing it. */
export const expirePdfImportContract = {
  name: "expirePdfImport",
  timeoutSeconds: 60,
  input: itemInputSchema,
  output: recordsOutputSchema,
} satisfies Contract;
