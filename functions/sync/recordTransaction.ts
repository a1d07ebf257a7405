import type { CollectionName } from "@/core/records/collections";
import type { CollectionRecord, LiveRecord } from "@/core/records/types";
import { ChangeRecorder } from "@/core/sync/ChangeRecorder";
import { loadAccountState } from "@/functions/platform/accountState";

import { commitChanges } from "./commitChanges";
import { deleteChildRecords } from "./deleteChildRecords";
import { loadRecord } from "./recordQueries";

export class RecordTransaction extends ChangeRecorder {
  /** Reads the committed record, without this transaction's own changes. */
  get<C extends CollectionName>(collection: C, id: string): Promise<LiveRecord<C> | undefined> {
    return loadRecord(this.userId, collection, id);
  }
}

/**
 * Writes a learner's records atomically, and returns them for the function's response.
 * `recordChanges` runs again after a conflict, so it must have no other side effects.
 */
export async function runRecordTransaction(
  userId: string,
  recordChanges: (transaction: RecordTransaction) => void | Promise<void>,
): Promise<CollectionRecord[]> {
  const initialAccount = await loadAccountState(userId);
  const { records } = await commitChanges(userId, initialAccount, async (account) => {
    const transaction = new RecordTransaction(userId, Date.now());
    await recordChanges(transaction);
    return { changes: transaction.changes, writers: account.writers };
  });
  const deletedKeys = records
    .filter(({ record }) => record.deleted)
    .map(({ collection, record }) => ({ collection, id: record.id }));
  await deleteChildRecords(userId, deletedKeys);
  return records;
}
