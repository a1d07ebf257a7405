import { formatISO } from "date-fns/formatISO";
import { subDays } from "date-fns/subDays";
import { expect, test } from "vitest";

import { syncContract } from "@/core/contracts/sync";
import { recordStudyActivity, recordWordReview } from "@/src/services/studyProgress";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { syncFully } from "@/test/doubles/MemorySyncServer";
import { createItem, createPage, createWord } from "@/test/fixtures/records";
import { createLearner } from "@/test/harness/learner";

/** Two real stores of one learner, which sync through the emulated function. */
async function createDevices() {
  const learner = await createLearner();
  const { api } = await learner.createSignedInClient();
  const openDevice = () => openMemoryStore(new MemoryStorage(), () => Date.now(), learner.userId);
  const syncInOrder = async (...stores) => {
    for (const store of stores)
      await syncFully(store, (request) => api.call(syncContract, request));
  };
  return { learner, deviceA: await openDevice(), deviceB: await openDevice(), syncInOrder };
}

async function createDevicesWithWord(fields) {
  const devices = await createDevices();
  const wordId = await devices.deviceA.write((transaction) =>
    createWord(transaction, "gato", fields),
  );
  await devices.syncInOrder(devices.deviceA, devices.deviceB);
  return { ...devices, wordId };
}

test("a stale device that only opens a book does not move its page back", async () => {
  const { deviceA, deviceB, syncInOrder } = await createDevices();
  const itemId = await deviceA.write((transaction) => createItem(transaction, { current_page: 5 }));
  await syncInOrder(deviceA, deviceB);

  await deviceA.write((transaction) =>
    transaction.update("libraryItems", itemId, { current_page: 40 }),
  );
  await deviceB.write((transaction) =>
    transaction.update("libraryItems", itemId, { last_opened_at: transaction.now }),
  );
  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.getRecord("libraryItems", itemId).current_page).toBe(40);
  expect(deviceB.getRecord("libraryItems", itemId).current_page).toBe(40);
});

test("a stale device that studies today extends the streak", async () => {
  const { deviceA, deviceB, syncInOrder } = await createDevices();
  await syncInOrder(deviceA, deviceB);
  const [{ id }] = deviceA.getRecords("profiles");
  const last_active = formatISO(subDays(Date.now(), 1), { representation: "date" });

  await deviceA.write((transaction) =>
    transaction.update("profiles", id, { streak: 30, last_active }),
  );
  await deviceB.write((transaction) => recordStudyActivity(deviceB, transaction));
  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.getRecord("profiles", id).streak).toBe(31);
  expect(deviceB.getRecord("profiles", id).streak).toBe(31);
});

test("a device can delete a record that it has not downloaded yet", async () => {
  const { learner, deviceA, syncInOrder } = await createDevices();
  const [{ record }] = await learner.seed((transaction) => createWord(transaction, "gato"));

  await deviceA.write((transaction) => transaction.delete("words", record.id));
  await syncInOrder(deviceA);

  expect(await learner.getRecords("words")).toEqual([]);
});

test("a deleted word stays deleted when a stale device edits it", async () => {
  const { deviceA, deviceB, syncInOrder, wordId } = await createDevicesWithWord();

  await deviceA.write((transaction) => transaction.delete("words", wordId));
  await deviceB.write((transaction) => transaction.update("words", wordId, { starred: true }));
  await syncInOrder(deviceA, deviceB, deviceA);

  expect([...deviceA.getRecords("words"), ...deviceB.getRecords("words")]).toEqual([]);
});

test("a star on one device does not erase a review on another", async () => {
  const { deviceA, deviceB, syncInOrder, wordId } = await createDevicesWithWord({ box: 2 });

  await deviceA.write((transaction) => recordWordReview(deviceA, transaction, wordId, true));
  await deviceB.write((transaction) => transaction.update("words", wordId, { starred: true }));
  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.getRecord("words", wordId)).toMatchObject({ box: 3, starred: true });
  expect(deviceB.getRecord("words", wordId)).toMatchObject({ box: 3, starred: true });
});

test("an edit uploaded late reaches a device that synced in between", async () => {
  const { deviceA, deviceB, syncInOrder, wordId } = await createDevicesWithWord();

  await deviceA.write((transaction) => transaction.update("words", wordId, { translation: "cat" }));
  await deviceB.write((transaction) => createWord(transaction, "faro"));
  await syncInOrder(deviceB, deviceA, deviceB);

  expect(deviceB.getRecord("words", wordId).translation).toBe("cat");
});

test("the same word saved on two offline devices is one word that keeps its progress", async () => {
  const { deviceA, deviceB, syncInOrder } = await createDevices();

  const wordId = await deviceA.write((transaction) => createWord(transaction, "gato"));
  await deviceA.write((transaction) => recordWordReview(deviceA, transaction, wordId, true));
  await deviceB.write((transaction) => createWord(transaction, "Gato", { translation: "cat" }));
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.getRecords("words")).toMatchObject([{ term: "gato", box: 2, translation: "cat" }]);
});

test("undoing a save on a stale device keeps the word that another device saved first", async () => {
  const { deviceA, deviceB, syncInOrder } = await createDevices();
  const wordId = await deviceA.write((transaction) =>
    createWord(transaction, "gato", { created_at: 1 }),
  );

  await deviceB.write((transaction) => createWord(transaction, "gato", { created_at: 2 }));
  await deviceB.write((transaction) => transaction.delete("words", wordId, { created_at: 2 }));
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.getRecords("words")).toMatchObject([{ created_at: 1 }]);
});

test("saving a deleted word again revives it as new", async () => {
  const { deviceA, deviceB, syncInOrder, wordId } = await createDevicesWithWord({ box: 4 });

  await deviceA.write((transaction) => transaction.delete("words", wordId));
  await syncInOrder(deviceA, deviceB);
  await deviceB.write((transaction) => createWord(transaction, "gato"));
  await syncInOrder(deviceB, deviceA);

  expect(deviceA.getRecord("words", wordId).box).toBe(1);
});

test("deleting an item removes its pages everywhere, also those uploaded afterwards", async () => {
  const { learner, deviceA, deviceB, syncInOrder } = await createDevices();
  const itemId = await deviceA.write((transaction) => createItem(transaction));
  await deviceA.write((transaction) => createPage(transaction, itemId, 1));
  await syncInOrder(deviceA, deviceB);

  await deviceA.write((transaction) => transaction.delete("libraryItems", itemId));
  await deviceB.write((transaction) => createPage(transaction, itemId, 2));
  await syncInOrder(deviceA, deviceB);

  expect(await learner.getRecords("textPages")).toEqual([]);
  expect(await deviceB.loadChildRecords("textPages", itemId)).toEqual([]);
});

test("a new device downloads a book that spans several pull pages", async () => {
  const { deviceA, deviceB, syncInOrder } = await createDevices();
  const itemId = await deviceA.write((transaction) => createItem(transaction));
  await deviceA.write((transaction) => {
    for (let pageNumber = 1; pageNumber <= 250; pageNumber++)
      createPage(transaction, itemId, pageNumber);
  });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.loadChildRecords("textPages", itemId)).toHaveLength(250);
});
