import PQueue from "p-queue";

import type { SyncRequest, SyncResponse } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";
import { getParentKey, type CollectionName } from "@/core/records/collections";
import type { CollectionRecord, LiveRecord } from "@/core/records/types";
import { toLiveRecord } from "@/core/records/validation";
import { applyChange, orderChangeAfter } from "@/core/sync/applyChange";
import type { Change } from "@/core/sync/changes";

import { ensureFormatVersion } from "./formatVersion";
import { JsonStorage, type KeyValueStorage } from "./JsonStorage";
import { resolveLocalValue, type LocalValue } from "./localValues";
import { Observable } from "./Observable";
import { appendOutboxEntry, selectPushEntries } from "./outbox";
import {
  EAGER_COLLECTIONS,
  getPartitionKey,
  type EagerCollectionName,
  type LazyCollectionName,
} from "./partitionStorage";
import { mergeServerRecords, mergeSyncResponse } from "./serverUpdates";
import { StoreDraft } from "./StoreDraft";
import { findRecord, readStoreState, type StoreState } from "./storeState";
import { StoreTransaction } from "./StoreTransaction";

type RecordStoreOptions = {
  userId: string;
  /** A random id for this instance of the store. */
  writerId: string;
  getTime: () => number;
};

/**
 * One account's records on this device. Reads are synchronous, from memory. Writes run one at a
 * time, and become visible only once they are on disk together with their outbox entries.
 */
export class RecordStore extends Observable {
  readonly userId: string;

  private readonly storage: JsonStorage;
  private readonly options: RecordStoreOptions;
  private readonly queue = new PQueue({ concurrency: 1 });
  /** Partitions that stay in memory. Those that only sync touched are dropped after each write. */
  private readonly pinnedPartitionKeys = new Set(
    EAGER_COLLECTIONS.map((name) => getPartitionKey(name)),
  );
  private state: StoreState;
  private lastSequence: number;
  private isCleared = false;

  private constructor(storage: JsonStorage, state: StoreState, options: RecordStoreOptions) {
    super();
    this.userId = options.userId;
    this.storage = storage;
    this.state = state;
    this.options = options;
    this.lastSequence = this.getLastUnsentSequence();
  }

  static async open(
    keyValueStorage: KeyValueStorage,
    options: RecordStoreOptions,
  ): Promise<RecordStore> {
    const storage = await JsonStorage.open(keyValueStorage);
    await ensureFormatVersion(storage);
    const store = new RecordStore(storage, await readStoreState(storage), options);
    await store.mutate((draft) =>
      Promise.all(EAGER_COLLECTIONS.map((name) => draft.loadPartition(name))),
    );
    return store;
  }

  /** Returns the records in no particular order. The array is shared, so callers copy before sorting. */
  getRecords<C extends EagerCollectionName>(collection: C): readonly LiveRecord<C>[] {
    return this.getPartitionRecords(collection) ?? [];
  }

  /** Finds a message, page or cue only after `loadChildRecords` for its parent. */
  getRecord<C extends CollectionName>(collection: C, id: string): LiveRecord<C> | undefined {
    return toLiveRecord<C>(findRecord(this.state, { collection, id }));
  }

  /** Returns undefined until `loadChildRecords` has resolved. */
  getChildRecords<C extends LazyCollectionName>(
    collection: C,
    parentId: string,
  ): readonly LiveRecord<C>[] | undefined {
    return this.getPartitionRecords(collection, parentId);
  }

  /** Must precede an update or deletion of a message, page or cue. */
  async loadChildRecords<C extends LazyCollectionName>(
    collection: C,
    parentId: string,
  ): Promise<readonly LiveRecord<C>[]> {
    this.pinnedPartitionKeys.add(getPartitionKey(collection, parentId));
    if (!this.getChildRecords(collection, parentId)) {
      await this.mutate((draft) => draft.loadPartition(collection, parentId));
    }
    return this.getChildRecords(collection, parentId) ?? [];
  }

  getLocalValue<T>(definition: LocalValue<T>): T {
    return resolveLocalValue(definition, this.state.localValues.get(definition.key));
  }

  getUnsentChangeCount(): number {
    return this.state.outbox.length;
  }

  /** The sequence of the newest unsent change, or 0 if there is none. */
  getLastUnsentSequence(): number {
    return this.state.outbox.at(-1)?.sequence ?? 0;
  }

  /**
   * Runs `recordChanges` after all earlier writes, so reads inside it are current.
   * Rejects with `storage_write_failed`, and changes nothing, if the device cannot store it.
   */
  write<T>(recordChanges: (transaction: StoreTransaction) => T): Promise<T> {
    return this.mutate(async (draft) => {
      const transaction = new StoreTransaction(this.userId, this.options.getTime());
      const result = recordChanges(transaction);
      for (const change of transaction.changes) await this.applyLocalChange(draft, change);
      for (const [key, value] of transaction.localValues) draft.setLocalValue(key, value);
      return result;
    });
  }

  /** Stores records returned by a function, ahead of the sync that would download them. */
  applyServerRecords(records: CollectionRecord[]): Promise<void> {
    return this.mutate((draft) => mergeServerRecords(draft, records));
  }

  createSyncRequest(): SyncRequest {
    const { outbox, cursors } = this.state;
    return { user_id: this.userId, entries: selectPushEntries(outbox), cursors };
  }

  /** Resolves to the number of pushed changes that the server did not apply. */
  applySyncResponse(request: SyncRequest, response: SyncResponse): Promise<number> {
    return this.mutate((draft) => mergeSyncResponse(draft, request, response));
  }

  /** Erases the account from this device. Memory stays readable while the screens unmount. */
  clear(): Promise<void> {
    return this.queue.add(async () => {
      await this.storage.clear();
      this.isCleared = true;
    });
  }

  private getPartitionRecords<C extends CollectionName>(
    collection: C,
    parentId?: string,
  ): LiveRecord<C>[] | undefined {
    const partition = this.state.partitions.get(getPartitionKey(collection, parentId));
    return partition?.getLiveRecords() as LiveRecord<C>[] | undefined;
  }

  private async applyLocalChange(draft: StoreDraft, recordedChange: Change): Promise<void> {
    const { collection, fields } = recordedChange;
    const parentKey = getParentKey(collection, fields);
    if (parentKey) await draft.loadPartition(collection, parentKey.id);

    const currentRecord = findRecord(draft, recordedChange);
    const change = orderChangeAfter(recordedChange, currentRecord);
    const nextRecord = applyChange(currentRecord, change, this.userId);
    // The server may have a record that this device has not downloaded yet, such as a reply.
    const isRemoteDeletion = change.kind === "delete" && !currentRecord;
    if (nextRecord === currentRecord && !isRemoteDeletion) return;

    if (nextRecord) await draft.putRecord(collection, nextRecord);
    this.lastSequence += 1;
    const entry = { writer_id: this.options.writerId, sequence: this.lastSequence, change };
    draft.outbox = appendOutboxEntry(draft.outbox, entry);
  }

  private mutate<T>(editDraft: (draft: StoreDraft) => Promise<T>): Promise<T> {
    return this.queue.add(async () => {
      // A request still in flight at sign-out must not put data back on the device.
      if (this.isCleared) throw new AppError("unauthenticated");

      const draft = new StoreDraft(this.storage, this.state);
      const result = await editDraft(draft);
      const state = await draft.commit();
      const partitions = [...state.partitions].filter(([key]) => this.pinnedPartitionKeys.has(key));
      this.state = { ...state, partitions: new Map(partitions) };
      this.notifyListeners();
      return result;
    });
  }
}
