import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { addDays, buildDateRange, compareByDate, listDates } from '../calendar/isoDate';
import { groupItems } from '../collections';
import {
  findDeviceStart,
  getDeviceDate,
  isUpcoming,
  listUpcomingOccurrences,
  MAX_ZONE_SHIFT_DAYS,
  type DeviceDay,
  type WallClockTime,
} from '../events/deviceDay';
import { listEventOccurrences } from '../events/recurrence';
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
const UPCOMING_WINDOW_DAYS = [MAX_ZONE_SHIFT_DAYS + 7, 365];

/** An all-day occurrence gets minute -1, so that it sorts before timed ones. */
function getOwnStart({ event, date }: EventOccurrence): WallClockTime {
  return { date, minuteOfDay: event.time === null ? -1 : parseMinuteOfDay(event.time) };
}

function compareStarts(first: WallClockTime, second: WallClockTime): number {
  return compareByDate(first, second) || first.minuteOfDay - second.minuteOfDay;
}

function sortByDeviceStart(occurrences: EventOccurrence[], deviceTimeZone: string): EventOccurrence[] {
  return occurrences
    .map(occurrence => ({
      occurrence,
      start: findDeviceStart(occurrence, deviceTimeZone) ?? getOwnStart(occurrence),
    }))
    .sort((first, second) => compareStarts(first.start, second.start))
    .map(({ occurrence }) => occurrence);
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
      events:
        eventsByDate
          .get(date)
          ?.sort((first, second) => compareStarts(getOwnStart(first), getOwnStart(second))) ?? [],
    };
  });
}

/** Like `listDayOccurrences`, but an event in another zone is on the date of its start in `deviceTimeZone`. */
export function listDeviceDayOccurrences(
  range: DateRange,
  events: readonly EventContent[],
  settings: FestivalSettings & { deviceTimeZone: string },
): DayOccurrences[] {
  const { deviceTimeZone } = settings;
  const occurrences = expandEvents(events, {
    startDate: addDays(range.startDate, -MAX_ZONE_SHIFT_DAYS),
    endDate: addDays(range.endDate, MAX_ZONE_SHIFT_DAYS),
  });
  const eventsByDate = groupItems(occurrences, occurrence => getDeviceDate(occurrence, deviceTimeZone));
  return listDayOccurrences(range, [], settings).map(day => ({
    ...day,
    events: sortByDeviceStart(eventsByDate.get(day.date) ?? [], deviceTimeZone),
  }));
}

/** Lists the first `maxCount` event occurrences that are upcoming on `day`. */
export function listUpcomingEvents(
  events: readonly EventContent[],
  day: DeviceDay,
  maxCount: number,
): EventOccurrence[] {
  const startDate = addDays(day.today, -MAX_ZONE_SHIFT_DAYS);
  let occurrences: EventOccurrence[] = [];
  for (const dayCount of UPCOMING_WINDOW_DAYS) {
    occurrences = expandEvents(events, buildDateRange(startDate, dayCount)).filter(occurrence =>
      isUpcoming(occurrence, day),
    );
    if (occurrences.length >= maxCount) {
      return sortByDeviceStart(occurrences, day.timeZone).slice(0, maxCount);
    }
  }
  const listedIds = new Set(occurrences.map(({ event }) => event.id));
  const laterOccurrences = events
    .filter(event => !listedIds.has(event.id))
    .flatMap(event => listUpcomingOccurrences(event, day, 1));
  return sortByDeviceStart([...occurrences, ...laterOccurrences], day.timeZone).slice(0, maxCount);
}
