import type { Cursors } from "@/core/contracts/sync";
import { formatRecordKey, getParentKey } from "@/core/records/collections";
import type { CollectionRecord, StoredRecord } from "@/core/records/types";
import type { Change } from "@/core/sync/changes";
import { mergeChanges, type WriterPosition } from "@/core/sync/serverMerge";
import {
  getAccountStateRef,
  loadAccountState,
  type AccountState,
} from "@/functions/platform/accountState";
import { getDatabase } from "@/functions/platform/firebase";
import { retryWriteConflicts } from "@/functions/platform/writeConflicts";

import { getCollectionRef, loadStoredRecords } from "./recordQueries";

type CommitPlan = { changes: Change[]; writers: WriterPosition[] };

/** The records written, and the latest revision of each collection after the commit. */
type CommitResult = { records: CollectionRecord[]; collectionRevisions: Cursors };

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
): Promise<CommitResult> {
  if (changes.length === 0)
    return { records: [], collectionRevisions: account.collection_revisions };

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
  return { records, collectionRevisions: syncState.collection_revisions };
}

/**
 * Commits changes as an optimistic transaction, conditional on the account document being
 * unchanged. Every write increments the counter in that document, so locking transactions of one
 * learner would deadlock on it, whereas this fails fast and runs `createPlan` again.
 */
export function commitChanges(
  userId: string,
  initialAccount: AccountState,
  createPlan: (account: AccountState) => Promise<CommitPlan>,
): Promise<CommitResult> {
  return retryWriteConflicts(
    initialAccount,
    () => loadAccountState(userId),
    async (account) => commitPlan(userId, account, await createPlan(account)),
  );
}
