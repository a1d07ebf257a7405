import { randomUUID } from "node:crypto";

import { beforeEach, expect, test, vi } from "vitest";

import { deleteOrphanedRecordings, readRecording, saveRecording } from "@/src/services/recordings";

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

const RECORDING = { uri: "file:///cache/recording.m4a", durationMs: 1500 };

beforeEach(() => fileNames.clear());

test("a recording is kept while its conversation exists", async () => {
  const { store } = await createChatFixture();
  const name = await saveRecording(store, CONVERSATION_ID, RECORDING);

  await deleteOrphanedRecordings(store);

  expect(await readRecording(store, name)).toMatchObject({ base64: "AAAA", durationMs: 1500 });
});

test("a recording is deleted with its conversation", async () => {
  const { store } = await createChatFixture();
  await saveRecording(store, CONVERSATION_ID, RECORDING);
  await store.write((transaction) => transaction.delete("conversations", CONVERSATION_ID));

  await deleteOrphanedRecordings(store);

  expect([...fileNames]).toEqual([]);
});
