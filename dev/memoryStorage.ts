import type { KeyValueStorage } from "../src/storage/keyValueStorage";

export type StorageCall = keyof KeyValueStorage;

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** The failure switch: a call is rejected when this returns true. */
  fails: (call: StorageCall, key: string) => boolean;
}

/** Strings in `initial` are stored as they are, and other values as JSON. */
export function createMemoryStorage(initial: object = {}): MemoryStorage {
  const items = new Map<string, string>(
    Object.entries(initial).map(([key, value]: [string, unknown]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );

  function check(call: StorageCall, key: string): void {
    if (storage.fails(call, key)) throw new Error(`${call} of ${key} is switched to fail`);
  }

  const storage: MemoryStorage = {
    items,
    fails: () => false,
    async getItem(key) {
      check("getItem", key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      check("setItem", key);
      items.set(key, value);
    },
    async removeItem(key) {
      check("removeItem", key);
      items.delete(key);
    },
  };
  return storage;
}
