import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { Interval } from '../../types/times';
import type { Occurrence } from '../agenda/occurrences';
import { DAY_MS, MINUTE_MS } from '../calendar/durations';
import { convertFromEpochDay } from '../calendar/isoDate';
import { groupItems } from '../collections';
import { listEventOccurrences } from '../events/recurrence';
import { expandSubscription, type FestivalSubscription } from './festivalSubscriptions';
import { getSourceId, type OccurrenceReminder, type TimingContext } from './reminder';
import { buildExtraReminder, buildReminders } from './reminderTimes';

export type ReminderSources = { events: readonly EventContent[]; festivals: FestivalSubscription[] };

type RemindedOccurrence = { occurrence: Occurrence; leadTimes: number[] };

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

/**
 * Returns the dates whose reminders can fire in `interval`. A local date is within one day of the UTC date, and a
 * reminder can move back by another day.
 */
function getOccurrenceRange({ startMs, endMs }: Interval, maxMinutesBefore: number): DateRange {
  return {
    startDate: convertFromEpochDay(Math.floor(startMs / DAY_MS) - 1),
    endDate: convertFromEpochDay(Math.floor((endMs + maxMinutesBefore * MINUTE_MS) / DAY_MS) + 2),
  };
}

/** Lists at least every occurrence that begins in `interval` or within its longest lead time after it. */
export function listRemindedOccurrences(
  { events, festivals }: ReminderSources,
  interval: Interval,
): RemindedOccurrence[] {
  const eventsByMaxLeadTime = groupItems(
    events.filter(event => event.reminders.length > 0),
    event => Math.max(...event.reminders),
  );
  const eventOccurrences = [...eventsByMaxLeadTime]
    .flatMap(([maxMinutesBefore, group]) => {
      const range = getOccurrenceRange(interval, maxMinutesBefore);
      return group.flatMap(event => expandEvent(event, range));
    })
    .map(occurrence => ({ occurrence, leadTimes: occurrence.event.reminders }));
  const festivalOccurrences = festivals.flatMap(festival =>
    expandSubscription(festival, getOccurrenceRange(interval, festival.minutesBefore)).map(occurrence => ({
      occurrence,
      leadTimes: [festival.minutesBefore],
    })),
  );
  return [...eventOccurrences, ...festivalOccurrences];
}

/** Returns whether an event or festival that has a reminder occurs after `date`. */
export function hasRemindersAfter({ events, festivals }: ReminderSources, date: IsoDate): boolean {
  return (
    festivals.length > 0 ||
    events.some(event => event.reminders.length > 0 && (event.repeat !== 'none' || event.date > date))
  );
}

/** Lists, in no order, the reminders of `sources` that fire in `interval`. */
export function listOccurrenceReminders(
  sources: ReminderSources,
  interval: Interval,
  { timeZone, extraReminders = [] }: TimingContext,
): OccurrenceReminder[] {
  const extraRemindersBySourceId = groupItems(extraReminders, ({ sourceId }) => sourceId);
  return listRemindedOccurrences(sources, interval)
    .flatMap(({ occurrence, leadTimes }) => {
      const reminders = buildReminders(occurrence, leadTimes, timeZone);
      if (
        !extraRemindersBySourceId.get(getSourceId(occurrence))?.some(({ date }) => date === occurrence.date)
      ) {
        return reminders;
      }
      // Sync may since have added a lead time for the same instant.
      const extraReminder = buildExtraReminder(occurrence, timeZone);
      return [...reminders.filter(({ fireAtMs }) => fireAtMs !== extraReminder.fireAtMs), extraReminder];
    })
    .filter(({ fireAtMs }) => fireAtMs >= interval.startMs && fireAtMs < interval.endMs);
}
