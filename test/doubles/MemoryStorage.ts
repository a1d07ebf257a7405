/** AsyncStorage in memory. Setting `isFull` makes writes fail as they do on a full disk. */
export class MemoryStorage {
  isFull = false;

  constructor(entries = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys) {
    return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries) {
    if (this.isFull) throw new Error("SQLITE_FULL: database or disk is full");
    for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
  }

  async removeMany(keys) {
    for (const key of keys) this.entries.delete(key);
  }

  async clear() {
    this.entries.clear();
  }
}
