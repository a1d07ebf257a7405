import type { DocumentPickerAsset } from "expo-document-picker";

export async function readPickedFile(
  { file }: DocumentPickerAsset,
  validateSize: (byteCount: number) => void,
): Promise<Uint8Array> {
  if (!file) throw new Error("The picked asset has no `file`");
  validateSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
