import type { CollectionReference, Query } from "firebase-admin/firestore";

import type { CollectionName } from "@/core/records/collections";
import type { LiveRecord } from "@/core/records/types";
import { parseStoredRecord, toLiveRecord } from "@/core/records/validation";
import { getDatabase } from "@/functions/platform/firebase";

export function getCollectionRef(userId: string, collection: CollectionName): CollectionReference {
  return getDatabase().collection("users").doc(userId).collection(collection);
}

/** Owners can write their rows directly, so every read validates them and skips invalid ones. */
export async function loadRecord<C extends CollectionName>(
  userId: string,
  collection: C,
  id: string,
): Promise<LiveRecord<C> | undefined> {
  const snapshot = await getCollectionRef(userId, collection).doc(id).get();
  return toLiveRecord<C>(parseStoredRecord(collection, snapshot.data()));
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
