import { applyChange } from "./applyChange";
import { parseChange, type Change } from "./changes";
import type { SyncRequest } from "../contracts/sync";
import { formatRecordKey, getParentKey } from "../records/collections";
import type { CollectionRecord, StoredRecord } from "../records/types";

const MAX_WRITER_COUNT = 200;

export type WriterPosition = { id: string; sequence: number };
export type OutboxEntry = { writer_id: string; sequence: number; change: Change };

type ParsedOutbox = { entries: OutboxEntry[]; rejectedSequences: number[] };

/** Separates the valid entries from those whose change is invalid. */
export function parseOutboxEntries(rawEntries: SyncRequest["entries"]): ParsedOutbox {
  const outbox: ParsedOutbox = { entries: [], rejectedSequences: [] };
  for (const entry of rawEntries) {
    try {
      outbox.entries.push({ ...entry, change: parseChange(entry.change) });
    } catch {
      outbox.rejectedSequences.push(entry.sequence);
    }
  }
  return outbox;
}

/**
 * Selects the pushed changes that have not been applied yet, and caps times from the future.
 * A replayed change must be skipped: capped to a later `now`, it would overwrite newer edits.
 */
export function selectNewChanges(
  { entries, rejectedSequences }: ParsedOutbox,
  writers: WriterPosition[],
  now: number,
): { changes: Change[]; writers: WriterPosition[] } {
  const sequenceByWriter = new Map(writers.map(({ id, sequence }) => [id, sequence]));
  const firstRejectedSequence = Math.min(...rejectedSequences);
  const changes: Change[] = [];
  for (const { writer_id, sequence, change } of entries) {
    if (sequence <= (sequenceByWriter.get(writer_id) ?? 0)) continue;
    changes.push({ ...change, time: Math.min(change.time, now) });

    // A position past a rejected entry would make its retry look like a replay.
    if (sequence > firstRejectedSequence) continue;
    // Inserted anew, so that the least recently active writer is the first to be dropped.
    sequenceByWriter.delete(writer_id);
    sequenceByWriter.set(writer_id, sequence);
  }
  const allWriters = Array.from(sequenceByWriter, ([id, sequence]) => ({ id, sequence }));
  return { changes, writers: allWriters.slice(-MAX_WRITER_COUNT) };
}

/**
 * Returns the records to write, numbered after `lastRevision`. A record whose change lost is
 * written too, so that the losing device downloads the winning version.
 */
export function mergeChanges(
  userId: string,
  changes: Change[],
  storedRecords: ReadonlyMap<string, StoredRecord>,
  lastRevision: number,
): CollectionRecord[] {
  const mergedRecords = new Map<string, CollectionRecord>();
  const getRecord = (key: string): StoredRecord | undefined =>
    mergedRecords.get(key)?.record ?? storedRecords.get(key);

  for (const change of changes) {
    const parentKey = getParentKey(change.collection, change.fields);
    if (parentKey && getRecord(formatRecordKey(parentKey))?.deleted) continue;

    const key = formatRecordKey(change);
    const record = applyChange(getRecord(key), change, userId);
    if (record) mergedRecords.set(key, { collection: change.collection, record });
  }
  return Array.from(mergedRecords.values(), ({ collection, record }, index) => ({
    collection,
    record: { ...record, revision: lastRevision + index + 1 },
  }));
}
