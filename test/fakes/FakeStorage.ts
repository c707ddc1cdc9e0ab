import type { KeyValueStorage } from '../../src/platform/storage';

export class FakeStorage implements KeyValueStorage {
  items = new Map<string, string>();
  readError: Error | null = null;
  writeError: Error | null = null;

  async getItem(key: string) {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}
