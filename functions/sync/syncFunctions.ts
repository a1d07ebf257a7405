import { syncContract, type SyncResponse } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";
import { parseOutboxEntries, selectNewChanges } from "@/core/sync/serverMerge";
import {
  defineCallable,
  type AuthenticatedCall,
  type Callable,
} from "@/functions/platform/callable";
import { subtractDeletedTurns } from "@/functions/tutor/patternCounts";

import { commitChanges } from "./commitChanges";
import { deleteChildRecords } from "./deleteChildRecords";
import { pullRecords } from "./pullRecords";
import { RecordTransaction } from "./recordTransaction";

async function syncRecords({
  userId,
  account,
  input,
}: AuthenticatedCall<typeof syncContract>): Promise<SyncResponse> {
  // A sync that outlasts a change of account on the device carries the new account's token.
  if (input.user_id !== userId) throw new AppError("invalid_input", { field: "user_id" });

  const outbox = parseOutboxEntries(input.entries);
  const { collectionRevisions } = await commitChanges(userId, account, async ({ writers }) => {
    const transaction = new RecordTransaction(userId, Date.now());
    const push = selectNewChanges(outbox, writers, transaction.now);
    await subtractDeletedTurns(transaction, push.changes);
    return { changes: [...push.changes, ...transaction.changes], writers: push.writers };
  });

  // Replayed deletions are included, so that a retry completes an interrupted cascade.
  const changes = outbox.entries.map(({ change }) => change);
  await deleteChildRecords(
    userId,
    changes.filter(({ kind }) => kind === "delete"),
  );

  return {
    ...(await pullRecords(userId, input.cursors, collectionRevisions)),
    rejected_sequences: outbox.rejectedSequences,
    rejected_count: outbox.rejectedSequences.length,
  };
}

export function createSyncFunctions(): Record<string, Callable> {
  return { sync: defineCallable(syncContract, syncRecords, { memory: "512MiB" }) };
}
