import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { buildDateRange, compareByDate, listDates } from '../calendar/isoDate';
import { groupItems } from '../collections';
import { listEventOccurrences, listNextOccurrences } from '../events/recurrence';
import { listFestivalOccurrences } from '../festivals/festivalOccurrences';
import { listCalendarRules, type FestivalSettings } from '../festivals/festivalRules';

export type Occurrence = FestivalOccurrence | EventOccurrence;

/** Everything that falls on one date. */
export type DayOccurrences = {
  date: IsoDate;
  /** Festivals and solemn days, the shortest first. */
  festivals: FestivalOccurrence[];
  /** Agiary days, An-roja and the like, which are shown as tags. */
  observances: FestivalOccurrence[];
  events: EventOccurrence[];
};

/**
 * Successively wider search windows, so that a long event list is expanded over few days.
 * The widest holds a yearly repeat at most once.
 */
const UPCOMING_WINDOW_DAYS = [7, 365];

function getStartMinute({ event }: EventOccurrence): number {
  return event.time === null ? -1 : parseMinuteOfDay(event.time);
}

/** Orders by date, with all-day events before timed ones. */
function compareByStart(first: EventOccurrence, second: EventOccurrence): number {
  return compareByDate(first, second) || getStartMinute(first) - getStartMinute(second);
}

function expandEvents(events: readonly EventContent[], range: DateRange): EventOccurrence[] {
  return events.flatMap(event => listEventOccurrences(event, range));
}

/** Returns one entry for each date of `range`, in order, empty days included. */
export function listDayOccurrences(
  range: DateRange,
  events: readonly EventContent[],
  settings: FestivalSettings,
): DayOccurrences[] {
  const festivalOccurrences = listCalendarRules(settings)
    .sort((first, second) => first.durationDays - second.durationDays)
    .flatMap(rule => listFestivalOccurrences(rule, range, settings.reckoning));
  const festivalsByDate = groupItems(festivalOccurrences, ({ date }) => date);
  const eventsByDate = groupItems(expandEvents(events, range), ({ date }) => date);
  return listDates(range).map(date => {
    const dayFestivals = festivalsByDate.get(date) ?? [];
    return {
      date,
      festivals: dayFestivals.filter(({ rule }) => rule.category !== 'observance'),
      observances: dayFestivals.filter(({ rule }) => rule.category === 'observance'),
      events: eventsByDate.get(date)?.sort(compareByStart) ?? [],
    };
  });
}

/** Lists the first `maxCount` event occurrences on or after `startDate`. */
export function listUpcomingEvents(
  events: readonly EventContent[],
  startDate: IsoDate,
  maxCount: number,
): EventOccurrence[] {
  let occurrences: EventOccurrence[] = [];
  for (const dayCount of UPCOMING_WINDOW_DAYS) {
    occurrences = expandEvents(events, buildDateRange(startDate, dayCount));
    if (occurrences.length >= maxCount) {
      return occurrences.sort(compareByStart).slice(0, maxCount);
    }
  }
  const listedEvents = new Set(occurrences.map(({ event }) => event));
  const laterOccurrences = events
    .filter(event => !listedEvents.has(event))
    .flatMap(event => listNextOccurrences(event, startDate, 1));
  return [...occurrences, ...laterOccurrences].sort(compareByStart).slice(0, maxCount);
}
