import { z } from "zod";

import { MAX_PUSH_ENTRY_COUNT, outboxEntrySchema } from "@/core/contracts/sync";
import { formatRecordKey } from "@/core/records/collections";
import type { Change } from "@/core/sync/changes";
import { parseOutboxEntries, type OutboxEntry } from "@/core/sync/serverMerge";

import type { JsonStorage, StorageEntries } from "./JsonStorage";

const KEY_PREFIX = "outbox/";
const SEQUENCES_PER_KEY = 16;
const MAX_PUSH_JSON_LENGTH = 1_000_000;

/** The changes that the server has not acknowledged, oldest first. */
export type Outbox = readonly OutboxEntry[];

const storedEntriesSchema = z.array(outboxEntrySchema).catch([]);

export async function readOutbox(storage: JsonStorage): Promise<Outbox> {
  const values = await storage.readPrefix(KEY_PREFIX);
  const entries = [...values.values()].flatMap((value) => storedEntriesSchema.parse(value));
  return parseOutboxEntries(entries).entries.sort((a, b) => a.sequence - b.sequence);
}

function isSupersededBy(earlier: Change, later: Change): boolean {
  return (
    earlier.kind === "update" &&
    later.kind === "update" &&
    earlier.id === later.id &&
    earlier.collection === later.collection &&
    earlier.time <= later.time &&
    Object.keys(earlier.fields).every((name) => name in later.fields)
  );
}

/** Drops superseded updates, so that 100 page turns made offline are pushed as one. */
export function appendOutboxEntry(outbox: Outbox, entry: OutboxEntry): Outbox {
  return [...outbox.filter(({ change }) => !isSupersededBy(change, entry.change)), entry];
}

export function selectPushEntries(outbox: Outbox): OutboxEntry[] {
  const entries: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of outbox.slice(0, MAX_PUSH_ENTRY_COUNT)) {
    if (jsonLength > MAX_PUSH_JSON_LENGTH) break;
    entries.push(entry);
    jsonLength += JSON.stringify(entry).length;
  }
  return entries;
}

/**
 * Removes the entries up to `lastPushedSequence` that the server has applied. A rejected create or
 * deletion also keeps the later changes to its record, because they depend on it.
 */
export function removeAppliedEntries(
  outbox: Outbox,
  lastPushedSequence: number,
  rejectedSequences: number[],
): Outbox {
  const blockedRecordKeys = new Set<string>();
  return outbox.filter(({ sequence, change }) => {
    if (sequence > lastPushedSequence) return true;

    const recordKey = formatRecordKey(change);
    const isRejected = rejectedSequences.includes(sequence);
    if (isRejected && change.kind !== "update") blockedRecordKeys.add(recordKey);
    return isRejected || blockedRecordKeys.has(recordKey);
  });
}

function getEntryKey({ sequence }: OutboxEntry): string {
  return `${KEY_PREFIX}${Math.floor(sequence / SEQUENCES_PER_KEY)}`;
}

/** Returns the storage entries that differ between two versions of the outbox. */
export function getChangedOutboxEntries(previous: Outbox, next: Outbox): StorageEntries {
  const previousEntries = new Set(previous);
  const nextEntries = new Set(next);
  const changedKeys = new Set([
    ...previous.filter((entry) => !nextEntries.has(entry)).map(getEntryKey),
    ...next.filter((entry) => !previousEntries.has(entry)).map(getEntryKey),
  ]);

  const storageEntries: StorageEntries = {};
  for (const key of changedKeys) {
    const entries = next.filter((entry) => getEntryKey(entry) === key);
    storageEntries[key] = entries.length > 0 ? entries : null;
  }
  return storageEntries;
}
