import type { KeyValueStorage } from '../services/keyValueStorage';
import { createWriteQueue } from './writeQueue';

/** The new text of each key, or null to remove it. */
export type Repairs = Record<string, string | null>;

export type RepairableStorage = KeyValueStorage & {
  /**
   * Corrects what a load has found, and never rejects, so the app opens on a full disk. Repairs that
   * cannot be written yet are visible to reads, and are written before the next write.
   */
  applyRepairs(repairs: Repairs): Promise<void>;
};

export function createRepairableStorage(storage: KeyValueStorage): RepairableStorage {
  const enqueueWrite = createWriteQueue();
  let pendingRepairs: Repairs = {};

  async function writePendingRepairs(): Promise<void> {
    const repairs = Object.entries(pendingRepairs);
    const savedEntries = repairs.filter((entry): entry is [string, string] => entry[1] !== null);
    const removedKeys = repairs.filter(([, text]) => text === null).map(([key]) => key);
    if (savedEntries.length > 0) {
      await storage.setMany(Object.fromEntries(savedEntries));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    pendingRepairs = {};
  }

  return {
    applyRepairs: repairs =>
      enqueueWrite(async () => {
        pendingRepairs = { ...pendingRepairs, ...repairs };
        await Promise.allSettled([writePendingRepairs()]);
      }),
    async getAllKeys() {
      const repairs = pendingRepairs;
      const unchangedKeys = (await storage.getAllKeys()).filter(key => !(key in repairs));
      return [...unchangedKeys, ...Object.keys(repairs).filter(key => repairs[key] !== null)];
    },
    async getMany(keys) {
      const repairedEntries = Object.entries(pendingRepairs).filter(([key]) => keys.includes(key));
      return Object.assign(await storage.getMany(keys), Object.fromEntries(repairedEntries));
    },
    async setMany(entries) {
      await enqueueWrite(writePendingRepairs);
      await storage.setMany(entries);
    },
    async removeMany(keys) {
      await enqueueWrite(writePendingRepairs);
      await storage.removeMany(keys);
    },
  };
}
