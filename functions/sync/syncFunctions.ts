import { syncContract, type SyncRequest, type SyncResponse } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";
import { parseOutboxEntries, selectNewChanges } from "@/core/sync/serverMerge";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import { commitChanges } from "./commitChanges";
import { deleteChildRecords } from "./deleteChildRecords";
import { pullRecords } from "./pullRecords";

export async function syncRecords(userId: string, request: SyncRequest): Promise<SyncResponse> {
  // A sync that outlasts a change of account on the device carries the new account's token.
  if (request.user_id !== userId) throw new AppError("invalid_input", { field: "user_id" });

  const entries = parseOutboxEntries(request.entries);
  if (entries.length > 0) {
    await commitChanges(userId, ({ writers }) => selectNewChanges(entries, writers, Date.now()));
    // Replayed deletions are included, so that a retry completes an interrupted cascade.
    const deletions = entries.map(({ change }) => change).filter(({ kind }) => kind === "delete");
    await deleteChildRecords(userId, deletions);
  }
  const page = await pullRecords(userId, request.cursors);
  return { ...page, rejected_count: request.entries.length - entries.length };
}

export function createSyncFunctions(): Record<string, Callable> {
  return {
    sync: defineCallable(syncContract, ({ userId, input }) => syncRecords(userId, input), {
      memory: "512MiB",
    }),
  };
}
