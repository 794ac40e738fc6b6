import type { DateRange, IsoDate } from '../../types/calendar';
import {
  addDays,
  buildDateRange,
  buildIsoDate,
  getMonth,
  getWeekdayIndex,
  getYear,
  isInRange,
  SELECTABLE_RANGE,
} from '../calendar/isoDate';

export type PageUnit = 'month' | 'week';

export const DAYS_PER_WEEK = 7;

/** Returns the month, or the week from Sunday, that contains `date`. */
export function getPageRange(date: IsoDate, unit: PageUnit): DateRange {
  if (unit === 'week') {
    return buildDateRange(addDays(date, -getWeekdayIndex(date)), DAYS_PER_WEEK);
  }
  return {
    startDate: buildIsoDate(getYear(date), getMonth(date), 1),
    endDate: buildIsoDate(getYear(date), getMonth(date) + 1, 0),
  };
}

/** Returns a date on the page `pageCount` pages away, or `date` itself when that page is not selectable. */
export function addPages(date: IsoDate, pageCount: number, unit: PageUnit): IsoDate {
  const nextDate =
    unit === 'week'
      ? addDays(date, pageCount * DAYS_PER_WEEK)
      : buildIsoDate(getYear(date), getMonth(date) + pageCount, 1);
  return isInRange(nextDate, SELECTABLE_RANGE) ? nextDate : date;
}
