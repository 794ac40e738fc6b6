import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { memoizeByObject } from '../memoize';
import { countDaysBetween } from './isoDate';

dayjs.extend(utc);

const MONTH_IDS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

export const WEEKDAY_IDS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

const getDayjsLocale = memoizeByObject((t: Translator) => ({
  // dayjs registers a locale by its name, so a language code would replace its built-in English.
  name: 'catalog',
  months: MONTH_IDS.map(id => t(`dates.months.${id}`)),
  monthsShort: MONTH_IDS.map(id => t(`dates.shortMonths.${id}`)),
  weekdays: WEEKDAY_IDS.map(id => t(`dates.weekdays.${id}`)),
  weekdaysShort: WEEKDAY_IDS.map(id => t(`dates.shortWeekdays.${id}`)),
  formats: {},
  relativeTime: {},
}));

/** Each message under `dates.patterns` is a dayjs format string. */
export function formatDate(date: IsoDate, style: MessageName<'dates.patterns'>, t: Translator): string {
  return dayjs
    .utc(Date.parse(date))
    .locale(getDayjsLocale(t))
    .format(t(`dates.patterns.${style}`));
}

/** Returns "today", "tomorrow", "yesterday", "in 4 days" or "4 days ago". */
export function formatRelativeDate(date: IsoDate, today: IsoDate, t: Translator): string {
  const dayCount = countDaysBetween(today, date);
  switch (dayCount) {
    case -1:
      return t('dates.relative.yesterday');
    case 0:
      return t('dates.relative.today');
    case 1:
      return t('dates.relative.tomorrow');
    default:
      return dayCount > 0
        ? t('dates.relative.inDays', { count: dayCount })
        : t('dates.relative.daysAgo', { count: -dayCount });
  }
}
