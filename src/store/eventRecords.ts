import { boolean, number, object, string, type ObjectSchema } from 'yup';
import { isIsoDate } from '../features/calendar/isoDate';
import { MAH_COUNT, ROJ_COUNT } from '../features/calendar/parsiDate';
import { STORED_EVENT_MIGRATIONS } from '../features/formats/migrations';
import { isPlainObject } from '../features/objects';
import type { PendingEdit, Session, StoredEvent } from '../features/sync/replica';
import { RECKONINGS } from '../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES } from '../types/event';
import type { RecordFormat } from './recordStorage';

export const EVENT_KEY_PREFIX = 'event:';
export const SESSION_KEY = 'session';

/** Replaces an event whose removal is committed, until `removedKey` itself is removed. */
type RemovalMarker = { removedKey: string };

function isIndexOrNull(index: number | null, maxIndex: number): boolean {
  return index === null || (Number.isInteger(index) && index >= 1 && index <= maxIndex);
}

function isValidPendingEdit({ editSequence, rejection }: PendingEdit): boolean {
  return Number.isInteger(editSequence) && (rejection === null || isPlainObject(rejection));
}

function hasValidSyncFields({ ownerId, originalEventId, revision, pendingEdit }: StoredEvent): boolean {
  return (
    (ownerId === null || typeof ownerId === 'string') &&
    (originalEventId === null || typeof originalEventId === 'string') &&
    (revision === null || Number.isInteger(revision)) &&
    (pendingEdit === null || isValidPendingEdit(pendingEdit))
  );
}

/**
 * Checks the fields that would make a screen or a task throw. The full schema ran before the write,
 * and is too slow to repeat for every event at launch.
 */
function parseStoredEvent(data: unknown): StoredEvent {
  const event = data as StoredEvent;
  const isReadable =
    typeof event.id === 'string' &&
    typeof event.title === 'string' &&
    typeof event.notes === 'string' &&
    (event.time === null || typeof event.time === 'string') &&
    (event.timeZone === null || typeof event.timeZone === 'string') &&
    isIsoDate(event.date) &&
    EVENT_TYPES.includes(event.type) &&
    EVENT_REPEATS.includes(event.repeat) &&
    RECKONINGS.includes(event.reckoning) &&
    isIndexOrNull(event.rojIndex, ROJ_COUNT) &&
    isIndexOrNull(event.monthlyRojIndex, ROJ_COUNT) &&
    isIndexOrNull(event.mahIndex, MAH_COUNT) &&
    isIndexOrNull(event.gathaIndex, 6) &&
    Array.isArray(event.reminders) &&
    isPlainObject(event.observanceDateOverrides) &&
    hasValidSyncFields(event);
  if (!isReadable) {
    throw new TypeError(`stored event (${event.id}) has a missing or invalid field`);
  }
  return event;
}

export function isRemovalMarker(data: unknown): data is RemovalMarker {
  return isPlainObject(data) && typeof data.removedKey === 'string';
}

export const EVENT_FORMAT: RecordFormat<StoredEvent | RemovalMarker> = {
  migrations: STORED_EVENT_MIGRATIONS,
  parseData: data => (isRemovalMarker(data) ? data : parseStoredEvent(data)),
};

const sessionSchema: ObjectSchema<Session> = object({
  id: string().required(),
  userId: string().required(),
  email: string().required(),
  cursor: number().required(),
  editSequence: number().required(),
  latestUpdatedAtMs: number().required(),
  lastSyncedAtMs: number().nullable().defined(),
  hasUnreadableEvents: boolean().required(),
});

/** The stored value is null after a sign-out. */
export const SESSION_FORMAT: RecordFormat<Session | null> = {
  migrations: [],
  parseData: data => sessionSchema.nullable().defined().validateSync(data, { strict: true }),
};
