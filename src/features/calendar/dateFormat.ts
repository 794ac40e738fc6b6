import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { IsoDate } from '../../types/calendar';
import { countDaysBetween } from './isoDate';

dayjs.extend(utc);

const DATE_PATTERNS = {
  full: 'dddd, D MMMM YYYY',
  long: 'D MMMM YYYY',
  medium: 'ddd, D MMM YYYY',
  short: 'ddd, D MMM',
  dayAndMonth: 'D MMMM',
  monthAndYear: 'MMMM YYYY',
  shortMonth: 'MMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
};

export function formatDate(date: IsoDate, style: keyof typeof DATE_PATTERNS): string {
  return dayjs.utc(Date.parse(date)).format(DATE_PATTERNS[style]);
}

/** Returns "today", "tomorrow", "yesterday", "in 4 days" or "4 days ago". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  switch (dayCount) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
  }
}
