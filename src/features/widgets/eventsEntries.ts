import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { Interval } from '../../types/times';
import { listDeviceDayOccurrences, listUpcomingEvents } from '../agenda/occurrences';
import { formatEventOwner, formatOccurrenceDetails } from '../agenda/occurrenceText';
import { formatMinuteOfDay, type HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { addDays, countDaysBetween } from '../calendar/isoDate';
import {
  buildDayAfterSunrise,
  buildDayBeforeSunrise,
  findDeviceStart,
  getDeviceDate,
  isUpcoming,
  lastsUntilSunrise,
  MAX_ZONE_SHIFT_DAYS,
  type DeviceDay,
} from '../events/deviceDay';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import type { FestivalSettings } from '../festivals/festivalRules';
import { buildLink } from '../links/appLinks';
import { memoize } from '../memoize';
import { joinDetails } from '../text';
import { getDayStartMs, type ScheduleOptions } from '../times/daySchedule';
import { listTimelineDays, type TimelineDay } from './timelineDays';
import type { EventRow, EventsEntry } from './widgetSnapshot';

export type EventsOptions = ScheduleOptions &
  FestivalSettings & {
    events: readonly EventContent[];
    deviceTimeZone: string;
    hourFormat: HourFormat;
    t: Translator;
  };

const ROW_COUNT = 3;
/** With many events, these days after the range fill its last entries and save a second pass. */
const LOOKAHEAD_DAYS = 7;
/** A later date could be mistaken for one of this year. */
const MAX_DAYS_WITHOUT_YEAR = 330;

/** Selects the `occurrences` of one date that can be shown on that date, or before the next sunrise. */
function selectDayCandidates(occurrences: EventOccurrence[], deviceTimeZone: string): EventOccurrence[] {
  const rojOccurrences = occurrences.filter(occurrence => lastsUntilSunrise(occurrence, deviceTimeZone));
  return [...new Set([...occurrences.slice(0, ROW_COUNT), ...rojOccurrences.slice(0, ROW_COUNT)])];
}

/** Lists, in order, enough occurrences to fill the rows of each date of `range`. */
function listCandidateOccurrences(range: DateRange, options: EventsOptions): EventOccurrence[] {
  const { events, deviceTimeZone } = options;
  const searchRange = {
    startDate: addDays(range.startDate, -1),
    endDate: addDays(range.endDate, LOOKAHEAD_DAYS),
  };
  const occurrences = listDeviceDayOccurrences(searchRange, events, options).flatMap(day =>
    selectDayCandidates(day.events, deviceTimeZone),
  );
  const lastDay = buildDayAfterSunrise(range.endDate, deviceTimeZone);
  if (occurrences.filter(occurrence => isUpcoming(occurrence, lastDay)).length >= ROW_COUNT) {
    return occurrences;
  }
  const laterDay = buildDayAfterSunrise(addDays(searchRange.endDate, 1), deviceTimeZone);
  // Twice the row count is requested, because `selectOccurrences` can omit repeats.
  return [...occurrences, ...listUpcomingEvents(events, laterDay, 2 * ROW_COUNT)];
}

/** Returns the first `ROW_COUNT` of `candidates` that are upcoming on `day`. */
function takeUpcomingOccurrences(candidates: EventOccurrence[], day: DeviceDay): EventOccurrence[] {
  // An earlier date is past in every zone, which is much faster to check than `isUpcoming`.
  const minDate = addDays(day.today, -MAX_ZONE_SHIFT_DAYS);
  const occurrences = [];
  for (const candidate of candidates) {
    if (candidate.date >= minDate && isUpcoming(candidate, day)) {
      occurrences.push(candidate);
      if (occurrences.length === ROW_COUNT) {
        break;
      }
    }
  }
  return occurrences;
}

/** Returns what `listUpcomingEvents` would for all events, without expanding them for each date. */
function selectOccurrences(
  candidates: EventOccurrence[],
  day: DeviceDay,
  { events }: EventsOptions,
): EventOccurrence[] {
  const occurrences = takeUpcomingOccurrences(candidates, day);
  const lastOccurrence = occurrences[ROW_COUNT - 1];
  if (lastOccurrence && countDaysBetween(day.today, lastOccurrence.date) <= MAX_DAYS_WITHOUT_YEAR) {
    return occurrences;
  }
  // Only a few events remain, and `listUpcomingEvents` decides which of their distant repeats to list.
  const remainingIds = new Set(
    candidates.filter(candidate => isUpcoming(candidate, day)).map(({ event }) => event.id),
  );
  return listUpcomingEvents(
    events.filter(({ id }) => remainingIds.has(id)),
    day,
    ROW_COUNT,
  );
}

/** A row has room for one time, so an event in another zone shows only that of the phone. */
function formatRowDetails(
  occurrence: EventOccurrence,
  { deviceTimeZone, hourFormat, t }: EventsOptions,
): string {
  const start = findDeviceStart(occurrence, deviceTimeZone);
  if (start === null) {
    return formatOccurrenceDetails(occurrence, hourFormat, t);
  }
  const time = formatMinuteOfDay(start.minuteOfDay, hourFormat, t);
  return joinDetails(
    formatOccurrenceLabel(occurrence, t),
    t('events.deviceTime', { time }),
    formatEventOwner(occurrence.event, t),
  );
}

/** An occurrence has a row on many consecutive dates, so the returned function formats its texts once. */
function createRowBuilder(options: EventsOptions): (occurrence: EventOccurrence, today: IsoDate) => EventRow {
  const { deviceTimeZone, t } = options;
  const getShortDateText = memoize((date: IsoDate) => formatDate(date, 'short', t));
  const getDetailText = memoize((occurrence: EventOccurrence) => formatRowDetails(occurrence, options));

  function formatRowDate(date: IsoDate, today: IsoDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount < 0) {
      return t('widgets.untilSunrise');
    }
    if (dayCount > 1) {
      return dayCount > MAX_DAYS_WITHOUT_YEAR ? formatDate(date, 'compact', t) : getShortDateText(date);
    }
    return t(dayCount === 0 ? 'dates.today' : 'dates.tomorrow');
  }

  return (occurrence, today) => ({
    title: occurrence.event.title,
    dateText: formatRowDate(getDeviceDate(occurrence, deviceTimeZone), today),
    detailText: getDetailText(occurrence),
    link: buildLink({ screen: 'event', id: occurrence.event.id }),
  });
}

