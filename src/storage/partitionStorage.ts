import { COLLECTION_NAMES, type CollectionName } from "@/core/records/collections";
import type { StoredRecord } from "@/core/records/types";

import type { JsonStorage, StorageEntries } from "./JsonStorage";
import { Partition, type Shard } from "./Partition";

/** These have one partition per parent record, which loads when the parent is opened. */
const LAZY_COLLECTIONS = ["messages", "textPages", "transcriptCues"] as const;

export type LazyCollectionName = (typeof LAZY_COLLECTIONS)[number];
export type EagerCollectionName = Exclude<CollectionName, LazyCollectionName>;

export function isLazyCollection(collection: CollectionName): collection is LazyCollectionName {
  return LAZY_COLLECTIONS.some((name) => name === collection);
}

export const EAGER_COLLECTIONS = COLLECTION_NAMES.filter((name) => !isLazyCollection(name));

/** The storage key prefix of a partition. A shard's key is this prefix plus its index. */
export function getPartitionKey(collection: CollectionName, parentId?: string): string {
  return isLazyCollection(collection) && parentId
    ? `records/${collection}/${parentId}/`
    : `records/${collection}/`;
}

/** Fields were validated before they were written, and a second pass would slow every start. */
function isStoredRecord(row: unknown): row is StoredRecord {
  const record = row as Partial<StoredRecord> | null;
  return typeof record?.id === "string" && typeof record.deleted === "boolean";
}

/** Returns every record that is still readable, and whether any other was not. */
export async function readPartition(
  storage: JsonStorage,
  collection: CollectionName,
  partitionKey: string,
): Promise<{ partition: Partition; isCorrupt: boolean }> {
  const valuesByIndex = await storage.readPrefix(partitionKey);
  const shardCount = Math.max(-1, ...Array.from(valuesByIndex.keys(), Number)) + 1;
  const shards: Shard[] = [];
  let isCorrupt = false;

  for (let index = 0; index < shardCount; index++) {
    const value = valuesByIndex.get(String(index));
    const rows: unknown[] = Array.isArray(value) ? value : [];
    const records = rows.filter(isStoredRecord);
    if (!Array.isArray(value) || records.length < rows.length) isCorrupt = true;
    shards.push(new Map(records.map((record) => [record.id, record])));
  }
  return { partition: new Partition(shards), isCorrupt };
}

/** Returns the storage entries of the shards that differ between two versions of a partition. */
export function getChangedShardEntries(
  partitionKey: string,
  previous: Partition,
  next: Partition,
): StorageEntries {
  const entries: StorageEntries = {};
  next.shards.forEach((shard, index) => {
    if (shard !== previous.shards[index]) entries[`${partitionKey}${index}`] = [...shard.values()];
  });
  return entries;
}
