import { z } from "zod";

import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";

import type { MediaStore } from "./MediaStore";

/** The keys of this account's files on this device. A `MediaStore` cannot list its contents. */
const MEDIA_FILE_KEYS: LocalValue<string[]> = {
  key: "media-file-keys",
  schema: z.array(z.string()),
  defaultValue: [],
};

function updateFileKeys(store: RecordStore, update: (keys: string[]) => string[]): Promise<void> {
  return store.write((transaction) =>
    transaction.setLocalValue(MEDIA_FILE_KEYS, update(store.getLocalValue(MEDIA_FILE_KEYS))),
  );
}

async function deleteMediaFiles(
  store: RecordStore,
  mediaStore: MediaStore,
  fileKeys: string[],
): Promise<void> {
  for (const fileKey of fileKeys) {
    await mediaStore.delete(fileKey);
    await updateFileKeys(store, (keys) => keys.filter((key) => key !== fileKey));
  }
}

/** The item with this `file_key` must be in `store` already, or the file counts as an orphan. */
export async function saveMediaFile(
  store: RecordStore,
  mediaStore: MediaStore,
  fileKey: string,
  bytes: Uint8Array,
): Promise<void> {
  // The key is recorded first, so that a partly written file is cleaned up too.
  await updateFileKeys(store, (keys) => [...keys, fileKey]);
  await mediaStore.put(fileKey, bytes);
}

/** Deletes the files whose library item no longer exists. */
export function deleteOrphanedMediaFiles(
  store: RecordStore,
  mediaStore: MediaStore,
): Promise<void> {
  const usedKeys = new Set(store.getRecords("libraryItems").map((item) => item.file_key));
  const orphanedKeys = store.getLocalValue(MEDIA_FILE_KEYS).filter((key) => !usedKeys.has(key));
  return deleteMediaFiles(store, mediaStore, orphanedKeys);
}

/** Must precede `store.clear()`, which erases the list of files. */
export async function deleteAllMediaFiles(
  store: RecordStore,
  mediaStore: MediaStore | undefined,
): Promise<void> {
  if (mediaStore) await deleteMediaFiles(store, mediaStore, store.getLocalValue(MEDIA_FILE_KEYS));
}
