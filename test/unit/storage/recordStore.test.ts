import { describe, expect, test, vi } from "vitest";
import { z } from "zod";

import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { createBookmark, createItem, createPage, createWord } from "@/test/fixtures/records";

const DRAFT = { key: "draft", schema: z.string(), defaultValue: "" };

async function openStore() {
  const storage = new MemoryStorage();
  return { storage, store: await openMemoryStore(storage) };
}

test("a change and its outbox entry reach the disk in one write", async () => {
  const { storage, store } = await openStore();
  const setMany = vi.spyOn(storage, "setMany");

  await store.write((transaction) => createWord(transaction, "gato"));
  const restartedStore = await openMemoryStore(storage);

  expect(setMany).toHaveBeenCalledOnce();
  expect(restartedStore.getRecords("words")).toMatchObject([{ term: "gato", box: 1 }]);
  expect(restartedStore.getUnsentChangeCount()).toBe(1);
});

test("an invalid field rejects the whole transaction", async () => {
  const { store } = await openStore();

  const write = store.write((transaction) => {
    createWord(transaction, "gato");
    createWord(transaction, "faro", { box: 6 });
  });

  await expect(write).rejects.toMatchObject({ code: "invalid_input" });
  expect(store.getRecords("words")).toEqual([]);
});

test("repeated updates of the same fields leave one outbox entry", async () => {
  const { store } = await openStore();
  const itemId = await store.write((transaction) => createItem(transaction));

  for (const current_page of [2, 3, 4]) {
    await store.write((transaction) =>
      transaction.update("libraryItems", itemId, { current_page }),
    );
  }

  expect(store.createSyncRequest().entries.map(({ change }) => change)).toMatchObject([
    { kind: "create" },
    { kind: "update", fields: { current_page: 4 } },
  ]);
});

test("pages load only when their item is opened", async () => {
  const { store } = await openStore();
  const itemId = await store.write((transaction) => createItem(transaction));
  await store.write((transaction) => createPage(transaction, itemId, 1));

  expect(store.getChildRecords("textPages", itemId)).toBeUndefined();
  expect(await store.loadChildRecords("textPages", itemId)).toMatchObject([{ page_no: 1 }]);
});

test("deleting an item removes its pages and bookmarks from the disk", async () => {
  const { storage, store } = await openStore();
  const itemId = await store.write((transaction) => createItem(transaction));
  await store.write((transaction) => [
    createPage(transaction, itemId, 1),
    createBookmark(transaction, itemId, 1),
  ]);

  await store.write((transaction) => transaction.delete("libraryItems", itemId));
  const restartedStore = await openMemoryStore(storage);

  expect(await restartedStore.loadChildRecords("textPages", itemId)).toEqual([]);
  expect(restartedStore.getRecords("bookmarks")).toEqual([]);
});

test("no stored value comes near Android's limit of 2 MB", async () => {
  const { storage, store } = await openStore();

  await store.write((transaction) => {
    const itemId = createItem(transaction);
    for (let pageNumber = 1; pageNumber <= 100; pageNumber++)
      createPage(transaction, itemId, pageNumber, "語".repeat(10_000));
  });

  const byteLengths = [...storage.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
});

test("a local value survives a restart without being synced", async () => {
  const { storage, store } = await openStore();

  await store.write((transaction) => transaction.setLocalValue(DRAFT, "Hola"));
  const restartedStore = await openMemoryStore(storage);

  expect(restartedStore.getLocalValue(DRAFT)).toBe("Hola");
  expect(restartedStore.getUnsentChangeCount()).toBe(0);
});

test("a cleared store refuses later writes", async () => {
  const { storage, store } = await openStore();

  await store.clear();

  await expect(store.write((transaction) => createWord(transaction, "gato"))).rejects.toThrow();
  expect(storage.entries.size).toBe(0);
});

describe("on a full disk", () => {
  test("a write fails and is not shown as saved", async () => {
    const { storage, store } = await openStore();
    storage.isFull = true;

    const write = store.write((transaction) => createWord(transaction, "gato"));

    await expect(write).rejects.toMatchObject({ code: "storage_write_failed" });
    expect(store.getRecords("words")).toEqual([]);
    expect(store.getUnsentChangeCount()).toBe(0);
  });

  test("saved records still open", async () => {
    const { storage, store } = await openStore();
    await store.write((transaction) => createWord(transaction, "gato"));
    storage.isFull = true;

    expect((await openMemoryStore(storage)).getRecords("words")).toHaveLength(1);
  });
});
