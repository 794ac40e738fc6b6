import { array, boolean, mixed, number, object, string, ValidationError, type ObjectSchema } from 'yup';
import { RECKONINGS, type IsoDate } from '../../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES, type CeremonyDetails, type EventContent } from '../../types/event';
import { isSupportedDate } from '../calendar/isoDate';
import { MAH_COUNT, ROJ_COUNT } from '../calendar/parsiDate';
import { isTimeZone } from '../calendar/timeZone';
import { isPlainObject } from '../objects';
import { buildTextSchema, isWithinLength } from '../validation/textSchema';
import type { ValidationCode } from '../validation/validationCodes';
import { getMaxGathaIndex } from './eventDay';
import {
  MAX_NOTES_LENGTH,
  MAX_OVERRIDE_COUNT,
  MAX_PLACE_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MINUTES,
  MAX_TITLE_LENGTH,
} from './eventLimits';
import { EVENT_ID_PATTERN, EVENT_TIME_PATTERN } from './eventPatterns';
import { isObservanceId, isOverrideId } from './observanceNames';
import { isParsiRepeat } from './recurrence';

/** The values of the fields that an input may omit. Backups rely on them, so a value never changes. */
export const EVENT_DEFAULTS = {
  isTempleSalgreh: false,
  time: null,
  timeZone: null,
  reckoning: 'shenshai',
  rojIndex: null,
  mahIndex: null,
  gathaIndex: null,
  isBeforeSunrise: false,
  isYearKnown: true,
  monthlyRojIndex: null,
  observanceDateOverrides: {},
  ceremonyDetails: {},
  reminders: [],
  notes: '',
  isShared: false,
} satisfies Partial<EventContent>;

function isOverrideMap(value: unknown): value is Record<string, IsoDate> {
  return (
    isPlainObject(value) &&
    Object.keys(value).length <= MAX_OVERRIDE_COUNT &&
    Object.entries(value).every(
      ([id, date]) => isObservanceId(id) && isOverrideId(id) && isSupportedDate(date),
    )
  );
}

function isValidCeremony(
  id: string,
  { date, time, place, ...otherFields }: Record<string, unknown>,
): boolean {
  return (
    isObservanceId(id) &&
    Object.keys(otherFields).length === 0 &&
    (date === undefined || (!isOverrideId(id) && isSupportedDate(date))) &&
    (time === undefined || (typeof time === 'string' && EVENT_TIME_PATTERN.test(time))) &&
    (place === undefined || (typeof place === 'string' && isWithinLength(place, MAX_PLACE_LENGTH)))
  );
}

function isCeremonyMap(value: unknown): value is Record<string, CeremonyDetails> {
  return (
    isPlainObject(value) &&
    Object.keys(value).length <= MAX_OVERRIDE_COUNT &&
    Object.entries(value).every(([id, details]) => isPlainObject(details) && isValidCeremony(id, details))
  );
}

function hasValidParsiDay({ repeat, reckoning, rojIndex, mahIndex, gathaIndex }: EventContent): boolean {
  if (gathaIndex !== null) {
    return rojIndex === null && mahIndex === null && gathaIndex <= getMaxGathaIndex(reckoning);
  }
  const hasNoIndex = rojIndex === null && mahIndex === null;
  return hasNoIndex ? !isParsiRepeat(repeat) : rojIndex !== null && mahIndex !== null;
}

function buildIndexSchema(maxIndex: number) {
  return number().integer().min(1).max(maxIndex).nullable().defined();
}

/** The rules for an event, shared by the editor, the importers, sync and the server. */
export const eventContentSchema: ObjectSchema<EventContent> = object({
  id: string().required().matches(EVENT_ID_PATTERN, 'id must be a UUID'),
  title: buildTextSchema(MAX_TITLE_LENGTH, 'titleTooLong')
    .trim()
    .required('titleRequired' satisfies ValidationCode),
  type: string().oneOf(EVENT_TYPES).required(),
  isTempleSalgreh: boolean().required(),
  date: string()
    .required('dateRequired' satisfies ValidationCode)
    .test('date', 'dateInvalid' satisfies ValidationCode, isSupportedDate),
  time: string()
    .matches(EVENT_TIME_PATTERN, 'timeInvalid' satisfies ValidationCode)
    .nullable()
    .defined(),
  timeZone: string()
    .nullable()
    .defined()
    .test(
      'timeZone',
      'timeZoneUnknown' satisfies ValidationCode,
      timeZone => timeZone === null || isTimeZone(timeZone),
    ),
  repeat: string().oneOf(EVENT_REPEATS).required(),
  reckoning: string().oneOf(RECKONINGS).required(),
  rojIndex: buildIndexSchema(ROJ_COUNT).test(
    'parsiDay',
    'parsiDayRequired' satisfies ValidationCode,
    (_, { parent }) => hasValidParsiDay(parent),
  ),
  mahIndex: buildIndexSchema(MAH_COUNT),
  gathaIndex: buildIndexSchema(6),
  isBeforeSunrise: boolean().required(),
  isYearKnown: boolean().required(),
  monthlyRojIndex: buildIndexSchema(ROJ_COUNT).test(
    'monthlyRoj',
    'monthlyRojRequired' satisfies ValidationCode,
    (rojIndex, { parent }) =>
      rojIndex !== null || parent.repeat !== 'monthlyRoj' || parent.gathaIndex === null,
  ),
  observanceDateOverrides: mixed(isOverrideMap)
    .required()
    .typeError('observanceDateInvalid' satisfies ValidationCode),
  ceremonyDetails: mixed(isCeremonyMap)
    .required()
    .typeError('ceremonyDetailsInvalid' satisfies ValidationCode),
  reminders: array(number().integer().min(0).max(MAX_REMINDER_MINUTES).required())
    .required()
    .max(MAX_REMINDER_COUNT, 'tooManyReminders' satisfies ValidationCode)
    .test({
      name: 'distinct',
      message: 'duplicateReminders' satisfies ValidationCode,
      skipAbsent: true,
      test: reminders => new Set(reminders).size === reminders.length,
    }),
  notes: buildTextSchema(MAX_NOTES_LENGTH, 'notesTooLong'),
  isShared: boolean().required(),
});

export const CONTENT_FIELDS = Object.keys(eventContentSchema.fields) as (keyof EventContent)[];

/**
 * Returns the content fields of `input`, with defaults applied and the title trimmed. Other fields
 * are dropped and no type is coerced. Throws a yup ValidationError for an invalid event.
 */
export function parseEventContent(input: unknown): EventContent {
  if (!isPlainObject(input)) {
    throw new ValidationError('event must be an object');
  }
  const content: Record<string, unknown> = { ...EVENT_DEFAULTS };
  for (const field of CONTENT_FIELDS) {
    if (input[field] !== undefined) {
      content[field] = input[field];
    }
  }
  if (typeof content.title === 'string') {
    content.title = content.title.trim();
  }
  if (Array.isArray(content.reminders)) {
    // yup validates every item of an oversized array, and one surplus item is enough to refuse it.
    content.reminders = content.reminders.slice(0, MAX_REMINDER_COUNT + 1);
  }
  return eventContentSchema.validateSync(content, { strict: true });
}
