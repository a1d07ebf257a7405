import type { CollectionReference, Query } from "firebase-admin/firestore";

import type { CollectionName, RecordKey } from "@/core/records/collections";
import type { LiveRecord, StoredRecord } from "@/core/records/types";
import { parseStoredRecord, toLiveRecord } from "@/core/records/validation";
import { getDatabase } from "@/functions/platform/firebase";

export function getCollectionRef(userId: string, collection: CollectionName): CollectionReference {
  return getDatabase().collection("users").doc(userId).collection(collection);
}

/**
 * Loads records and tombstones in one round trip, in the order of `keys`. Owners can write their
 * documents directly, so every read validates them and treats an invalid one as missing.
 */
export async function loadStoredRecords(
  userId: string,
  keys: RecordKey[],
): Promise<(StoredRecord | undefined)[]> {
  const snapshots = await getDatabase().getAll(
    ...keys.map(({ collection, id }) => getCollectionRef(userId, collection).doc(id)),
  );
  return snapshots.map((snapshot, index) =>
    snapshot.exists ? parseStoredRecord(keys[index].collection, snapshot.data()) : undefined,
  );
}

export async function loadRecord<C extends CollectionName>(
  userId: string,
  collection: C,
  id: string,
): Promise<LiveRecord<C> | undefined> {
  const [record] = await loadStoredRecords(userId, [{ collection, id }]);
  return toLiveRecord<C>(record);
}

export async function queryRecords<C extends CollectionName>(
  userId: string,
  collection: C,
  buildQuery: (query: Query) => Query = (query) => query,
): Promise<LiveRecord<C>[]> {
  const snapshot = await buildQuery(getCollectionRef(userId, collection)).get();
  return snapshot.docs.flatMap(
    (document) => toLiveRecord<C>(parseStoredRecord(collection, document.data())) ?? [],
  );
}
