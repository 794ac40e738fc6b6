import { v4 as createUuid } from 'uuid';
import {
  getCurrentVersion,
  migrateData,
  NewerSchemaError,
  type Migrations,
} from '../features/formats/versioning';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createRepairableStorage, type RepairableStorage, type Repairs } from './repairableStorage';

export type RecordFormat<Value> = {
  migrations: Migrations;
  /** Receives the migrated data of the record at `key`, and throws when it is not valid. */
  parseData(data: unknown, key: string): Value;
  /** Replaces an unreadable record, which is otherwise removed. */
  fallbackValue?: Value;
};

export type RecordStorage = RepairableStorage & {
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

function decodeRecord<Value>(key: string, text: string, format: RecordFormat<Value>): Value {
  const { version, data } = JSON.parse(text);
  return format.parseData(migrateData(data, version, format.migrations), key);
}

export function createRecordStorage(keyValueStorage: KeyValueStorage): RecordStorage {
  const storage = createRepairableStorage(keyValueStorage);

  async function readRecords<Value>(keys: string[], format: RecordFormat<Value>): Promise<Value[]> {
    const { fallbackValue } = format;
    const values: Value[] = [];
    const repairs: Repairs = {};
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      if (text === null) {
        continue;
      }
      try {
        values.push(decodeRecord(key, text, format));
      } catch (error) {
        if (error instanceof NewerSchemaError) {
          throw error;
        }
        repairs[`${QUARANTINE_KEY_PREFIX}${key}:${createUuid()}`] = text;
        repairs[key] = fallbackValue ? encodeRecord(fallbackValue, format) : null;
        if (fallbackValue) {
          values.push(fallbackValue);
        }
      }
    }
    await storage.applyRepairs(repairs);
    return values;
  }

  return { ...storage, readRecords };
}
