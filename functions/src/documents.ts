// The stored form of the Firestore documents.
import type { DocumentData } from 'firebase-admin/firestore';
import type { AccountCounters, ServerEvent } from '../../src/features/sync/mergePush';
import type { SyncRecord } from '../../src/features/sync/protocol';

const SCHEMA_VERSION = 1;

export function encodeDocument(fields: object): DocumentData {
  return { schemaVersion: SCHEMA_VERSION, ...fields };
}

/** Throws for another version, so that a rolled-back deployment cannot overwrite newer data. */
function decodeDocument({ schemaVersion, ...fields }: DocumentData): DocumentData {
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new RangeError(`schemaVersion (${schemaVersion}) must be ${SCHEMA_VERSION}`);
  }
  return fields;
}

export function encodeEvent({ record, writer, handledEdits }: ServerEvent): DocumentData {
  return encodeDocument({ ...record, writer, handledEdits });
}

export function decodeEvent(data: DocumentData): ServerEvent {
  const { writer, handledEdits, ...record } = decodeDocument(data);
  return { record: record as SyncRecord, writer, handledEdits };
}

export function decodeCounters(data: DocumentData): AccountCounters {
  const { lastRevision, liveEventCount } = decodeDocument(data);
  return { lastRevision, liveEventCount };
}
