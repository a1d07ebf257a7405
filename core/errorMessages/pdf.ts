import type { ErrorMessages } from "./ErrorMessages";
import { MAX_PDF_MEGABYTES, MAX_PDF_PAGE_COUNT, type PDF_ERROR_CODES } from "../contracts/pdf";
import { formatNumber } from "../text/format";

export const PDF_ERROR_MESSAGES: ErrorMessages<typeof PDF_ERROR_CODES> = {
  pdf_too_large: `This PDF is larger than ${MAX_PDF_MEGABYTES} MB. Choose a smaller file, or split it into parts.`,
  pdf_too_many_pages: ({ page_count }) =>
    `This PDF has ${formatNumber(Number(page_count))} pages, and the limit is ${MAX_PDF_PAGE_COUNT}. Split it into parts.`,
  pdf_wrong_type: "This file isn't a PDF. Choose another file.",
  pdf_damaged: "This PDF is damaged and can't be opened. Try downloading it again.",
  pdf_password: "This PDF is locked with a password. Save a copy without one and import that.",
  pdf_no_text: "No readable text",
  pdf_upload_incomplete: "The upload was cut off. Check your connection and try again.",
  pdf_interrupted: "The import didn't finish. Import the PDF again.",
};
