import { randomUUID } from "node:crypto";

import { beforeEach, expect, test, vi } from "vitest";

import { addSpokenTurn, deleteOrphanedRecordings, readRecording } from "@/src/services/recordings";

import { CONVERSATION_ID, createChatFixture } from "./chatFixture";

const fileNames = vi.hoisted(() => new Set());

vi.mock("@/src/storage/ids", () => ({ createId: () => randomUUID() }));
vi.mock("@/src/services/recordingFiles", () => ({
  openRecordingFiles: () => ({
    save: async (name) => fileNames.add(name),
    read: async () => ({ base64: "AAAA", mimeType: "audio/mp4" }),
    delete: async (name) => fileNames.delete(name),
  }),
}));

beforeEach(() => fileNames.clear());

async function createStoreWithSpokenTurn() {
  const { store } = await createChatFixture();
  await store.loadChildRecords("messages", CONVERSATION_ID);
  await addSpokenTurn(store, CONVERSATION_ID, "file:///cache/recording.m4a");
  return store;
}

test("a recording is kept while its conversation exists", async () => {
  const store = await createStoreWithSpokenTurn();
  const [{ audio_url: name }] = store.getChildRecords("messages", CONVERSATION_ID);

  await deleteOrphanedRecordings(store);

  expect(await readRecording(store, name)).toMatchObject({ base64: "AAAA" });
});

test("a recording is deleted with its conversation", async () => {
  const store = await createStoreWithSpokenTurn();
  await store.write((transaction) => transaction.delete("conversations", CONVERSATION_ID));

  await deleteOrphanedRecordings(store);

  expect([...fileNames]).toEqual([]);
});
