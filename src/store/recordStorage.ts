import { v4 as createUuid } from 'uuid';
import {
  getCurrentVersion,
  migrateData,
  NewerSchemaError,
  type Migrations,
} from '../features/formats/versioning';
import type { KeyValueStorage } from '../services/keyValueStorage';

/** `parseData` receives the migrated data, and throws when it is not valid. */
export type RecordFormat<Value> = { migrations: Migrations; parseData(data: unknown): Value };

export type RecordStorage = KeyValueStorage & {
  /**
   * Reads the records at `keys`, omitting absent ones. An older record is migrated in memory, and an
   * unreadable one is moved to a quarantine key. Rejects when the read fails, or with NewerSchemaError
   * when a later release wrote a record.
   */
  readRecords<Value>(keys: string[], format: RecordFormat<Value>): Promise<Value[]>;
};

export const QUARANTINE_KEY_PREFIX = 'quarantine:';

export function encodeRecord<Value>(value: Value, format: RecordFormat<Value>): string {
  return JSON.stringify({ version: getCurrentVersion(format.migrations), data: value });
}

function decodeRecord<Value>(text: string, format: RecordFormat<Value>): Value {
  const { version, data } = JSON.parse(text);
  return format.parseData(migrateData(data, version, format.migrations));
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  async function quarantineRecords(entries: [key: string, text: string][]): Promise<void> {
    const keys = entries.map(([key]) => key);
    await storage.setMany(
      Object.fromEntries(
        entries.map(([key, text]) => [`${QUARANTINE_KEY_PREFIX}${key}:${createUuid()}`, text]),
      ),
    );
    await storage.removeMany(keys);
  }

  async function readRecords<Value>(keys: string[], format: RecordFormat<Value>): Promise<Value[]> {
    const values: Value[] = [];
    const unreadableEntries: [string, string][] = [];
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      if (text === null) {
        continue;
      }
      try {
        values.push(decodeRecord(text, format));
      } catch (error) {
        if (error instanceof NewerSchemaError) {
          throw error;
        }
        unreadableEntries.push([key, text]);
      }
    }
    if (unreadableEntries.length > 0) {
      await quarantineRecords(unreadableEntries);
    }
    return values;
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    readRecords,
  };
}
