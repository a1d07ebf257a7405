import type { PDF_ERROR_CODES } from "@/core/contracts/pdf";

import type { ErrorMessages } from "./ErrorMessages";

export const PDF_ERROR_MESSAGES: ErrorMessages<typeof PDF_ERROR_CODES> = {
  pdf_no_text: "No readable text",
};
