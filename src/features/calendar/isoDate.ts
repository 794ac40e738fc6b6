import type { DateRange, IsoDate } from '../../types/calendar';
import { DAY_MS } from './durations';

/** The dates that the engine converts, and that an event can have. */
export const SUPPORTED_RANGE: DateRange = { startDate: '1700-01-01', endDate: '2200-12-31' };

/** The dates that Calendar, Times and printing navigate to. */
export const SELECTABLE_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2100-12-31' };

const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Builds a date from a `month` of 1 to 12. A `month` or `day` out of range carries over. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return convertFromEpochDay(Date.UTC(year, month - 1, day) / DAY_MS);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns whether `value` is a `YYYY-MM-DD` string that names an existing date. */
export function isIsoDate(value: unknown): value is IsoDate {
  return (
    typeof value === 'string' &&
    ISO_DATE_PATTERN.test(value) &&
    new Date(value).getUTCDate() === getDayOfMonth(value)
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/** Returns the range of `dayCount` days that begins on `startDate`. */
export function buildDateRange(startDate: IsoDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function isSupportedDate(value: unknown): value is IsoDate {
  return isIsoDate(value) && isInRange(value, SUPPORTED_RANGE);
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

export function compareByDate(first: { date: IsoDate }, second: { date: IsoDate }): number {
  if (first.date === second.date) {
    return 0;
  }
  return first.date < second.date ? -1 : 1;
}
