import { expect, test } from "vitest";

import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { MemorySyncServer, syncFully } from "@/test/doubles/MemorySyncServer";
import { createItem, createPage, createWord } from "@/test/fixtures/records";

const WORD_COUNT = 100;
const SECOND_SHARD_WORD_COUNT = 36;

async function createSyncedDevice() {
  const server = new MemorySyncServer(() => Date.now(), 50);
  const handleSync = (request) => server.handleSync(request);
  const storage = new MemoryStorage();
  const store = await openMemoryStore(storage);
  const itemId = await store.write((transaction) => createItem(transaction));
  await store.write((transaction) => {
    createPage(transaction, itemId, 1);
    for (let index = 0; index < WORD_COUNT; index++) createWord(transaction, `palabra ${index}`);
  });
  await syncFully(store, handleSync);
  return { storage, handleSync, itemId };
}

test("the other shards open when one is corrupt", async () => {
  const { storage } = await createSyncedDevice();
  storage.entries.set("records/words/0", '[{"term":"pal');

  const store = await openMemoryStore(storage);

  expect(store.getRecords("words")).toHaveLength(SECOND_SHARD_WORD_COUNT);
  expect(store.getRecords("libraryItems")).toHaveLength(1);
});

test.each([
  ["truncated JSON", '[{"term":"pal'],
  ["a value that is not an array", "{}"],
  ["an invalid record", '[{"id":7}]'],
  ["a missing value", "null"],
])("a shard with %s is downloaded again", async (_description, corruptValue) => {
  const { storage, handleSync } = await createSyncedDevice();
  storage.entries.set("records/words/0", corruptValue);
  const store = await openMemoryStore(storage);

  await syncFully(store, handleSync);

  expect(store.getRecords("words")).toHaveLength(WORD_COUNT);
});

test("corrupt pages found during a sync request are still downloaded again", async () => {
  const { storage, handleSync, itemId } = await createSyncedDevice();
  storage.entries.set(`records/textPages/${itemId}/0`, "[");
  const store = await openMemoryStore(storage);
  const request = store.createSyncRequest();

  await store.loadChildRecords("textPages", itemId);
  await store.applySyncResponse(request, handleSync(request));
  await syncFully(store, handleSync);

  expect(store.getChildRecords("textPages", itemId)).toHaveLength(1);
});

test("a store written in a later format is refused and left unchanged", async () => {
  const storage = new MemoryStorage({ format_version: "2" });

  await expect(openMemoryStore(storage)).rejects.toMatchObject({
    code: "storage_format_unsupported",
  });
  expect(Object.fromEntries(storage.entries)).toEqual({ format_version: "2" });
});
