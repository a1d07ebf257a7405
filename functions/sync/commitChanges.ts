import { setTimeout as sleep } from "node:timers/promises";

import { formatRecordKey, getParentKey } from "@/core/records/collections";
import type { CollectionRecord, StoredRecord } from "@/core/records/types";
import type { Change } from "@/core/sync/changes";
import { mergeChanges, type WriterPosition } from "@/core/sync/serverMerge";
import {
  getAccountStateRef,
  loadAccountState,
  type AccountState,
} from "@/functions/platform/accountState";
import { getDatabase, isWriteConflict } from "@/functions/platform/firebase";

import { getCollectionRef, loadStoredRecords } from "./recordQueries";

const MAX_ATTEMPT_COUNT = 12;
const RETRY_JITTER_MS = 25;

type CommitPlan = { changes: Change[]; writers: WriterPosition[] };

/** Loads the records that `changes` affect and their parents, by formatted record key. */
async function loadAffectedRecords(
  userId: string,
  changes: Change[],
): Promise<Map<string, StoredRecord>> {
  const parentKeys = changes.flatMap(
    ({ collection, fields }) => getParentKey(collection, fields) ?? [],
  );
  const keysByName = new Map([...changes, ...parentKeys].map((key) => [formatRecordKey(key), key]));
  const keys = [...keysByName.values()];
  const storedRecords = await loadStoredRecords(userId, keys);

  const records = new Map<string, StoredRecord>();
  keys.forEach((key, index) => {
    const record = storedRecords[index];
    if (record) records.set(formatRecordKey(key), record);
  });
  return records;
}

/** Firestore refuses a whole commit if one string in it holds half of a surrogate pair. */
function replaceLoneSurrogates(record: StoredRecord): StoredRecord {
  return JSON.parse(JSON.stringify(record), (_key, value: unknown) =>
    typeof value === "string" ? value.toWellFormed() : value,
  );
}

async function commitPlan(
  userId: string,
  account: AccountState,
  { changes, writers }: CommitPlan,
): Promise<CollectionRecord[]> {
  const storedRecords = await loadAffectedRecords(userId, changes);
  const records = mergeChanges(userId, changes, storedRecords, account.revision);

  const batch = getDatabase().batch();
  const syncState = {
    revision: account.revision + records.length,
    collection_revisions: { ...account.collection_revisions },
    writers,
  };
  for (const { collection, record } of records) {
    batch.set(getCollectionRef(userId, collection).doc(record.id), replaceLoneSurrogates(record));
    syncState.collection_revisions[collection] = record.revision;
  }
  if (account.updateTime) {
    batch.update(getAccountStateRef(userId), syncState, { lastUpdateTime: account.updateTime });
  } else {
    batch.create(getAccountStateRef(userId), syncState);
  }
  await batch.commit();
  return records;
}

/**
 * Commits changes as an optimistic transaction, conditional on the account document being
 * unchanged. Every write increments the counter in that document, so locking transactions of one
 * learner would deadlock on it, whereas this fails fast and runs `createPlan` again.
 */
export async function commitChanges(
  userId: string,
  createPlan: (account: AccountState) => CommitPlan | Promise<CommitPlan>,
): Promise<CollectionRecord[]> {
  for (let attempt = 1; ; attempt++) {
    const account = await loadAccountState(userId);
    const plan = await createPlan(account);
    if (plan.changes.length === 0) return [];
    try {
      return await commitPlan(userId, account, plan);
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAX_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * RETRY_JITTER_MS * attempt);
    }
  }
}
