import type { Change } from "./changes";
import { getForeignKeyFields, getParentLink } from "../records/collections";
import type { Profile, StoredRecord } from "../records/types";
import { mergeStreaks } from "../scheduling/streak";

function createRecord(change: Change, userId: string, tombstone?: StoredRecord): StoredRecord {
  return {
    ...change.fields,
    id: change.id,
    user_id: userId,
    deleted: false,
    updated_at: change.time,
    field_times: tombstone?.field_times ?? {},
    revision: tombstone?.revision ?? 0,
  };
}

/** A second create of the same id adds what the first lacked, and never resets progress. */
function fillEmptyFields(record: StoredRecord, change: Change): StoredRecord {
  const entries = Object.entries(change.fields).filter(
    ([name]) => (record[name] === null || record[name] === "") && !(name in record.field_times),
  );
  return { ...record, ...Object.fromEntries(entries) };
}

function updateFields(record: StoredRecord, change: Change): StoredRecord {
  const updatedRecord: StoredRecord = {
    ...record,
    updated_at: Math.max(record.updated_at, change.time),
    field_times: { ...record.field_times },
  };
  for (const [name, value] of Object.entries(change.fields)) {
    if (change.time >= (record.field_times[name] ?? 0)) {
      updatedRecord[name] = value;
      updatedRecord.field_times[name] = change.time;
    }
  }
  // A device that has missed days of study elsewhere would otherwise overwrite the streak with 1.
  if (change.collection === "profiles" && "last_active" in change.fields) {
    const profile = record as Profile;
    return { ...updatedRecord, ...mergeStreaks(profile, { ...profile, ...change.fields }) };
  }
  return updatedRecord;
}

function hasFieldValues(record: StoredRecord, fields: Change["fields"]): boolean {
  return Object.entries(fields).every(([name, value]) => record[name] === value);
}

function createTombstone(record: StoredRecord, change: Change): StoredRecord {
  const deletedAt = Math.max(record.updated_at, change.time);
  return {
    ...getForeignKeyFields(change.collection, record),
    id: record.id,
    user_id: record.user_id,
    deleted: true,
    updated_at: deletedAt,
    field_times: { deleted: deletedAt },
    revision: record.revision,
  };
}

/**
 * A deletion can overtake the create of a function that is still running, so it leaves a tombstone.
 * A child record gets none, because its tombstone needs the foreign key, which `change` lacks.
 */
function deleteMissingRecord(change: Change, userId: string): StoredRecord | undefined {
  const isConditional = Object.keys(change.fields).length > 0;
  if (isConditional || getParentLink(change.collection)) return undefined;
  return createTombstone(createRecord(change, userId), change);
}

/**
 * The conflict rules, run identically by devices and the server: the latest update wins field by
 * field, a deletion wins over updates, and only a later create revives a deleted record.
 */
export function applyChange(
  record: StoredRecord | undefined,
  change: Change,
  userId: string,
): StoredRecord | undefined {
  // A change that predates a deletion must not affect the revived record.
  if (record && change.time < (record.field_times.deleted ?? 0)) return record;

  if (!record && change.kind === "delete") return deleteMissingRecord(change, userId);
  if (!record || record.deleted) {
    return change.kind === "create" ? createRecord(change, userId, record) : record;
  }
  switch (change.kind) {
    case "create":
      return fillEmptyFields(record, change);
    case "update":
      return updateFields(record, change);
    case "delete":
      return hasFieldValues(record, change.fields) ? createTombstone(record, change) : record;
  }
}

/** Orders a new change after everything its writer has seen of `record`, even on a slow clock. */
export function orderChangeAfter(change: Change, record: StoredRecord | undefined): Change {
  return record ? { ...change, time: Math.max(change.time, record.updated_at + 1) } : change;
}
