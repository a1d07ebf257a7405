import type { Cursors, SyncResponse } from "@/core/contracts/sync";
import { COLLECTION_NAMES, type CollectionName } from "@/core/records/collections";
import type { CollectionRecord } from "@/core/records/types";
import { parseStoredRecord } from "@/core/records/validation";

import { getCollectionRef } from "./recordQueries";

const DEFAULT_PAGE_SIZE = 1000;

/** Smaller pages for large records keep a response under the 32 MB limit of a function. */
const PAGE_SIZES: Partial<Record<CollectionName, number>> = {
  textPages: 100,
  exerciseSets: 100,
  messages: 500,
};

type PulledPage = Pick<SyncResponse, "records" | "cursors" | "has_more">;

/** Returns the next page of records after `startCursors`. Unchanged collections are not queried. */
export async function pullRecords(
  userId: string,
  startCursors: Cursors,
  collectionRevisions: Cursors,
): Promise<PulledPage> {
  const cursors = { ...startCursors };
  const records: CollectionRecord[] = [];

  for (const collection of COLLECTION_NAMES) {
    const cursor = cursors[collection] ?? 0;
    const latestRevision = collectionRevisions[collection] ?? 0;
    if (latestRevision <= cursor) continue;
    if (records.length >= DEFAULT_PAGE_SIZE) return { records, cursors, has_more: true };

    const pageSize = PAGE_SIZES[collection] ?? DEFAULT_PAGE_SIZE;
    const { docs } = await getCollectionRef(userId, collection)
      .where("revision", ">", cursor)
      .orderBy("revision")
      .limit(pageSize)
      .get();
    for (const document of docs) {
      const record = parseStoredRecord(collection, document.data());
      if (record) records.push({ collection, record });
    }

    // Above `latestRevision` if a commit came between the two reads.
    const pulledRevision: number = docs.at(-1)?.get("revision") ?? cursor;
    if (docs.length === pageSize) {
      cursors[collection] = pulledRevision;
      return { records, cursors, has_more: true };
    }
    cursors[collection] = Math.max(latestRevision, pulledRevision);
  }
  return { records, cursors, has_more: false };
}
