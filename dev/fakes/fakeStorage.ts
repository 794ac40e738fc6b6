import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export type FakeStorage = KeyValueStorage & {
  entries: Map<string, string>;
  /** Each read or write rejects, with no effect, while its flag is true. */
  failures: { read: boolean; write: boolean };
};

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const failures = { read: false, write: false };

  function assertAvailable(operation: keyof typeof failures): void {
    if (failures[operation]) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    entries,
    failures,
    async getAllKeys() {
      assertAvailable('read');
      return [...entries.keys()];
    },
    async getMany(keys) {
      assertAvailable('read');
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(newEntries) {
      assertAvailable('write');
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      assertAvailable('write');
      keys.forEach(key => entries.delete(key));
    },
  };
}
