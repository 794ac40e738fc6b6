import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { Settings } from '../../types/settings';
import type { Interval } from '../../types/times';
import type { Occurrence } from '../agenda/occurrences';
import { getOccurrenceKey } from '../agenda/occurrenceText';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { DAY_MS, MINUTE_MS } from '../calendar/durations';
import { convertFromEpochDay } from '../calendar/isoDate';
import { convertToInstantMs, selectKnownTimeZone } from '../calendar/timeZone';
import { groupItems } from '../collections';
import { listEventOccurrences } from '../events/recurrence';
import { listFestivalStartDates } from '../festivals/festivalOccurrences';
import { findFestivalRule } from '../festivals/festivalRules';
import { ALL_DAY_START_MINUTE } from './leadTimes';
import type { OccurrenceReminder, ReminderContext } from './reminder';

/** Events are immutable, so a plan that follows a save expands only the saved event. */
const expansionCache = new WeakMap<EventContent, { range: DateRange; occurrences: EventOccurrence[] }>();

/** The family has just entered this date, and needs only the observances that follow it. */
function isDayOfDeath({ event, basis }: EventOccurrence): boolean {
  return basis === 'first' && event.type === 'remembrance' && event.isYearKnown && event.repeat !== 'none';
}

/** Lists the occurrences of `event` in `range`, or in a wider range that is cached. */
function expandEvent(event: EventContent, range: DateRange): EventOccurrence[] {
  let entry = expansionCache.get(event);
  if (entry?.range.startDate !== range.startDate || entry.range.endDate < range.endDate) {
    const occurrences = listEventOccurrences(event, range).filter(occurrence => !isDayOfDeath(occurrence));
    entry = { range, occurrences };
    expansionCache.set(event, entry);
  }
  return entry.occurrences;
}

/** Returns the dates whose reminders can fire in `interval`. A local date is within one day of the UTC date. */
function getOccurrenceRange({ startMs, endMs }: Interval, maxMinutesBefore: number): DateRange {
  return {
    startDate: convertFromEpochDay(Math.floor(startMs / DAY_MS) - 1),
    endDate: convertFromEpochDay(Math.floor((endMs + maxMinutesBefore * MINUTE_MS) / DAY_MS) + 1),
  };
}

/** The lead time of an all-day occurrence is wall-clock time, so "the evening before" is 19:00 across DST. */
function getAllDayFireAtMs({ date }: Occurrence, minutesBefore: number, timeZone: string): number {
  return convertToInstantMs(date, ALL_DAY_START_MINUTE - minutesBefore, timeZone);
}

function buildReminder(
  occurrence: Occurrence,
  minutesBefore: number,
  deviceTimeZone: string,
): OccurrenceReminder {
  const id = `${getOccurrenceKey(occurrence)}:${minutesBefore}`;
  if (occurrence.kind === 'festival' || occurrence.event.time === null) {
    const fireAtMs = getAllDayFireAtMs(occurrence, minutesBefore, deviceTimeZone);
    return { kind: 'occurrence', id, fireAtMs, occurrence };
  }
  const { time, timeZone } = occurrence.event;
  const knownTimeZone = selectKnownTimeZone(timeZone, deviceTimeZone);
  const startMs = convertToInstantMs(occurrence.date, parseMinuteOfDay(time), knownTimeZone);
  return {
    kind: 'occurrence',
    // An event that is moved to later in the day reminds again.
    id: `${id}:${time}:${timeZone ?? 'local'}`,
    fireAtMs: startMs - minutesBefore * MINUTE_MS,
    occurrence,
  };
}

function listEventReminders({ events, timeZone }: ReminderContext, interval: Interval): OccurrenceReminder[] {
  const eventsByMaxLeadTime = groupItems(
    events.filter(event => event.reminders.length > 0),
    event => Math.max(...event.reminders),
  );
  const occurrences = [...eventsByMaxLeadTime].flatMap(([maxMinutesBefore, group]) => {
    const range = getOccurrenceRange(interval, maxMinutesBefore);
    return group.flatMap(event => expandEvent(event, range));
  });
  return occurrences.flatMap(occurrence =>
    occurrence.event.reminders.map(minutesBefore => buildReminder(occurrence, minutesBefore, timeZone)),
  );
}

function listFestivalSubscriptions(settings: Settings) {
  const templeReminders = settings.followedTempleIds.map(festivalId => ({
    festivalId,
    minutesBefore: settings.defaultReminderMinutes,
  }));
  return [...settings.festivalReminders.filter(({ enabled }) => enabled), ...templeReminders].flatMap(
    ({ festivalId, minutesBefore }) => {
      const rule = findFestivalRule(festivalId, settings);
      return rule ? [{ rule, minutesBefore }] : [];
    },
  );
}

function listFestivalReminders(
  { settings, timeZone }: ReminderContext,
  interval: Interval,
): OccurrenceReminder[] {
  return listFestivalSubscriptions(settings).flatMap(({ rule, minutesBefore }) =>
    listFestivalStartDates(rule, getOccurrenceRange(interval, minutesBefore), settings.reckoning).map(date =>
      buildReminder({ kind: 'festival', date, rule, dayNumber: 1 }, minutesBefore, timeZone),
    ),
  );
}

/** Returns whether an event or festival that has a reminder occurs after `date`. */
export function hasRemindersAfter({ events, settings }: ReminderContext, date: IsoDate): boolean {
  return (
    listFestivalSubscriptions(settings).length > 0 ||
    events.some(event => event.reminders.length > 0 && (event.repeat !== 'none' || event.date > date))
  );
}

/** Lists, in no order, the event and festival reminders that fire in `interval`. */
export function listOccurrenceReminders(context: ReminderContext, interval: Interval): OccurrenceReminder[] {
  return [...listEventReminders(context, interval), ...listFestivalReminders(context, interval)].filter(
    ({ fireAtMs }) => fireAtMs >= interval.startMs && fireAtMs < interval.endMs,
  );
}
