import type { AsyncStorage } from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { AppError } from "@/core/errors";
import { parseJson } from "@/core/parseJson";

export type KeyValueStorage = Pick<
  AsyncStorage,
  "getAllKeys" | "getMany" | "setMany" | "removeMany" | "clear"
>;

/** Values by storage key. A null value removes its key. */
export type StorageEntries = Record<string, unknown>;

function parseValue(text: string | null): unknown {
  return parseJson(text ?? "null", z.unknown());
}

/** JSON values over AsyncStorage, with the set of keys kept in memory. */
export class JsonStorage {
  private readonly storage: KeyValueStorage;
  private readonly keys: Set<string>;

  private constructor(storage: KeyValueStorage, keys: string[]) {
    this.storage = storage;
    this.keys = new Set(keys);
  }

  static async open(storage: KeyValueStorage): Promise<JsonStorage> {
    return new JsonStorage(storage, await storage.getAllKeys());
  }

  getKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** Returns null for a missing key and undefined for corrupt JSON. */
  async readValue(key: string): Promise<unknown> {
    const texts = await this.storage.getMany([key]);
    return parseValue(texts[key]);
  }

  /** Returns the values under `prefix` by key suffix. Corrupt JSON gives undefined. */
  async readPrefix(prefix: string): Promise<Map<string, unknown>> {
    const keys = this.getKeys(prefix);
    const texts = keys.length > 0 ? await this.storage.getMany(keys) : {};
    const entries = keys.map((key) => [key.slice(prefix.length), parseValue(texts[key])] as const);
    return new Map(entries.filter(([, value]) => value !== null));
  }

  /** Writes all entries or none. */
  async write(entries: StorageEntries): Promise<void> {
    const keys = Object.keys(entries);
    if (keys.length === 0) return;
    try {
      // Removals are first written as `null`, because only a single `setMany` is atomic.
      await this.storage.setMany(
        Object.fromEntries(keys.map((key) => [key, JSON.stringify(entries[key])])),
      );
    } catch (cause) {
      throw new AppError("storage_write_failed", {}, { cause });
    }
    keys.forEach((key) => this.keys.add(key));
    await this.removeKeys(keys.filter((key) => entries[key] === null));
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.keys.clear();
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    keys.forEach((key) => this.keys.delete(key));
    // A failure is harmless: the remaining `null` values already read as absent.
    await this.storage.removeMany(keys).catch(() => undefined);
  }
}
