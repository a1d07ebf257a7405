import { randomUUID } from "node:crypto";

import { RecordStore } from "@/src/storage/RecordStore";

import { MemoryStorage } from "./MemoryStorage";

export const TEST_USER_ID = "test-user";

/** Opens the real store over memory. Opening the same `storage` again simulates a restart. */
export function openMemoryStore(
  storage = new MemoryStorage(),
  getTime = () => Date.now(),
  userId = TEST_USER_ID,
) {
  return RecordStore.open(storage, { userId, writerId: randomUUID(), getTime });
}