/** Returns one part, or two when an event of the previous Roj lasts until a sunrise on `date`. */
function listDayParts(
  { date, startMs, endMs }: TimelineDay,
  candidates: EventOccurrence[],
  options: EventsOptions,
): (Interval & { day: DeviceDay })[] {
  const { city, deviceTimeZone, getSunTimes } = options;
  const earlyDay = buildDayBeforeSunrise(date, deviceTimeZone);
  const hasRunningEvent = candidates.some(
    occurrence => occurrence.date === earlyDay.rojDate && lastsUntilSunrise(occurrence, deviceTimeZone),
  );
  // The sunrise of a city in another zone can be outside the phone's date.
  const boundaryMs = hasRunningEvent ? getDayStartMs(getSunTimes(city, date)) : startMs;
  return [
    { startMs, endMs: Math.min(boundaryMs, endMs), day: earlyDay },
    { startMs: Math.max(boundaryMs, startMs), endMs, day: buildDayAfterSunrise(date, deviceTimeZone) },
  ].filter(part => part.startMs < part.endMs);
}

/** Lists the next three personal events for each date of `range`, which is in `options.deviceTimeZone`. */
export function listEventsEntries(range: DateRange, options: EventsOptions): EventsEntry[] {
  const candidates = listCandidateOccurrences(range, options);
  const buildRow = createRowBuilder(options);
  return listTimelineDays(range, options.deviceTimeZone)
    .flatMap(timelineDay => listDayParts(timelineDay, candidates, options))
    .map(({ startMs, endMs, day }) => ({
      startMs,
      endMs,
      rows: selectOccurrences(candidates, day, options).map(occurrence => buildRow(occurrence, day.today)),
    }));
}
