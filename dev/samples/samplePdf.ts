/** The `file_key` of the seeded PDF, whose original is la-llave-del-faro.pdf in this directory. */
export const SAMPLE_PDF_FILE_KEY = "sample-la-llave-del-faro.pdf";
