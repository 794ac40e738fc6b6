// The meaning of `updatedAt`, which decides a conflict.
import type { PersonalEvent } from '../../types/event';
import { DAY_MS } from '../calendar/durations';
import type { Replica } from './replica';

type Timestamped = Pick<PersonalEvent, 'updatedAt'>;

/** The edit time of a version that a file adds, so that it loses to the edits that the phone has not received. */
export const UNKNOWN_EDIT_TIME_MS = 0;

/** Marks an event that was imported while signed out and has not been edited. Every other version is later. */
export const UNTOUCHED_IMPORT_UPDATED_AT = '1970-01-01T00:00:00.000Z';

/** An edit follows every edit and deletion that the phone has received, even when `editedAtMs` is earlier. */
export function computeUpdatedAt({ session }: Replica, editedAtMs: number): string {
  return new Date(Math.max(editedAtMs, (session?.latestUpdatedAtMs ?? 0) + 1)).toISOString();
}

export function isUntouchedImport({ updatedAt }: Timestamped): boolean {
  return Date.parse(updatedAt) === Date.parse(UNTOUCHED_IMPORT_UPDATED_AT);
}

/** `computeUpdatedAt` can move UNKNOWN_EDIT_TIME_MS by a few milliseconds. */
export function hasKnownEditTime({ updatedAt }: Timestamped): boolean {
  return Date.parse(updatedAt) >= UNKNOWN_EDIT_TIME_MS + DAY_MS;
}
