// Upgrades stored data on read. Phone records, backup files and Firestore documents all use it.
import { isPlainObject } from '../objects';

export type Fields = Record<string, unknown>;

/** Upgrades `fields` by one version, and may modify them. They have not been validated yet. */
type Migration = (fields: Fields) => Fields;

/** The history of one format: the first migration upgrades version 1 to 2, the next 2 to 3, and so on. */
export type Migrations = readonly Migration[];

/** A later release wrote the data, so it must be neither read nor overwritten. */
export class NewerSchemaError extends Error {}

export function getCurrentVersion(migrations: Migrations): number {
  return migrations.length + 1;
}

/**
 * Upgrades `data` from `version` to the current version, and may modify it. A value that is not an object
 * is returned unchanged. Throws NewerSchemaError, or a RangeError when `version` is not a version number.
 */
export function migrateData(data: unknown, version: unknown, migrations: Migrations): unknown {
  const currentVersion = getCurrentVersion(migrations);
  if (Number(version) > currentVersion) {
    throw new NewerSchemaError(`version (${version}) is newer than the current version (${currentVersion})`);
  }
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new RangeError(`version (${version}) must be an integer from 1 to ${currentVersion}`);
  }
  if (version === currentVersion || !isPlainObject(data)) {
    return data;
  }
  return migrations.slice(version - 1).reduce((fields, upgradeFields) => upgradeFields(fields), data);
}
