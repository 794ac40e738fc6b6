import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate } from '../../types/calendar';
import { formatDate } from '../calendar/dateFormat';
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

/** Returns a date on the page `pageCount` pages away, limited to `SELECTABLE_RANGE`. */
export function addPages(date: IsoDate, pageCount: number, unit: PageUnit): IsoDate {
  const nextDate =
    unit === 'week'
      ? addDays(date, pageCount * DAYS_PER_WEEK)
      : buildIsoDate(getYear(date), getMonth(date) + pageCount, 1);
  if (isInRange(nextDate, SELECTABLE_RANGE)) {
    return nextDate;
  }
  return pageCount < 0 ? SELECTABLE_RANGE.startDate : SELECTABLE_RANGE.endDate;
}

/** Returns whether the page `offset` (-1, 0 or 1) from that of `date` is within `SELECTABLE_RANGE`. */
export function hasPage(date: IsoDate, offset: number, unit: PageUnit): boolean {
  return offset === 0 || !isInRange(addPages(date, offset, unit), getPageRange(date, unit));
}

/** Returns "August 1987" for a month, and "26 Jul to 1 Aug 1987" for a week. */
export function formatPageTitle(date: IsoDate, unit: PageUnit, t: Translator): string {
  if (unit === 'month') {
    return formatDate(date, 'monthAndYear', t);
  }
  const { startDate, endDate } = getPageRange(date, unit);
  const isInOneYear = getYear(startDate) === getYear(endDate);
  return t('dates.range', {
    startDate: formatDate(startDate, isInOneYear ? 'compactWithoutYear' : 'compact', t),
    endDate: formatDate(endDate, 'compact', t),
  });
}
