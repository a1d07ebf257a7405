import { getDocumentAsync } from "expo-document-picker";

import { MAX_CAPTION_FILE_SIZE } from "@/core/contracts/video";
import { AppError } from "@/core/errors";
import { readPickedFile } from "@/src/components/import/readPickedFile";

function validateFileSize(byteCount: number): void {
  if (byteCount > MAX_CAPTION_FILE_SIZE) throw new AppError("video_captions_too_large");
}

/** Resolves to the file's text, or to null if the picker is dismissed. */
export async function pickCaptionFile(): Promise<string | null> {
  // No `type` filter: platforms disagree on the MIME type of SRT, and iOS has none for it.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.at(0);
  return asset ? new TextDecoder().decode(await readPickedFile(asset, validateFileSize)) : null;
}
