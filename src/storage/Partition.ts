import type { StoredRecord } from "@/core/records/types";

// One storage key per record is over 10 times slower, and Android cannot read a value above 2 MB.
const MAX_SHARD_RECORD_COUNT = 64;
const MAX_SHARD_TEXT_LENGTH = 64_000;

export type Shard = ReadonlyMap<string, StoredRecord>;

const liveRecordsByShard = new WeakMap<Shard, StoredRecord[]>();

function getLiveShardRecords(shard: Shard): StoredRecord[] {
  const records =
    liveRecordsByShard.get(shard) ?? [...shard.values()].filter((record) => !record.deleted);
  liveRecordsByShard.set(shard, records);
  return records;
}

function measureTextLength(shard: Shard): number {
  let length = 0;
  for (const record of shard.values()) {
    for (const value of [record.text, record.tokens, record.items]) {
      if (typeof value === "string") length += value.length;
    }
  }
  return length;
}

function hasCapacity(shard: Shard): boolean {
  return shard.size < MAX_SHARD_RECORD_COUNT && measureTextLength(shard) < MAX_SHARD_TEXT_LENGTH;
}

/** An immutable set of records that load together, split into shards of one storage value each. */
export class Partition {
  readonly shards: readonly Shard[];
  private liveRecords: StoredRecord[] | undefined;

  constructor(shards: readonly Shard[] = []) {
    this.shards = shards;
  }

  get(id: string): StoredRecord | undefined {
    return this.shards[this.findShardIndex(id)]?.get(id);
  }

  /** Returns the same array on every call, so React can compare by identity. */
  getLiveRecords(): StoredRecord[] {
    // `concat` is several times faster than `flatMap`, and this runs after every write.
    this.liveRecords ??= ([] as StoredRecord[]).concat(...this.shards.map(getLiveShardRecords));
    return this.liveRecords;
  }

  withRecord(record: StoredRecord): Partition {
    const existingIndex = this.findShardIndex(record.id);
    const index = existingIndex >= 0 ? existingIndex : this.getAppendIndex();
    return this.withShard(index, new Map(this.shards[index]).set(record.id, record));
  }

  withoutRecord(id: string): Partition {
    const index = this.findShardIndex(id);
    if (index < 0) return this;
    const shard = new Map(this.shards[index]);
    shard.delete(id);
    return this.withShard(index, shard);
  }

  private findShardIndex(id: string): number {
    return this.shards.findIndex((shard) => shard.has(id));
  }

  private getAppendIndex(): number {
    const lastShard = this.shards.at(-1);
    return lastShard && hasCapacity(lastShard) ? this.shards.length - 1 : this.shards.length;
  }

  private withShard(index: number, shard: Shard): Partition {
    const shards = [...this.shards];
    shards[index] = shard;
    return new Partition(shards);
  }
}
