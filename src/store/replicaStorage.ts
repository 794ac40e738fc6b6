import { v4 as createUuid } from 'uuid';
import {
  getRecordKey,
  type Replica,
  type ReplicaChange,
  type Session,
  type StoredEvent,
} from '../features/sync/replica';
import { recoverSession } from '../features/sync/sessionRecovery';
import { JOURNAL_KEY_PREFIX } from '../services/keyValueStorage';
import {
  EVENT_FORMAT,
  EVENT_KEY_PREFIX,
  getStorageKey,
  isRemovalMarker,
  SESSION_FORMAT,
  SESSION_KEY,
} from './eventRecords';
import { encodeRecord, type RecordStorage } from './recordStorage';

/** An unreadable journal record held events, so it is quarantined like an unreadable event. */
function isEventKey(key: string): boolean {
  return key.startsWith(EVENT_KEY_PREFIX) || key.startsWith(JOURNAL_KEY_PREFIX);
}

async function removeMarkers(storage: RecordStorage, keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  try {
    await storage.removeMany(keys);
  } catch {
    // The removal is already committed. A marker holds no content, and the next launch removes it.
  }
}

export async function readReplica(storage: RecordStorage): Promise<Replica> {
  const keys = (await storage.getAllKeys()).filter(isEventKey);
  const [values, [storedSession = null]] = await Promise.all([
    storage.readRecords(keys, EVENT_FORMAT),
    storage.readRecords([SESSION_KEY], SESSION_FORMAT),
  ]);
  const records = new Map<string, StoredEvent>();
  const markerKeys = [];
  for (const value of values) {
    if (isRemovalMarker(value)) {
      markerKeys.push(value.removedKey);
    } else {
      records.set(getRecordKey(value), value);
    }
  }
  await removeMarkers(storage, markerKeys);
  const hasQuarantinedEvents = values.length < keys.length;
  let session = storedSession ?? recoverSession({ session: null, records }, createUuid);
  if (session && hasQuarantinedEvents) {
    // A pull from the start brings back the server's copy of a quarantined event.
    session = { ...session, cursor: 0 };
  }
  if (session !== storedSession) {
    await storage.applyRepairs({ [SESSION_KEY]: encodeRecord(session, SESSION_FORMAT) });
  }
  return { records, session };
}

/**
 * Commits `change` in one transaction. The storage cannot set and remove keys atomically, so that
 * transaction overwrites each removed record with a marker, and the markers are removed afterwards.
 */
export async function writeReplicaChange(
  storage: RecordStorage,
  { session, savedRecords = [], removedRecords = [] }: ReplicaChange,
  previousSession: Session | null,
): Promise<void> {
  const removedKeys = removedRecords.map(getStorageKey);
  const entries = [
    ...removedKeys.map(removedKey => [removedKey, encodeRecord({ removedKey }, EVENT_FORMAT)]),
    ...savedRecords.map(record => [getStorageKey(record), encodeRecord(record, EVENT_FORMAT)]),
  ];
  if (session !== previousSession) {
    entries.push([SESSION_KEY, encodeRecord(session, SESSION_FORMAT)]);
  }
  if (entries.length > 0) {
    await storage.setMany(Object.fromEntries(entries));
  }
  await removeMarkers(storage, removedKeys);
}
