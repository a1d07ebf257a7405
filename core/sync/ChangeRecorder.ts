import { parseChange, type Change } from "./changes";
import type { CollectionName } from "../records/collections";
import type { Fields, NewFields } from "../records/types";

/** The typed write API of a transaction, on the device and on the server. */
export class ChangeRecorder {
  readonly changes: Change[] = [];
  readonly userId: string;
  /** The start of the transaction, in epoch milliseconds. */
  readonly now: number;

  constructor(userId: string, now: number) {
    this.userId = userId;
    this.now = now;
  }

  /** If the record already exists, only its empty fields are filled in. */
  create<C extends CollectionName>(collection: C, id: string, fields: NewFields<C>): void {
    this.changes.push(parseChange({ kind: "create", collection, id, time: this.now, fields }));
  }

  /** Fields that are updated together win or lose a sync conflict together. */
  update<C extends CollectionName>(collection: C, id: string, fields: Partial<Fields<C>>): void {
    this.changes.push(parseChange({ kind: "update", collection, id, time: this.now, fields }));
  }

  /** With `fields`, deletes only a record that has those values, on the server too. */
  delete<C extends CollectionName>(
    collection: C,
    id: string,
    fields: Partial<Fields<C>> = {},
  ): void {
    this.changes.push(parseChange({ kind: "delete", collection, id, time: this.now, fields }));
  }
}
