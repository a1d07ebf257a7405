import { cursorsSchema, type Cursors } from "@/core/contracts/sync";
import type { RecordKey } from "@/core/records/collections";
import type { StoredRecord } from "@/core/records/types";

import type { JsonStorage } from "./JsonStorage";
import { readOutbox, type Outbox } from "./outbox";
import type { Partition } from "./Partition";
import { getPartitionKey } from "./partitionStorage";

export const CURSORS_KEY = "cursors";
export const LOCAL_VALUE_PREFIX = "local/";

export type StoreState = {
  /** The partitions in memory, by partition key. */
  partitions: ReadonlyMap<string, Partition>;
  localValues: ReadonlyMap<string, unknown>;
  outbox: Outbox;
  cursors: Cursors;
};

/** Reads everything but the partitions. */
export async function readStoreState(storage: JsonStorage): Promise<StoreState> {
  const [localValues, outbox, cursors] = await Promise.all([
    storage.readPrefix(LOCAL_VALUE_PREFIX),
    readOutbox(storage),
    storage.readValue(CURSORS_KEY),
  ]);
  return {
    partitions: new Map(),
    localValues,
    outbox,
    cursors: cursorsSchema.catch({}).parse(cursors),
  };
}

/** Finds a record or tombstone among the partitions in memory. */
export function findRecord(
  state: StoreState,
  { collection, id }: RecordKey,
): StoredRecord | undefined {
  const collectionPrefix = getPartitionKey(collection);
  for (const [key, partition] of state.partitions) {
    const record = key.startsWith(collectionPrefix) ? partition.get(id) : undefined;
    if (record) return record;
  }
  return undefined;
}
