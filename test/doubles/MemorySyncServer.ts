import { syncContract } from "@/core/contracts/sync";
import { COLLECTION_NAMES, formatRecordKey, getParentKey } from "@/core/records/collections";
import { mergeChanges, parseOutboxEntries, selectNewChanges } from "@/core/sync/serverMerge";

import { TEST_USER_ID } from "./memoryStore";

/** The server's merge logic over a map instead of Firestore, with small pages. */
export class MemorySyncServer {
  records = new Map();
  writers = [];
  revision = 0;

  constructor(getTime = () => Date.now(), pageSize = 4) {
    this.getTime = getTime;
    this.pageSize = pageSize;
  }

  handleSync(request) {
    const { entries, cursors } = syncContract.input.parse(structuredClone(request));
    const outbox = parseOutboxEntries(entries);
    this.pushEntries(outbox);
    return syncContract.output.parse({
      ...this.pullPage(cursors),
      rejected_sequences: outbox.rejectedSequences,
      rejected_count: outbox.rejectedSequences.length,
    });
  }

  getRecords(collection) {
    return [...this.records]
      .filter(([key]) => key.startsWith(`${collection}/`))
      .map(([, record]) => record);
  }

  pushEntries(outbox) {
    const { changes, writers } = selectNewChanges(outbox, this.writers, this.getTime());
    this.writers = writers;
    for (const { collection, record } of mergeChanges(
      TEST_USER_ID,
      changes,
      this.records,
      this.revision,
    )) {
      this.records.set(formatRecordKey({ collection, id: record.id }), record);
      this.revision = record.revision;
    }
    for (const [key, record] of this.records) {
      const parentKey = getParentKey(key.split("/")[0], record);
      if (parentKey && this.records.get(formatRecordKey(parentKey))?.deleted)
        this.records.delete(key);
    }
  }

  pullPage(cursors) {
    const newRecords = COLLECTION_NAMES.flatMap((collection) =>
      this.getRecords(collection)
        .filter((record) => record.revision > (cursors[collection] ?? 0))
        .sort((a, b) => a.revision - b.revision)
        .map((record) => ({ collection, record })),
    );
    const records = newRecords.slice(0, this.pageSize);
    const advancedCursors = Object.fromEntries(
      records.map(({ collection, record }) => [collection, record.revision]),
    );
    return {
      records,
      cursors: { ...cursors, ...advancedCursors },
      has_more: newRecords.length > records.length,
    };
  }
}

/** Runs sync rounds until the device has nothing to push and the server nothing to send. */
export async function syncFully(store, handleSync) {
  for (let hasMore = true; hasMore;) {
    const request = store.createSyncRequest();
    const response = await handleSync(request);
    await store.applySyncResponse(request, response);
    hasMore = response.has_more || store.getUnsentChangeCount() > 0;
  }
}
