import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { openPdfiumDocument, readMetadataTitle, reopenPdfiumDocument } from "./pdfium";
import { readGlyphPage } from "./readGlyphPage";
import { MAX_PDF_PAGE_COUNT } from "../../core/contracts/pdf";
import { AppError } from "../../core/errors";
import type { LanguageCode } from "../../core/languages";
import { validatePdfSignature } from "../../core/pdf/importRules";
import { layOutPage } from "../../core/pdf/layout/layOutPage";
import type { PageLayout } from "../../core/pdf/layout/types";
import { composePages, hasReadableText } from "../../core/pdf/prose/composePages";
import { NEIGHBOR_PAGE_COUNT } from "../../core/pdf/prose/runningHeaders";

const MAX_CACHED_PAGE_COUNT = 30;

export type PdfDocument = {
  metadataTitle: string;
  pageCount: number;
  /** Returns the prose of the first `count` pages. No page is parsed twice. */
  extractPages(count: number): Promise<string[]>;
};

/** Rejects with an `AppError` for a file that is not a PDF, damaged, locked or too long. */
export async function openPdf(bytes: Uint8Array, lang: LanguageCode): Promise<PdfDocument> {
  validatePdfSignature(bytes);
  let document = await openPdfiumDocument(bytes);
  const pageCount = document.library.FPDF_GetPageCount(document.handle);
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError("pdf_too_many_pages", { page_count: pageCount });
  }

  const layouts: PageLayout[] = [];
  return {
    metadataTitle: readMetadataTitle(document),
    pageCount,
    async extractPages(count) {
      while (layouts.length < Math.min(count + NEIGHBOR_PAGE_COUNT, pageCount)) {
        // Parsing is synchronous, and would otherwise hold back a chunk that is being sent.
        await yieldToEventLoop();
        layouts.push(layOutPage(readGlyphPage(document, layouts.length)));
        if (layouts.length % MAX_CACHED_PAGE_COUNT === 0) document = reopenPdfiumDocument(document);
      }
      return composePages(layouts, lang).slice(0, count);
    },
  };
}

/** Returns the prose of each page: "" for a scanned one. Rejects if no page has any. */
export async function extractPdfPages(bytes: Uint8Array, lang: LanguageCode): Promise<string[]> {
  const pdf = await openPdf(bytes, lang);
  const pageTexts = await pdf.extractPages(pdf.pageCount);
  if (!hasReadableText(pageTexts)) throw new AppError("pdf_no_text");
  return pageTexts;
}
