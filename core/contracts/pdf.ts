export const PDF_ERROR_CODES = ["pdf_no_text"] as const;
