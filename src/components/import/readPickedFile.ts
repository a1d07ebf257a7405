import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** `validateSize` may throw to refuse the file before it is read into memory. */
export async function readPickedFile(
  asset: DocumentPickerAsset,
  validateSize: (byteCount: number) => void,
): Promise<Uint8Array> {
  const cachedCopy = new File(asset.uri);
  try {
    validateSize(cachedCopy.size);
    return await cachedCopy.bytes();
  } finally {
    cachedCopy.delete();
  }
}
