// Decides whether a personal event is today, ahead or past. That follows the phone's zone, as its reminders do.
import type { IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { addDays } from '../calendar/isoDate';
import {
  convertToInstantMs,
  getLocalDate,
  getMinuteOfDay,
  getUtcOffsetMs,
  isTimeZone,
} from '../calendar/timeZone';
import { getOccurrenceTime, lastsForWholeRoj } from './observanceTiming';
import { isParsiRepeat, listEventOccurrences, listNextOccurrences } from './recurrence';

export type DeviceDay = {
  timeZone: string;
  /** The date in `timeZone`. */
  today: IsoDate;
  /** The date of the running Roj: yesterday until the selected city's sunrise, and then `today`. */
  rojDate: IsoDate;
};

export type WallClockTime = { date: IsoDate; minuteOfDay: number };

/** Two zones are up to 26 hours apart. */
export const MAX_ZONE_SHIFT_DAYS = 2;

/** Returns `today` as it is once its Roj has begun. */
export function buildDayAfterSunrise(today: IsoDate, timeZone: string): DeviceDay {
  return { timeZone, today, rojDate: today };
}

export function buildDayBeforeSunrise(today: IsoDate, timeZone: string): DeviceDay {
  return { timeZone, today, rojDate: addDays(today, -1) };
}

/** Returns the start of an occurrence in `deviceTimeZone`, or null when it is all-day or its own time is the same. */
export function findDeviceStart(occurrence: EventOccurrence, deviceTimeZone: string): WallClockTime | null {
  const { time, timeZone } = getOccurrenceTime(occurrence);
  if (time === null || timeZone === null || timeZone === deviceTimeZone || !isTimeZone(timeZone)) {
    return null;
  }
  const startMs = convertToInstantMs(occurrence.date, parseMinuteOfDay(time), timeZone);
  return getUtcOffsetMs(startMs, timeZone) === getUtcOffsetMs(startMs, deviceTimeZone)
    ? null
    : { date: getLocalDate(startMs, deviceTimeZone), minuteOfDay: getMinuteOfDay(startMs, deviceTimeZone) };
}

export function getDeviceDate(occurrence: EventOccurrence, deviceTimeZone: string): IsoDate {
  return (findDeviceStart(occurrence, deviceTimeZone) ?? occurrence).date;
}

/** An occurrence that is kept by Roj lasts as long as the Roj, unless it is a ceremony in another zone. */
export function lastsUntilSunrise(occurrence: EventOccurrence, deviceTimeZone: string): boolean {
  const { basis, event } = occurrence;
  if (basis === 'observance' && !lastsForWholeRoj(occurrence.observanceId)) {
    return false;
  }
  const isByRoj =
    basis === 'first' ? isParsiRepeat(event.repeat) && !event.isBeforeSunrise : basis !== 'gregorian';
  return isByRoj && findDeviceStart(occurrence, deviceTimeZone) === null;
}

/** Returns whether `occurrence` is current or still ahead. */
export function isUpcoming(occurrence: EventOccurrence, { timeZone, today, rojDate }: DeviceDay): boolean {
  const date = getDeviceDate(occurrence, timeZone);
  return date >= today || (date === rojDate && lastsUntilSunrise(occurrence, timeZone));
}

/** Lists the first `maxCount` occurrences of `event` that are upcoming on `day`. */
export function listUpcomingOccurrences(
  event: EventContent,
  day: DeviceDay,
  maxCount: number,
): EventOccurrence[] {
  const startDate = addDays(day.today, -MAX_ZONE_SHIFT_DAYS);
  const endDate = addDays(day.today, MAX_ZONE_SHIFT_DAYS);
  return [
    ...listEventOccurrences(event, { startDate, endDate }).filter(occurrence => isUpcoming(occurrence, day)),
    ...listNextOccurrences(event, addDays(endDate, 1), maxCount),
  ].slice(0, maxCount);
}
