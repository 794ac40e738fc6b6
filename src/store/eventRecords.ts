import { boolean, number, object, string, type ObjectSchema } from 'yup';
import { isIsoDate } from '../features/calendar/isoDate';
import { MAH_COUNT, ROJ_COUNT } from '../features/calendar/parsiDate';
import { EVENT_ID_PATTERN, EVENT_TIME_PATTERN } from '../features/events/eventPatterns';
import type { SharedEvent } from '../features/family/sharedEvents';
import { SESSION_MIGRATIONS, STORED_EVENT_MIGRATIONS } from '../features/formats/migrations';
import { isPlainObject } from '../features/objects';
import { getRecordKey, type PendingEdit, type Session, type StoredEvent } from '../features/sync/replica';
import { RECKONINGS } from '../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES, type EventContent } from '../types/event';
import type { RecordFormat } from './recordStorage';

export const EVENT_KEY_PREFIX = 'event:';
export const SESSION_KEY = 'session';

/** Replaces an event whose removal is committed, until `removedKey` itself is removed. */
export type RemovalMarker = { removedKey: string };

export function getStorageKey(record: StoredEvent): string {
  return EVENT_KEY_PREFIX + getRecordKey(record);
}

function isMatchOrNull(value: string | null, pattern: RegExp): boolean {
  return value === null || (typeof value === 'string' && pattern.test(value));
}

function isIndexOrNull(index: number | null, maxIndex: number): boolean {
  return index === null || (Number.isInteger(index) && index >= 1 && index <= maxIndex);
}

function isValidPendingEdit({ editSequence, rejection }: PendingEdit): boolean {
  return Number.isInteger(editSequence) && (rejection === null || isPlainObject(rejection));
}

function hasValidSyncFields(event: StoredEvent): boolean {
  const { deleted, updatedAt, ownerId, originalEventId, revision, pendingEdit, absentFields } = event;
  return (
    typeof deleted === 'boolean' &&
    !Number.isNaN(Date.parse(updatedAt)) &&
    (ownerId === null || typeof ownerId === 'string') &&
    isMatchOrNull(originalEventId, EVENT_ID_PATTERN) &&
    (revision === null || Number.isInteger(revision)) &&
    (absentFields === undefined || Array.isArray(absentFields)) &&
    (pendingEdit === null || isValidPendingEdit(pendingEdit))
  );
}

/**
 * Checks the fields that would hide an event, or make a screen or a task throw. The full schema ran before
 * the write, and is too slow to repeat for every event at launch.
 */
export function hasValidSharedFields(event: SharedEvent): boolean {
  return (
    typeof event.id === 'string' &&
    typeof event.title === 'string' &&
    typeof event.isBeforeSunrise === 'boolean' &&
    typeof event.isYearKnown === 'boolean' &&
    isMatchOrNull(event.time, EVENT_TIME_PATTERN) &&
    (event.timeZone === null || typeof event.timeZone === 'string') &&
    isIsoDate(event.date) &&
    EVENT_TYPES.includes(event.type) &&
    EVENT_REPEATS.includes(event.repeat) &&
    RECKONINGS.includes(event.reckoning) &&
    isIndexOrNull(event.rojIndex, ROJ_COUNT) &&
    isIndexOrNull(event.monthlyRojIndex, ROJ_COUNT) &&
    isIndexOrNull(event.mahIndex, MAH_COUNT) &&
    isIndexOrNull(event.gathaIndex, 6) &&
    isPlainObject(event.observanceDateOverrides) &&
    isPlainObject(event.ceremonyDetails)
  );
}

export function hasValidContent(event: EventContent): boolean {
  return (
    hasValidSharedFields(event) && typeof event.notes === 'string' && event.reminders.every(Number.isInteger)
  );
}

function parseStoredEvent(data: unknown): StoredEvent {
  const event = data as StoredEvent;
  if (!hasValidContent(event) || !hasValidSyncFields(event)) {
    throw new TypeError(`stored event (${event.id}) has a missing or invalid field`);
  }
  return event;
}

export function isRemovalMarker(data: unknown): data is RemovalMarker {
  return isPlainObject(data) && typeof data.removedKey === 'string';
}

/** The key repeats `id` and `ownerId`, so it reveals a corrupt value of either. */
function parseEventAtKey(data: unknown, key: string): StoredEvent {
  const event = parseStoredEvent(data);
  if (getStorageKey(event) !== key) {
    throw new TypeError(`id (${event.id}) and ownerId (${event.ownerId}) must match key (${key})`);
  }
  return event;
}

export const EVENT_FORMAT: RecordFormat<StoredEvent | RemovalMarker> = {
  migrations: STORED_EVENT_MIGRATIONS,
  parseData: (data, key) => (isRemovalMarker(data) ? data : parseEventAtKey(data, key)),
};

const sessionSchema: ObjectSchema<Session> = object({
  id: string().required(),
  userId: string().required(),
  email: string().defined(),
  isEmailConfirmed: boolean(),
  requestedEmail: string(),
  cursor: number().required(),
  editSequence: number().required(),
  latestUpdatedAtMs: number().required(),
  lastSyncedAtMs: number().nullable().defined(),
  hasUnreadableEvents: boolean().required(),
});

/** The stored value is null after a sign-out. */
export const SESSION_FORMAT: RecordFormat<Session | null> = {
  migrations: SESSION_MIGRATIONS,
  parseData: data => sessionSchema.nullable().defined().validateSync(data, { strict: true }),
};
