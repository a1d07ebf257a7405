import { AppError } from "@/core/errors";
import { createId } from "@/src/storage/ids";
import type { RecordStore } from "@/src/storage/RecordStore";

import { addTurn } from "./chat/turns";
import { openRecordingFiles, type EncodedAudio } from "./recordingFiles";
import { findRecordingEntry, RECORDING_INDEX } from "./recordingIndex";

/** Moves the recorder's temporary file at `uri` to permanent storage, and queues its turn. */
export async function addSpokenTurn(
  store: RecordStore,
  conversationId: string,
  uri: string,
): Promise<void> {
  const entry = { name: createId(), conversationId };
  try {
    await openRecordingFiles(store.userId).save(entry.name, uri);
  } catch (cause) {
    throw new AppError("storage_write_failed", {}, { cause });
  }
  const turn = { id: createId(), conversation_id: conversationId, text: "", audio_url: entry.name };
  await store.write((transaction) => {
    transaction.setLocalValue(RECORDING_INDEX, [...store.getLocalValue(RECORDING_INDEX), entry]);
    addTurn(store, transaction, turn);
  });
}

/** Resolves to undefined when the recording is not on this device. */
export async function readRecording(
  store: RecordStore,
  name: string,
): Promise<EncodedAudio | undefined> {
  return findRecordingEntry(store, name) && openRecordingFiles(store.userId).read(name);
}

/** The recording must be on this device. */
export function getRecordingUri(store: RecordStore, name: string): Promise<string> {
  return openRecordingFiles(store.userId).getUri(name);
}

export async function deleteRecording(store: RecordStore, name: string): Promise<void> {
  await openRecordingFiles(store.userId).delete(name);
  await store.write((transaction) => {
    const entries = store.getLocalValue(RECORDING_INDEX).filter((entry) => entry.name !== name);
    transaction.setLocalValue(RECORDING_INDEX, entries);
  });
}

/** Deletes the recordings whose conversation was deleted, on this device or on another. */
export async function deleteOrphanedRecordings(store: RecordStore): Promise<void> {
  for (const { name, conversationId } of store.getLocalValue(RECORDING_INDEX)) {
    if (!store.getRecord("conversations", conversationId)) await deleteRecording(store, name);
  }
}

/** For sign-out and account deletion, where `store.clear()` removes the index. */
export function deleteAllRecordings(store: RecordStore): Promise<void> {
  return openRecordingFiles(store.userId).deleteAll();
}
