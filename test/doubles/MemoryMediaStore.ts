export class MemoryMediaStore {
  files = new Map();

  async put(key, bytes) {
    this.files.set(key, bytes);
  }

  async get(key) {
    return this.files.get(key) ?? null;
  }

  async delete(key) {
    this.files.delete(key);
  }

  async url(key) {
    return this.files.has(key) ? `memory://${key}` : null;
  }
}
