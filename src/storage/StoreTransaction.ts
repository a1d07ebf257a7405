import { ChangeRecorder } from "@/core/sync/ChangeRecorder";

import type { LocalValue } from "./localValues";

export class StoreTransaction extends ChangeRecorder {
  /** New values by key; null marks a removal. */
  readonly localValues = new Map<string, unknown>();

  setLocalValue<T>(definition: LocalValue<T>, value: T): void {
    this.localValues.set(definition.key, value);
  }

  removeLocalValue<T>(definition: LocalValue<T>): void {
    this.localValues.set(definition.key, null);
  }
}
