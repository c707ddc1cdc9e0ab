import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';

/** One JSON value in phone storage. Keys end in a format version, such as `settings:v1`. */
export interface StoredValue<Value> {
  /** Resolves with `null` when the entry is absent or corrupt; rejects when storage fails. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getAllKeys'>,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  return {
    async readValue() {
      const text = await storage.getItem(key);
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
    writeValue: (value) => storage.setItem(key, JSON.stringify(value)),
    removeValue: () => storage.removeItem(key),
  };
}
