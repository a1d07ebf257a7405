export function PdfImportForm(): null {
  return null;
}
