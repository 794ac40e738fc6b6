// The stored form of the Firestore documents.
import type { DocumentData } from 'firebase-admin/firestore';
import { EVENT_DOCUMENT_MIGRATIONS } from '../../src/features/formats/migrations';
import { getCurrentVersion, migrateData, type Migrations } from '../../src/features/formats/versioning';
import { INITIAL_COUNTERS, type AccountCounters, type ServerEvent } from '../../src/features/sync/mergePush';
import type { SyncRecord } from '../../src/features/sync/protocol';

/** Each kind of document has its own version. A kind with no `migrations` is at version 1. */
export function encodeDocument(fields: object, migrations: Migrations = []): DocumentData {
  return { schemaVersion: getCurrentVersion(migrations), ...fields };
}

/** Throws for a newer version, so that a rolled-back deployment cannot overwrite newer data. */
export function decodeDocument(
  { schemaVersion, ...fields }: DocumentData,
  migrations: Migrations = [],
): DocumentData {
  return migrateData(fields, schemaVersion, migrations) as DocumentData;
}

export function encodeEvent({ record, ...mergeFields }: ServerEvent): DocumentData {
  return encodeDocument({ ...record, ...mergeFields }, EVENT_DOCUMENT_MIGRATIONS);
}

export function decodeEvent(data: DocumentData): ServerEvent {
  const { writer, handledEdits, isSharingOverridden, ...record } = decodeDocument(
    data,
    EVENT_DOCUMENT_MIGRATIONS,
  );
  return {
    record: record as SyncRecord,
    writer,
    handledEdits,
    ...(isSharingOverridden && { isSharingOverridden }),
  };
}

/** A counter that has never been stored is 0. */
export function decodeCounters(data: DocumentData | undefined): AccountCounters {
  return { ...INITIAL_COUNTERS, ...(data && decodeDocument(data)) };
}
