import { getRecordKey, TRASH_CAUSES, type TrashEntry } from '../features/sync/replica';
import { hasValidContent, isRemovalMarker, type RemovalMarker } from './eventRecords';
import type { RecordFormat } from './recordStorage';

export const TRASH_KEY_PREFIX = 'trash:';

export function getTrashKey(entry: TrashEntry): string {
  return TRASH_KEY_PREFIX + getRecordKey(entry);
}

function parseTrashEntry(data: unknown, key: string): TrashEntry {
  const entry = data as TrashEntry;
  const isReadable =
    getTrashKey(entry) === key &&
    Number.isInteger(entry.removedAtMs) &&
    TRASH_CAUSES.includes(entry.cause) &&
    hasValidContent(entry.content);
  if (!isReadable) {
    throw new TypeError(`trash entry (${key}) has a missing or invalid field`);
  }
  return entry;
}

export const TRASH_ENTRY_FORMAT: RecordFormat<TrashEntry | RemovalMarker> = {
  migrations: [],
  parseData: (data, key) => (isRemovalMarker(data) ? data : parseTrashEntry(data, key)),
};
