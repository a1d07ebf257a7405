import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { AppError } from "@/core/errors";
import { SyncEngine } from "@/src/services/SyncEngine";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { MemorySyncServer } from "@/test/doubles/MemorySyncServer";
import { createWord } from "@/test/fixtures/records";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startEngine() {
  const server = new MemorySyncServer(() => Date.now(), 100);
  const store = await openMemoryStore();
  const call = vi.fn(async (_contract, request) => server.handleSync(request));
  const engine = new SyncEngine(store, { call });
  engine.start();
  await vi.advanceTimersByTimeAsync(0);
  call.mockClear();
  return { server, store, engine, call };
}

test("changes made close together are pushed in one request", async () => {
  const { server, store, call } = await startEngine();

  await store.write((transaction) => createWord(transaction, "gato"));
  await store.write((transaction) => createWord(transaction, "faro"));
  await vi.advanceTimersByTimeAsync(1000);

  expect(call).toHaveBeenCalledOnce();
  expect(server.getRecords("words")).toHaveLength(2);
});

test("syncNow drains an outbox that needs several requests", async () => {
  const { server, store, engine } = await startEngine();
  await store.write((transaction) => {
    for (let index = 0; index < 450; index++) createWord(transaction, `palabra ${index}`);
  });

  await engine.syncNow();

  expect(server.getRecords("words")).toHaveLength(450);
  expect(store.getUnsentChangeCount()).toBe(0);
});

test("a failed sync is retried at doubling intervals", async () => {
  const { engine, call } = await startEngine();
  call.mockRejectedValue(new AppError("network_unavailable"));

  engine.requestSync();
  await vi.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(call).toHaveBeenCalledTimes(4);
  expect(engine.getStatus().errorCode).toBe("network_unavailable");
});

test("a change made during a successful retry is pushed before the next poll", async () => {
  const { server, store, engine, call } = await startEngine();
  call.mockRejectedValueOnce(new AppError("network_unavailable"));
  call.mockImplementationOnce(async (_contract, request) => {
    await store.write((transaction) => createWord(transaction, "gato"));
    return server.handleSync(request);
  });

  engine.requestSync();
  await vi.advanceTimersByTimeAsync(2000);

  expect(server.getRecords("words")).toHaveLength(1);
});

test("a stopped engine sends nothing", async () => {
  const { store, engine, call } = await startEngine();

  engine.stop();
  await store.write((transaction) => createWord(transaction, "gato"));
  await vi.advanceTimersByTimeAsync(600_000);

  expect(call).not.toHaveBeenCalled();
});
