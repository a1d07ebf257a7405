import type { Cursors } from "@/core/contracts/sync";
import {
  getChildLinks,
  getParentKey,
  type CollectionName,
  type RecordKey,
} from "@/core/records/collections";
import type { StoredRecord } from "@/core/records/types";

import type { JsonStorage, StorageEntries } from "./JsonStorage";
import { getChangedOutboxEntries, type Outbox } from "./outbox";
import { Partition } from "./Partition";
import {
  getChangedShardEntries,
  getPartitionKey,
  isLazyCollection,
  readPartition,
} from "./partitionStorage";
import { CURSORS_KEY, findRecord, LOCAL_VALUE_PREFIX, type StoreState } from "./storeState";

/** A working copy of the store's state. Nothing is visible to readers until `commit` succeeds. */
export class StoreDraft implements StoreState {
  readonly partitions: Map<string, Partition>;
  readonly localValues: Map<string, unknown>;
  outbox: Outbox;
  cursors: Cursors;

  private readonly storage: JsonStorage;
  private readonly baseState: StoreState;
  /** Each loaded partition as it is on disk. */
  private readonly persistedPartitions: Map<string, Partition>;
  private readonly entries: StorageEntries = {};

  constructor(storage: JsonStorage, baseState: StoreState) {
    this.storage = storage;
    this.baseState = baseState;
    this.partitions = new Map(baseState.partitions);
    this.persistedPartitions = new Map(baseState.partitions);
    this.localValues = new Map(baseState.localValues);
    this.outbox = baseState.outbox;
    this.cursors = baseState.cursors;
  }

  async loadPartition(collection: CollectionName, parentId?: string): Promise<Partition> {
    const key = getPartitionKey(collection, parentId);
    const loadedPartition = this.partitions.get(key);
    if (loadedPartition) return loadedPartition;

    const { partition, isCorrupt } = await readPartition(this.storage, collection, key);
    this.partitions.set(key, partition);
    if (isCorrupt) {
      // The readable records are rewritten, and the next sync downloads the collection again.
      this.cursors = { ...this.cursors, [collection]: 0 };
    } else {
      this.persistedPartitions.set(key, partition);
    }
    return partition;
  }

  async putRecord(collection: CollectionName, record: StoredRecord): Promise<void> {
    const parentKey = getParentKey(collection, record);
    if (parentKey && findRecord(this, parentKey)?.deleted) return;

    const partition = await this.loadPartition(collection, parentKey?.id);
    this.partitions.set(getPartitionKey(collection, parentKey?.id), partition.withRecord(record));
    if (record.deleted) await this.removeChildren({ collection, id: record.id });
  }

  setLocalValue(key: string, value: unknown): void {
    if (value === null) this.localValues.delete(key);
    else this.localValues.set(key, value);
    this.entries[`${LOCAL_VALUE_PREFIX}${key}`] = value;
  }

  /** Writes everything that changed in one atomic call, and returns the new state. */
  async commit(): Promise<StoreState> {
    const { partitions, localValues, outbox, cursors } = this;
    const entries = { ...this.entries, ...getChangedOutboxEntries(this.baseState.outbox, outbox) };
    if (cursors !== this.baseState.cursors) entries[CURSORS_KEY] = cursors;
    for (const [key, partition] of partitions) {
      const persistedPartition = this.persistedPartitions.get(key) ?? new Partition();
      Object.assign(entries, getChangedShardEntries(key, persistedPartition, partition));
    }
    await this.storage.write(entries);
    return { partitions, localValues, outbox, cursors };
  }

  private async removeChildren(parentKey: RecordKey): Promise<void> {
    for (const { child, foreignKey } of getChildLinks(parentKey.collection)) {
      const key = getPartitionKey(child, parentKey.id);
      if (isLazyCollection(child)) {
        for (const shardKey of this.storage.getKeys(key)) this.entries[shardKey] = null;
        this.partitions.set(key, new Partition());
        continue;
      }
      let partition = await this.loadPartition(child);
      for (const record of partition.getLiveRecords()) {
        if (record[foreignKey] === parentKey.id) partition = partition.withoutRecord(record.id);
      }
      this.partitions.set(key, partition);
    }
  }
}
