import { expect, test } from "vitest";

import {
  deleteAllMediaFiles,
  deleteOrphanedMediaFiles,
  saveMediaFile,
} from "@/src/services/mediaFiles";
import { MemoryMediaStore } from "@/test/doubles/MemoryMediaStore";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createItem } from "@/test/fixtures/records";

async function createLibrary(fileKeys) {
  const store = await openMemoryStore();
  const mediaStore = new MemoryMediaStore();
  const itemIds = [];
  for (const file_key of fileKeys) {
    itemIds.push(await store.write((transaction) => createItem(transaction, { file_key })));
    await saveMediaFile(store, mediaStore, file_key, new Uint8Array(1));
  }
  return { store, mediaStore, itemIds };
}

test("deletes only the file of a deleted item", async () => {
  const { store, mediaStore, itemIds } = await createLibrary(["deleted.pdf", "kept.pdf"]);
  await store.write((transaction) => transaction.delete("libraryItems", itemIds[0]));

  await deleteOrphanedMediaFiles(store, mediaStore);

  expect([...mediaStore.files.keys()]).toEqual(["kept.pdf"]);
});

test("deletes all files of the account, and none of another account", async () => {
  const { store, mediaStore } = await createLibrary(["first.pdf", "second.pdf"]);
  await mediaStore.put("other-account.pdf", new Uint8Array(1));

  await deleteAllMediaFiles(store, mediaStore);

  expect([...mediaStore.files.keys()]).toEqual(["other-account.pdf"]);
});
