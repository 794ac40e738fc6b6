// The server's rules for `isShared`.
import { selectSharedFields, type SharedEvent } from '../family/sharedEvents';
import { hasKnownEditTime } from './editTime';
import type { EventVersion, SyncRecord } from './protocol';

export function isSharedVersion(version: EventVersion | undefined): boolean {
  return version?.deleted === false && version.isShared;
}

/** A tombstone has no `isShared`. */
export function setSharing(version: EventVersion, isShared: boolean): EventVersion {
  return version.deleted ? version : { ...version, isShared };
}

/** Returns what followers receive of `record`, or null when they receive nothing. */
export function convertToSharedEvent(record: SyncRecord | undefined): SharedEvent | null {
  return record?.deleted === false && record.isShared && record.originalEventId === null
    ? selectSharedFields(record)
    : null;
}

/** False wins, unless `pushed` is a tombstone or comes from a file, neither of which carries a value. */
export function resolveSharingConflict(stored: EventVersion, pushed: EventVersion): boolean {
  return isSharedVersion(stored) && (isSharedVersion(pushed) || pushed.deleted || !hasKnownEditTime(pushed));
}
