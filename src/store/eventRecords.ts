import { isIsoDate } from '../features/calendar/isoDate';
import { MAH_COUNT, ROJ_COUNT } from '../features/calendar/parsiDate';
import { isPlainObject } from '../features/events/eventSchema';
import { RECKONINGS } from '../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES, type PersonalEvent } from '../types/event';
import type { RecordFormat } from './recordStorage';

export const EVENT_KEY_PREFIX = 'event:';

function isIndexOrNull(index: number | null, maxIndex: number): boolean {
  return index === null || (Number.isInteger(index) && index >= 1 && index <= maxIndex);
}

/**
 * Checks the fields that would make a screen or a task throw. The full schema ran before the write,
 * and is too slow to repeat for every event at launch.
 */
function parseStoredEvent(data: unknown): PersonalEvent {
  const event = data as PersonalEvent;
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
    isPlainObject(event.observanceDateOverrides);
  if (!isReadable) {
    throw new TypeError(`stored event (${event.id}) has a missing or invalid field`);
  }
  return event;
}

export const EVENT_FORMAT: RecordFormat<PersonalEvent> = { version: 1, parse: parseStoredEvent };
