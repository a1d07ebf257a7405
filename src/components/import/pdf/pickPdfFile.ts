import { getDocumentAsync } from "expo-document-picker";

import { validatePdfSignature, validatePdfSize } from "@/core/pdf/importRules";
import { readPickedFile } from "@/src/components/import/readPickedFile";
import type { PdfFile } from "@/src/services/pdfImport";

/** Resolves to null if the picker is dismissed. Rejects a file that is too large or not a PDF. */
export async function pickPdfFile(): Promise<PdfFile | null> {
  const { assets } = await getDocumentAsync({ type: "application/pdf", base64: false });
  const asset = assets?.at(0);
  if (!asset) return null;

  const bytes = await readPickedFile(asset, validatePdfSize);
  validatePdfSignature(bytes);
  return { name: asset.name, bytes };
}
