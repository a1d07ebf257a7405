import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { MAX_PUSH_ENTRY_COUNT } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";
import { SyncEngine } from "@/src/services/SyncEngine";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { MemorySyncServer } from "@/test/doubles/MemorySyncServer";
import { createWord } from "@/test/fixtures/records";

const REJECTED_FIELDS = { lang: "fr" };

let server, storage, store, call, engine;

/** Answers as a backend that is older than the app, and does not know French. */
async function callOutdatedServer(_contract, request) {
  return server.handleSync(JSON.parse(JSON.stringify(request).replaceAll('"fr"', '"unknown"')));
}

function updateServer() {
  call.mockImplementation(async (_contract, request) => server.handleSync(request));
}

function saveWord(term, fields) {
  return store.write((transaction) => createWord(transaction, term, fields));
}

function getServerTerms() {
  return server.getRecords("words").map(({ term }) => term);
}

beforeEach(async () => {
  vi.useFakeTimers();
  server = new MemorySyncServer(() => Date.now(), 1000);
  storage = new MemoryStorage();
  store = await openMemoryStore(storage);
  call = vi.fn(callOutdatedServer);
  engine = new SyncEngine(store, { call });
});
afterEach(() => vi.useRealTimers());

test("a rejected change is counted in the status", async () => {
  await saveWord("chat", REJECTED_FIELDS);

  await engine.syncNow();

  expect(engine.getStatus().rejectedChangeCount).toBe(1);
});

test("a rejected change does not block later ones", async () => {
  await saveWord("chat", REJECTED_FIELDS);
  await saveWord("gato");

  await engine.syncNow();

  expect(getServerTerms()).toEqual(["gato"]);
  expect(store.getUnsentChangeCount()).toBe(1);
});

test("a rejected change survives a restart and reaches the updated server", async () => {
  await saveWord("chat", REJECTED_FIELDS);
  await saveWord("gato");
  await engine.syncNow();

  updateServer();
  await new SyncEngine(await openMemoryStore(storage), { call }).syncNow();

  expect(getServerTerms()).toEqual(["gato", "chat"]);
});

test("a rejected change reaches the updated server after a lost response", async () => {
  await saveWord("chat", REJECTED_FIELDS);
  await saveWord("gato");
  call.mockImplementationOnce(async (contract, request) => {
    await callOutdatedServer(contract, request);
    throw new AppError("network_unavailable");
  });
  await expect(engine.syncNow()).rejects.toThrow("network_unavailable");

  updateServer();
  await engine.syncNow();

  expect(getServerTerms()).toEqual(["gato", "chat"]);
});

test("an update is kept until the rejected create of its record is accepted", async () => {
  const wordId = await saveWord("chat", REJECTED_FIELDS);
  await store.write((transaction) => transaction.update("words", wordId, { starred: true }));
  await engine.syncNow();

  updateServer();
  await engine.syncNow();

  expect(server.getRecords("words")).toMatchObject([{ term: "chat", starred: true }]);
});

test.each([1, MAX_PUSH_ENTRY_COUNT + 1])(
  "%i rejected changes are retried only at the poll interval",
  async (changeCount) => {
    for (let index = 0; index < changeCount; index++) {
      await saveWord(`mot ${index}`, REJECTED_FIELDS);
    }

    engine.start();
    await vi.advanceTimersByTimeAsync(61_000);

    expect(call).toHaveBeenCalledTimes(2);
  },
);
