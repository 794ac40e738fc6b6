import { v4 as createUuid } from 'uuid';
import {
  getRecordKey,
  type Replica,
  type ReplicaChange,
  type Session,
  type StoredEvent,
  type TrashEntry,
} from '../features/sync/replica';
import { recoverSession } from '../features/sync/sessionChanges';
import { isExpired, type TrashChange } from '../features/sync/trash';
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
import { getTrashKey, TRASH_ENTRY_FORMAT, TRASH_KEY_PREFIX } from './trashRecords';

/** An unreadable journal record held events, so it is quarantined like an unreadable event. */
function isEventKey(key: string): boolean {
  return key.startsWith(EVENT_KEY_PREFIX) || key.startsWith(JOURNAL_KEY_PREFIX);
}

async function removeObsoleteKeys(storage: RecordStorage, keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  try {
    await storage.removeMany(keys);
  } catch {
    // Each key holds a marker or an expired trash entry. Neither is loaded, and the next launch removes it.
  }
}

/** Also removes the expired entries. */
async function readTrash(storage: RecordStorage, keys: string[], nowMs: number): Promise<Replica['trash']> {
  const trash = new Map<string, TrashEntry>();
  const obsoleteKeys = [];
  for (const value of await storage.readRecords(keys, TRASH_ENTRY_FORMAT)) {
    if (isRemovalMarker(value)) {
      obsoleteKeys.push(value.removedKey);
    } else if (isExpired(value, nowMs)) {
      obsoleteKeys.push(getTrashKey(value));
    } else {
      trash.set(value.id, value);
    }
  }
  await removeObsoleteKeys(storage, obsoleteKeys);
  return trash;
}

export async function readReplica(storage: RecordStorage, nowMs: number): Promise<Replica> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(isEventKey);
  const trashKeys = allKeys.filter(key => key.startsWith(TRASH_KEY_PREFIX));
  const [values, [storedSession], trash] = await Promise.all([
    storage.readRecords(keys, EVENT_FORMAT),
    storage.readRecords([SESSION_KEY], SESSION_FORMAT),
    readTrash(storage, trashKeys, nowMs),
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
  await removeObsoleteKeys(storage, markerKeys);
  const hasQuarantinedEvents = values.length < keys.length;
  // A stored null means a sign-out, which must not be undone.
  let session =
    storedSession === undefined
      ? recoverSession({ session: null, records, trash }, createUuid)
      : storedSession;
  if (session && hasQuarantinedEvents) {
    // A pull from the start brings back the server's copy of a quarantined event.
    session = { ...session, cursor: 0 };
  }
  if (session && session !== storedSession) {
    await storage.applyRepairs({ [SESSION_KEY]: encodeRecord(session, SESSION_FORMAT) });
  }
  return { records, session, trash };
}

/**
 * Commits `change` in one transaction. The storage cannot set and remove keys atomically, so that
 * transaction overwrites each removed record with a marker, and the markers are removed afterwards.
 */
export async function writeReplicaChange(
  storage: RecordStorage,
  {
    session,
    savedRecords = [],
    removedRecords = [],
    savedTrashEntries,
    removedTrashEntries,
  }: ReplicaChange & TrashChange,
  previousSession: Session | null,
): Promise<void> {
  const removedKeys = removedRecords.map(getStorageKey);
  const removedTrashKeys = removedTrashEntries.map(getTrashKey);
  const entries = [
    ...removedKeys.map(removedKey => [removedKey, encodeRecord({ removedKey }, EVENT_FORMAT)]),
    ...savedRecords.map(record => [getStorageKey(record), encodeRecord(record, EVENT_FORMAT)]),
    ...removedTrashKeys.map(removedKey => [removedKey, encodeRecord({ removedKey }, TRASH_ENTRY_FORMAT)]),
    ...savedTrashEntries.map(entry => [getTrashKey(entry), encodeRecord(entry, TRASH_ENTRY_FORMAT)]),
  ];
  if (session !== previousSession) {
    entries.push([SESSION_KEY, encodeRecord(session, SESSION_FORMAT)]);
  }
  if (entries.length > 0) {
    await storage.setMany(Object.fromEntries(entries));
  }
  await removeObsoleteKeys(storage, [...removedKeys, ...removedTrashKeys]);
}
