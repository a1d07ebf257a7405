import type { SyncRequest, SyncResponse } from "@/core/contracts/sync";
import { COLLECTION_NAMES, formatRecordKey, getParentKey } from "@/core/records/collections";
import type { CollectionRecord } from "@/core/records/types";
import { applyChange } from "@/core/sync/applyChange";
import type { Change } from "@/core/sync/changes";

import { removeAppliedEntries, type Outbox } from "./outbox";
import type { StoreDraft } from "./StoreDraft";

function groupChangesByRecord(outbox: Outbox): Map<string, Change[]> {
  const changesByRecord = new Map<string, Change[]>();
  for (const { change } of outbox) {
    const key = formatRecordKey(change);
    changesByRecord.set(key, [...(changesByRecord.get(key) ?? []), change]);
  }
  return changesByRecord;
}

/** Replaces each record with the server's version, and replays its unsent changes on top. */
export async function mergeServerRecords(
  draft: StoreDraft,
  records: CollectionRecord[],
): Promise<void> {
  const unsentChanges = groupChangesByRecord(draft.outbox);
  for (const { collection, record } of records) {
    const partition = await draft.loadPartition(collection, getParentKey(collection, record)?.id);
    // Responses of different functions can arrive out of order.
    if (record.revision < (partition.get(record.id)?.revision ?? 0)) continue;

    let mergedRecord = record;
    for (const change of unsentChanges.get(formatRecordKey({ collection, id: record.id })) ?? []) {
      mergedRecord = applyChange(mergedRecord, change, record.user_id) ?? mergedRecord;
    }
    await draft.putRecord(collection, mergedRecord);
  }
}

/** Resolves to the number of pushed changes that remain in the outbox. */
export async function mergeSyncResponse(
  draft: StoreDraft,
  request: SyncRequest,
  response: SyncResponse,
): Promise<number> {
  const lastPushedSequence = request.entries.at(-1)?.sequence ?? 0;
  draft.outbox = removeAppliedEntries(
    draft.outbox,
    lastPushedSequence,
    response.rejected_sequences,
  );

  for (const collection of COLLECTION_NAMES) {
    const cursor = response.cursors[collection];
    // A cursor that was reset during the request must stay reset.
    const wasReset = draft.cursors[collection] !== request.cursors[collection];
    if (!wasReset && cursor !== draft.cursors[collection]) {
      draft.cursors = { ...draft.cursors, [collection]: cursor };
    }
  }
  await mergeServerRecords(draft, response.records);
  return draft.outbox.filter(({ sequence }) => sequence <= lastPushedSequence).length;
}
